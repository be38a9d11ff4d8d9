import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { CardListItem } from '../../components/Card';
import IconButton from '../../components/IconButton';
import Screen from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/scrollViews';
import ArticleRow from '../../components/news/ArticleRow';
import QueryView from '../../components/states/QueryView';
import { openTab } from '../../navigation/openTab';
import { refreshSavedArticles } from '../../redux/news';
import {
  articleSaveToggled,
  selectSavedArticles,
} from '../../redux/slices/reading';

function SavedArticleRow({ article }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <View style={styles.row}>
      <ArticleRow
        article={article}
        details={['author', 'readingTime']}
        style={styles.article}
      />
      <IconButton
        icon="bookmark-remove-outline"
        color="muted"
        label={t('news.saved.removeNamed', { title: article.title })}
        onPress={() => dispatch(articleSaveToggled(article))}
      />
    </View>
  );
}

export default function SavedArticlesScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const articles = useSelector(selectSavedArticles);

  useEffect(() => {
    dispatch(refreshSavedArticles());
  }, [dispatch]);

  return (
    <Screen title={t('news.saved.title')}>
      <QueryView
        query={{ currentData: articles }}
        isEmpty={() => articles.length === 0}
        empty={{
          title: t('news.saved.empty'),
          hint: t('news.saved.emptyHint'),
          action: {
            label: t('news.saved.browse'),
            onPress: () => openTab(navigation, 'News'),
          },
        }}
      >
        {() => (
          <ScreenList
            data={articles}
            onRefresh={() => dispatch(refreshSavedArticles())}
            renderItem={({ item, index }) => (
              <CardListItem index={index} count={articles.length}>
                <SavedArticleRow article={item} />
              </CardListItem>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  article: { flex: 1, paddingRight: 0 },
});

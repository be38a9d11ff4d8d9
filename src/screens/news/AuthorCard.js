import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinWithDot } from '@civar/domain/format/text';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import ArticleCover from '../../components/news/ArticleCover';
import { useOpenArticle } from '../../components/news/useOpenArticle';
import { useReadingStatus } from '../../components/news/useReadingStatus';
import ThemedText from '../../components/ThemedText';
import Touchable from '../../components/Touchable';
import { usePushScreen } from '../../navigation/usePushScreen';
import { RADIUS } from '../../styles/metrics';

function ArticleTile({ article }) {
  const status = useReadingStatus(article);
  return (
    <Touchable
      label={joinWithDot(article.title, status.label)}
      onPress={useOpenArticle(article)}
      style={styles.tile}
    >
      <ArticleCover article={article} size="small" style={styles.cover} />
      <ThemedText
        variant="badge"
        color={status.titleColor}
        lines={3}
        maxFontSizeMultiplier={1.15}
      >
        {article.title}
      </ThemedText>
    </Touchable>
  );
}

export default function AuthorCard({ author, style }) {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const { id, name, beat, photo_url, article_count, latest_articles } = author;
  return (
    <Card style={style}>
      <ListRow
        leading={<Avatar name={name} path={photo_url} size={52} />}
        title={name}
        titleVariant="section"
        hint={joinWithDot(
          beat,
          t('news.author.count', { count: article_count }),
        )}
        onPress={() => pushScreen('Author', { id })}
      />
      {latest_articles.length > 0 && (
        <View style={styles.tiles}>
          {latest_articles.map(article => (
            <ArticleTile key={article.id} article={article} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', paddingHorizontal: 12, paddingBottom: 16 },
  tile: { width: '33.33%', gap: 6, paddingHorizontal: 4 },
  cover: { aspectRatio: 1.6, borderRadius: RADIUS.control },
});

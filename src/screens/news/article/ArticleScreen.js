import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { useArticleQuery } from '../../../api/news';
import DetailScreen from '../../../components/layout/DetailScreen';
import ArticleCover from '../../../components/news/ArticleCover';
import ArticleReader from '../../../components/news/reader/ArticleReader';
import { articleOpened } from '../../../redux/slices/reading';
import ArticleFooter from './ArticleFooter';
import ProgressLine from './ProgressLine';
import TextSizeSheet from './TextSizeSheet';
import { useArticleActions } from './useArticleActions';
import { useReadingPosition } from './useReadingPosition';

const COVER_HEIGHT = 280;

const renderCover = article =>
  article.cover_url && (
    <ArticleCover
      article={article}
      size="large"
      style={StyleSheet.absoluteFill}
    />
  );

/** `route.params` is `{id, card?}`. The card is shown while the body loads. */
export default function ArticleScreen({ route, navigation }) {
  const { id, card } = route.params;
  const dispatch = useDispatch();
  const query = useArticleQuery(id);
  const isLoaded = Boolean(query.currentData);
  const article = !isLoaded && query.isFetching ? card : query.currentData;
  const [isSheetVisible, setSheetVisible] = useState(false);
  const actions = useArticleActions(article, () => setSheetVisible(true));
  const { scrollRef, progress, onScroll, onReaderLayout } =
    useReadingPosition(id);

  useEffect(() => {
    if (isLoaded) {
      dispatch(articleOpened(id));
    }
  }, [dispatch, id, isLoaded]);

  const openAuthor = () =>
    navigation.navigate('Author', { id: article.author.id });

  return (
    <>
      <DetailScreen
        white
        ref={scrollRef}
        query={{ ...query, currentData: article }}
        title={article?.title}
        actions={actions}
        cover={renderCover}
        coverHeight={COVER_HEIGHT}
        underHeader={<ProgressLine progress={progress} />}
        onScroll={onScroll}
      >
        {() =>
          isLoaded ? (
            <>
              <ArticleReader
                article={article}
                onAuthorPress={openAuthor}
                onLayout={onReaderLayout}
              />
              <ArticleFooter article={article} onAuthorPress={openAuthor} />
            </>
          ) : (
            <ArticleReader article={card} />
          )
        }
      </DetailScreen>
      <TextSizeSheet
        visible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
      />
    </>
  );
}

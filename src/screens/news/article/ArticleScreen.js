import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useArticleQuery } from '../../../api/news';
import BelowFold from '../../../components/layout/BelowFold';
import ArticleReader from '../../../components/news/reader/ArticleReader';
import { usePushScreen } from '../../../navigation/usePushScreen';
import { articleOpened } from '../../../redux/slices/reading';
import ArticleFooter from '../../../components/news/reader/ArticleFooter';
import ArticleLayout from '../../../components/news/reader/ArticleLayout';
import ProgressLine from './ProgressLine';
import TextSizeSheet from './TextSizeSheet';
import { useArticleActions } from './useArticleActions';
import { useReadingPosition } from './useReadingPosition';

/** `route.params` is `{id, card?}`. The card is shown while the body loads. */
export default function ArticleScreen({ route }) {
  const { id, card } = route.params;
  const dispatch = useDispatch();
  const pushScreen = usePushScreen();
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

  const openAuthor = () => pushScreen('Author', { id: article.author.id });

  return (
    <>
      <ArticleLayout
        ref={scrollRef}
        query={{ ...query, currentData: article }}
        title={article?.title}
        actions={actions}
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
              <BelowFold>
                <ArticleFooter article={article} onAuthorPress={openAuthor} />
              </BelowFold>
            </>
          ) : (
            <ArticleReader article={card} />
          )
        }
      </ArticleLayout>
      <TextSizeSheet
        visible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
      />
    </>
  );
}

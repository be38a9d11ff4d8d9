import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useArticlesInfiniteQuery, useAuthorQuery } from '../../../api/news';
import DetailScreen from '../../../components/layout/DetailScreen';
import Section from '../../../components/layout/Section';
import RemoteImage from '../../../components/RemoteImage';
import { useLinks } from '../../../hooks/useLinks';
import { selectListedAuthor } from '../../../redux/news';
import { GUTTER } from '../../../styles/metrics';
import ArticleArchive from '../ArticleArchive';
import AuthorProfile from './AuthorProfile';

const BANNER_HEIGHT = 170;

/** Returns the author query, with the cached list item as a fallback. */
function useAuthor(id) {
  const query = useAuthorQuery(id);
  const listedAuthor = useSelector(state => selectListedAuthor(state, id));
  return { ...query, currentData: query.currentData ?? listedAuthor };
}

/** Returns the articles query, with `latestArticles` as a fallback page. */
function useAuthorArticles(id, latestArticles = []) {
  const query = useArticlesInfiniteQuery({ author_id: id });
  return {
    ...query,
    currentData: query.currentData ?? { pages: [{ items: latestArticles }] },
  };
}

const renderBanner = author => (
  <RemoteImage
    path={author.latest_articles.find(article => article.cover_url)?.cover_url}
    size="large"
    tone="onBrand"
    placeholder={null}
    style={StyleSheet.absoluteFill}
  />
);

export default function AuthorScreen({ route }) {
  const { id } = route.params;
  const { t } = useTranslation();
  const { share } = useLinks();
  const query = useAuthor(id);
  const author = query.currentData;
  const articlesQuery = useAuthorArticles(id, author?.latest_articles);
  const shareAction = {
    icon: 'share-variant-outline',
    label: t('common.share'),
    onPress: () => share([author.name, author.beat], 'author', id),
  };

  return (
    <DetailScreen
      query={query}
      title={author?.name}
      actions={[shareAction]}
      cover={renderBanner}
      coverHeight={BANNER_HEIGHT}
      ScrollComponent={ArticleArchive}
      articlesQuery={articlesQuery}
      rowStyle={styles.row}
      staleBar={false}
      onRefresh={() => Promise.all([query.refetch(), articlesQuery.refetch()])}
    >
      {() => (
        <>
          <AuthorProfile author={author} />
          {author.article_count > 0 && (
            <Section
              title={t('news.author.articles')}
              note={t('news.author.newestFirst')}
              style={styles.heading}
            />
          )}
        </>
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER },
  heading: { paddingHorizontal: GUTTER, paddingTop: 8 },
});

import { useArticlesInfiniteQuery } from '../../api/news';
import Screen from '../../components/layout/Screen';
import ArticleArchive from './ArticleArchive';

export default function PlaceArticlesScreen({ route }) {
  const { id, name } = route.params;
  const query = useArticlesInfiniteQuery({ place_id: id });
  return (
    <Screen title={name}>
      <ArticleArchive articlesQuery={query} />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { useManagedArticlesInfiniteQuery } from '../../../api/managedNews';
import ListScreen from '../kit/ListScreen';
import ManagedArticleRow from './ManagedArticleRow';

const STATUSES = ['draft', 'scheduled', 'published'];

/** `route.params` is `{type}`, or `{author}` for one author's articles of any type. */
export default function ManagedArticlesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { type, author } = route.params;
  const emptyHintKey = author
    ? 'manageArticles.noneByAuthor'
    : 'manageArticles.emptyHint';
  return (
    <ListScreen
      title={author?.name ?? t(`manageArticles.${type}.title`)}
      useListQuery={useManagedArticlesInfiniteQuery}
      params={{ type, author_id: author?.id }}
      statuses={STATUSES}
      renderRow={article => <ManagedArticleRow article={article} />}
      add={
        type && {
          label: t(`manageArticles.${type}.new`),
          onPress: () => navigation.navigate('ArticleEditor', { type }),
        }
      }
      empty={{ title: t('news.empty.articles'), hint: t(emptyHintKey) }}
    />
  );
}

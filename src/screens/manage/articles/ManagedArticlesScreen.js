import { useTranslation } from 'react-i18next';
import { useManagedArticlesInfiniteQuery } from '../../../api/manage/news';
import ListScreen from '../kit/ListScreen';
import ManagedArticleRow from './ManagedArticleRow';
import UnsentArticleBanner from './UnsentArticleBanner';

const STATUSES = ['draft', 'scheduled', 'published'];

/** `route.params` is `{type}`, or `{author}` for one author's articles of any type. */
export default function ManagedArticlesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { type, author } = route.params;
  const emptyHintKey = author
    ? 'manageArticles.noneByAuthor'
    : 'manageArticles.emptyHint';
  const openNewArticle = () => navigation.navigate('ArticleEditor', { type });
  return (
    <ListScreen
      title={author?.name ?? t(`manageArticles.${type}.title`)}
      useListQuery={useManagedArticlesInfiniteQuery}
      params={{ type, author_id: author?.id }}
      statuses={STATUSES}
      header={
        type && <UnsentArticleBanner type={type} onResume={openNewArticle} />
      }
      renderRow={article => <ManagedArticleRow article={article} />}
      add={
        type && {
          label: t(`manageArticles.${type}.new`),
          onPress: openNewArticle,
        }
      }
      empty={{ title: t('news.empty.articles'), hint: t(emptyHintKey) }}
    />
  );
}

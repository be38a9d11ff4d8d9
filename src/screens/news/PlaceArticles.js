import { useTranslation } from 'react-i18next';
import { useArticlesInfiniteQuery } from '../../api/news';
import Card from '../../components/Card';
import Section from '../../components/layout/Section';
import ArticleRow from '../../components/news/ArticleRow';
import { usePushScreen } from '../../navigation/usePushScreen';

const PREVIEW_COUNT = 3;

/** The Place Detail section that lists the newest articles about `place`. */
export default function PlaceArticles({ place: { id, name } }) {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const { currentData } = useArticlesInfiniteQuery({ place_id: id });
  const articles = currentData?.pages[0].items ?? [];
  if (articles.length === 0) {
    return null;
  }
  const openAll = () => pushScreen('PlaceArticles', { id, name });
  return (
    <Section
      title={t('news.aboutPlace')}
      onSeeAll={articles.length > PREVIEW_COUNT ? openAll : undefined}
    >
      <Card divided>
        {articles.slice(0, PREVIEW_COUNT).map(article => (
          <ArticleRow
            key={article.id}
            article={article}
            details={['type', 'date']}
          />
        ))}
      </Card>
    </Section>
  );
}

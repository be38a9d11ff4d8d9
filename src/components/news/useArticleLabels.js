import { useTranslation } from 'react-i18next';
import { useDates } from '../../hooks/useDates';

/** Returns an article card's display texts. */
export function useArticleLabels(article) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useDates();
  return {
    author: article.author.name,
    type: t(`news.types.${article.type}`),
    date: formatTimeAgo(article.published_at),
    readingTime: t('news.readingTime', { count: article.reading_minutes }),
  };
}

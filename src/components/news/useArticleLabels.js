import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useDates } from '../../hooks/useDates';
import { selectIsArticleRead } from '../../redux/slices/reading';

/** Returns an article card's display texts. `read` is null until it is opened. */
export function useArticleLabels(article) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useDates();
  const isRead = useSelector(state => selectIsArticleRead(state, article.id));
  return {
    author: article.author.name,
    type: t(`news.types.${article.type}`),
    date: formatTimeAgo(article.published_at),
    readingTime: t('news.readingTime', { count: article.reading_minutes }),
    read: isRead ? t('news.read') : null,
  };
}

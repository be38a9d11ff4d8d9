import RemoteImage from '../RemoteImage';

export const ARTICLE_ICONS = {
  news: { icon: 'newspaper-variant-outline', tone: 'info' },
  story: { icon: 'book-open-page-variant-outline', tone: 'link' },
};

/** The cover of `article`, with its type's icon as the placeholder. */
export default function ArticleCover({ article, ...props }) {
  return (
    <RemoteImage
      path={article.cover_url}
      {...ARTICLE_ICONS[article.type]}
      {...props}
    />
  );
}

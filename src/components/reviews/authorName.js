/** A member who signed in by code may not have chosen a name yet. */
export const getAuthorName = (author, t) =>
  author.display_name ?? t('reviews.anonymous');

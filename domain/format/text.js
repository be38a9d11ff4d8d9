/** Joins the non-empty `parts` with a middle dot. */
export const joinWithDot = (...parts) => parts.filter(Boolean).join(' · ');

export const formatRating = (rating, language) =>
  rating.toFixed(1).replace('.', language === 'tr' ? ',' : '.');

export const getInitials = name =>
  name
    .split(' ')
    .filter((_, index, words) => index === 0 || index === words.length - 1)
    .map(word => Array.from(word)[0])
    .join('')
    .toLocaleUpperCase('tr');

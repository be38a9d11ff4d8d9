import { sql } from 'kysely';
import { toNeedles } from '@civar/domain/search';

/** Returns the `needles` and `prefix_needles` arguments of a search function. */
function toNeedleArguments(terms) {
  const longestFirst = [...terms].sort((a, b) => b.length - a.length);
  return sql`${toNeedles(longestFirst)}, ${toNeedles(longestFirst, true)}`;
}

export const selectMatchingArticleIds = terms =>
  sql`SELECT find_article_ids(${toNeedleArguments(terms)})`;

/** Returns up to `maxCount` ranked matches per group, public at `now`. */
export async function findMatches(db, terms, now, maxCount) {
  const { rows } = await sql`SELECT * FROM search_guide(
    ${toNeedleArguments(terms)},
    ${` ${terms.join(' ')}`}, ${now.getTime()}, ${maxCount}
  )`.execute(db);
  return rows[0];
}

/** Returns the most similar vocabulary words for each of `terms`. */
export async function findSimilarWords(db, terms) {
  const { rows } = await sql`
    SELECT find_similar_words(term) AS words FROM unnest(${terms}::text[]) AS term
  `.execute(db);
  return rows.map(row => row.words);
}

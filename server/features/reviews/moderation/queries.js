import { sql } from 'kysely';
import { foldText, tokenizeQuery } from '@civar/domain/text';
import { countRows, selectPage } from '../../../platform/records.js';
import { selectReviewedPlace, selectReviews } from '../queries.js';

// A hidden review keeps its reports, but no longer awaits a decision.
const STATUS_CONDITIONS = {
  reported: sql`(NOT hidden AND reviews.id IN (SELECT review_id FROM review_reports))`,
  visible: sql`NOT hidden`,
  hidden: sql`hidden`,
};

const REPORT_REASONS_COLUMN = sql`ARRAY(
  SELECT reason FROM review_reports WHERE review_id = reviews.id ORDER BY reason
)`.as('report_reasons');

// Profiles have no folded column, so author names are matched in JavaScript.
async function listFoldedAuthors(db) {
  const authors = await db
    .selectFrom('profiles')
    .select(['id', 'display_name'])
    .where('display_name', 'is not', null)
    .where('id', 'in', db.selectFrom('reviews').select('user_id'))
    .execute();
  return authors.map(({ id, display_name }) => ({
    id,
    name: foldText(display_name),
  }));
}

/** Each word of `query` must match the body, place name or author name. */
async function buildSearchConditions(db, query = '') {
  const words = tokenizeQuery(query);
  const authors = words.length > 0 ? await listFoldedAuthors(db) : [];
  return words.map(word => {
    const authorIds = authors
      .filter(({ name }) => name.includes(word))
      .map(({ id }) => id);
    return sql`(
      strpos(body_folded, ${word}) > 0
      OR place_id IN (SELECT id FROM places WHERE strpos(name_folded, ${word}) > 0)
      OR user_id = ANY (${authorIds})
    )`;
  });
}

export async function listReviewsForModeration(db, query) {
  const conditions = await buildSearchConditions(db, query.q);
  if (query.status) {
    conditions.push(STATUS_CONDITIONS[query.status]);
  }
  return selectPage(
    selectReviews(db)
      .select([selectReviewedPlace, REPORT_REASONS_COLUMN])
      .where(eb => eb.and(conditions))
      .orderBy(STATUS_CONDITIONS.reported, 'desc')
      .orderBy('created_at', 'desc')
      .orderBy('id', 'desc'),
    query,
  );
}

export const countReportedReviews = async ({ db }) => ({
  reported_review_count: await countRows(
    db.selectFrom('reviews').where(STATUS_CONDITIONS.reported),
  ),
});

/** A member has one report per review; a repeat replaces its `reason`. */
export const upsertReport = (db, report) =>
  db
    .insertInto('review_reports')
    .values(report)
    .onConflict(conflict =>
      conflict
        .columns(['review_id', 'user_id'])
        .doUpdateSet({ reason: report.reason }),
    )
    .returningAll()
    .executeTakeFirst();

export const deleteReports = (db, reviewId) =>
  db.deleteFrom('review_reports').where('review_id', '=', reviewId).execute();

export const insertTombstone = (db, reviewKey) =>
  db.insertInto('hidden_review_tombstones').values(reviewKey).execute();

/** Returns true if `reviewKey`, `{place_id, user_id}`, had a tombstone. */
export async function deleteTombstone(db, reviewKey) {
  const { numDeletedRows } = await db
    .deleteFrom('hidden_review_tombstones')
    .where(eb => eb.and(reviewKey))
    .executeTakeFirst();
  return numDeletedRows > 0;
}

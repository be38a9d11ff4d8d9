import { countRows } from '../../platform/records.js';

const countDrafts = (db, type) =>
  countRows(
    db
      .selectFrom('articles')
      .select('id')
      .where('status', '=', 'draft')
      .where('type', '=', type),
  );

export async function loadNewsSummary({ db }) {
  const [news_draft_count, story_draft_count, author_count] = await Promise.all(
    [
      countDrafts(db, 'news'),
      countDrafts(db, 'story'),
      countRows(db.selectFrom('authors').select('id')),
    ],
  );
  return { news_draft_count, story_draft_count, author_count };
}

import { requireFound } from '../../../platform/errors.js';
import { trackNewsChanges } from '../queries.js';
import {
  listAuthorsWithPublicCounts,
  listLatestArticlesPerAuthor,
} from './queries.js';

/** Loads every author with public counts and `latest_articles`. */
export const loadPublicAuthors = (db, scope) =>
  scope.loadPart('authors', async part => {
    const [authors, articles] = await Promise.all([
      listAuthorsWithPublicCounts(db, part.now),
      listLatestArticlesPerAuthor(db, part.now),
      trackNewsChanges(db, part),
    ]);
    return authors.map(author => ({
      ...author,
      article_count: author.news_count + author.story_count,
      latest_articles: articles.filter(
        article => article.author_id === author.id,
      ),
    }));
  });

/** Loads one author as `loadPublicAuthors` does, or throws a 404. */
export async function loadPublicAuthor(db, scope, id) {
  const authors = await loadPublicAuthors(db, scope);
  return requireFound(authors.find(author => author.id === id));
}

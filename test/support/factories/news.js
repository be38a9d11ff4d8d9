import { MINUTE } from '@civar/domain/areaTime';
import { insertAuthors } from '../../../server/features/news/authors/queries.js';
import { insertArticles } from '../../../server/features/news/queries.js';
import { writeInBatches } from '../../../server/platform/bulk.js';

export async function addAuthor(server, fields) {
  const author = { name: 'Elif Karaca', ...fields };
  const [inserted] = await server.awaitWrite(
    insertAuthors(server.db, [author], server.clock.now()),
  );
  return inserted;
}

/**
 * By default, publishes `articles` as news by one new author, newest first and
 * one minute apart.
 */
export async function addArticles(server, articles) {
  const now = server.clock.now();
  const needsAuthor = articles.some(article => !article.author_id);
  const author = needsAuthor ? await addAuthor(server) : null;
  const rows = articles.map((fields, index) => ({
    title: `Article ${index + 1}`,
    body: 'The market opens at eight.',
    author_id: author?.id,
    status: 'published',
    published_at: new Date(now - (index + 1) * MINUTE),
    ...fields,
  }));
  return server.awaitWrite(
    server.db
      .transaction()
      .execute(trx =>
        writeInBatches(rows, batch => insertArticles(trx, batch, now)),
      ),
  );
}

export const addArticle = async (server, fields = {}) =>
  (await addArticles(server, [fields]))[0];

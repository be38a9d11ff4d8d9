import { HOUR } from '@civar/domain/areaTime';
import { insertAuthors } from '../../../server/features/news/authors/queries.js';
import { insertArticles } from '../../../server/features/news/queries.js';
import { getDemoId, storeDemoImage } from '../fixtures.js';
import { seedOnce } from '../steps.js';
import { elifKaraca } from './elifKaraca.js';
import { hasanOzgur } from './hasanOzgur.js';
import { muratSahin } from './muratSahin.js';
import { zeynepAydin } from './zeynepAydin.js';

const AUTHORS = [elifKaraca, hasanOzgur, zeynepAydin, muratSahin];
const ART_REFERENCE = /\(art:([\w-]+)\)/g;

/** Replaces each `(art:<name>)` in `body` with the stored image's path. */
async function resolveBodyImages(services, body) {
  let resolved = body;
  for (const [reference, name] of body.matchAll(ART_REFERENCE)) {
    const path = await storeDemoImage(services, name);
    resolved = resolved.replace(reference, `(${path})`);
  }
  return resolved;
}

async function buildAuthor(services, { art, articles, ...fields }) {
  return {
    ...fields,
    id: getDemoId(`author:${fields.name}`),
    photo_url: await storeDemoImage(services, art),
  };
}

/** A negative `hoursAgo` schedules the article; without one it is a draft. */
async function buildArticle(services, authorId, article) {
  const {
    art,
    body,
    places = [],
    hoursAgo,
    revisedHoursAgo,
    ...fields
  } = article;
  const toInstant = hours =>
    hours && new Date(services.clock.now() - hours * HOUR);
  return {
    ...fields,
    id: getDemoId(`article:${fields.title}`),
    author_id: authorId,
    body: await resolveBodyImages(services, body),
    cover_url: await storeDemoImage(services, art),
    place_ids: places.map(getDemoId),
    status: hoursAgo ? 'published' : 'draft',
    published_at: toInstant(hoursAgo),
    revised_at: toInstant(revisedHoursAgo),
  };
}

export const seedNews = services =>
  seedOnce(services.db, 'news', async trx => {
    const now = services.clock.now();
    for (const demoAuthor of AUTHORS) {
      const author = await buildAuthor(services, demoAuthor);
      const articles = await Promise.all(
        demoAuthor.articles.map(article =>
          buildArticle(services, author.id, article),
        ),
      );
      await insertAuthors(trx, [author], now);
      await insertArticles(trx, articles, now);
    }
  });

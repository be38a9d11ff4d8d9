import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { NOW, parseAreaTime } from '../support/area.js';
import { addImage, addPlaces } from '../support/factories/guide.js';
import {
  addArticle,
  addArticles,
  addAuthor,
} from '../support/factories/news.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);
beforeEach(async () => {
  server.clock.set(NOW);
  await server.db.deleteFrom('articles').execute();
  await server.awaitWrite(server.db.deleteFrom('authors').execute());
});

const SCHEDULED_AT = parseAreaTime('2026-10-15 20:50');

const getBody = async path => (await server.api.get(path)).body;
const getIds = items => items.map(item => item.id);
const listIds = async query =>
  getIds((await getBody(`/articles?${query}`)).items);

/** Adds one public article and `fields`, by one author and about one place. */
async function addRelatedArticles(fields) {
  const [place] = await addPlaces(server, 'sight', [{ name: 'Hamam' }]);
  const [published, subject] = await addArticles(server, [
    { place_ids: [place.id] },
    { place_ids: [place.id], title: 'Embargoed', ...fields },
  ]);
  const paths = [
    '/home',
    '/articles',
    '/articles?q=embargoed',
    `/articles?author_id=${subject.author_id}`,
    `/articles?place_id=${place.id}`,
    `/articles/${published.id}`,
    `/articles/${subject.id}`,
    '/authors',
    `/authors/${subject.author_id}`,
  ];
  async function findPathsWithSubject() {
    const bodies = await Promise.all(paths.map(getBody));
    return paths.filter((_, index) =>
      JSON.stringify(bodies[index]).includes(subject.id),
    );
  }
  return { paths, findPathsWithSubject };
}

test('a draft appears in no public response', async () => {
  const { findPathsWithSubject } = await addRelatedArticles({
    status: 'draft',
  });
  assert.deepEqual(await findPathsWithSubject(), []);
});

test('a scheduled article appears everywhere at its time, and nowhere before', async () => {
  const { paths, findPathsWithSubject } = await addRelatedArticles({
    published_at: SCHEDULED_AT,
  });
  server.clock.set(SCHEDULED_AT - 1);
  assert.deepEqual(await findPathsWithSubject(), []);
  server.clock.set(SCHEDULED_AT);
  assert.deepEqual(await findPathsWithSubject(), paths);
});

test('counts leave out drafts and scheduled articles', async () => {
  const [{ author_id }] = await addArticles(server, [
    {},
    {},
    { type: 'story' },
    { status: 'draft' },
    { published_at: SCHEDULED_AT },
  ]);
  const author = await getBody(`/authors/${author_id}`);
  assert.deepEqual(
    [author.news_count, author.story_count, author.article_count],
    [2, 1, 3],
  );
  assert.equal((await getBody('/articles')).total, 3);
});

test('a list has an excerpt, a reading time and a byline, but no body', async () => {
  await addArticle(server, { body: `**Lead.**\n\n${'word '.repeat(400)}` });
  const [card] = (await getBody('/articles')).items;
  assert.deepEqual(
    [card.excerpt, card.reading_minutes, card.author.name],
    ['Lead.', 3, 'Elif Karaca'],
  );
  assert.doesNotMatch(JSON.stringify(card), /word/);
});

test('Home has the five newest news items and no story', async () => {
  const [, ...news] = await addArticles(server, [
    { type: 'story' },
    ...Array(6).fill({}),
  ]);
  assert.deepEqual(
    getIds((await getBody('/home')).news),
    getIds(news.slice(0, 5)),
  );
});

test('cursor paging neither repeats nor skips after a new publication', async () => {
  const articles = await addArticles(server, Array(4).fill({}));
  const first = await getBody('/articles?per_page=2');
  await addArticle(server, { published_at: server.clock.now() });
  const second = await getBody(`/articles?per_page=2&before=${first.next}`);
  assert.deepEqual(getIds([...first.items, ...second.items]), getIds(articles));
  assert.equal(second.next, null);
});

test('numbered pages of any size cover articles with one date exactly once', async () => {
  const articles = await addArticles(
    server,
    Array(450).fill({ published_at: server.clock.now() }),
  );
  const expected = getIds(articles).sort().reverse();
  for (const perPage of [70, 100, 200, 500]) {
    const pages = await Promise.all(
      [1, 2, 3, 4, 5, 6, 7, 8].map(page =>
        listIds(`page=${page}&per_page=${perPage}`),
      ),
    );
    assert.deepEqual(pages.flat(), expected);
  }
});

test('q matches the title and body, ignoring case and Turkish letters', async () => {
  const [inTitle, inBody] = await addArticles(server, [
    { title: 'Kaplıca Sokak' },
    { body: 'The **KAPLICA** opens.' },
    {},
  ]);
  assert.deepEqual(await listIds('q=kaplica'), [inTitle.id, inBody.id]);
});

test('q matches inside a title word, but only at the start of a body word', async () => {
  const [inTitle] = await addArticles(server, [
    { title: 'Kaplıca Sokak' },
    { body: 'The kaplıca opens.' },
  ]);
  assert.deepEqual(await listIds('q=plica'), [inTitle.id]);
});

test('q with only punctuation matches nothing', async () => {
  await addArticles(server, [{}]);
  assert.deepEqual(await listIds('q=...'), []);
});

test('q treats SQL wildcards as text', async () => {
  const [discount] = await addArticles(server, [{ title: '%50 indirim' }, {}]);
  assert.deepEqual(await listIds('q=%25'), [discount.id]);
});

test('a hidden place drops out of its articles', async () => {
  const [hidden, visible] = await addPlaces(server, 'sight', [
    { name: 'Hamam' },
    { name: 'Kule' },
  ]);
  const { id } = await addArticle(server, {
    place_ids: [visible.id, hidden.id],
  });
  const getLinks = async () => [
    getIds((await getBody(`/articles/${id}`)).places),
    await listIds(`place_id=${hidden.id}`),
  ];
  assert.deepEqual(await getLinks(), [[visible.id, hidden.id], [id]]);
  await server.awaitWrite(
    server.db
      .updateTable('places')
      .set({ status: 'hidden' })
      .where('id', '=', hidden.id)
      .execute(),
  );
  assert.deepEqual(await getLinks(), [[visible.id], []]);
});

test('an article gives the dimensions of its body images', async () => {
  const path = await addImage(server);
  const { id } = await addArticle(server, { body: `![Pool](${path})` });
  assert.deepEqual((await getBody(`/articles/${id}`)).image_sizes, {
    [path]: { width: 40, height: 30 },
  });
});

test('authors are listed by the Turkish alphabet', async () => {
  for (const name of ['İnci', 'Zafer', 'Çınar', 'Irmak']) {
    await addAuthor(server, { name });
  }
  const { items } = await getBody('/authors');
  assert.deepEqual(
    items.map(author => author.name),
    ['Çınar', 'Irmak', 'İnci', 'Zafer'],
  );
});

test('an invalid filter or cursor is a 422', async () => {
  for (const query of [
    'type=poem',
    'author_id=1',
    'before=x',
    'page=0',
    'q=%00',
  ]) {
    assert.equal(
      (await server.api.get(`/articles?${query}`)).status,
      422,
      query,
    );
  }
});

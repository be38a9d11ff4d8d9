import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { buildImagePath } from '@civar/domain/images';
import { NOW, parseAreaTime } from '../support/area.js';
import { addPlaces } from '../support/factories/guide.js';
import { addAdmin, addMember } from '../support/factories/members.js';
import { addAuthor } from '../support/factories/news.js';
import { listNotifications } from '../support/factories/notifications.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.set(NOW));

const { api } = await addAdmin(server);
const reader = await addMember(server);
const author = await addAuthor(server);

const START = new Date(NOW).toISOString();
const LATER = parseAreaTime('2026-10-15 20:45').toISOString();

const postArticle = fields =>
  api.post('/articles', {
    title: 'Market',
    body: 'It opens at eight.',
    author_id: author.id,
    ...fields,
  });
const createDraft = async fields => (await postArticle(fields)).body;
const publishArticle = fields =>
  createDraft({ status: 'published', ...fields });
const updateArticle = async ({ id }, changes) =>
  (await api.put(`/articles/${id}`, changes)).body;
const getPublicArticle = ({ id }) => server.api.get(`/articles/${id}`);

async function countNotifications({ id }) {
  await Promise.all([server.runPeriodicJobs(), server.runPeriodicJobs()]);
  const notifications = await listNotifications(reader);
  return notifications.filter(({ target_id }) => target_id === id).length;
}

test('a new article is a draft by default', async () => {
  const { status, body } = await postArticle();
  assert.deepEqual(
    [status, body.status, body.published_at],
    [201, 'draft', null],
  );
});

test('publishing without a date publishes now', async () => {
  const draft = await createDraft();
  server.clock.set(LATER);
  await updateArticle(draft, { status: 'published' });
  assert.equal((await getPublicArticle(draft)).body.published_at, LATER);
});

test('clearing the date of a scheduled article publishes it now', async () => {
  const scheduled = await publishArticle({ published_at: LATER });
  assert.equal(
    (await updateArticle(scheduled, { published_at: null })).published_at,
    START,
  );
});

test('saving a public article without a date keeps its date', async () => {
  const article = await publishArticle();
  server.clock.set(LATER);
  const saved = await updateArticle(article, {
    status: 'published',
    published_at: null,
  });
  assert.equal(saved.published_at, START);
});

test('unpublishing removes a cached article at once', async () => {
  const article = await publishArticle();
  assert.equal((await getPublicArticle(article)).status, 200);
  await updateArticle(article, { status: 'draft' });
  assert.equal((await getPublicArticle(article)).status, 404);
});

test('deleting removes a cached article at once', async () => {
  const article = await publishArticle();
  assert.equal((await getPublicArticle(article)).status, 200);
  assert.equal((await api.delete(`/articles/${article.id}`)).status, 204);
  assert.equal((await getPublicArticle(article)).status, 404);
});

test('a content change after publishing sets revised_at', async () => {
  const article = await publishArticle();
  server.clock.set(LATER);
  await updateArticle(article, { body: 'It opens at nine.' });
  assert.equal((await getPublicArticle(article)).body.revised_at, LATER);
});

test('saving unchanged content is not a revision', async () => {
  const article = await publishArticle();
  server.clock.set(LATER);
  assert.equal(
    (await updateArticle(article, { ...article, type: 'story' })).revised_at,
    null,
  );
});

test('a change before an article is public is not a revision', async () => {
  const changes = { title: 'Bazaar', status: 'published' };
  const backdatedDraft = await createDraft({
    published_at: '2020-01-01T00:00:00Z',
  });
  const scheduled = await publishArticle({ published_at: LATER });
  assert.equal((await updateArticle(backdatedDraft, changes)).revised_at, null);
  assert.equal((await updateArticle(scheduled, changes)).revised_at, null);
});

test('a stale updated_at is a 409 and overwrites nothing', async () => {
  const records = [
    ['articles', await createDraft(), 'title'],
    ['authors', await addAuthor(server), 'name'],
  ];
  for (const [resource, { id, updated_at }, field] of records) {
    const path = `/${resource}/${id}`;
    await api.put(path, { [field]: 'First', updated_at });
    assert.equal(
      (await api.put(path, { [field]: 'Second', updated_at })).status,
      409,
    );
    assert.equal((await api.get(`/manage${path}`)).body[field], 'First');
  }
});

test('place_ids are replaced in order, and kept when omitted', async () => {
  const [first, second] = await addPlaces(server, 'sight', [
    { name: 'Hamam' },
    { name: 'Kule' },
  ]);
  const article = await createDraft({ place_ids: [first.id] });
  await updateArticle(article, { place_ids: [second.id, first.id, second.id] });
  assert.deepEqual(
    (await updateArticle(article, { title: 'Bazaar' })).place_ids,
    [second.id, first.id],
  );
});

test('each invalid field is a 422 that names it', async () => {
  const article = await publishArticle();
  const cases = [
    ['title', ' ', 'required'],
    ['body', '', 'required'],
    ['body', 'a'.repeat(100_001), 'too_long:100000'],
    ['author_id', randomUUID(), 'unknown_author'],
    ['place_ids', [randomUUID()], 'unknown_places'],
    ['cover_url', 'https://a.example/b.jpg', 'bad_image'],
    ['cover_url', buildImagePath(randomUUID()), 'bad_image'],
    ['body', `![a](${buildImagePath(randomUUID())})`, 'bad_image'],
    ['published_at', '2026-02-31T00:00:00Z', 'invalid'],
  ];
  for (const [field, value, code] of cases) {
    const fields = { [field]: value };
    assert.deepEqual((await publishArticle(fields)).error.fields, {
      [field]: code,
    });
    assert.deepEqual((await updateArticle(article, fields)).error.fields, {
      [field]: code,
    });
  }
});

test('a body of 100,000 characters is stored whole', async () => {
  const body = 'ğ'.repeat(100_000);
  const article = await publishArticle({ body });
  assert.equal((await getPublicArticle(article)).body.body, body);
});

test('the manage list filters by publication state', async () => {
  const { id: author_id } = await addAuthor(server);
  const articles = {
    draft: await createDraft({ author_id }),
    scheduled: await publishArticle({ author_id, published_at: LATER }),
    published: await publishArticle({ author_id }),
  };
  for (const [state, { id }] of Object.entries(articles)) {
    const { body } = await api.get(
      `/manage/articles?author_id=${author_id}&status=${state}`,
    );
    assert.deepEqual(
      body.items.map(item => item.id),
      [id],
    );
  }
});

test('q finds both drafts and published articles in the manage list', async () => {
  const draft = await createDraft({ body: 'Bağbozumu başladı.' });
  const published = await publishArticle({ body: 'Bağbozumu bitti.' });
  const { body } = await api.get('/manage/articles?q=bagbozumu');
  assert.deepEqual(
    body.items.map(item => item.id).sort(),
    [draft.id, published.id].sort(),
  );
});

test('readers are not notified unless the editor asks', async () => {
  assert.equal(await countNotifications(await publishArticle()), 0);
});

test('readers are not notified of a draft', async () => {
  const draft = await createDraft({
    notify_readers: true,
    published_at: START,
  });
  assert.equal(await countNotifications(draft), 0);
});

test('readers are notified once, even if the article is published again', async () => {
  const article = await publishArticle({ notify_readers: true });
  await updateArticle(article, { status: 'draft', notify_readers: false });
  await updateArticle(article, { status: 'published', notify_readers: true });
  assert.equal(await countNotifications(article), 1);
});

test('readers are notified once when a scheduled article becomes public', async () => {
  const article = await publishArticle({
    notify_readers: true,
    published_at: LATER,
  });
  assert.equal(await countNotifications(article), 0);
  server.clock.set(LATER);
  assert.equal(await countNotifications(article), 1);
});

test('renaming an author updates cached articles', async () => {
  const { id: author_id } = await addAuthor(server);
  const article = await publishArticle({ author_id });
  await getPublicArticle(article);
  await api.put(`/authors/${author_id}`, { name: 'Elif Demir' });
  assert.equal(
    (await getPublicArticle(article)).body.author.name,
    'Elif Demir',
  );
});

test('an author can be deleted only without articles', async () => {
  const { id } = (await api.post('/authors', { name: 'Hasan Özgür' })).body;
  const draft = await createDraft({ author_id: id });
  const { status, body } = await api.delete(`/authors/${id}`);
  assert.deepEqual([status, body.error.fields], [422, { id: 'has_articles' }]);
  await api.delete(`/articles/${draft.id}`);
  assert.equal((await api.delete(`/authors/${id}`)).status, 204);
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { DAY } from '@civar/domain/areaTime';
import { addEvent } from '../support/factories/events.js';
import { addPlace } from '../support/factories/guide.js';
import { addAdmin, addMember, signIn } from '../support/factories/members.js';
import { addArticle } from '../support/factories/news.js';
import { listNotifications } from '../support/factories/notifications.js';
import { startTestServer } from '../support/server.js';

const BROADCAST = { topic: 'news', title: 'Road works', body: 'Until Friday.' };

let server;
let admin;
let member;

const postBroadcast = fields =>
  admin.api.post('/broadcasts', { ...BROADCAST, ...fields });
const advanceOneDay = () => server.clock.set(+server.clock.now() + DAY);

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  advanceOneDay();
  admin = await addAdmin(server);
  member = await addMember(server);
});
after(() => server.stop());

test("a broadcast enters a member's history with its target", async () => {
  const article = await addArticle(server);

  const response = await postBroadcast({
    target_type: 'article',
    target_id: article.id,
  });

  assert.equal(response.status, 201);
  assert.equal(response.body.target_id, article.id);
  assert.deepEqual(await listNotifications(member), [response.body]);
});

test('concurrent identical requests send one broadcast', async () => {
  const [first, second] = await Promise.all([postBroadcast(), postBroadcast()]);

  assert.deepEqual(second.body, first.body);
  assert.equal((await listNotifications(member)).length, 1);
});

test('the same text can be sent again the next day', async () => {
  const first = await postBroadcast();
  advanceOneDay();
  admin = await signIn(server, admin);

  const second = await postBroadcast();

  const { body } = await admin.api.get('/manage/broadcasts?per_page=2');
  assert.deepEqual(body.items, [second.body, first.body]);
});

test('a member cannot broadcast', async () => {
  assert.equal((await member.api.post('/broadcasts', BROADCAST)).status, 403);
});

test('an unpublished target is rejected', async () => {
  const targets = {
    place: await addPlace(server, 'hotel', { name: 'Otel', status: 'draft' }),
    event: await addEvent(server, { status: 'pending' }),
    article: await addArticle(server, {
      published_at: new Date(+server.clock.now() + DAY),
    }),
    author: { id: randomUUID() },
  };

  for (const [target_type, { id }] of Object.entries(targets)) {
    const { body } = await postBroadcast({ target_type, target_id: id });
    assert.deepEqual(body.error.fields, { target_id: 'target_not_public' });
  }
});

for (const [name, fields, expectedErrors] of [
  ['an unknown topic', { topic: 'sport' }, { topic: 'invalid' }],
  ['a blank title', { title: ' ' }, { title: 'required' }],
  ['a long body', { body: 'a'.repeat(1001) }, { body: 'too_long:1000' }],
  [
    'a target type with no id',
    { target_type: 'event' },
    { target_id: 'required' },
  ],
  [
    'a target id with no type',
    { target_id: randomUUID() },
    { target_type: 'invalid' },
  ],
]) {
  test(`${name} is rejected`, async () => {
    const { body } = await postBroadcast(fields);

    assert.deepEqual(body.error.fields, expectedErrors);
  });
}

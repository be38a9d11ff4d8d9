import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addAdmin } from '../support/factories/members.js';
import { addArticles } from '../support/factories/news.js';
import { startTestServer } from '../support/server.js';

test('the hub summary counts drafts by type, and authors', async context => {
  const server = await startTestServer();
  context.after(() => server.stop());
  await addArticles(server, [
    { type: 'news', status: 'published' },
    { type: 'news', status: 'draft' },
    { type: 'story', status: 'draft' },
    { type: 'story', status: 'draft' },
  ]);
  const admin = await addAdmin(server);
  const { body } = await admin.api.get('/manage/summary');
  assert.equal(body.news_draft_count, 1);
  assert.equal(body.story_draft_count, 2);
  assert.equal(body.author_count, 1);
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { lockRecord } from '../../server/platform/locks.js';
import { addEvent } from '../support/factories/events.js';
import { addPlace } from '../support/factories/guide.js';
import { addAdmin, addMember } from '../support/factories/members.js';
import { addReview } from '../support/factories/reviews.js';
import { startTestServer } from '../support/server.js';
import { waitForBlockedQueries } from '../support/wait.js';

const server = await startTestServer();
after(server.stop);

/**
 * Sends `requests` in order, each after the previous one is blocked by the
 * transaction that ran `acquireLock`. Then commits and returns their statuses.
 */
async function sendBlockedRequests(acquireLock, requests) {
  const responses = [];
  await server.db.transaction().execute(async trx => {
    await acquireLock(trx);
    for (const sendRequest of requests) {
      responses.push(sendRequest());
      await waitForBlockedQueries(server.db, responses.length);
    }
  });
  return (await Promise.all(responses)).map(({ status }) => status);
}

test('deleting a place and its reviewer both succeed despite a deadlock', async () => {
  const hotel = await addPlace(server, 'hotel', { name: 'Kaplıca Otel' });
  const [member, admin] = [await addMember(server), await addAdmin(server)];
  const review = await addReview(server, hotel, { member });

  // The first locks the review and then the place; the second does the reverse.
  const statuses = await sendBlockedRequests(
    trx => lockRecord(trx, 'reviews', review.id),
    [
      () => member.api.delete('/me'),
      () => admin.api.delete(`/places/${hotel.id}`),
    ],
  );

  assert.deepEqual(statuses, [204, 204]);
});

test('a write by an account that is being deleted gets a 409', async () => {
  const event = await addEvent(server);
  const member = await addMember(server);

  const statuses = await sendBlockedRequests(
    trx => trx.deleteFrom('profiles').where('id', '=', member.id).execute(),
    [
      () =>
        member.api.put(`/events/${event.id}/attendance`, { state: 'going' }),
    ],
  );

  assert.deepEqual(statuses, [409]);
});

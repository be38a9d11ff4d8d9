import { randomUUID } from 'node:crypto';
import { MINUTE } from '@civar/domain/areaTime';
import { hashPassword } from '../../../server/features/auth/passwords.js';
import { hashSecret } from '../../../server/platform/secrets.js';
import { PASSWORD } from '../auth.js';
import { addEvent } from '../factories/events.js';
import { addImage, addPlace, addShift } from '../factories/guide.js';
import { addOwnedHotel, submitEdit } from '../factories/manage.js';
import { addAdmin, addMember } from '../factories/members.js';
import { addArticle, addAuthor } from '../factories/news.js';
import { addBroadcast } from '../factories/notifications.js';
import { addReview } from '../factories/reviews.js';

async function addChallenge(server, { email }, purpose) {
  const challenge = { challenge_id: randomUUID(), code: '123456' };
  await server.db
    .insertInto('auth_challenges')
    .values({
      id_hash: hashSecret(challenge.challenge_id),
      code_hash: hashSecret(challenge.code),
      expires_at: new Date(+server.clock.now() + MINUTE),
      email,
      purpose,
    })
    .execute();
  return challenge;
}

/**
 * Returns `get(name)`, which resolves to the record `name` and inserts it on
 * first use. `owner` owns `hotel`, to which `review`, `event` and `edit` belong.
 */
export function createFixture(server) {
  const records = {};
  const get = name => (records[name] ??= factories[name]());
  const factories = {
    visitor: async () => null,
    member: () => addMember(server),
    ownership: () => addOwnedHotel(server),
    owner: async () => (await get('ownership')).owner,
    otherOwner: async () => (await addOwnedHotel(server)).owner,
    admin: () => addAdmin(server),
    resident: () => addMember(server),
    passwordAccount: async () =>
      addMember(server, { password_hash: await hashPassword(PASSWORD) }),
    signInChallenge: async () =>
      addChallenge(server, await get('resident'), 'sign_in'),
    resetChallenge: async () =>
      addChallenge(server, await get('resident'), 'reset'),
    hotel: async () => (await get('ownership')).hotel,
    sight: () => addPlace(server, 'sight', { name: 'Ulu Cami' }),
    pharmacy: () => addPlace(server, 'pharmacy', { name: 'Şifa Eczanesi' }),
    async shift() {
      const pharmacy = await get('pharmacy');
      return addShift(server, pharmacy, '2026-10-16 09:00', '2026-10-17 09:00');
    },
    async category() {
      const { api } = await get('admin');
      const fields = { name: randomUUID(), kind: 'sight' };
      return (await api.post('/categories', fields)).body;
    },
    async edit() {
      const { owner, hotel } = await get('ownership');
      return (await submitEdit(owner, hotel, { name: 'Yeni Otel' })).body;
    },
    review: async () => addReview(server, await get('hotel')),
    event: async () => addEvent(server, { place_id: (await get('hotel')).id }),
    author: () => addAuthor(server),
    article: () => addArticle(server),
    image: () => addImage(server),
    broadcast: () => addBroadcast(server, { title: 'Water cut' }),
  };
  return get;
}

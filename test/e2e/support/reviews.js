import { addPlace } from '../../support/factories/guide.js';
import { addMember } from '../../support/factories/members.js';
import { test as base } from './test.js';

/** Adds the fixtures `hotel`, a place that accepts reviews, and `member`. */
export const test = base.extend({
  hotel: async ({ server }, provide) =>
    provide(await addPlace(server, 'hotel', { name: 'Kaplıca Otel' })),
  member: async ({ server }, provide) => provide(await addMember(server)),
});

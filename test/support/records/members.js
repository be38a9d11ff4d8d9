import { randomUUID } from 'node:crypto';
import { startSession } from '../../../server/platform/sessions.js';
import { apiAt } from '../client.js';

/** A signed-in account, with its `tokens` and an `api` that sends them. */
export async function addMember(town, { owns = [], ...fields } = {}) {
  const profile = await town.db
    .insertInto('profiles')
    .values({
      email: `${randomUUID()}@example.com`,
      display_name: 'Deniz Arslan',
      language: 'en',
      created_at: town.clock.now(),
      ...fields,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  for (const place of owns) {
    await town.db
      .insertInto('place_owners')
      .values({ place_id: place.id, user_id: profile.id })
      .execute();
  }
  return signIn(town, profile);
}

/** A new session, for a member whose token the moved clock has outdated. */
export async function signIn(town, profile) {
  const tokens = await startSession(town.db, profile.id, town.clock.now());
  return { ...profile, tokens, api: apiAt(town.url, tokens.access_token) };
}

export const addAdmin = (town, fields) =>
  addMember(town, { display_name: 'Editör', is_admin: true, ...fields });

import { randomUUID } from 'node:crypto';
import { startSession } from '../../../server/platform/sessions.js';
import { createTestClient } from '../client.js';

/** A signed-in account, with its `tokens` and an `api` that sends them. */
export async function addMember(server, { owns = [], ...fields } = {}) {
  const profile = await server.db
    .insertInto('profiles')
    .values({
      email: `${randomUUID()}@example.com`,
      display_name: 'Deniz Arslan',
      language: 'en',
      created_at: server.clock.now(),
      ...fields,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  for (const place of owns) {
    await server.db
      .insertInto('place_owners')
      .values({ place_id: place.id, user_id: profile.id })
      .execute();
  }
  return signIn(server, profile);
}

/** A new session, for a member whose token the moved clock has outdated. */
export async function signIn(server, profile) {
  const tokens = await startSession(server.db, profile.id, server.clock.now());
  return {
    ...profile,
    tokens,
    api: createTestClient(server.url, tokens.access_token),
  };
}

export const addAdmin = (server, fields) =>
  addMember(server, { display_name: 'Editör', is_admin: true, ...fields });

import assert from 'node:assert/strict';
import {
  notifyEveryone,
  notifyMembers,
} from '../../../server/features/notifications/create.js';

const createMessage = ({ title, body = '', topic = 'news', ...fields }) => ({
  kind: 'broadcast',
  topic,
  params: { title, body },
  ...fields,
});

/** Sends free text to one member. The topic defaults to news. */
export const addNotification = (server, member, fields) =>
  server.awaitWrite(
    notifyMembers(
      server.db,
      [member.id],
      createMessage(fields),
      server.clock.now(),
    ),
  );

/** Sends free text to every member. The topic defaults to news. */
export const addBroadcast = (server, fields) =>
  server.awaitWrite(
    notifyEveryone(server.db, createMessage(fields), server.clock.now()),
  );

/** Returns the first page of a member's history, newest first. */
export const listNotifications = async member =>
  (await member.api.get('/me/notifications')).body.items;

/** Registers a device for the member's session and returns its token. */
export async function addDevice(member, fields) {
  const { token } = (await member.api.post('/push/tokens')).body;
  const device = {
    token,
    topics: ['events', 'news'],
    language: 'en',
    ...fields,
  };
  const response = await member.api.put('/me/device', device);
  assert.equal(response.status, 200);
  return device.token;
}

export const listNotificationTitles = async member =>
  (await listNotifications(member)).map(({ title }) => title);

/** Returns a member's own rows, oldest first. It needs no live access token. */
export const listNotificationRows = (server, member) =>
  server.db
    .selectFrom('notifications')
    .selectAll()
    .where('user_id', '=', member.id)
    .orderBy('sent_at')
    .execute();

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

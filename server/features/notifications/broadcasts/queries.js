export const selectBroadcasts = db =>
  db
    .selectFrom('notifications')
    .selectAll()
    .where('user_id', 'is', null)
    .where('kind', '=', 'broadcast');

export const findIdenticalBroadcast = (db, message, sentAfter) =>
  selectBroadcasts(db)
    .where('sent_at', '>', sentAfter)
    .where('topic', '=', message.topic)
    .where('params', '=', JSON.stringify(message.params))
    .where('target_type', 'is not distinct from', message.target_type)
    .where('target_id', 'is not distinct from', message.target_id)
    .executeTakeFirst();

/** Loads the Broadcast tile's field of GET /manage/summary. */
export const loadBroadcastSummary = ({ db }) =>
  selectBroadcasts(db)
    .clearSelect()
    .select(eb => eb.fn.max('sent_at').as('last_broadcast_at'))
    .executeTakeFirst();

import { selectHistory } from '../history.js';
import { findDevices, isTopicEnabled } from './devices.js';

// Older notifications stay in history without an alert.
const MAX_CATCH_UP_COUNT = 5;

/** Returns `{device, row}` for each device in `tokenHashes` that a batch reaches. */
export async function listBatchDeliveries(db, batchId, tokenHashes) {
  const [rows, devices] = await Promise.all([
    db
      .selectFrom('notifications')
      .selectAll()
      .where('batch_id', '=', batchId)
      .execute(),
    findDevices(db, tokenHashes),
  ]);
  const rowsByUserId = new Map(rows.map(row => [row.user_id, row]));
  const broadcastRow = rowsByUserId.get(null);
  return devices
    .map(device => ({
      device,
      row: broadcastRow ?? rowsByUserId.get(device.user_id),
    }))
    .filter(({ device, row }) => row && isTopicEnabled(device, row.topic));
}

/**
 * Returns the recent unread rows that `device` may have missed, oldest first.
 * The device discards those that it has already shown.
 */
export async function listCatchUpRows(db, device, now) {
  const rows = await selectHistory(db, device.user_id)
    .select('expires_at')
    .where('sent_at', '>=', device.created_at)
    .orderBy('sent_at', 'desc')
    .orderBy('notifications.id', 'desc')
    .limit(MAX_CATCH_UP_COUNT)
    .execute();
  return rows
    .filter(row => !row.read_at && isTopicEnabled(device, row.topic))
    .filter(row => !row.expires_at || row.expires_at > now)
    .reverse();
}

import { toMs } from '@civar/domain/areaTime';
import { isEventOpen } from '@civar/domain/events';
import { notifyMembers } from '../../notifications/create.js';
import { listFollowerIds } from './queries.js';

const hasTimeChanged = (before, after) =>
  ['starts_at', 'ends_at'].some(
    field => toMs(before[field]) !== toMs(after[field]),
  );

function getFollowerKind(before, after, now) {
  if (isEventOpen(before, now) && after.status !== 'published') {
    return 'event_cancelled';
  }
  if (!isEventOpen(after, now)) {
    return null;
  }
  if (before.status !== 'published') {
    return 'event_reinstated';
  }
  return hasTimeChanged(before, after) ? 'event_rescheduled' : null;
}

/** Notifies followers if an update cancels, reinstates or moves the event. */
export async function notifyFollowers(trx, before, after, now) {
  const kind = getFollowerKind(before, after, now);
  if (!kind) {
    return;
  }
  const { title, starts_at, ends_at } =
    kind === 'event_cancelled' ? before : after;
  await notifyMembers(
    trx,
    await listFollowerIds(trx, after.id),
    { kind, params: { title, starts_at, ends_at }, target_id: after.id },
    now,
  );
}

function getDecisionKind(before, after) {
  if (after.status === before.status) {
    return null;
  }
  if (after.status === 'published' && before.status !== 'cancelled') {
    return 'event_approved';
  }
  return after.status === 'rejected' ? 'event_rejected' : null;
}

/** Notifies the creator if an update approves or rejects the event. */
export async function notifyCreator(trx, before, after, now) {
  const { id, title, note, created_by } = after;
  const kind = getDecisionKind(before, after);
  if (kind && created_by) {
    const message = { kind, params: { title, note }, target_id: id };
    await notifyMembers(trx, [created_by], message, now);
  }
}

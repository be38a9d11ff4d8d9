import { mapConstraintErrors } from '../../../platform/errors.js';

export const selectBlockedMembers = (db, userId) =>
  db
    .selectFrom('blocks')
    .innerJoin('profiles', 'profiles.id', 'blocks.blocked_user_id')
    .select(['profiles.id', 'display_name', 'avatar_url'])
    .where('blocks.user_id', '=', userId)
    .orderBy('blocks.created_at', 'desc')
    .orderBy('profiles.id');

/** Idempotent. Returns the blocked member. */
export async function insertBlock(db, userId, blockedUserId, now) {
  await db
    .insertInto('blocks')
    .values({
      user_id: userId,
      blocked_user_id: blockedUserId,
      created_at: now,
    })
    .onConflict(conflict => conflict.doNothing())
    .execute()
    .catch(
      mapConstraintErrors({
        blocks_other_user: { user_id: 'invalid' },
        blocks_blocked_user_id_fkey: { user_id: 'member_not_found' },
      }),
    );
  return selectBlockedMembers(db, userId)
    .where('profiles.id', '=', blockedUserId)
    .executeTakeFirst();
}

export const deleteBlock = (db, userId, blockedUserId) =>
  db
    .deleteFrom('blocks')
    .where('user_id', '=', userId)
    .where('blocked_user_id', '=', blockedUserId)
    .execute();

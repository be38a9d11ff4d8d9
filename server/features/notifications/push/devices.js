import { equalsAny } from '../../../platform/conditions.js';
import {
  FOREIGN_KEY_VIOLATION,
  createUnauthorizedError,
  mapConstraintErrors,
} from '../../../platform/errors.js';
import { hashSecret } from '../../../platform/secrets.js';

export const DEVICE_TAG_PREFIX = 'devices.token_hash:';

export const hashDeviceToken = token => hashSecret(token).toString('hex');

/** Creates or updates the device of the member's session. */
export function saveDevice(db, member, { token, topics, language }, now) {
  const fields = { token_hash: hashDeviceToken(token), topics, language };
  return db
    .insertInto('devices')
    .values({
      ...fields,
      session_id: member.session_id,
      user_id: member.id,
      created_at: now,
    })
    .onConflict(conflict => conflict.column('session_id').doUpdateSet(fields))
    .returning(['topics', 'language'])
    .executeTakeFirstOrThrow()
    .catch(error => {
      // The session ended after this request was authenticated.
      throw error.code === FOREIGN_KEY_VIOLATION
        ? createUnauthorizedError()
        : error;
    })
    .catch(
      mapConstraintErrors({ devices_token_hash_key: { token: 'invalid' } }),
    );
}

export const findDevices = (db, tokenHashes) =>
  db
    .selectFrom('devices')
    .selectAll()
    .where(equalsAny('token_hash', tokenHashes))
    .execute();

export const isTopicEnabled = (device, topic) =>
  topic === 'system' || device.topics.includes(topic);

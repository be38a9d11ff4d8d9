import { deleteExpiredSessions } from '../../platform/sessions.js';
import { deleteExpiredAttempts } from './attempts.js';
import { deleteExpiredChallenges } from './challenges.js';

export async function deleteExpiredAuthRecords({ db }, now) {
  await deleteExpiredChallenges(db, now);
  await deleteExpiredAttempts(db, now);
  await deleteExpiredSessions(db, now);
}

import { roleColumn } from '../../platform/sessions.js';

export const findProfile = (db, id) =>
  db
    .selectFrom('profiles')
    .select(['id', 'email', 'display_name', 'avatar_url', 'language'])
    .select(['created_at', 'updated_at', roleColumn])
    .where('id', '=', id)
    .executeTakeFirst();

import * as v from 'valibot';
import { LANGUAGES } from './account.js';
import { boundedArray, id, line, text } from './fields.js';

/** The topics that a member can turn off. 'system' is always on. */
export const OPTIONAL_TOPICS = ['events', 'news', 'pharmacy'];
export const TOPICS = ['system', ...OPTIONAL_TOPICS];

export const BROADCAST_LIMITS = { title: 120, body: 1000 };

/** The target types that need a `target_id`. */
const RECORD_TARGET_TYPES = ['place', 'event', 'article', 'author'];

export const languageSchema = v.picklist(LANGUAGES);

export const deviceTokenSchema = v.pipe(v.string(), v.regex(/^[\w-]{32,200}$/));

export const deviceSchema = v.object({
  token: deviceTokenSchema,
  topics: boundedArray(v.picklist(OPTIONAL_TOPICS), OPTIONAL_TOPICS.length),
  language: languageSchema,
});

export const broadcastSchema = v.pipe(
  v.object({
    topic: v.picklist(TOPICS),
    title: line(BROADCAST_LIMITS.title, 1),
    body: text(BROADCAST_LIMITS.body, 1),
    target_type: v.nullish(v.picklist([...RECORD_TARGET_TYPES, 'duty']), null),
    target_id: v.nullish(id, null),
  }),
  v.forward(
    v.partialCheck(
      [['target_type'], ['target_id']],
      ({ target_type, target_id }) =>
        Boolean(target_id) || !RECORD_TARGET_TYPES.includes(target_type),
      'required',
    ),
    ['target_id'],
  ),
  v.forward(
    v.partialCheck(
      [['target_type'], ['target_id']],
      ({ target_type, target_id }) =>
        !target_id || RECORD_TARGET_TYPES.includes(target_type),
      'invalid',
    ),
    ['target_type'],
  ),
);

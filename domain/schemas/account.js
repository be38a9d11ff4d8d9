import * as v from 'valibot';
import { id, instant, line, rawText, text } from './fields.js';

export const DEFAULT_LANGUAGE = 'tr';
export const LANGUAGES = [DEFAULT_LANGUAGE, 'en'];
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

// A Turkish keyboard capitalises i as İ and lowercases I as ı.
const normalizeEmail = input => input.replace(/[İı]/g, 'i').toLowerCase();

// `rfcEmail` accepts misplaced dots and dotless domains, which SMTP rejects.
const isDeliverable = input => !/^\.|\.[.@]|@[^.]*$/.test(input);

export const email = v.pipe(
  text(254, 1),
  v.transform(normalizeEmail),
  v.rfcEmail('bad_email'),
  v.check(isDeliverable, 'bad_email'),
);

// Blank characters that `line` keeps: spaces, joiners, fillers, blank Braille.
const BLANK_CHARACTERS = /[\s\u115f\u1160\u2800\u3164\uffa0\u200c\u200d]/g;

// PostgreSQL counts code points, so a single emoji has length 1.
const countVisibleCharacters = input =>
  Array.from(input.replace(BLANK_CHARACTERS, '')).length;

const displayName = v.pipe(
  line(40, 2),
  v.check(input => countVisibleCharacters(input) >= 2, 'too_short:2'),
);

const newPassword = v.pipe(
  rawText(MAX_PASSWORD_LENGTH),
  v.minLength(MIN_PASSWORD_LENGTH),
);

const code = v.pipe(
  v.string(),
  v.trim(),
  v.length(CODE_LENGTH, 'incomplete_code'),
  v.digits('incomplete_code'),
);

const language = v.optional(v.picklist(LANGUAGES));

export const signUpSchema = v.object({
  display_name: displayName,
  email,
  password: newPassword,
  language,
});

export const signInSchema = v.object({
  email,
  password: v.pipe(rawText(MAX_PASSWORD_LENGTH), v.nonEmpty()),
});

export const codeRequestSchema = v.object({ email, language });

export const codeVerificationSchema = v.object({ challenge_id: id, code });

export const passwordResetSchema = v.object({
  ...codeVerificationSchema.entries,
  password: newPassword,
});

export const refreshSchema = v.object({ refresh_token: rawText(200) });

export const profileChangesSchema = v.object({
  display_name: v.optional(displayName),
  language,
  updated_at: v.optional(instant),
});

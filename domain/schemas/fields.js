import * as v from 'valibot';
import { IMAGE_PATH } from '../images.js';

// Zero-width spaces, soft hyphens and direction marks, which come with pasted
// text. Joiners are kept, because emoji need them.
const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const isStorable = input =>
  !input.includes('\0') && !/[\ud800-\udfff]/u.test(input);

/** Any text, exactly as typed. */
export const rawText = max =>
  v.pipe(v.string(), v.maxLength(max), v.check(isStorable, 'bad_characters'));

/** Trimmed text that may run over several lines. */
export const text = (max, min = 0) =>
  v.pipe(
    rawText(max),
    v.trim(),
    v.normalize(),
    v.minLength(min),
    // Normalization expands some characters.
    v.maxLength(max),
  );

/** Text of one line: a name, a title, an address. */
export const line = (max, min = 0) =>
  v.pipe(
    text(max),
    v.transform(input =>
      input.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim(),
    ),
    v.minLength(min),
  );

/** A field that may be left empty, in which case it is null. */
export const orNull = schema =>
  v.pipe(
    v.nullable(v.string()),
    v.transform(input => (input?.trim() ? input : null)),
    v.nullable(schema),
  );

/** Text that `normalize` rewrites, or refuses with null. */
export const normalized = (max, normalize, code) =>
  v.pipe(line(max), v.transform(normalize), v.string(code));

/**
 * An array of up to `max` items. The length is checked first, because valibot
 * allocates an issue for every invalid item.
 */
export const boundedArray = (itemSchema, max) =>
  v.pipe(v.array(v.unknown()), v.maxLength(max), v.array(itemSchema));

export const id = v.pipe(v.string(), v.uuid(), v.toLowerCase());

export const image = v.pipe(v.string(), v.regex(IMAGE_PATH, 'bad_image'));

const numberFrom = (min, max) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));

export const integerFrom = (min, max) =>
  v.pipe(numberFrom(min, max), v.integer());

export const latitude = numberFrom(-90, 90);
export const longitude = numberFrom(-180, 180);

// JavaScript reads 31 February as a day in March.
const isRealDay = input =>
  new Date(input.slice(0, 10)).getUTCDate() === Number(input.slice(8, 10));

/** ISO 8601 text with a zone, given back in UTC. */
export const instant = v.pipe(
  v.string(),
  // ISO 8601 allows a time without seconds, which `isoTimestamp` rejects.
  v.transform(input => input.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')),
  v.isoTimestamp(),
  v.check(
    input =>
      /^(19|2\d)/.test(input) &&
      isRealDay(input) &&
      !Number.isNaN(Date.parse(input)),
  ),
  v.transform(input => new Date(input).toISOString()),
);

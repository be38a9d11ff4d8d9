import * as v from 'valibot';
import { WEEKDAYS } from '../hours.js';
import {
  boundedArray,
  id,
  image,
  instant,
  latitude,
  longitude,
  orNull,
  text,
} from './fields.js';
import { createPlaceTextEntries } from './placeTexts.js';
import { validate } from './validate.js';

export const PLACE_STATUSES = ['draft', 'pending', 'published', 'hidden'];
export const EDIT_STATUSES = ['pending', 'approved', 'rejected'];
export const MAX_PHOTOS = 10;
export const MAX_PERIODS_PER_DAY = 4;
export const MAX_NOTE_LENGTH = 300;

const time = v.pipe(v.string(), v.isoTime('bad_time'));

const closingTime = v.pipe(
  v.string(),
  v.transform(input => (input === '24:00' ? '00:00' : input)),
  time,
);

const periods = v.pipe(
  boundedArray(
    v.object({ open: time, close: closingTime }),
    MAX_PERIODS_PER_DAY,
  ),
  v.sortItems((a, b) => (a.open < b.open ? -1 : 1)),
);

const hours = v.nullable(
  v.pipe(
    v.unknown(),
    // An object schema also accepts an array, which would mean always closed.
    v.check(input => !Array.isArray(input)),
    v.strictObject(v.entriesFromList(WEEKDAYS, v.optional(periods))),
  ),
);

const photos = v.pipe(
  boundedArray(image, MAX_PHOTOS),
  v.transform(paths => [...new Set(paths)]),
);

/** The fields that an owner may change. */
const createOwnerEntries = phoneCode => ({
  ...createPlaceTextEntries(phoneCode),
  lat: latitude,
  lng: longitude,
  hours,
  photos,
});

const createAdminEntries = phoneCode => ({
  ...createOwnerEntries(phoneCode),
  category_id: id,
  status: v.picklist(PLACE_STATUSES),
});

export const createPlaceSchema = phoneCode =>
  v.required(v.partial(v.object(createAdminEntries(phoneCode))), [
    'category_id',
    'name',
    'lat',
    'lng',
  ]);

export const createPlaceChangesSchema = phoneCode =>
  v.partial(
    v.object({ ...createAdminEntries(phoneCode), updated_at: instant }),
  );

/** `updated_at` is that of the place. */
export const createPendingEditSchema = phoneCode =>
  v.object({
    place_id: id,
    changes: v.partial(
      v.strictObject(createOwnerEntries(phoneCode), 'not_editable'),
    ),
    updated_at: v.optional(instant),
  });

export const editDecisionSchema = v.object({
  status: v.picklist(['approved', 'rejected']),
  note: v.optional(orNull(text(MAX_NOTE_LENGTH)), null),
  updated_at: v.optional(instant),
});

/** Parses typed text, with a decimal point or comma, then applies `schema`. */
const createTypedNumberSchema = schema =>
  v.pipe(
    v.string(),
    v.transform(input => input.trim().replace(',', '.')),
    v.nonEmpty(),
    v.decimal(),
    v.transform(Number),
    schema,
  );

export const typedPinSchema = v.object({
  lat: createTypedNumberSchema(latitude),
  lng: createTypedNumberSchema(longitude),
});

const COORDINATE_PAIR =
  /^\s*\(?(-?\d+[.,]\d+)\s*[,; ]\s*(-?\d+[.,]\d{4,})\)?\s*$/;

/** Parses '38.6674, 29.4058' or '(38,6674, 29,4058)'. Returns undefined otherwise. */
export function parseCoordinatePair(input) {
  const [, lat, lng] = COORDINATE_PAIR.exec(input) ?? [];
  return validate(typedPinSchema, { lat, lng }).value;
}

export const createPlaceFormSchema = phoneCode =>
  v.object({
    ...createOwnerEntries(phoneCode),
    ...typedPinSchema.entries,
    category_id: id,
  });

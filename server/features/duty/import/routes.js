import * as v from 'valibot';
import { ROSTER_LIMITS } from '@civar/domain/roster/preview';
import { boundedArray, id } from '@civar/domain/schemas/fields';
import { createPlaceTextEntries } from '@civar/domain/schemas/placeTexts';
import { shiftSchema } from '@civar/domain/schemas/shift';
import { validate } from '@civar/domain/schemas/validate';
import { requireAdmin } from '../../../platform/access.js';
import { ApiError } from '../../../platform/errors.js';
import { FileError } from '../../../platform/files/FileError.js';
import { MEGABYTE } from '../../../platform/files/contents.js';
import { readUploadedFile } from '../../../platform/uploads.js';
import { createShiftBatch, rejectInvalidRows } from '../service.js';
import { previewRoster } from './preview.js';

const MAX_BYTES = ROSTER_LIMITS.megabytes * MEGABYTE;
// JSON escapes each tab, quote and newline as two bytes.
const bodyLimit = 2 * MAX_BYTES;

function createBatchSchema(area) {
  const { phone, address, landmark } = v.partial(
    v.object(createPlaceTextEntries(area.phone_code)),
  ).entries;
  const fill = v.object({ pharmacy_place_id: id, phone, address, landmark });
  return v.object({
    shifts: boundedArray(shiftSchema, ROSTER_LIMITS.rows),
    fills: v.optional(boundedArray(fill, ROSTER_LIMITS.rows), []),
  });
}

/**
 * Reports the index of each malformed shift, which the body schema does not.
 */
async function rejectMalformedShifts({ body }) {
  if (Array.isArray(body?.shifts) && body.shifts.length <= ROSTER_LIMITS.rows) {
    rejectInvalidRows(
      body.shifts
        .map((shift, index) => ({ index, ...validate(shiftSchema, shift) }))
        .filter(row => row.fields),
    );
  }
}

const createFileErrorHandler = field => error => {
  if (!(error instanceof FileError)) {
    throw error;
  }
  const [status, code] =
    error.code === 'file_too_large' ? [413, 'too_large'] : [422, 'invalid'];
  throw new ApiError(status, code, error.message, {
    fields: { [field]: error.fieldCode },
  });
};

export function registerRosterImportRoutes(app, services) {
  app.post(
    '/duty-shifts/preview',
    requireAdmin(
      'Reads a roster from pasted `text` or a multipart `file` (CSV or XLSX) and saves nothing. Returns `rows` in file order, each `matched`, `needs_choice`, `overlap`, `exists` or `invalid`; the `saved_shifts` they were checked against; `sheet`, if other sheets were not read; and `hours_caption`, if a title or footnote mentions a time.',
      { body: v.nullish(v.object({ text: v.string() })), bodyLimit },
    ),
    async request => {
      const [field, bytes] = request.isMultipart()
        ? ['file', await readUploadedFile(request, MAX_BYTES)]
        : ['text', Buffer.from(request.body?.text ?? '')];
      return previewRoster(services, bytes).catch(
        createFileErrorHandler(field),
      );
    },
  );

  app.post(
    '/duty-shifts/batch',
    requireAdmin(
      'Adds all of `shifts` or none, skipping those that exist. `fills` set a phone, address or landmark that a pharmacy lacks. Returns `{items, added, existing, filled}`; a 422 lists the invalid shifts in `error.rows` as `{index, fields, clash}`.',
      {
        body: createBatchSchema(services.area),
        bodyLimit,
        preValidation: rejectMalformedShifts,
      },
    ),
    async ({ body }, reply) => {
      const result = await createShiftBatch(services, body);
      return reply.code(201).send(result);
    },
  );
}

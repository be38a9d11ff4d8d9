import * as v from 'valibot';
import { createPlaceTextEntries } from '@civar/domain/schemas/placeTexts';
import { validate } from '@civar/domain/schemas/validate';
import { recaseUpperCase } from '@civar/domain/text';
import { isJson } from '../../../platform/files/contents.js';
import {
  CONTACT_HEADINGS,
  NAME_WORDS,
  OTHER_NAME_WORDS,
  POINT_HEADINGS,
  POINT_REQUIRED,
  createHeadingPattern,
} from '../../../platform/files/headings.js';
import { readPoint } from '../../../platform/files/points.js';
import { readTable } from '../../../platform/files/table.js';
import { readGeoJson } from './geojson.js';

const KINDS =
  'eczane|otel|pansiyon|restoran|lokanta|durak|firma|isletme|tesis|mekan|yer|baslik|' +
  'pharmacy|hotel|restaurant|company|business|place|title';

const HEADINGS = {
  website: [createHeadingPattern('web\\w*|internet|homepage'), /^(url|site)$/],
  ...CONTACT_HEADINGS,
  description: [
    createHeadingPattern('aciklama\\w*|tanitim\\w*|hakkinda|description|about'),
  ],
  ...POINT_HEADINGS,
  name: [
    new RegExp(`^((${KINDS}) ?)?(${NAME_WORDS})$`),
    new RegExp(`^(${KINDS})$`),
    createHeadingPattern(NAME_WORDS, OTHER_NAME_WORDS),
    createHeadingPattern(KINDS, OTHER_NAME_WORDS),
  ],
};

const RECASED = ['name', 'address', 'landmark'];

/**
 * Returns a function that validates a row's text fields. It returns the valid
 * `texts`, and `errors` with a code for each invalid field.
 */
export function createPlaceTextReader(area) {
  const schema = v.partial(v.object(createPlaceTextEntries(area.phone_code)));
  return fields => {
    const input = { ...fields };
    for (const field of RECASED.filter(name => input[name])) {
      input[field] = recaseUpperCase(input[field]);
    }
    const { value, fields: errors = {} } = validate(schema, input);
    Object.keys(errors).forEach(field => delete input[field]);
    return { texts: value ?? validate(schema, input).value, errors };
  };
}

/**
 * Returns the `places` in `bytes`, the `refused` rows and the invalid
 * `omittedCells` of accepted rows. Errors are `{line, problem, field?}`.
 */
export async function readPlaces(bytes, area, limits) {
  const layout = {
    limits,
    headings: HEADINGS,
    required: [['name'], ...POINT_REQUIRED],
  };
  const readRows = isJson(bytes) ? readGeoJson : readTable;
  const { rows, sheet, unit } = await readRows(bytes, layout);
  const readTexts = createPlaceTextReader(area);
  const places = [];
  const refused = [];
  const omittedCells = [];

  for (const { line, fields, overflows } of rows) {
    const { point, problem } = readPoint(fields, area);
    const { texts, errors } = readTexts({ name: '', ...fields });
    if (overflows || problem) {
      refused.push({ line, problem: overflows ? 'extra_cells' : problem });
    } else if (errors.name) {
      refused.push({ line, field: 'name', problem: errors.name });
    } else {
      places.push({ ...texts, ...point });
      for (const [field, code] of Object.entries(errors)) {
        omittedCells.push({ line, field, problem: code });
      }
    }
  }
  return { places, refused, omittedCells, sheet, unit };
}

import * as v from 'valibot';
import { placeTexts } from '@civar/domain/schemas/placeTexts';
import { validate } from '@civar/domain/schemas/validate';
import { fromCapitals } from '@civar/domain/text';
import { isJson } from '../../../platform/files/contents.js';
import {
  CONTACT_HEADINGS,
  NAME_WORDS,
  NOT_ITS_NAME,
  POINT_HEADINGS,
  POINT_REQUIRED,
  heading,
} from '../../../platform/files/headings.js';
import { readPoint } from '../../../platform/files/points.js';
import { readTable } from '../../../platform/files/table.js';
import { readGeoJson } from './geojson.js';

const KINDS =
  'eczane|otel|pansiyon|restoran|lokanta|durak|firma|isletme|tesis|mekan|yer|baslik|' +
  'pharmacy|hotel|restaurant|company|business|place|title';

const HEADINGS = {
  website: [heading('web\\w*|internet|homepage'), /^(url|site)$/],
  ...CONTACT_HEADINGS,
  description: [heading('aciklama\\w*|tanitim\\w*|hakkinda|description|about')],
  ...POINT_HEADINGS,
  name: [
    new RegExp(`^((${KINDS}) ?)?(${NAME_WORDS})$`),
    new RegExp(`^(${KINDS})$`),
    heading(NAME_WORDS, NOT_ITS_NAME),
    heading(KINDS, NOT_ITS_NAME),
  ],
};

const RECASED = ['name', 'address', 'landmark'];

/**
 * Makes a reader of a place's texts as files have them. It gives the `texts`
 * that a place can hold, and under `unusable` an error code for each other.
 */
export function placeTextReader(area) {
  const schema = v.partial(v.object(placeTexts(area.phone_code)));
  return fields => {
    const given = { ...fields };
    for (const field of RECASED.filter(name => given[name])) {
      given[field] = fromCapitals(given[field]);
    }
    const { value, fields: unusable = {} } = validate(schema, given);
    Object.keys(unusable).forEach(field => delete given[field]);
    return { texts: value ?? validate(schema, given).value, unusable };
  };
}

/**
 * The `places` in a file. `refused` lists the rows that give none, and `leftOut`
 * the cells that a place goes without, each as `{line, problem, field?}`.
 */
export async function readPlaces(bytes, area, limits) {
  const layout = {
    limits,
    headings: HEADINGS,
    required: [['name'], ...POINT_REQUIRED],
  };
  const { rows, sheet, unit } = await (isJson(bytes) ? readGeoJson : readTable)(
    bytes,
    layout,
  );
  const readTexts = placeTextReader(area);
  const [places, refused, leftOut] = [[], [], []];

  for (const { line, fields, overflows } of rows) {
    const { point, problem } = readPoint(fields, area);
    const { texts, unusable } = readTexts({ name: '', ...fields });
    if (overflows || problem) {
      refused.push({ line, problem: overflows ? 'extra_cells' : problem });
    } else if (unusable.name) {
      refused.push({ line, field: 'name', problem: unusable.name });
    } else {
      places.push({ ...texts, ...point });
      for (const [field, code] of Object.entries(unusable)) {
        leftOut.push({ line, field, problem: code });
      }
    }
  }
  return { places, refused, leftOut, sheet, unit };
}

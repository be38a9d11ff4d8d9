import { FileError } from '../../../platform/files/FileError.js';
import {
  checkRowCount,
  cleanCell,
  jsonOf,
} from '../../../platform/files/contents.js';
import { fieldReader, findColumns } from '../../../platform/files/headings.js';

const middleOf = values => {
  const sorted = values.toSorted((a, b) => a - b);
  return (sorted[0] + sorted.at(-1)) / 2;
};

/** `[lng, lat]` of a point, or of the middle of a building's outline. */
function positionOf(geometry) {
  const { type, coordinates } = geometry ?? {};
  if (!Array.isArray(coordinates)) {
    return [];
  }
  if (/^Multi/.test(type) && coordinates.length === 1) {
    return positionOf({ type: type.slice(5), coordinates: coordinates[0] });
  }
  if (type === 'Polygon' && Array.isArray(coordinates[0])) {
    return [0, 1].map(axis => middleOf(coordinates[0].map(at => at?.[axis])));
  }
  return type === 'Point' ? coordinates : [];
}

const textOf = value => (typeof value === 'object' ? '' : cleanCell(value));

/** Features as a table's rows; `line` counts features. */
export function readGeoJson(bytes, { headings, limits }) {
  const json = jsonOf(bytes, 'GeoJSON');
  const features = json.type === 'Feature' ? [json] : json.features;
  if (!Array.isArray(features)) {
    throw new FileError('bad_json', 'GeoJSON');
  }
  checkRowCount(features.length, limits);

  const readers = new Map();
  const rows = features.map((feature, at) => {
    const properties = feature?.properties ?? {};
    const keys = Object.keys(properties);
    const shape = JSON.stringify(keys);
    if (!readers.has(shape)) {
      readers.set(shape, fieldReader(keys, findColumns(keys, headings)));
    }
    const fields = readers.get(shape)(Object.values(properties).map(textOf));
    const [longitude, latitude] = positionOf(feature?.geometry).map(textOf);
    return {
      line: at + 1,
      fields: { ...fields, ...(latitude && { latitude, longitude }) },
    };
  });
  if (!rows.some(({ fields }) => 'name' in fields)) {
    throw new FileError('missing_column', 'name');
  }
  return { rows, unit: 'feature' };
}

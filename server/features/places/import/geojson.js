import { FileError } from '../../../platform/files/FileError.js';
import {
  checkRowCount,
  cleanCell,
  parseJson,
} from '../../../platform/files/contents.js';
import {
  createFieldReader,
  findColumns,
} from '../../../platform/files/headings.js';

const getMidpoint = values => {
  const sorted = values.toSorted((a, b) => a - b);
  return (sorted[0] + sorted.at(-1)) / 2;
};

/** Returns `[lng, lat]` of a point, or of a polygon's bounding box centre. */
function getPosition(geometry) {
  const { type, coordinates } = geometry ?? {};
  if (!Array.isArray(coordinates)) {
    return [];
  }
  if (/^Multi/.test(type) && coordinates.length === 1) {
    return getPosition({ type: type.slice(5), coordinates: coordinates[0] });
  }
  if (type === 'Polygon' && Array.isArray(coordinates[0])) {
    return [0, 1].map(axis =>
      getMidpoint(coordinates[0].map(vertex => vertex?.[axis])),
    );
  }
  return type === 'Point' ? coordinates : [];
}

const toCellText = value => (typeof value === 'object' ? '' : cleanCell(value));

/** Returns features as table rows. `line` is the 1-based feature index. */
export function readGeoJson(bytes, { headings, limits }) {
  const json = parseJson(bytes, 'GeoJSON');
  const features = json.type === 'Feature' ? [json] : json.features;
  if (!Array.isArray(features)) {
    throw new FileError('bad_json', 'GeoJSON');
  }
  checkRowCount(features.length, limits);

  const readers = new Map();
  const rows = features.map((feature, index) => {
    const properties = feature?.properties ?? {};
    const keys = Object.keys(properties);
    const shape = JSON.stringify(keys);
    if (!readers.has(shape)) {
      readers.set(shape, createFieldReader(keys, findColumns(keys, headings)));
    }
    const fields = readers.get(shape)(
      Object.values(properties).map(toCellText),
    );
    const [longitude, latitude] = getPosition(feature?.geometry).map(
      toCellText,
    );
    return {
      line: index + 1,
      fields: { ...fields, ...(latitude && { latitude, longitude }) },
    };
  });
  if (!rows.some(({ fields }) => 'name' in fields)) {
    throw new FileError('missing_column', 'name');
  }
  return { rows, unit: 'feature' };
}

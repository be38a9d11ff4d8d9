import { getDistanceMetres } from '@civar/domain/distance';

export const MAX_CENTER_DISTANCE_KM = 200;
const TOWN_RADIUS_KM = 10;

const DECIMAL = /^([-+]?\d{1,3}(?:\.\d+)?) ?°? ?([NSEWKGDB])?$/;
const SEXAGESIMAL =
  /^(\d{1,3}) ?° ?([0-5]?\d(?:\.\d+)?) ?['′’] ?(?:([0-5]?\d(?:\.\d+)?) ?(?:["″”]|''))? ?([NSEWKGDB])?$/;

/** Reads 38.6674, 38,6674 and 38°40'02.6"N, with Turkish compass letters too. */
function parseDegrees(cell) {
  const text = cell.replace(/^'/, '').replace(',', '.').replace('−', '-');
  const parts = DECIMAL.exec(text) ?? SEXAGESIMAL.exec(text);
  if (!parts) {
    return NaN;
  }
  const [degrees, minutes = 0, seconds = 0] = parts.slice(1, -1);
  const sign = /[SWGB]/.test(parts.at(-1) ?? '') ? -1 : 1;
  return sign * (Number(degrees) + minutes / 60 + seconds / 3600);
}

/** Splits '38.67, 29.40', '38,67 29,40' or '38.67,29.40' into two parts. */
const splitCoordinates = text =>
  [/ ?[;/] ?| ?, /, ' ', ',']
    .map(separator => text.split(separator))
    .find(parts => parts.length === 2) ?? [text, text];

/** Returns `{point}`, `{problem}`, or both for a valid point outside `area`. */
export function checkPoint({ lat, lng }, area) {
  if (
    ![lat, lng].every(Number.isFinite) ||
    Math.abs(lat) > 90 ||
    Math.abs(lng) > 180
  ) {
    return { problem: 'bad_coordinates' };
  }
  if (lat === 0 && lng === 0) {
    return { problem: 'zero_coordinates' };
  }
  const point = { lat, lng };
  const [km, swappedKm] = [point, { lat: lng, lng: lat }].map(
    candidate => getDistanceMetres(area.center, candidate) / 1000,
  );
  // If latitude and longitude are similar, a swapped point is also in range.
  const isInTownIfSwapped =
    swappedKm < TOWN_RADIUS_KM && km > 4 * TOWN_RADIUS_KM;
  if (
    isInTownIfSwapped ||
    (km > MAX_CENTER_DISTANCE_KM && swappedKm <= MAX_CENTER_DISTANCE_KM)
  ) {
    return { problem: 'swapped_coordinates' };
  }
  return km > MAX_CENTER_DISTANCE_KM
    ? { problem: 'outside_area', point }
    : { point };
}

/** Parses a row's `POINT_HEADINGS` fields and calls `checkPoint`. */
export function readPoint({ latitude, longitude, point }, area) {
  const [lat, lng] =
    point && !latitude ? splitCoordinates(point) : [latitude, longitude];
  return lat && lng
    ? checkPoint({ lat: parseDegrees(lat), lng: parseDegrees(lng) }, area)
    : { problem: 'no_coordinates' };
}

import { distanceBetween } from '@civar/domain/distance';

export const AREA_REACH_KM = 200;
const TOWN_KM = 10;

const DECIMAL = /^([-+]?\d{1,3}(?:\.\d+)?) ?°? ?([NSEWKGDB])?$/;
const SEXAGESIMAL =
  /^(\d{1,3}) ?° ?([0-5]?\d(?:\.\d+)?) ?['′’] ?(?:([0-5]?\d(?:\.\d+)?) ?(?:["″”]|''))? ?([NSEWKGDB])?$/;

/** Reads 38.6674, 38,6674 and 38°40'02.6"N, with Turkish compass letters too. */
function degreesOf(cell) {
  const text = cell.replace(/^'/, '').replace(',', '.').replace('−', '-');
  const parts = DECIMAL.exec(text) ?? SEXAGESIMAL.exec(text);
  if (!parts) {
    return NaN;
  }
  const [degrees, minutes = 0, seconds = 0] = parts.slice(1, -1);
  const sign = /[SWGB]/.test(parts.at(-1) ?? '') ? -1 : 1;
  return sign * (Number(degrees) + minutes / 60 + seconds / 3600);
}

/** The two halves of '38.67, 29.40', '38,67 29,40' or '38.67,29.40'. */
const halvesOf = text =>
  [/ ?[;/] ?| ?, /, ' ', ',']
    .map(separator => text.split(separator))
    .find(halves => halves.length === 2) ?? [text, text];

/** Gives `{point}`, `{problem}`, or both for a real point outside the area. */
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
    reading => distanceBetween(area.center, reading) / 1000,
  );
  // Where latitude and longitude are alike, a swapped point is within reach too.
  const belongsInTown = swappedKm < TOWN_KM && km > 4 * TOWN_KM;
  if (belongsInTown || (km > AREA_REACH_KM && swappedKm <= AREA_REACH_KM)) {
    return { problem: 'swapped_coordinates' };
  }
  return km > AREA_REACH_KM ? { problem: 'outside_area', point } : { point };
}

/** As `checkPoint`, for a row's fields under `POINT_HEADINGS`. */
export function readPoint({ latitude, longitude, point }, area) {
  const [lat, lng] =
    point && !latitude ? halvesOf(point) : [latitude, longitude];
  return lat && lng
    ? checkPoint({ lat: degreesOf(lat), lng: degreesOf(lng) }, area)
    : { problem: 'no_coordinates' };
}

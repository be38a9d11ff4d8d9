const EARTH_RADIUS_M = 6371008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_WALKING_DISTANCE_M = 2000;
// 80 m a minute, along streets about a quarter longer than the straight line.
const STRAIGHT_METRES_PER_MINUTE = 64;

/** The haversine distance between two `{lat, lng}` points, in metres. */
export function getDistanceMetres(a, b) {
  const latSine = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine * latSine +
    Math.cos(a.lat * RADIANS_PER_DEGREE) *
      Math.cos(b.lat * RADIANS_PER_DEGREE) *
      lngSine *
      lngSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/**
 * Returns upper bounds for the difference in `lat` and in `lng` between `center`
 * and any point less than `metres` from it.
 */
export function getDegreeSpans(center, metres) {
  const lat = metres / (EARTH_RADIUS_M * RADIANS_PER_DEGREE);
  const polewardLat = Math.min(90, Math.abs(center.lat) + lat);
  const lng = lat / Math.cos(polewardLat * RADIANS_PER_DEGREE);
  const crossesAntimeridian = Math.abs(center.lng) + lng >= 180;
  return { lat, lng: crossesAntimeridian ? Infinity : lng };
}

export function formatDistance(metres, language) {
  if (Math.round(metres) < 1000) {
    return `${Math.round(metres)} m`;
  }
  const tenths = Math.round(metres / 100);
  const decimalSeparator = language === 'tr' ? ',' : '.';
  return `${Math.floor(tenths / 10)}${decimalSeparator}${tenths % 10} km`;
}

/** Minutes on foot, or null when it is too far to suggest walking. */
export function getWalkingMinutes(metres) {
  return metres < MAX_WALKING_DISTANCE_M
    ? Math.max(1, Math.round(metres / STRAIGHT_METRES_PER_MINUTE))
    : null;
}

const EARTH_RADIUS_M = 6371008.8;
const RADIANS = Math.PI / 180;
const WALKABLE_M = 2000;
// 80 m a minute, along streets about a quarter longer than the straight line.
const STRAIGHT_METRES_PER_MINUTE = 64;

/** The haversine distance between two `{lat, lng}` points, in metres. */
export function distanceBetween(a, b) {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const haversine =
    north * north +
    Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/**
 * Returns upper bounds for the difference in `lat` and in `lng` between `centre`
 * and any point less than `metres` from it.
 */
export function getDegreeSpans(centre, metres) {
  const lat = metres / (EARTH_RADIUS_M * RADIANS);
  const polewardLat = Math.min(90, Math.abs(centre.lat) + lat);
  const lng = lat / Math.cos(polewardLat * RADIANS);
  const crossesAntimeridian = Math.abs(centre.lng) + lng >= 180;
  return { lat, lng: crossesAntimeridian ? Infinity : lng };
}

export function formatDistance(metres, language) {
  if (Math.round(metres) < 1000) {
    return `${Math.round(metres)} m`;
  }
  const tenths = Math.round(metres / 100);
  const point = language === 'tr' ? ',' : '.';
  return `${Math.floor(tenths / 10)}${point}${tenths % 10} km`;
}

/** Minutes on foot, or null when it is too far to suggest walking. */
export function walkingMinutes(metres) {
  return metres < WALKABLE_M
    ? Math.max(1, Math.round(metres / STRAIGHT_METRES_PER_MINUTE))
    : null;
}

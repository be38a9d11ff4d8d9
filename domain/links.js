const WEBSITE =
  /^(https?:\/\/)?((?:[\p{L}\d-]+\.)+\p{L}[\p{L}\d-]+(?::\d+)?(?:[/?#][^\s<>"]*)?)$/iu;

/** Returns `text` as an http(s) URL, or null if it is not a web address. */
export function normalizeWebsite(text) {
  const parts = WEBSITE.exec(text.trim());
  return parts && (parts[1]?.toLowerCase() ?? 'https://') + parts[2];
}

export const buildPhoneLink = phone => `tel:${phone}`;

const formatPoint = ({ lat, lng }) => `${lat.toFixed(6)},${lng.toFixed(6)}`;

/** Returns a directions link that opens on any platform. */
export const buildWebDirectionsLink = place =>
  `https://www.google.com/maps/dir/?api=1&destination=${formatPoint(place)}`;

/** Returns maps URLs for directions to `place`, in order of preference. */
export function buildDirectionsLinks(place, mode, platform) {
  const point = formatPoint(place);
  const flag = mode === 'walking' ? 'w' : 'd';
  if (platform === 'ios') {
    return [`https://maps.apple.com/?daddr=${point}&dirflg=${flag}`];
  }
  const label = encodeURIComponent(place.name.replace(/[()]/g, ''));
  return [
    `google.navigation:q=${point}&mode=${flag}`,
    `geo:0,0?q=${point}(${label})`,
    `${buildWebDirectionsLink(place)}&travelmode=${mode}`,
  ];
}

export const APP_SCHEME = 'civar://';

/**
 * Returns a record's path, for both its web page and `APP_SCHEME`. `type`
 * is 'place', 'event', 'article', 'author' or, with no id, 'duty'.
 */
export const buildSharePath = (type, id) => (id ? `${type}s/${id}` : type);

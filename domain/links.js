const WEBSITE =
  /^(https?:\/\/)?((?:[\p{L}\d-]+\.)+\p{L}[\p{L}\d-]+(?::\d+)?(?:[/?#][^\s<>"]*)?)$/iu;

/** A typed web address with its scheme, or null if it is not one. */
export function normalizeWebsite(text) {
  const parts = WEBSITE.exec(text.trim());
  return parts && (parts[1]?.toLowerCase() ?? 'https://') + parts[2];
}

export const buildPhoneLink = phone => `tel:${phone}`;

/** Links that hand a place to a maps app, to be tried in turn. */
export function buildDirectionsLinks({ lat, lng, name }, mode, platform) {
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  const flag = mode === 'walking' ? 'w' : 'd';
  if (platform === 'ios') {
    return [`https://maps.apple.com/?daddr=${point}&dirflg=${flag}`];
  }
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return [
    `google.navigation:q=${point}&mode=${flag}`,
    `geo:0,0?q=${point}(${label})`,
    `https://www.google.com/maps/dir/?api=1&destination=${point}&travelmode=${mode}`,
  ];
}

export const APP_SCHEME = 'civar://';

/**
 * The path that names a thing both on the server and after `APP_SCHEME`. `type`
 * is 'place', 'event', 'article', 'author' or, with no id, 'duty'.
 */
export const buildSharePath = (type, id) => (id ? `${type}s/${id}` : type);

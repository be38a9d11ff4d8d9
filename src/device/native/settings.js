const ORIGIN = /^https?:\/\/[^\s/?#]+$/;

/** Throws on an invalid setting, so that a misconfigured build fails at launch. */
export function readSettings({ SERVER_URL = '', MAPBOX_TOKEN = '' }) {
  const serverUrl = SERVER_URL.trim().replace(/\/+$/, '');
  if (!ORIGIN.test(serverUrl)) {
    throw new Error(
      'Set SERVER_URL in .env to an origin such as https://civar.example.org, then rebuild the app.',
    );
  }

  const mapboxToken = MAPBOX_TOKEN.trim() || null;
  if (mapboxToken && !mapboxToken.startsWith('pk.')) {
    throw new Error(
      'MAPBOX_TOKEN in .env must be a public token (pk.) or empty: anyone can read it in the built app.',
    );
  }

  return { serverUrl, mapboxToken };
}

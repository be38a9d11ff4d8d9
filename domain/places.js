import { distanceBetween } from './distance.js';
import { compareNames, fold, hasAllWords, queryWords } from './text.js';

export const PLACE_SORTS = ['nearest', 'rating', 'name'];

// A degree of latitude is never shorter, so it bounds a distance from below.
const METRES_PER_DEGREE = 111_194;

/** Works a value out once for each list or place; neither is ever mutated. */
function once(compute) {
  const known = new WeakMap();
  return key => {
    if (!known.has(key)) {
      known.set(key, compute(key));
    }
    return known.get(key);
  };
}

const byName = once(places =>
  [...places].sort(
    (a, b) => compareNames(a.name, b.name) || (a.id < b.id ? -1 : 1),
  ),
);

const byRating = once(places =>
  [...byName(places)].sort(
    (a, b) => b.rating_avg - a.rating_avg || b.rating_count - a.rating_count,
  ),
);

const foldedText = once(({ name, address, landmark }) =>
  fold([name, address, landmark].filter(Boolean).join(' ')),
);

/** Trims to the nearest `limit` as it goes, and skips what cannot be nearer. */
function nearest(places, origin, limit) {
  const closest = rows =>
    rows.sort((a, b) => a.metres - b.metres).slice(0, limit);
  let found = [];
  let reach = Infinity;
  for (const place of places) {
    if (Math.abs(place.lat - origin.lat) * METRES_PER_DEGREE <= reach) {
      const metres = distanceBetween(origin, place);
      if (metres < reach && found.push({ place, metres }) === limit * 2) {
        found = closest(found);
        reach = found.at(-1).metres;
      }
    }
  }
  return closest(found).map(({ place }) => place);
}

/**
 * Filters and orders place cards, for the app and the server alike. `query`
 * matches name, address and landmark; `keep` is any further test. Ties fall to
 * A–Z and then the id, so pages never repeat. Nearest with no `origin` is A–Z.
 * Gives the first `limit` as `items`, and the `total` that matched.
 */
export function arrangePlaces(
  places,
  { sort, origin, query = '', keep, limit = Infinity },
) {
  const words = queryWords(query);
  let matching = sort === 'rating' ? byRating(places) : byName(places);
  if (words.length > 0) {
    matching = matching.filter(place => hasAllWords(foldedText(place), words));
  }
  if (keep) {
    matching = matching.filter(keep);
  }
  return {
    items:
      sort === 'nearest' && origin
        ? nearest(matching, origin, limit)
        : matching.slice(0, limit),
    total: matching.length,
  };
}

import { getDistanceMetres, getDegreeSpans } from './distance.js';
import { memoizeByReference } from './memoize.js';
import { compareNames, foldText, hasAllWords, tokenizeQuery } from './text.js';

export const PLACE_SORTS = ['nearest', 'rating', 'name'];

const NEARBY_LIMIT = 4;
const NEARBY_RADIUS_M = 2000;

const sortByName = memoizeByReference(places =>
  [...places].sort(
    (a, b) => compareNames(a.name, b.name) || (a.id < b.id ? -1 : 1),
  ),
);

const sortByRating = memoizeByReference(places =>
  [...sortByName(places)].sort(
    (a, b) => b.rating_avg - a.rating_avg || b.rating_count - a.rating_count,
  ),
);

const getFoldedText = memoizeByReference(({ name, address, landmark }) =>
  foldText([name, address, landmark].filter(Boolean).join(' ')),
);

// Scanning typed arrays is several times faster than reading each card.
const getCoordinates = memoizeByReference(places => ({
  latitudes: new Float64Array(places.map(place => place.lat)),
  longitudes: new Float64Array(places.map(place => place.lng)),
}));

/**
 * Returns the `limit` nearest places, shrinking the search radius as it scans.
 */
function findNearest(places, origin, limit, maxMetres = Infinity) {
  const takeClosest = rows =>
    rows.sort((a, b) => a.metres - b.metres).slice(0, limit);
  const { latitudes, longitudes } = getCoordinates(places);
  let candidates = [];
  let spans = getDegreeSpans(origin, maxMetres);
  for (let index = 0; index < places.length; index++) {
    if (
      Math.abs(latitudes[index] - origin.lat) > spans.lat ||
      Math.abs(longitudes[index] - origin.lng) > spans.lng
    ) {
      continue;
    }
    const place = places[index];
    const metres = getDistanceMetres(origin, place);
    if (metres < maxMetres) {
      candidates.push({ place, metres });
    }
    if (candidates.length === limit * 2) {
      candidates = takeClosest(candidates);
      spans = getDegreeSpans(origin, candidates.at(-1).metres);
    }
  }
  return takeClosest(candidates);
}

/**
 * Filters and sorts place cards for both app and server. `query` matches name,
 * address and landmark; `predicate` is an extra filter. Ties sort by name, then
 * id, so pagination is stable. 'nearest' without `origin` sorts by name.
 * Returns the first `limit` matches as `items`, and `total`.
 */
export function filterAndSortPlaces(
  places,
  { sort, origin, query = '', predicate, limit = Infinity },
) {
  const words = tokenizeQuery(query);
  let matching = sort === 'rating' ? sortByRating(places) : sortByName(places);
  if (words.length > 0) {
    matching = matching.filter(place =>
      hasAllWords(getFoldedText(place), words),
    );
  }
  if (predicate) {
    matching = matching.filter(predicate);
  }
  return {
    items:
      sort === 'nearest' && origin
        ? findNearest(matching, origin, limit).map(({ place }) => place)
        : matching.slice(0, limit),
    total: matching.length,
  };
}

/** Returns the places nearest to `center`, as `{place, metres}`. */
export const findNearbyPlaces = (center, places) =>
  findNearest(
    places.filter(({ id }) => id !== center.id),
    center,
    NEARBY_LIMIT,
    NEARBY_RADIUS_M,
  );

/** Returns the nearest taxi that has a phone and is not known to be closed. */
export const findCallableTaxi = (taxis, origin, getStatus) =>
  findNearest(
    taxis.filter(taxi => taxi.phone && getStatus(taxi)?.open !== false),
    origin,
    1,
  )[0]?.place;

/** Keeps the order of `places`, but groups equal names, nearest `origin` first. */
export function sortNamesakesByDistance(places, origin) {
  const names = places.map(({ name }) => name);
  return [...places].sort(
    (a, b) =>
      names.indexOf(a.name) - names.indexOf(b.name) ||
      getDistanceMetres(origin, a) - getDistanceMetres(origin, b),
  );
}

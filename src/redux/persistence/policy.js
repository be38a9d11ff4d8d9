import { selectCategories } from '../guide';
import { selectIsArticleRecent } from '../news';
import { selectIsArticleSaved } from '../slices/reading';

/**
 * Persistence rules by endpoint name. An entry is persisted if `essential(arg,
 * state)` or `pinned(arg, state)` is true, or it is among the `latest` fetched.
 * Only essential entries survive full storage. `personal` entries are removed
 * at sign-out. Infinite queries persist only their first page.
 */
const POLICY = {
  home: { essential: () => true },
  roster: { essential: () => true },
  categoryPlaces: {
    essential: ({ id }, state) =>
      selectCategories(state).some(category => category.id === id),
  },
  place: { latest: 150 },
  placeReviews: { latest: 100 },
  reviewStatus: { latest: 100, personal: true },
  myReviews: { latest: 1, personal: true },
  blockedMembers: { latest: 1, personal: true },
  articles: { pinned: ({ type }) => Boolean(type), latest: 50 },
  article: {
    essential: (id, state) => selectIsArticleSaved(state, id),
    pinned: (id, state) => selectIsArticleRecent(state, id),
  },
  authors: { latest: 1 },
  author: { latest: 20 },
  events: { pinned: ({ place_id }) => !place_id, latest: 50 },
  event: { latest: 50 },
  myEvents: { latest: 1, personal: true },
  notifications: { latest: 1, personal: true },
  unreadNotifications: { latest: 1, personal: true },
};

export const isPersistable = ({ endpointName, data, error }) =>
  endpointName in POLICY && Boolean(data) && error?.status !== 404;

/** Selects the entries to persist, as `{key, entry, essential, personal}`. */
export function selectPersistableEntries(state) {
  const counts = {};
  return Object.entries(state.api.queries)
    .filter(([, entry]) => isPersistable(entry))
    .sort(([, a], [, b]) => b.fulfilledTimeStamp - a.fulfilledTimeStamp)
    .flatMap(([key, entry]) => {
      const name = entry.endpointName;
      const { latest = 0, personal, pinned } = POLICY[name];
      const essential = POLICY[name].essential?.(entry.originalArgs, state);
      const isUncounted = essential || pinned?.(entry.originalArgs, state);
      counts[name] = (counts[name] ?? 0) + (isUncounted ? 0 : 1);
      return isUncounted || counts[name] <= latest
        ? [{ key, entry, essential, personal }]
        : [];
    });
}

/** Converts a query cache entry to its persisted form. */
export function serializeEntry({
  endpointName,
  originalArgs,
  data,
  fulfilledTimeStamp,
}) {
  return {
    status: 'fulfilled',
    endpointName,
    originalArgs,
    fulfilledTimeStamp,
    data: data.pageParams
      ? {
          pages: data.pages.slice(0, 1),
          pageParams: data.pageParams.slice(0, 1),
        }
      : data,
  };
}

export const selectPublicEntries = state =>
  Object.fromEntries(
    selectPersistableEntries(state)
      .filter(({ personal }) => !personal)
      .map(({ key, entry }) => [key, serializeEntry(entry)]),
  );

import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { api } from '../api/api';
import { rosterEndpoint } from '../api/duty';
import { selectHome, selectHomeEntry } from '../api/home';
import { categoryPlacesEndpoint } from '../api/places';

// Selectors and thunks for the offline guide: all place cards and the roster.

const EMPTY_LIST = [];

const getCategoryPlacesSelector = weakMapMemoize(id =>
  categoryPlacesEndpoint.select({ id }),
);
const selectRoster = rosterEndpoint.select({});
const concatLists = weakMapMemoize((...lists) => lists.flat());

export const selectCategoryPlaces = (state, { id }) =>
  getCategoryPlacesSelector(id)(state);

export const selectCategories = state =>
  selectHome(state)?.categories ?? EMPTY_LIST;

/** Selects the cached cards of `categories` (default: all). */
export const selectCards = (state, categories = selectCategories(state)) =>
  concatLists(
    ...categories.map(
      category =>
        selectCategoryPlaces(state, category).data?.items ?? EMPTY_LIST,
    ),
  );

export const selectCardsById = createSelector(
  state => selectCards(state),
  cards => new Map(cards.map(card => [card.id, card])),
);

export const selectOriginPlace = state =>
  state.prefs.originPlaceId &&
  selectCardsById(state).get(state.prefs.originPlaceId);

export const selectSavedPlaces = createSelector(
  state => state.prefs.savedPlaceIds,
  selectCardsById,
  (ids, cards) => ids.map(id => cards.get(id)).filter(Boolean),
);

/** Home's shifts are newer, so the roster is used only after `duty_until`. */
export const selectShifts = createSelector(
  state => selectHome(state)?.duty_shifts ?? EMPTY_LIST,
  state => selectHome(state)?.duty_until,
  state => selectRoster(state).data?.items ?? EMPTY_LIST,
  (homeShifts, until, roster) => [
    ...homeShifts,
    ...roster.filter(shift => shift.starts_at >= until),
  ],
);

/** Selects the time at which the server last confirmed the cached roster. */
export function selectRosterCheckedAt(state) {
  const [home, roster] = [selectHomeEntry(state), selectRoster(state)];
  const isOutdated =
    roster.data && roster.data.version !== home.data?.roster_version;
  return (isOutdated ? roster : home).fulfilledTimeStamp;
}

/** Refetches a list until its version matches Home's. Returns false on error. */
const syncList = (endpoint, selectExpected) => async (dispatch, getState) => {
  for (;;) {
    const expected = selectExpected(getState());
    const cached = expected && endpoint.select(expected)(getState()).data;
    if (cached?.version === expected?.version) {
      return true;
    }
    const { isSuccess } = await dispatch(
      endpoint.initiate(expected, { subscribe: false, forceRefetch: true }),
    );
    if (!isSuccess) {
      return false;
    }
  }
};

/** Clears details fetched before `requestedAt` for places no longer listed. */
const evictRemovedPlaces = requestedAt => (dispatch, getState) => {
  const state = getState();
  const cards = selectCardsById(state);
  api.util
    .selectCachedArgsForQuery(state, 'place')
    .filter(id => !cards.has(id))
    .filter(
      id =>
        api.endpoints.place.select(id)(state).fulfilledTimeStamp < requestedAt,
    )
    .forEach(id => dispatch(api.util.updateQueryData('place', id, () => null)));
};

/** Syncs the offline guide with the home response requested at `requestedAt`. */
export const syncGuide = requestedAt => async (dispatch, getState) => {
  dispatch(
    syncList(rosterEndpoint, state => ({
      version: selectHome(state)?.roster_version,
    })),
  );
  const loaded = await Promise.all(
    selectCategories(getState()).map(({ id }) =>
      dispatch(
        syncList(categoryPlacesEndpoint, state =>
          selectCategories(state).find(category => category.id === id),
        ),
      ),
    ),
  );
  if (loaded.every(Boolean)) {
    dispatch(evictRemovedPlaces(requestedAt));
  }
};

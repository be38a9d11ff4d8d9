import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { MINUTE } from '@civar/domain/areaTime';
import { useHomeQuery } from '../api/home';
import {
  selectCards,
  selectCategories,
  selectCategoryPlaces,
  syncGuide,
} from '../redux/guide';

/** Polls the home query and syncs the offline guide after each response. */
export function useGuideSync() {
  const dispatch = useDispatch();
  const { status, startedTimeStamp } = useHomeQuery(undefined, {
    pollingInterval: 5 * MINUTE,
    skipPollingIfUnfocused: true,
  });
  useEffect(() => {
    if (status === 'fulfilled') {
      dispatch(syncGuide(startedTimeStamp));
    }
  }, [dispatch, status, startedTimeStamp]);
}

export const useCategory = id =>
  useSelector(state =>
    selectCategories(state).find(category => category.id === id),
  );

/**
 * Returns the cards of the categories matching `predicate`, as a query result.
 */
export function useCardsQuery(predicate) {
  const categories = useSelector(selectCategories).filter(predicate);
  const selectEntries = state =>
    categories.map(category => selectCategoryPlaces(state, category));
  const cards = useSelector(state => selectCards(state, categories));
  const isComplete = useSelector(state =>
    selectEntries(state).every(({ data }) => data),
  );
  const failure = useSelector(
    state => selectEntries(state).find(({ isError }) => isError)?.error,
  );
  // Selecting only the error keeps a background refetch from rendering the list.
  const home = useHomeQuery(undefined, {
    selectFromResult: ({ isFetching, isError, error }) => ({
      isError: !isFetching && (isError || Boolean(failure)),
      error: error ?? failure,
    }),
  });
  return { ...home, currentData: isComplete ? cards : undefined };
}

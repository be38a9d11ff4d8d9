import { useDeferredValue, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { PLACE_SORTS, filterAndSortPlaces } from '@civar/domain/places';
import { useOrigin } from '../../hooks/useOrigin';
import { useStatusGetter } from '../../hooks/useStatus';
import { changeSort, selectSort } from '../../redux/slices/location';

const MIN_PLACES_FOR_TEXT_FILTER = 12;

/** Returns sort and filter state and the resulting `places`. Sends no request. */
export function usePlaceFilters(cards, { rated }) {
  const dispatch = useDispatch();
  const preferredSort = useSelector(selectSort);
  const error = useSelector(state => state.location.error);
  const origin = useOrigin();
  const getStatus = useStatusGetter();
  const [openNow, setOpenNow] = useState(false);
  const [text, setText] = useState('');
  const query = useDeferredValue(text);

  const sorts = PLACE_SORTS.filter(option => rated || option !== 'rating');
  const isPositionUnavailable = preferredSort === 'nearest' && !origin && error;
  const sort =
    sorts.includes(preferredSort) && !isPositionUnavailable
      ? preferredSort
      : 'name';

  const places = useMemo(() => {
    const predicate = openNow && (place => getStatus(place)?.open);
    return filterAndSortPlaces(cards, { sort, origin, query, predicate }).items;
  }, [cards, sort, origin, query, openNow, getStatus]);

  return {
    places,
    sorts,
    sort,
    appliedSort: sort === 'nearest' && !origin ? 'name' : sort,
    needsPosition: preferredSort === 'nearest',
    hasOpenFilter: openNow || cards.some(getStatus),
    hasTextFilter: cards.length >= MIN_PLACES_FOR_TEXT_FILTER,
    openNow,
    setOpenNow,
    text,
    setText,
    setSort: next => dispatch(changeSort(next)),
    clearFilters() {
      setOpenNow(false);
      setText('');
    },
  };
}

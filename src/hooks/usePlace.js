import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { api } from '../api/api';
import { usePlaceQuery } from '../api/places';
import { selectCardsById, selectShifts } from '../redux/guide';

const selectCard = (state, id) =>
  selectCardsById(state).get(id) ??
  selectShifts(state).find(shift => shift.pharmacy.id === id)?.pharmacy;

/**
 * Returns the place query, with the cached card as a fallback. A card with a
 * later `updated_at` overrides the cached details.
 */
export function usePlace(id) {
  const dispatch = useDispatch();
  const query = usePlaceQuery(id);
  const card = useSelector(state => selectCard(state, id));
  const details = query.currentData;
  const currentData = useMemo(() => {
    if (!details || !card) {
      return card ?? details;
    }
    return card.updated_at > details.updated_at
      ? { ...details, ...card }
      : details;
  }, [card, details]);

  // The place's reviews share its tag, so they are refetched with it.
  function refetch() {
    dispatch(api.util.invalidateTags([{ type: 'Place', id }]));
    return query.refetch();
  }

  return { ...query, currentData, refetch };
}

import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { usePlaceQuery } from '../../../api/places';
import { selectCardsById, selectShifts } from '../../../redux/guide';

const selectCard = (state, id) =>
  selectCardsById(state).get(id) ??
  selectShifts(state).find(shift => shift.pharmacy.id === id)?.pharmacy;

/**
 * Returns the place query, with the cached card as a fallback. A card with a
 * later `updated_at` overrides the cached details.
 */
export function usePlace(id) {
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
  return { ...query, currentData };
}

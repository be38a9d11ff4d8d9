import { useSelector } from 'react-redux';
import { selectCategories } from '../../../redux/guide';

export const isPharmacyCategory = category => category.kind === 'pharmacy';

/** Returns the `predicate` that limits a place selector to pharmacies. */
export function usePharmacyPredicate() {
  const categories = useSelector(selectCategories).filter(isPharmacyCategory);
  return place => categories.some(({ id }) => id === place.category_id);
}

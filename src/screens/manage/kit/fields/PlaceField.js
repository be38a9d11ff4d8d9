import { useSelector } from 'react-redux';
import { filterAndSortPlaces } from '@civar/domain/places';
import { selectCards, selectCardsById } from '../../../../redux/guide';
import SelectField from './SelectField';
import { useLocationHint } from '../useLocationHint';
import SelectSheet from '../../../../components/modals/SelectSheet';

/** Returns `SelectSheet` props for the published places that pass `predicate`. */
function usePlaceSearch(predicate) {
  const cards = useSelector(selectCards);
  const getLocationHint = useLocationHint();
  return {
    searchable: true,
    findOptions: query =>
      filterAndSortPlaces(cards, { query, predicate }).items.map(place => ({
        value: place.id,
        label: place.name,
        hint: getLocationHint(place),
      })),
  };
}

/** A `SelectSheet` of published places. Its values are place ids. */
export function PlaceSheet({ predicate, ...props }) {
  return <SelectSheet {...usePlaceSearch(predicate)} {...props} />;
}

/** A `SelectField` that holds the id of a published place. */
export default function PlaceField({ predicate, ...props }) {
  const cardsById = useSelector(selectCardsById);
  return (
    <SelectField
      {...usePlaceSearch(predicate)}
      getLabel={id => cardsById.get(id)?.name}
      {...props}
    />
  );
}

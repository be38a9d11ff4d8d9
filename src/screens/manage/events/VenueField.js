import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useProfile } from '../../../hooks/useProfile';
import { selectCardsById } from '../../../redux/guide';
import PlaceField from '../kit/fields/PlaceField';

/** `savedPlace` names the current venue if it is not published. */
export default function VenueField({ form, savedPlace }) {
  const { t } = useTranslation();
  const { role, owned_place_ids } = useProfile();
  const cardsById = useSelector(selectCardsById);
  const isAdmin = role === 'admin';
  return (
    <PlaceField
      form={form}
      name="place_id"
      label={t('managedEvents.fields.venue')}
      optional={isAdmin}
      predicate={place => isAdmin || owned_place_ids.includes(place.id)}
      getLabel={id => id && (cardsById.get(id) ?? savedPlace)?.name}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { useManagedPlacesInfiniteQuery } from '../../../api/manage/places';
import Badge from '../../../components/Badge';
import { useHasRole } from '../../../components/RoleGate';
import ListScreen from '../kit/ListScreen';
import StatusBadge from '../kit/StatusBadge';
import ManagedPlaceRow from './ManagedPlaceRow';

const STATUSES = ['published', 'draft', 'hidden'];

export default function ManagedPlacesScreen({ navigation }) {
  const { t } = useTranslation();
  const isAdmin = useHasRole('admin');
  const addAction = {
    label: t('managePlaces.add'),
    onPress: () => navigation.navigate('PlaceEditor'),
  };
  return (
    <ListScreen
      title={t(isAdmin ? 'managePlaces.title' : 'managePlaces.mine')}
      useListQuery={useManagedPlacesInfiniteQuery}
      statuses={STATUSES}
      add={isAdmin && addAction}
      empty={{
        title: t('managePlaces.empty'),
        hint: t('managePlaces.emptyHint'),
      }}
      renderRow={place => (
        <ManagedPlaceRow
          place={place}
          onPress={() => navigation.navigate('PlaceEditor', { id: place.id })}
        >
          <StatusBadge status={place.status} />
          {place.has_pending_edit && (
            <Badge tone="warn" label={t('managePlaces.editWaiting')} />
          )}
        </ManagedPlaceRow>
      )}
    />
  );
}

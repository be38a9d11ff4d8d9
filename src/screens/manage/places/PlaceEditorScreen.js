import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import { useManagedPlaceQuery } from '../../../api/manage/places';
import { useHasRole } from '../../../components/RoleGate';
import FormScreen from '../kit/FormScreen';
import StatusBadge from '../kit/StatusBadge';
import AdminPlaceForm from './AdminPlaceForm';
import OwnerPlaceForm from './OwnerPlaceForm';

// Pending edits do not change the place's `updated_at`, so a key resets the form.
const getOwnerFormKey = place => place.pending_edits.map(({ id }) => id).join();

export default function PlaceEditorScreen({ route }) {
  const { t } = useTranslation();
  const isAdmin = useHasRole('admin');
  const id = route.params?.id;
  const query = useManagedPlaceQuery(id ?? skipToken);
  const status = query.currentData?.status;
  return (
    <FormScreen
      title={t(id ? 'managePlaces.edit' : 'managePlaces.new')}
      trailing={status && <StatusBadge status={status} />}
      query={query}
    >
      {place =>
        isAdmin ? (
          <AdminPlaceForm place={place} />
        ) : (
          <OwnerPlaceForm key={getOwnerFormKey(place)} place={place} />
        )
      }
    </FormScreen>
  );
}

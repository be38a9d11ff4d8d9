import { useTranslation } from 'react-i18next';
import { joinWithDot } from '@civar/domain/format/text';
import Badge from '../../../components/Badge';
import { useDates } from '../../../hooks/useDates';
import StatusBadge from '../kit/StatusBadge';
import ManagedPlaceRow from '../places/ManagedPlaceRow';
import { listChangedFields } from './changedFields';

export default function EditRow({ edit, onPress }) {
  const { t } = useTranslation();
  const dates = useDates();
  const count = listChangedFields(edit).length;
  return (
    <ManagedPlaceRow
      place={edit.place}
      hint={joinWithDot(
        edit.submitter_name,
        dates.formatTimeAgo(edit.created_at),
      )}
      onPress={onPress}
    >
      <StatusBadge status={edit.status} />
      <Badge label={t('approvals.changes', { count })} />
    </ManagedPlaceRow>
  );
}

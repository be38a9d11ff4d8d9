import { useTranslation } from 'react-i18next';
import { joinWithDot } from '@civar/domain/format/text';
import Badge from '../../../components/Badge';
import { useDates } from '../../../hooks/useDates';
import StatusBadge from '../kit/StatusBadge';
import ManagedPlaceRow from '../places/ManagedPlaceRow';
import { listChangedFields } from './changedFields';

const MAX_NAMED_FIELDS = 3;

export default function EditRow({ edit, onPress }) {
  const { t } = useTranslation();
  const dates = useDates();
  const fields = listChangedFields(edit);
  const labels =
    fields.length > MAX_NAMED_FIELDS
      ? [t('approvals.changes', { count: fields.length })]
      : fields.map(field => t(`managePlaces.fields.${field}`));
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
      {labels.map(label => (
        <Badge key={label} label={label} />
      ))}
    </ManagedPlaceRow>
  );
}

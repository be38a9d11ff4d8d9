import { useTranslation } from 'react-i18next';
import { hasEventEnded } from '@civar/domain/events';
import Badge from '../../../components/Badge';
import { useNow } from '../../../hooks/useNow';
import StatusBadge from '../kit/StatusBadge';

export default function EventStatusBadge({ event }) {
  const { t } = useTranslation();
  const now = useNow();
  return event.status === 'published' && hasEventEnded(event, now) ? (
    <Badge label={t('managedEvents.ended')} />
  ) : (
    <StatusBadge status={event.status} />
  );
}

import { useTranslation } from 'react-i18next';
import { hasEventEnded } from '@civar/domain/events';
import { useNow } from '../../hooks/useNow';
import IconLabel from '../IconLabel';

export default function GoingCount({
  event,
  count = event.going_count,
  strong,
}) {
  const { t } = useTranslation();
  const hasEnded = hasEventEnded(event, useNow());
  if (event.status === 'cancelled') {
    return null;
  }
  return (
    <IconLabel
      icon={strong ? 'account-multiple' : 'account-multiple-outline'}
      strong={strong}
    >
      {t(hasEnded ? 'events.wentCount' : 'events.goingCount', { count })}
    </IconLabel>
  );
}

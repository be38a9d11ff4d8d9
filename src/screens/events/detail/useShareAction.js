import { useTranslation } from 'react-i18next';
import { formatEventSchedule } from '@civar/domain/format/events';
import { useDates } from '../../../hooks/useDates';
import { useLinks } from '../../../hooks/useLinks';

/** Returns the header action that shares `event`. */
export function useShareAction(event) {
  const { t } = useTranslation();
  const dates = useDates();
  const { share } = useLinks();

  function shareEvent() {
    const lines = [
      event.title,
      event.status === 'cancelled' && t('events.cancelledBanner'),
      formatEventSchedule(event, dates, 'full'),
      event.place?.name,
    ];
    return share(lines, 'event', event.id);
  }

  return {
    icon: 'share-variant-outline',
    label: t('common.share'),
    onPress: shareEvent,
  };
}

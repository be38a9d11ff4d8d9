import { useTranslation } from 'react-i18next';
import { createDates } from '@civar/domain/format/dates';
import { formatEventSchedule } from '@civar/domain/format/events';
import { useArea } from '../../../hooks/useArea';
import { useLinks } from '../../../hooks/useLinks';

/** Returns the header action that shares `event`. */
export function useShareAction(event) {
  const { t, i18n } = useTranslation();
  const area = useArea();
  const { share } = useLinks();

  function shareEvent() {
    // `useDates` cannot be used here: the header renders before the area loads.
    const dates = createDates({
      t,
      language: i18n.language,
      area,
      now: Date.now(),
    });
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

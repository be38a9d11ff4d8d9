import { useTranslation } from 'react-i18next';
import { joinWithDot } from '@civar/domain/format/text';
import Banner from '../../../components/Banner';

const STATUS_BANNERS = {
  pending: { tone: 'warn', icon: 'clock-outline' },
  published: { tone: 'ok', icon: 'check-circle-outline' },
  cancelled: { tone: 'bad', icon: 'calendar-remove' },
  rejected: { tone: 'bad', icon: 'close-circle-outline' },
};

export default function StatusBanner({ event }) {
  const { t } = useTranslation();
  const { status, note, creator_name: name, going_count: count } = event;
  const summary = joinWithDot(
    name && t('managedEvents.addedBy', { name }),
    status === 'published' && t('events.goingCount', { count }),
  );
  return (
    <Banner
      {...STATUS_BANNERS[status]}
      title={t(`managedEvents.banners.${status}`)}
      hint={note && status !== 'cancelled' ? `“${note}”` : summary}
    />
  );
}

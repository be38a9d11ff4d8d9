import { useTranslation } from 'react-i18next';
import { useRecentBroadcastsQuery } from '../../../api/manage/broadcasts';
import Card from '../../../components/Card';
import Section from '../../../components/layout/Section';
import NotificationRow from '../../../components/notifications/NotificationRow';

export default function RecentBroadcasts() {
  const { t } = useTranslation();
  const { data: broadcasts = [] } = useRecentBroadcastsQuery();
  return (
    broadcasts.length > 0 && (
      <Section title={t('broadcast.recent')}>
        <Card divided>
          {broadcasts.map(broadcast => (
            <NotificationRow key={broadcast.id} notification={broadcast} />
          ))}
        </Card>
      </Section>
    )
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { hasEventEnded, isInterested } from '@civar/domain/events';
import { useMyEvents } from '../../hooks/useMyEvents';
import { useNow } from '../../hooks/useNow';
import ProfileRow from '../account/ProfileRow';

/** The Profile row. Its value is the number of the member's upcoming events. */
export default function MyEventsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const upcomingEvents = useMyEvents().currentData?.filter(
    event => isInterested(event) && !hasEventEnded(event, now),
  );
  return (
    <ProfileRow
      icon="calendar-check-outline"
      title={t('events.mine.title')}
      value={upcomingEvents?.length}
      onPress={() => navigation.navigate('MyEvents')}
    />
  );
}

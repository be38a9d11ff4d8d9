import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectCachedEvent } from '../../../api/cachedEvents';
import { useEventQuery } from '../../../api/events';
import Banner from '../../../components/Banner';
import AttendanceBar from './AttendanceBar';
import EventLayout from '../../../components/events/EventLayout';
import MutedBanner from './MutedBanner';
import ReminderCard from './ReminderCard';
import { useAttendance } from './useAttendance';
import { useShareAction } from './useShareAction';

export default function EventScreen({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useEventQuery(id);
  const event =
    useSelector(state => selectCachedEvent(state, id)) ?? query.currentData;
  const [attendance, changeAttendance] = useAttendance(event);
  const attendanceProps = { event, attendance, onChange: changeAttendance };

  return (
    <EventLayout
      query={{ ...query, currentData: event }}
      actions={[useShareAction(event)]}
      banner={
        event?.status === 'cancelled' && (
          <Banner
            tone="bad"
            icon="calendar-remove"
            title={t('events.cancelledBanner')}
          />
        )
      }
      footer={<AttendanceBar {...attendanceProps} />}
    >
      <ReminderCard {...attendanceProps} />
      {attendance.following && <MutedBanner event={event} />}
    </EventLayout>
  );
}

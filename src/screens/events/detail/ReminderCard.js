import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { hasEventEnded, isEventOpen } from '@civar/domain/events';
import { listRemainingLeadHours } from '@civar/domain/notifications/reminders';
import { selectPublicUrl } from '../../../api/home';
import Card from '../../../components/Card';
import SwitchRow from '../../../components/form/SwitchRow';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import { usePopStyle } from '../../../hooks/useAnimation';
import { useLinks } from '../../../hooks/useLinks';
import { useNow } from '../../../hooks/useNow';

const HINTS_BY_REMINDER_COUNT = [
  'events.followHints.changesOnly',
  'events.followHints.lastReminder',
  'events.followHints.allReminders',
];

/** Follow and "Add to calendar". A cancelled event can only be unfollowed. */
export default function ReminderCard({ event, attendance, onChange }) {
  const { t } = useTranslation();
  const links = useLinks();
  const now = useNow();
  const publicUrl = useSelector(selectPublicUrl);
  const popStyle = usePopStyle(attendance.following);
  const isOpen = isEventOpen(event, now);
  const reminderCount = listRemainingLeadHours(event, now).length;
  const canUnfollow = attendance.following && !hasEventEnded(event, now);
  if (!isOpen && !canUnfollow) {
    return null;
  }

  return (
    <Card outlined divided>
      <SwitchRow
        leading={
          <Animated.View style={popStyle}>
            <IconTile icon="bell-ring-outline" />
          </Animated.View>
        }
        title={t('events.follow')}
        hint={t(HINTS_BY_REMINDER_COUNT[reminderCount])}
        value={attendance.following}
        onChange={following => onChange({ following })}
        style={styles.row}
      />
      {isOpen && (
        <ListRow
          leading={<IconTile icon="calendar-plus" />}
          title={t('events.addToCalendar')}
          onPress={() =>
            links.open(`${publicUrl}/api/events/${event.id}/calendar.ics`)
          }
          style={styles.row}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 12 },
});

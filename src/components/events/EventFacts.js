import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isEventInProgress, isEventOpen } from '@civar/domain/events';
import {
  describeEventTimes,
  formatEventDays,
} from '@civar/domain/format/events';
import { joinWithDot } from '@civar/domain/format/text';
import Badge from '../Badge';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import { useDates } from '../../hooks/useDates';
import { useDistance } from '../../hooks/useOrigin';
import { usePushScreen } from '../../navigation/usePushScreen';

function TimingBadge({ event }) {
  const { t } = useTranslation();
  const dates = useDates();
  const day = dates.getDay(event.starts_at);
  if (isEventInProgress(event, dates.now)) {
    return <Badge tone="ok" label={t('events.now')} />;
  }
  return (
    dates.countDaysAhead(day) <= 1 && (
      <Badge tone="link" label={dates.formatRelativeDay(day)} />
    )
  );
}

function ScheduleRow({ event }) {
  const { t } = useTranslation();
  const dates = useDates();
  return (
    <ListRow
      leading={<IconTile icon="calendar-month-outline" />}
      title={formatEventDays(event, dates, 'full')}
      hint={describeEventTimes(event, t, dates)}
      trailing={isEventOpen(event, dates.now) && <TimingBadge event={event} />}
      style={styles.row}
    />
  );
}

function VenueRow({ place }) {
  const pushScreen = usePushScreen();
  const distance = useDistance(place);
  return (
    <ListRow
      leading={<IconTile icon="map-marker-outline" />}
      title={place.name}
      hint={joinWithDot(place.address, distance?.label)}
      onPress={() => pushScreen('Place', { id: place.id })}
      style={styles.row}
    />
  );
}

/** The event's date, times and venue. */
export default function EventFacts({ event }) {
  return (
    <View>
      <ScheduleRow event={event} />
      {event.place && <VenueRow place={event.place} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: 5 },
});

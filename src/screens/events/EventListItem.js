import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isEventInProgress } from '@civar/domain/events';
import { formatEventRange } from '@civar/domain/format/events';
import EventBadges from '../../components/events/EventBadges';
import EventCard from '../../components/events/EventCard';
import EventRow from '../../components/events/EventRow';
import ThemedText from '../../components/ThemedText';
import { useDates } from '../../hooks/useDates';
import { CARD_GAP } from '../../styles/metrics';

const IN_PROGRESS_GROUP = 'inProgress';

/** Returns IN_PROGRESS_GROUP or the area day on which `event` starts. */
const getGroup = (event, dates) =>
  isEventInProgress(event, dates.now)
    ? IN_PROGRESS_GROUP
    : dates.getDay(event.starts_at);

function getSubtitlePattern(day, dates) {
  if (Math.abs(dates.countDaysAhead(day)) <= 1) {
    return 'full';
  }
  return dates.isCurrentYear(day) ? 'long' : 'longWithYear';
}

function GroupHeading({ group }) {
  const { t } = useTranslation();
  const dates = useDates();
  const isDay = group !== IN_PROGRESS_GROUP;
  return (
    <View accessible role="heading" aria-level={2} style={styles.heading}>
      <ThemedText variant="section">
        {isDay
          ? dates.formatRelativeDay(group, 'weekday')
          : t('events.happeningNow')}
      </ThemedText>
      {isDay && (
        <ThemedText variant="meta" color="muted">
          {dates.formatDay(group, getSubtitlePattern(group, dates))}
        </ThemedText>
      )}
    </View>
  );
}

/**
 * Renders `items[index]`, under a heading if it is the first of its group. With
 * `featureFirst`, the first item has a large cover if it has an image.
 */
export default function EventListItem({ items, index, featureFirst }) {
  const dates = useDates();
  const event = items[index];
  const group = getGroup(event, dates);
  const startsGroup =
    index === 0 || getGroup(items[index - 1], dates) !== group;
  const timeLabel = formatEventRange(event, dates);
  return (
    <View style={styles.item}>
      {startsGroup && <GroupHeading group={group} />}
      {featureFirst && index === 0 && event.image_url ? (
        <EventCard event={event} timeLabel={timeLabel}>
          <EventBadges event={event} style={styles.coverBadges} />
        </EventCard>
      ) : (
        <EventRow event={event} timeLabel={timeLabel} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: 10, marginBottom: CARD_GAP },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
    marginTop: 2,
  },
  coverBadges: { justifyContent: 'flex-end' },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { hasEventEnded, isEventInProgress } from '@civar/domain/events';
import { formatEventSchedule } from '@civar/domain/format/events';
import EventCard from '../../components/events/EventCard';
import Section from '../../components/layout/Section';
import ThemedText from '../../components/ThemedText';
import { useDates } from '../../hooks/useDates';
import { openTab } from '../../navigation/openTab';
import { CARD_GAP, GUTTER, RADIUS } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';

function NextEventCard({ event }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const isInProgress = isEventInProgress(event, dates.now);
  const day = isInProgress ? dates.today : dates.getDay(event.starts_at);
  const timeLabel = isInProgress
    ? t('events.happeningNow')
    : formatEventSchedule(event, dates, 'shortWeekday');
  return (
    <EventCard event={event} timeLabel={timeLabel} style={styles.card}>
      <View style={styles.dateTile}>
        <ThemedText variant="overline" color="link">
          {dates.formatDay(day, 'shortMonth')}
        </ThemedText>
        <ThemedText variant="headline">
          {dates.formatDay(day, 'dayOfMonth')}
        </ThemedText>
      </View>
    </EventCard>
  );
}

export default function NextEvents({ events }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { now } = useDates();
  const upcomingEvents = events.filter(event => !hasEventEnded(event, now));
  if (upcomingEvents.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('events.next')}
      onSeeAll={() => openTab(navigation, 'Events')}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {upcomingEvents.map(event => (
          <NextEventCard key={event.id} event={event} />
        ))}
      </ScrollView>
    </Section>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    // The negative margins offset the padding that keeps shadows unclipped.
    carousel: { marginHorizontal: -GUTTER, marginBottom: -CARD_GAP },
    cards: {
      gap: CARD_GAP,
      paddingHorizontal: GUTTER,
      paddingBottom: CARD_GAP,
    },
    card: { width: 264 },
    dateTile: {
      alignSelf: 'flex-start',
      alignItems: 'center',
      minWidth: 46,
      padding: 4,
      borderRadius: RADIUS.control,
      backgroundColor: colors.surface,
    },
  }),
);

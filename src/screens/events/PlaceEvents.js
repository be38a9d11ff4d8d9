import { useTranslation } from 'react-i18next';
import { hasEventEnded } from '@civar/domain/events';
import { formatEventSchedule } from '@civar/domain/format/events';
import { useEventsInfiniteQuery } from '../../api/events';
import EventRow from '../../components/events/EventRow';
import Section from '../../components/layout/Section';
import { useDates } from '../../hooks/useDates';
import { usePushScreen } from '../../navigation/usePushScreen';

const MAX_VISIBLE_EVENTS = 3;

/** The Place Detail section. Renders nothing without upcoming events. */
export default function PlaceEvents({ place: { id, name } }) {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const dates = useDates();
  const query = useEventsInfiniteQuery({ period: 'upcoming', place_id: id });
  const events = (query.currentData?.pages[0].items ?? []).filter(
    event => !hasEventEnded(event, dates.now),
  );
  if (events.length === 0) {
    return null;
  }
  const openList = () => pushScreen('PlaceEvents', { id, name });
  return (
    <Section
      title={t('events.atPlace')}
      onSeeAll={events.length > MAX_VISIBLE_EVENTS && openList}
    >
      {events.slice(0, MAX_VISIBLE_EVENTS).map(event => (
        <EventRow
          key={event.id}
          event={event}
          timeLabel={formatEventSchedule(event, dates)}
        />
      ))}
    </Section>
  );
}

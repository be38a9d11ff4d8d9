import { useTranslation } from 'react-i18next';
import { toMs } from '@civar/domain/areaTime';
import { ScreenList } from '../../components/layout/scrollViews';
import MemberGate from '../../components/MemberGate';
import QueryView from '../../components/states/QueryView';
import { useMyEvents } from '../../hooks/useMyEvents';
import EventListItem from './EventListItem';
import { useEventFilter } from './useEventFilter';

const compareStarts = (a, b) => toMs(a.starts_at) - toMs(b.starts_at);

/** Lists the member's events that match both `predicate` and `filters`. */
export default function MemberEventList({ predicate, filters, empty }) {
  const { t } = useTranslation();
  const query = useMyEvents();
  const { matchesFilters } = useEventFilter(filters);
  const events = (query.currentData ?? [])
    .filter(event => predicate(event) && matchesFilters(event))
    .sort((a, b) => (filters.past ? compareStarts(b, a) : compareStarts(a, b)));
  return (
    <MemberGate
      title={t('events.empty.visitor')}
      hint={t('events.empty.followedHint')}
    >
      <QueryView
        query={query}
        isEmpty={() => events.length === 0}
        empty={empty}
      >
        {() => (
          <ScreenList
            data={events}
            onRefresh={query.refetch}
            renderItem={({ index }) => (
              <EventListItem items={events} index={index} />
            )}
          />
        )}
      </QueryView>
    </MemberGate>
  );
}

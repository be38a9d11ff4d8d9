import { useEventsInfiniteQuery } from '../../api/events';
import PaginatedList from '../../components/layout/PaginatedList';
import { CardsSkeleton } from '../../components/states/skeletons';
import { useMyEvents } from '../../hooks/useMyEvents';
import EventListItem from './EventListItem';
import { useEventFilter } from './useEventFilter';

/** Lists the town's events. `filters` is `{past, thisWeek, placeId}`. */
export default function PublicEventList({ filters, empty }) {
  const query = useEventsInfiniteQuery({
    period: filters.past ? 'past' : 'upcoming',
    place_id: filters.placeId,
  });
  // Loads the attendance that the rows' badges read from the cache.
  useMyEvents();
  const { matchesWeek, matchesFilters } = useEventFilter(filters);
  // Pages are in date order, so none is needed after one that leaves the week.
  const lastEvent = query.currentData?.pages.at(-1)?.items.at(-1);
  const hasNextPage = query.hasNextPage && lastEvent && matchesWeek(lastEvent);

  return (
    <PaginatedList
      query={{ ...query, hasNextPage }}
      filter={matchesFilters}
      skeleton={<CardsSkeleton height={152} />}
      empty={empty}
      renderItem={({ items, index }) => (
        <EventListItem
          items={items}
          index={index}
          featureFirst={!filters.past}
        />
      )}
    />
  );
}

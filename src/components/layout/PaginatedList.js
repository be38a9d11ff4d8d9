import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { flattenPages } from '../../api/pagination';
import EmptyState from '../states/EmptyState';
import QueryView from '../states/QueryView';
import Spinner from '../states/Spinner';
import { ScreenList } from './scrollViews';

/** Numbered pages can overlap after an insert, so items are deduplicated by id. */
function listUniqueItems(pages = []) {
  const items = flattenPages({ pages });
  return [...new Map(items.map(item => [item.id, item])).values()];
}

/**
 * Renders a `definePaginatedQuery` result with all query states. `renderItem`
 * receives `{item, index, items}` and `empty` holds the `EmptyState` props.
 * `filter` is an optional item predicate. Other props go to `ScreenList`.
 */
export default function PaginatedList({
  query,
  skeleton,
  empty,
  filter,
  staleBar,
  renderItem,
  ...listProps
}) {
  const pages = query.currentData?.pages;
  const allItems = useMemo(() => listUniqueItems(pages), [pages]);
  const items = filter ? allItems.filter(filter) : allItems;
  const canLoadMore = query.hasNextPage && !query.isFetching && !query.isError;

  return (
    <QueryView query={query} skeleton={skeleton} staleBar={staleBar}>
      {() => (
        <ScreenList
          data={items}
          renderItem={({ item, index }) => renderItem({ item, index, items })}
          onRefresh={query.refetch}
          onEndReached={canLoadMore ? () => query.fetchNextPage() : undefined}
          ListEmptyComponent={<EmptyState {...empty} />}
          ListFooterComponent={
            query.isFetchingNextPage && <Spinner style={styles.spinner} />
          }
          {...listProps}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: 16 },
});

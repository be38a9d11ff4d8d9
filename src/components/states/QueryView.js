import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useHomeQuery } from '../../api/home';
import { useArea } from '../../hooks/useArea';
import { useDates } from '../../hooks/useDates';
import { ScreenScroll } from '../layout/scrollViews';
import Loading from './Loading';
import EmptyState from './EmptyState';
import { RowsSkeleton } from './skeletons';
import StaleBar from './StaleBar';

const CAUSE_BY_STATUS = { offline: 'noSignal', unreachable: 'unreachable' };

function PendingState({ query, skeleton }) {
  const { t } = useTranslation();
  if (!query.isError) {
    return <Loading>{skeleton}</Loading>;
  }
  const cause = CAUSE_BY_STATUS[query.error.status] ?? 'failed';
  return (
    <ScreenScroll>
      <EmptyState
        illustration="retry"
        title={t(`states.${cause}`)}
        hint={t(`states.${cause}Hint`)}
        action={{
          kind: 'primary',
          icon: 'refresh',
          label: t('common.retry'),
          onPress: () => query.refetch(),
        }}
      />
    </ScreenScroll>
  );
}

function AreaPendingState({ skeleton }) {
  return <PendingState query={useHomeQuery()} skeleton={skeleton} />;
}

function NotFoundState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenScroll>
      <EmptyState
        title={t('states.gone')}
        hint={t('states.goneHint')}
        action={{
          label: t('states.goBack'),
          onPress: () => navigation.goBack(),
        }}
      />
    </ScreenScroll>
  );
}

/**
 * Renders the loading, empty, not-found and error states of `query`. Cached
 * data takes precedence over an error. `children(data)` is called only after
 * the area has loaded. `empty` holds the `EmptyState` props for
 * `isEmpty(data)`.
 */
export default function QueryView({
  query,
  skeleton = <RowsSkeleton />,
  isEmpty,
  empty,
  staleBar = true,
  children,
}) {
  const data = query.currentData;
  const area = useArea();
  // Store notifications are batched, so a render can read the area before
  // `DatesProvider` has.
  const dates = useDates();
  if (!area || !dates) {
    return <AreaPendingState skeleton={skeleton} />;
  }
  if (query.error?.status === 404 || (data === null && !query.isFetching)) {
    return <NotFoundState />;
  }
  if (!data) {
    return <PendingState query={query} skeleton={skeleton} />;
  }
  return (
    <>
      {staleBar && <StaleBar query={query} />}
      {isEmpty?.(data) ? (
        <ScreenScroll onRefresh={query.refetch}>
          <EmptyState {...empty} />
        </ScreenScroll>
      ) : (
        children(data)
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toMs } from '@civar/domain/areaTime';
import { ScreenList, ScreenScroll } from '../../components/layout/scrollViews';
import EmptyState from '../../components/states/EmptyState';
import QueryView from '../../components/states/QueryView';
import { useMyEvents } from '../../hooks/useMyEvents';
import { useProfile } from '../../hooks/useProfile';
import EventListItem from './EventListItem';
import { useEventFilter } from './useEventFilter';

const compareStarts = (a, b) => toMs(a.starts_at) - toMs(b.starts_at);

function SignInPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenScroll>
      <EmptyState
        title={t('events.empty.visitor')}
        hint={t('events.empty.followedHint')}
        action={{
          kind: 'primary',
          label: t('events.signIn'),
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
    </ScreenScroll>
  );
}

/** Lists the member's events that match both `predicate` and `filters`. */
export default function MemberEventList({ predicate, filters, empty }) {
  const profile = useProfile();
  const query = useMyEvents();
  const { matchesFilters } = useEventFilter(filters);
  if (!profile) {
    return <SignInPrompt />;
  }

  const events = (query.currentData ?? [])
    .filter(event => predicate(event) && matchesFilters(event))
    .sort((a, b) => (filters.past ? compareStarts(b, a) : compareStarts(a, b)));
  return (
    <QueryView query={query} isEmpty={() => events.length === 0} empty={empty}>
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
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/layout/Screen';
import { useSearchAction } from '../../navigation/useSearchAction';
import EventFilters from './EventFilters';
import MemberEventList from './MemberEventList';
import PublicEventList from './PublicEventList';

const DEFAULT_FILTERS = { followed: false, thisWeek: false, past: false };

const isFollowed = event => event.following;

export default function EventsScreen() {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const activeFilters = Object.keys(filters).filter(name => filters[name]);
  const emptyKey =
    activeFilters.length > 1 ? 'filtered' : (activeFilters[0] ?? 'upcoming');
  const empty = {
    title: t(`events.empty.${emptyKey}`),
    hint: t(`events.empty.${emptyKey}Hint`),
    action: activeFilters.length > 0 && {
      label: t('events.showUpcoming'),
      onPress: () => setFilters(DEFAULT_FILTERS),
    },
  };
  // A new key resets the list's scroll position.
  const listKey = activeFilters.join();

  return (
    <Screen
      title={t('tabs.events')}
      actions={[useSearchAction()]}
      toolbar={<EventFilters filters={filters} onChange={setFilters} />}
    >
      {filters.followed ? (
        <MemberEventList
          key={listKey}
          predicate={isFollowed}
          filters={filters}
          empty={empty}
        />
      ) : (
        <PublicEventList key={listKey} filters={filters} empty={empty} />
      )}
    </Screen>
  );
}

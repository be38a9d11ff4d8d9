import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { CardListItem } from '../../../components/Card';
import Chip from '../../../components/Chip';
import SearchField from '../../../components/form/SearchField';
import PaginatedList from '../../../components/layout/PaginatedList';
import Screen from '../../../components/layout/Screen';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { GUTTER } from '../../../styles/metrics';

function StatusFilter({ statuses, value, onChange }) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('manage.list.status')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.filter}
      contentContainerStyle={styles.chips}
    >
      {[undefined, ...statuses].map(status => (
        <Chip
          key={status ?? 'all'}
          role="radio"
          label={t(`manage.status.${status ?? 'all'}`)}
          selected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </ScrollView>
  );
}

/**
 * A searchable list. `useListQuery` is a `definePaginatedQuery` hook, called
 * with `{...params, q, status}`. `statuses` adds a filter that starts at the
 * route's `status` param. `add` is `{label, onPress}`; `empty` is `{title, hint}`.
 * `header` is an element above the rows.
 */
export default function ListScreen({
  title,
  useListQuery,
  params,
  statuses,
  renderRow,
  add,
  empty,
  header,
}) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState(useRoute().params?.status);
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const query = useListQuery({ ...params, q, status });
  const addAction = add && { icon: 'plus', ...add };
  const noMatch = {
    title: t('manage.list.noMatch'),
    action: {
      label: t('manage.list.showAll'),
      onPress() {
        setSearchText('');
        setStatus(undefined);
      },
    },
  };

  return (
    <Screen
      title={title}
      actions={[addAction]}
      toolbar={
        <>
          <SearchField
            label={t('manage.list.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          {statuses && (
            <StatusFilter
              statuses={statuses}
              value={status}
              onChange={setStatus}
            />
          )}
        </>
      }
    >
      <PaginatedList
        query={query}
        ListHeaderComponent={header}
        empty={q || status ? noMatch : { ...empty, action: addAction }}
        renderItem={({ item, index, items }) => (
          <CardListItem index={index} count={items.length}>
            {renderRow(item)}
          </CardListItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { marginHorizontal: -GUTTER },
  chips: { gap: 8, paddingHorizontal: GUTTER },
});

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listCoverageDays, mergeGaps } from '@civar/domain/roster/coverage';
import { matchesQuery } from '@civar/domain/text';
import { usePlannedShiftsQuery } from '../../../api/manage/shifts';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import SearchField from '../../../components/form/SearchField';
import Footer from '../../../components/layout/Footer';
import Screen from '../../../components/layout/Screen';
import { ScreenList } from '../../../components/layout/scrollViews';
import EmptyState from '../../../components/states/EmptyState';
import QueryView from '../../../components/states/QueryView';
import { useDates } from '../../../hooks/useDates';
import RosterDay from './RosterDay';

const NO_FILTER = { searchText: '', gapsOnly: false };

const matchesFilter = (
  { shifts, isCovered, nightGapFrom },
  { searchText, gapsOnly },
) =>
  (!gapsOnly || !isCovered || nightGapFrom) &&
  (!searchText.trim() ||
    shifts.some(({ pharmacy }) => matchesQuery(pharmacy.name, searchText)));

function DayList({ shifts, filter, onClearFilter, onRefresh }) {
  const { t } = useTranslation();
  const { now, area } = useDates();
  const days = useMemo(
    () => mergeGaps(listCoverageDays(shifts, now, area)),
    [shifts, now, area],
  );
  return (
    <ScreenList
      data={days.filter(entry => matchesFilter(entry, filter))}
      keyExtractor={({ day }) => day}
      renderItem={({ item }) => <RosterDay {...item} />}
      onRefresh={onRefresh}
      contentStyle={styles.list}
      ListEmptyComponent={
        <EmptyState
          title={t(filter.searchText ? 'manage.list.noMatch' : 'roster.noGaps')}
          action={{ label: t('manage.list.showAll'), onPress: onClearFilter }}
        />
      }
    />
  );
}

export default function RosterScreen({ navigation }) {
  const { t } = useTranslation();
  const query = usePlannedShiftsQuery();
  const [filter, setFilter] = useState(NO_FILTER);

  return (
    <Screen
      title={t('roster.title')}
      actions={[
        {
          icon: 'plus',
          label: t('roster.shift.add'),
          onPress: () => navigation.navigate('ShiftEditor'),
        },
      ]}
      toolbar={
        <View style={styles.filters}>
          <SearchField
            label={t('roster.search')}
            value={filter.searchText}
            onChangeText={searchText => setFilter({ ...filter, searchText })}
            style={styles.grow}
          />
          <Chip
            icon="alert-outline"
            label={t('roster.gaps')}
            selected={filter.gapsOnly}
            onPress={() => setFilter({ ...filter, gapsOnly: !filter.gapsOnly })}
          />
        </View>
      }
    >
      <View style={styles.grow}>
        <QueryView query={query}>
          {({ items }) => (
            <DayList
              shifts={items}
              filter={filter}
              onClearFilter={() => setFilter(NO_FILTER)}
              onRefresh={query.refetch}
            />
          )}
        </QueryView>
      </View>
      <Footer>
        <Button
          icon="tray-arrow-down"
          label={t('roster.import.title')}
          onPress={() => navigation.navigate('RosterImport')}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', gap: 8 },
  grow: { flex: 1 },
  list: { paddingTop: 4 },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { filterAndSortPlaces } from '@civar/domain/places';
import { usePlannedShiftsQuery } from '../../../../api/manage/shifts';
import Badge from '../../../../components/Badge';
import { CardListItem } from '../../../../components/Card';
import SearchField from '../../../../components/form/SearchField';
import Screen, { Toolbar } from '../../../../components/layout/Screen';
import { ScreenList } from '../../../../components/layout/scrollViews';
import ListRow from '../../../../components/ListRow';
import QueryView from '../../../../components/states/QueryView';
import ThemedText from '../../../../components/ThemedText';
import { useCardsQuery } from '../../../../hooks/useGuide';
import { useLocationHint } from '../../kit/useLocationHint';
import { DayStepper, DiscardButton, HoursInputs } from './DayByDayControls';
import EntryFooter from './EntryFooter';
import { useDayByDayEntry } from './useDayByDayEntry';
import { isPharmacyCategory } from '../usePharmacyPredicate';

function EntryForm({ pharmacies, savedShifts, initialDay }) {
  const { t } = useTranslation();
  const getLocationHint = useLocationHint();
  const [query, setQuery] = useState('');
  const {
    entries,
    day,
    startTime,
    endTime,
    setDay,
    setHours,
    addEntry,
    undoEntry,
  } = useDayByDayEntry(savedShifts, initialDay);
  const { items } = filterAndSortPlaces(pharmacies, { query });

  function renderPharmacy({ item: pharmacy, index }) {
    const count = entries.filter(
      entry => entry.pharmacy.id === pharmacy.id,
    ).length;
    return (
      <CardListItem index={index} count={items.length}>
        <ListRow
          icon="plus-circle-outline"
          title={pharmacy.name}
          hint={getLocationHint(pharmacy)}
          trailing={
            count > 0 && (
              <Badge tone="ok" label={t('roster.dayByDay.count', { count })} />
            )
          }
          chevron={false}
          onPress={() => {
            addEntry(pharmacy);
            setQuery('');
          }}
          style={styles.pharmacy}
        />
      </CardListItem>
    );
  }

  return (
    <>
      <Toolbar>
        <DayStepper day={day} onChange={setDay} />
      </Toolbar>
      <ScreenList
        data={items}
        renderItem={renderPharmacy}
        ListHeaderComponent={
          <View style={styles.header}>
            <HoursInputs
              startTime={startTime}
              endTime={endTime}
              onChange={setHours}
            />
            <SearchField
              label={t('roster.search')}
              value={query}
              onChangeText={setQuery}
            />
          </View>
        }
        ListEmptyComponent={
          <ThemedText color="muted" center>
            {t('manage.list.noMatch')}
          </ThemedText>
        }
      />
      <EntryFooter
        entries={entries}
        savedShifts={savedShifts}
        onUndo={undoEntry}
      />
    </>
  );
}

/** Builds a roster with one tap per day, starting at the route's `day`. */
export default function DayByDayScreen({ navigation, route }) {
  const { t } = useTranslation();
  const shiftsQuery = usePlannedShiftsQuery();
  const pharmaciesQuery = useCardsQuery(isPharmacyCategory);
  const [formKey, setFormKey] = useState(0);
  return (
    <Screen
      white
      title={t('roster.dayByDay.title')}
      trailing={<DiscardButton onDiscard={() => setFormKey(formKey + 1)} />}
    >
      <QueryView query={shiftsQuery}>
        {({ items: savedShifts }) => (
          <QueryView
            query={pharmaciesQuery}
            staleBar={false}
            isEmpty={pharmacies => pharmacies.length === 0}
            empty={{
              title: t('roster.dayByDay.empty'),
              hint: t('roster.dayByDay.emptyHint'),
              action: {
                icon: 'plus',
                label: t('managePlaces.add'),
                onPress: () => navigation.navigate('PlaceEditor'),
              },
            }}
          >
            {pharmacies => (
              <EntryForm
                key={formKey}
                pharmacies={pharmacies}
                savedShifts={savedShifts}
                initialDay={route.params?.day}
              />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingBottom: 8 },
  pharmacy: { paddingHorizontal: 4, paddingVertical: 8 },
});

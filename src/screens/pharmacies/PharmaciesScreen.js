import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { listRosterDays } from '@civar/domain/duty';
import { CardListItem } from '../../components/Card';
import BelowFold from '../../components/layout/BelowFold';
import Screen, { Toolbar } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/scrollViews';
import Section from '../../components/layout/Section';
import QueryView from '../../components/states/QueryView';
import ThemedText from '../../components/ThemedText';
import { useDates } from '../../hooks/useDates';
import { useCardsQuery } from '../../hooks/useGuide';
import { usePositionRefresh } from '../../hooks/usePositionRefresh';
import { useSearchAction } from '../../navigation/useSearchAction';
import { selectShifts } from '../../redux/guide';
import { CARD_GAP } from '../../styles/metrics';
import ListControls, { NoMatch } from '../../components/places/ListControls';
import { PositionBanner } from '../../components/places/originBanners';
import { usePlaceFilters } from '../../components/places/usePlaceFilters';
import { DayRoster, TodayRoster } from './DayRoster';
import DayStrip from './DayStrip';
import LastChecked from './LastChecked';
import PharmacyRow from './PharmacyRow';
import { useScrollPastRoster } from './useScrollPastRoster';

function AllPharmacies({ total, list, onFilterFocus }) {
  const { t } = useTranslation();
  const count = list.places.length;
  return (
    <Section title={t('duty.all')} note={t('guide.places', { count })}>
      {total === 0 ? (
        <ThemedText color="muted">{t('guide.empty')}</ThemedText>
      ) : (
        <>
          <ListControls list={list} onFilterFocus={onFilterFocus} />
          {list.needsPosition && <PositionBanner sortedByName />}
          {count === 0 && <NoMatch list={list} />}
        </>
      )}
    </Section>
  );
}

function Pharmacies({ cards, onRefresh }) {
  const { now, area, today } = useDates();
  const list = usePlaceFilters(cards ?? [], { rated: false });
  const listRef = useRef(null);
  const { minContentHeight, onRosterLayout, onListLayout, scrollPastRoster } =
    useScrollPastRoster(listRef);
  const [selectedDay, setSelectedDay] = useState(null);
  const days = useMemo(() => listRosterDays(now, area), [now, area]);
  const day = days.includes(selectedDay) ? selectedDay : today;

  const showDay = useCallback(next => {
    setSelectedDay(next);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, []);

  return (
    <>
      <Toolbar>
        <DayStrip days={days} value={day} onChange={showDay} />
      </Toolbar>
      <ScreenList
        ref={listRef}
        data={list.places}
        // The roster fills the first screen.
        initialNumToRender={1}
        onRefresh={onRefresh}
        onLayout={onListLayout}
        contentStyle={[
          styles.content,
          list.hasTextFilter && { minHeight: minContentHeight },
        ]}
        ListHeaderComponent={
          <View style={styles.header}>
            <View onLayout={onRosterLayout} style={styles.roster}>
              {day === today ? <TodayRoster /> : <DayRoster day={day} />}
              <LastChecked />
            </View>
            {cards && (
              <BelowFold>
                <AllPharmacies
                  total={cards.length}
                  list={list}
                  onFilterFocus={scrollPastRoster}
                />
              </BelowFold>
            )}
          </View>
        }
        renderItem={({ item, index }) => (
          <CardListItem index={index} count={list.places.length}>
            <PharmacyRow place={item} />
          </CardListItem>
        )}
      />
    </>
  );
}

export default function PharmaciesScreen() {
  const { t } = useTranslation();
  const query = useCardsQuery(({ kind }) => kind === 'pharmacy');
  const refresh = usePositionRefresh(query);
  // The roster renders even if the pharmacy list has not loaded.
  const shifts = useSelector(selectShifts);
  return (
    <Screen title={t('categories.pharmacy.name')} actions={[useSearchAction()]}>
      <QueryView query={{ ...query, currentData: shifts }}>
        {() => <Pharmacies cards={query.currentData} onRefresh={refresh} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  roster: { gap: CARD_GAP, paddingTop: 6 },
  header: { gap: CARD_GAP, marginBottom: CARD_GAP },
});

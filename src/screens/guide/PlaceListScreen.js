import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { getCategoryName } from '@civar/domain/format/categories';
import Screen, { Toolbar } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/scrollViews';
import PlaceCard, { countCardsToFill } from '../../components/places/PlaceCard';
import QueryView from '../../components/states/QueryView';
import { CardsSkeleton } from '../../components/states/skeletons';
import { useCardsQuery, useCategory } from '../../hooks/useGuide';
import { usePositionRefresh } from '../../hooks/usePositionRefresh';
import { openTab } from '../../navigation/openTab';
import { useSearchAction } from '../../navigation/useSearchAction';
import { CARD_GAP, HEADER_HEIGHT } from '../../styles/metrics';
import ListControls, { NoMatch } from '../../components/places/ListControls';
import {
  OriginPlaceBanner,
  PositionBanner,
} from '../../components/places/originBanners';
import { usePlaceFilters } from '../../components/places/usePlaceFilters';

const MIN_TOOLBAR_HEIGHT = 63;

const renderCard = ({ item }) => <PlaceCard place={item} />;

function PlaceList({ cards, rated, onRefresh }) {
  const list = usePlaceFilters(cards, { rated });
  const maxListHeight =
    useWindowDimensions().height - HEADER_HEIGHT - MIN_TOOLBAR_HEIGHT;
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [list.sort, list.openNow, list.text]);

  return (
    <>
      <Toolbar>
        <ListControls list={list} />
      </Toolbar>
      <ScreenList
        // A new order replaces every card, so it starts with one screenful.
        key={list.appliedSort}
        ref={listRef}
        initialNumToRender={countCardsToFill(list.places, maxListHeight)}
        // Each key press can replace every mounted card.
        {...(list.text && { windowSize: 3 })}
        data={list.places}
        renderItem={renderCard}
        onRefresh={onRefresh}
        ListEmptyComponent={<NoMatch list={list} />}
        ListHeaderComponent={
          <>
            <OriginPlaceBanner style={styles.banner} />
            {list.needsPosition && (
              <PositionBanner sortedByName style={styles.banner} />
            )}
          </>
        }
      />
    </>
  );
}

export default function PlaceListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const category = useCategory(route.params.id);
  const query = useCardsQuery(({ id }) => id === route.params.id);
  const refresh = usePositionRefresh(query);

  return (
    <Screen
      title={category && getCategoryName(category, t)}
      actions={[useSearchAction()]}
    >
      <QueryView
        query={query}
        skeleton={<CardsSkeleton />}
        isEmpty={cards => cards.length === 0}
        empty={{
          title: t('guide.empty'),
          hint: t('guide.emptyHint'),
          action: {
            label: t('guide.back'),
            onPress: () => openTab(navigation, 'Guide'),
          },
        }}
      >
        {cards => (
          <PlaceList
            cards={cards}
            rated={category.reviews_enabled}
            onRefresh={refresh}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: CARD_GAP },
});

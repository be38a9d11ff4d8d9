import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { CardListItem } from '../../components/Card';
import Screen from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/scrollViews';
import PlaceRow from '../../components/places/PlaceRow';
import QueryView from '../../components/states/QueryView';
import { useCardsQuery } from '../../hooks/useGuide';
import { usePositionRefresh } from '../../hooks/usePositionRefresh';
import { openTab } from '../../navigation/openTab';
import { selectSavedPlaces } from '../../redux/guide';

export default function SavedPlacesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useCardsQuery(() => true);
  const refresh = usePositionRefresh(query);
  const places = useSelector(selectSavedPlaces);

  return (
    <Screen title={t('saved.title')}>
      <QueryView
        query={places.length > 0 ? { ...query, currentData: places } : query}
        isEmpty={() => places.length === 0}
        empty={{
          title: t('saved.empty'),
          hint: t('saved.emptyHint'),
          action: {
            label: t('saved.browse'),
            onPress: () => openTab(navigation, 'Guide'),
          },
        }}
      >
        {() => (
          <ScreenList
            data={places}
            onRefresh={refresh}
            renderItem={({ item, index }) => (
              <CardListItem index={index} count={places.length}>
                <PlaceRow place={item} />
              </CardListItem>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}

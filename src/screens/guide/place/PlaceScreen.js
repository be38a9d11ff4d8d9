import { StyleSheet, View } from 'react-native';
import BelowFold from '../../../components/layout/BelowFold';
import DetailScreen from '../../../components/layout/DetailScreen';
import { CARD_GAP, GUTTER } from '../../../styles/metrics';
import PlaceEvents from '../../events/PlaceEvents';
import { useEditPlaceAction } from '../../manage/places/useEditPlaceAction';
import PlaceArticles from '../../news/PlaceArticles';
import PlaceReviews from '../../reviews/PlaceReviews';
import Gallery from './Gallery';
import Hours from './Hours';
import Location from './Location';
import Nearby from './Nearby';
import Summary from './Summary';
import { usePlace } from '../../../hooks/usePlace';

const renderCover = place =>
  place.photos.length > 0 && <Gallery place={place} />;

export default function PlaceScreen({ route }) {
  const query = usePlace(route.params.id);
  return (
    <DetailScreen
      query={query}
      title={query.currentData?.name}
      actions={[useEditPlaceAction(route.params.id)]}
      cover={renderCover}
    >
      {place => (
        <>
          <Summary place={place} />
          <View style={styles.sections}>
            {place.hours && <Hours hours={place.hours} />}
            <BelowFold>
              <Location place={place} />
              <PlaceReviews place={place} />
              <PlaceEvents place={place} />
              <PlaceArticles place={place} />
              <Nearby place={place} />
            </BelowFold>
          </View>
        </>
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: CARD_GAP, paddingHorizontal: GUTTER, paddingTop: CARD_GAP },
});

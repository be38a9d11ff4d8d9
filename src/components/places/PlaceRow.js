import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCategoryName } from '@civar/domain/format/categories';
import { joinWithDot } from '@civar/domain/format/text';
import { useCategory } from '../../hooks/useGuide';
import { usePushScreen } from '../../navigation/usePushScreen';
import { RADIUS } from '../../styles/metrics';
import ListRow from '../ListRow';
import Distance from './Distance';
import PlaceImage from './PlaceImage';
import Rating from './Rating';
import StatusLine from './StatusLine';

/**
 * A compact row that opens `place`. The hint shows the category and `detail`.
 * Other props go to `ListRow`.
 */
export default function PlaceRow({ place, detail, ...row }) {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const category = useCategory(place.category_id);
  return (
    <ListRow
      leading={
        <PlaceImage place={place} size="small" style={styles.thumbnail} />
      }
      title={place.name}
      hint={joinWithDot(
        category && getCategoryName(category, t, 'one'),
        detail,
      )}
      chevron={false}
      trailing={
        <View style={styles.figures}>
          <Rating place={place} />
          <Distance place={place} />
        </View>
      }
      onPress={() => pushScreen('Place', { id: place.id })}
      {...row}
    >
      <StatusLine place={place} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 52, height: 52, borderRadius: RADIUS.control },
  figures: { alignItems: 'flex-end', gap: 2 },
});

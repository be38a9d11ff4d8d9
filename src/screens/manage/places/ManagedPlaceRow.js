import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCategoryName } from '@civar/domain/format/categories';
import { joinWithDot } from '@civar/domain/format/text';
import ListRow from '../../../components/ListRow';
import PlaceImage from '../../../components/places/PlaceImage';
import { useCategory } from '../../../hooks/useGuide';
import { RADIUS } from '../../../styles/metrics';

/** A `ListRow` for `place`, with the badges in `children` below its hint. */
export default function ManagedPlaceRow({ place, children, ...rowProps }) {
  const { t } = useTranslation();
  const category = useCategory(place.category_id);
  return (
    <ListRow
      leading={<PlaceImage place={place} size="small" style={styles.image} />}
      title={place.name}
      hint={joinWithDot(
        category && getCategoryName(category, t, 'one'),
        place.address,
      )}
      {...rowProps}
    >
      <View style={styles.badges}>{children}</View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  image: { width: 64, height: 64, borderRadius: RADIUS.control },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 2 },
});

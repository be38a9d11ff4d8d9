import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { getCategoryName } from '@civar/domain/format/categories';
import company from '../../../assets/art/category-company.jpg';
import guesthouse from '../../../assets/art/category-guesthouse.jpg';
import hotel from '../../../assets/art/category-hotel.jpg';
import pharmacy from '../../../assets/art/category-pharmacy.jpg';
import restaurant from '../../../assets/art/category-restaurant.jpg';
import sight from '../../../assets/art/category-sight.jpg';
import taxi from '../../../assets/art/category-taxi.jpg';
import Card from '../../components/Card';
import ThemedText from '../../components/ThemedText';
import { useDuty } from '../../hooks/useDuty';
import { getCategoryRoute } from '../../utils/categories';

const ILLUSTRATIONS = {
  company,
  guesthouse,
  hotel,
  pharmacy,
  restaurant,
  sight,
  taxi,
};

/** Takes half a row, or a full row if `wide` is set. */
export default function CategoryCard({ category, wide }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onDutyCount = useDuty().current.filter(
    shift => shift.pharmacy.category_id === category.id,
  ).length;

  return (
    <Card
      onPress={() => navigation.navigate(...getCategoryRoute(category))}
      style={[styles.card, wide && styles.wide]}
    >
      <View style={wide ? styles.wideFrame : styles.frame}>
        <Image
          source={ILLUSTRATIONS[category.kind]}
          style={styles.illustration}
        />
      </View>
      <View style={[styles.text, wide && styles.wideText]}>
        <ThemedText variant="strong">{getCategoryName(category, t)}</ThemedText>
        <ThemedText variant="meta" color="muted">
          {t('guide.places', { count: category.place_count })}
          {onDutyCount > 0 && (
            <>
              {' · '}
              <ThemedText variant="meta" font="bold" color="ok">
                {t('guide.onDuty', { count: onDutyCount })}
              </ThemedText>
            </>
          )}
        </ThemedText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%' },
  wide: { flexDirection: 'row' },
  frame: { aspectRatio: 1.75 },
  wideFrame: { width: '56%', minHeight: 132 },
  illustration: { position: 'absolute', width: '100%', height: '100%' },
  text: { paddingLeft: 12, paddingRight: 6, paddingVertical: 8 },
  wideText: { flex: 1, justifyContent: 'center', gap: 2 },
});

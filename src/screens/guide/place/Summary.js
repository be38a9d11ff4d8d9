import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCategoryName } from '@civar/domain/format/categories';
import Badge from '../../../components/Badge';
import IconLabel from '../../../components/IconLabel';
import Distance from '../../../components/places/Distance';
import Rating from '../../../components/places/Rating';
import IconTile from '../../../components/IconTile';
import ThemedText from '../../../components/ThemedText';
import { useCategory } from '../../../hooks/useGuide';
import { useDistance } from '../../../hooks/useOrigin';
import { useStatusLabel } from '../../../hooks/useStatus';
import { GUTTER } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { CATEGORY_ICONS } from '../../../utils/categories';
import Actions from './Actions';
import DutyNotice from './DutyNotice';

export default memo(function Summary({ place }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const category = useCategory(place.category_id);
  const status = useStatusLabel(place);
  const walkMinutes = useDistance(place)?.walkMinutes;
  const hasCover = place.photos.length > 0;

  return (
    <View style={[styles.panel, !hasCover && styles.withoutCover]}>
      <View style={styles.heading}>
        {category && !hasCover && (
          <IconTile {...CATEGORY_ICONS[category.kind]} size={60} />
        )}
        <View style={styles.names}>
          {category && (
            <ThemedText variant="overline" color="link">
              {getCategoryName(category, t, 'one')}
            </ThemedText>
          )}
          <ThemedText
            variant={place.name.length > 40 ? 'headline' : 'display'}
            heading={1}
          >
            {place.name}
          </ThemedText>
        </View>
      </View>
      <View style={styles.facts}>
        <Rating place={place} />
        <Distance place={place} />
        {walkMinutes && (
          <IconLabel icon="walk">
            {t('place.walk', { count: walkMinutes })}
          </IconLabel>
        )}
        {status && <Badge {...status} />}
      </View>
      <Actions place={place} />
      <DutyNotice place={place} />
      {Boolean(place.description) && (
        <ThemedText selectable>{place.description}</ThemedText>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    panel: {
      gap: 14,
      paddingHorizontal: GUTTER,
      paddingBottom: 20,
      borderBottomWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.surface,
    },
    withoutCover: { paddingTop: 12 },
    heading: { flexDirection: 'row', alignItems: 'center', gap: 14 },
    names: { flex: 1, gap: 2 },
    facts: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: 14,
      rowGap: 8,
      marginTop: -6,
    },
  }),
);

import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Banner from '../Banner';
import Chip from '../Chip';
import SearchField from '../form/SearchField';
import SegmentedControl from '../SegmentedControl';

const SEGMENT_WIDTH = 70;

/** Sort and filter controls. `list` is the result of `usePlaceFilters`. */
export default function ListControls({ list, onFilterFocus }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const sortWidth = list.sorts.length * SEGMENT_WIDTH * fontScale;
  return (
    <View style={styles.controls}>
      <SegmentedControl
        label={t('guide.sortBy')}
        options={list.sorts.map(value => ({
          value,
          label: t(`guide.sort.${value}`),
        }))}
        value={list.sort}
        onChange={list.setSort}
        style={[styles.sort, { flexBasis: sortWidth }]}
      />
      {list.hasOpenFilter && (
        <Chip
          icon="clock-outline"
          label={t('guide.openNow')}
          selected={list.openNow}
          onPress={() => list.setOpenNow(!list.openNow)}
        />
      )}
      {list.hasTextFilter && (
        <SearchField
          label={t('guide.filter')}
          value={list.text}
          onChangeText={list.setText}
          onFocus={onFilterFocus}
          style={styles.filter}
        />
      )}
    </View>
  );
}

export function NoMatch({ list }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="link"
      icon="filter-off-outline"
      title={t('guide.noMatch')}
      action={{ label: t('guide.clearFilters'), onPress: list.clearFilters }}
    />
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  sort: { flexGrow: 1, flexShrink: 1 },
  filter: { flexGrow: 1, flexBasis: 160 },
});

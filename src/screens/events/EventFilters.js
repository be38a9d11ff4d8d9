import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import { SwitchIndicator } from '../../components/form/SwitchRow';
import ThemedText from '../../components/ThemedText';
import Touchable from '../../components/Touchable';

export default function EventFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const toggleFilter = name => onChange({ ...filters, [name]: !filters[name] });
  return (
    <View style={styles.filters}>
      <Chip
        label={t('events.thisWeek')}
        selected={filters.thisWeek}
        onPress={() => toggleFilter('thisWeek')}
      />
      <Chip
        icon="bell-outline"
        label={t('events.followed')}
        selected={filters.followed}
        onPress={() => toggleFilter('followed')}
      />
      <Touchable
        role="switch"
        label={t('events.past')}
        aria-checked={filters.past}
        onPress={() => toggleFilter('past')}
        style={styles.pastSwitch}
      >
        <ThemedText variant="label">{t('events.past')}</ThemedText>
        <SwitchIndicator on={filters.past} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  pastSwitch: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginLeft: 'auto',
  },
});

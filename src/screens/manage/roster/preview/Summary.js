import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinWithDot } from '@civar/domain/format/text';
import Icon from '../../../../components/Icon';
import { Toolbar } from '../../../../components/layout/Screen';
import ThemedText from '../../../../components/ThemedText';
import { useDates } from '../../../../hooks/useDates';
import { getFillColor } from '../../../../styles/colors';
import { RADIUS } from '../../../../styles/metrics';
import { useTheme } from '../../../../styles/theme';
import { formatDayRange } from '../formatting';
import { countByStatus } from './statuses';

function CountTile({ tone, count, label }) {
  const { colors } = useTheme();
  const color = count > 0 ? tone : 'muted';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${count}`}
      style={[styles.tile, { backgroundColor: getFillColor(colors, color) }]}
    >
      <ThemedText variant="headline" color={color} maxFontSizeMultiplier={1.3}>
        {count}
      </ThemedText>
      <ThemedText variant="badge" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </ThemedText>
    </View>
  );
}

function formatRowRange(rows, dates) {
  const starts = rows.flatMap(row => row.starts_at ?? []).sort();
  return (
    starts.length > 0 &&
    formatDayRange(dates.getDay(starts[0]), dates.getDay(starts.at(-1)), dates)
  );
}

export default function Summary({ rows, sourceName }) {
  const { t } = useTranslation();
  const dates = useDates();
  const invalidCount = countByStatus(rows, 'invalid');
  const otherCounts = ['exists', 'skipped'].map(status => {
    const count = countByStatus(rows, status);
    return count > 0 && t(`roster.preview.${status}Count`, { count });
  });

  return (
    <Toolbar>
      <View style={styles.source}>
        <Icon name="file-document-outline" size={16} color="muted" />
        <ThemedText variant="meta" color="muted" lines={3} style={styles.grow}>
          {joinWithDot(
            sourceName,
            t('roster.preview.rows', { count: rows.length }),
            formatRowRange(rows, dates),
            ...otherCounts,
          )}
        </ThemedText>
      </View>
      <View style={styles.tiles}>
        <CountTile
          tone="ok"
          count={countByStatus(rows, 'matched')}
          label={t('roster.status.matched')}
        />
        <CountTile
          tone="warn"
          count={countByStatus(rows, 'needs_choice')}
          label={t('roster.status.needs_choice')}
        />
        <CountTile
          tone="bad"
          count={countByStatus(rows, 'overlap') + invalidCount}
          label={t(
            invalidCount > 0 ? 'roster.preview.toFix' : 'roster.status.overlap',
          )}
        />
      </View>
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  source: { flexDirection: 'row', gap: 4 },
  grow: { flex: 1 },
  tiles: { flexDirection: 'row', gap: 8 },
  tile: {
    flex: 1,
    paddingLeft: 10,
    paddingRight: 4,
    paddingVertical: 7,
    borderRadius: RADIUS.control,
  },
});

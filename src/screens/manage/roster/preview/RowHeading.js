import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getRowPharmacy } from '@civar/domain/roster/preview';
import Badge from '../../../../components/Badge';
import ThemedText from '../../../../components/ThemedText';
import { useDates } from '../../../../hooks/useDates';
import { formatShiftTimes } from '../formatting';
import { STATUS_STYLES } from './statuses';

const quoteSource = text => text && `“${text}”`;

/** A row's pharmacy, times and status. Unparsed values appear in quotes. */
export default function RowHeading({ row }) {
  const { t } = useTranslation();
  const dates = useDates();
  const title =
    getRowPharmacy(row)?.name ||
    quoteSource(row.name) ||
    t('roster.preview.line', { line: row.line });
  const times = row.ends_at
    ? formatShiftTimes(row, dates)
    : quoteSource(row.when);
  return (
    <View style={styles.heading}>
      <View style={styles.top}>
        <ThemedText
          variant="title"
          color={row.skipped ? 'muted' : 'ink'}
          lines={3}
          style={styles.title}
        >
          {title}
        </ThemedText>
        <Badge
          {...STATUS_STYLES[row.status]}
          label={t(`roster.status.${row.status}`)}
          style={styles.badge}
        />
      </View>
      {Boolean(times) && (
        <ThemedText variant="meta" color="muted" lines={2}>
          {times}
        </ThemedText>
      )}
      {Boolean(row.note) && (
        <ThemedText variant="meta" color="muted" font="italic" lines={3}>
          {row.note}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignSelf: 'stretch' },
  top: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  badge: { maxWidth: '55%' },
});

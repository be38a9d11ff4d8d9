import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectOnline } from '../../api/api';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import ThemedText from '../../components/ThemedText';

/** Replaces the duty cards when the roster has no shift. */
export default function UnpublishedCard({ isToday, children }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectOnline);
  const hint = [
    !isOnline && t('duty.offlineHint'),
    isToday && t('duty.windowHint'),
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <Card padded>
      <View style={styles.line}>
        <IconTile icon="calendar-alert" tone="warn" />
        <View style={styles.message}>
          <ThemedText variant="title">
            {t(isToday ? 'duty.unpublished' : 'duty.unpublishedDay')}
          </ThemedText>
          {Boolean(hint) && (
            <ThemedText variant="meta" color="muted">
              {hint}
            </ThemedText>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  message: { flex: 1, gap: 2 },
});

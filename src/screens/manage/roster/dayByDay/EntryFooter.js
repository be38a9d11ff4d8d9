import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinWithDot } from '@civar/domain/format/text';
import { createRow } from '@civar/domain/roster/preview';
import Button from '../../../../components/Button';
import Footer from '../../../../components/layout/Footer';
import TextLink from '../../../../components/TextLink';
import ThemedText from '../../../../components/ThemedText';
import { useDates } from '../../../../hooks/useDates';
import { formatRosterDay } from '../formatting';
import { DRAFT_KEY } from './useDayByDayEntry';

export default function EntryFooter({ entries, savedShifts, onUndo }) {
  const { t } = useTranslation();
  const dates = useDates();
  const navigation = useNavigation();
  const lastEntry = entries.at(-1);

  function openPreview() {
    const rows = entries.map(({ pharmacy, times }, index) =>
      createRow(index + 1, pharmacy, times),
    );
    navigation.navigate('RosterPreview', {
      preview: { rows, saved_shifts: savedShifts },
      draftKey: DRAFT_KEY,
    });
  }

  return (
    <Footer style={styles.footer}>
      <View style={styles.lastEntry}>
        <ThemedText
          variant="meta"
          color="muted"
          lines={2}
          aria-live="polite"
          style={styles.grow}
        >
          {lastEntry
            ? joinWithDot(
                formatRosterDay(lastEntry.day, dates),
                lastEntry.pharmacy.name,
              )
            : t('roster.dayByDay.prompt')}
        </ThemedText>
        <TextLink
          icon="undo"
          label={t('roster.dayByDay.undo')}
          disabled={!lastEntry}
          onPress={onUndo}
        />
      </View>
      <Button
        label={t('roster.dayByDay.review', { count: entries.length })}
        disabled={!lastEntry}
        onPress={openPreview}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 0, paddingTop: 0 },
  lastEntry: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  grow: { flex: 1 },
});

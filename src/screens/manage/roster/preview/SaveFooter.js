import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { setSkipped } from '@civar/domain/roster/edits';
import { isUnresolved } from '@civar/domain/roster/preview';
import Button from '../../../../components/Button';
import Footer from '../../../../components/layout/Footer';
import ThemedText from '../../../../components/ThemedText';
import ConfirmButton from '../../kit/ConfirmButton';
import { countByStatus } from './statuses';

/** The save button, which is disabled until every row is resolved or skipped. */
export default function SaveFooter({
  rows,
  hasFills,
  isSaving,
  onChange,
  onSave,
}) {
  const { t } = useTranslation();
  const unresolvedIndexes = [...rows.keys()].filter(index =>
    isUnresolved(rows[index]),
  );
  const unresolvedCount = unresolvedIndexes.length;
  const shiftCount = countByStatus(rows, 'matched');
  const isFillOnly = shiftCount === 0 && hasFills;

  return (
    <Footer>
      {unresolvedCount > 0 && (
        <View style={styles.notice}>
          <ThemedText
            variant="meta"
            color="muted"
            aria-live="polite"
            style={styles.message}
          >
            {t('roster.preview.unresolved', { count: unresolvedCount })}
          </ThemedText>
          <ConfirmButton
            compact
            kind="tonal"
            label={t('roster.preview.skipRest')}
            title={t('roster.preview.skipRestTitle', {
              count: unresolvedCount,
            })}
            message={t('roster.preview.skipRestMessage')}
            confirmLabel={t('roster.preview.skipRestConfirm')}
            onConfirm={() =>
              onChange(setSkipped(rows, unresolvedIndexes, true))
            }
          />
        </View>
      )}
      {unresolvedCount === 0 && shiftCount === 0 && (
        <ThemedText variant="meta" color="muted" center>
          {t('roster.preview.nothingNew')}
        </ThemedText>
      )}
      <Button
        label={
          isFillOnly
            ? t('roster.fills.save')
            : t('roster.preview.save', { count: shiftCount })
        }
        disabled={unresolvedCount > 0 || (shiftCount === 0 && !hasFills)}
        busy={isSaving}
        onPress={onSave}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  message: { flex: 1 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDistance } from '@civar/domain/distance';
import { joinWithDot } from '@civar/domain/format/text';
import { hasPharmacyReason } from '@civar/domain/roster/preview';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import RadioGroup from '../../../../components/form/RadioGroup';
import RadioOption from '../../../../components/form/RadioOption';
import ThemedText from '../../../../components/ThemedText';
import { useDates } from '../../../../hooks/useDates';
import { CARD_GAP, MIN_TOUCH_SIZE } from '../../../../styles/metrics';
import { formatContact, formatShiftTimes } from '../formatting';
import RowHeading from './RowHeading';

// With these reasons, the pharmacy may be missing from the guide.
const MISSING_PHARMACY_REASONS = [
  'unknown_name',
  'too_far',
  'namesakes_in_file',
];

function Candidates({ row, onSelect }) {
  const { t, i18n } = useTranslation();
  const sourceDetails = formatContact(row.details);
  const formatOffset = ({ distance_m: metres }) =>
    Number.isFinite(metres) &&
    t('roster.preview.distance', {
      distance: formatDistance(metres, i18n.language),
    });
  return (
    <>
      {Boolean(sourceDetails) && (
        <ThemedText variant="meta" color="muted">
          {t('roster.preview.sourceDetails', { details: sourceDetails })}
        </ThemedText>
      )}
      {row.candidates.length > 0 && (
        <RadioGroup label={t('roster.shift.pharmacy')}>
          {row.candidates.map(candidate => (
            <RadioOption
              key={candidate.id}
              label={candidate.name}
              hint={joinWithDot(
                formatOffset(candidate),
                formatContact(candidate),
              )}
              selected={false}
              onPress={() => onSelect(candidate)}
              style={styles.candidate}
            />
          ))}
        </RadioGroup>
      )}
    </>
  );
}

function describeProblem({ reason, clash, when }, caption, t, dates) {
  if (!clash) {
    return t(`roster.reasons.${reason}`, { caption, source: when });
  }
  return t(
    clash.id ? 'roster.preview.clashSaved' : 'roster.preview.clashLine',
    {
      line: clash.line,
      times: formatShiftTimes(clash, dates),
    },
  );
}

/**
 * A row that blocks the import, with the controls that resolve it.
 * `similarCount` is the number of other rows that the same choice resolves.
 */
export default function UnresolvedCard({
  row,
  caption,
  similarCount,
  onSelectPharmacy,
  onSearchPharmacy,
  onAddPharmacy,
  onConfirmTimes,
  onEdit,
  onSkip,
}) {
  const { t } = useTranslation();
  const dates = useDates();
  const isChoice = row.status === 'needs_choice';
  const needsPharmacy = hasPharmacyReason(row);

  return (
    <Card
      padded
      role="group"
      aria-label={t('roster.preview.line', { line: row.line })}
      style={styles.card}
    >
      <RowHeading row={row} />
      <ThemedText variant="meta" color={isChoice ? 'warn' : 'bad'}>
        {describeProblem(row, caption, t, dates)}
        {similarCount > 0 &&
          ` ${t('roster.preview.similar', { count: similarCount })}`}
      </ThemedText>
      {needsPharmacy && <Candidates row={row} onSelect={onSelectPharmacy} />}
      {MISSING_PHARMACY_REASONS.includes(row.reason) && (
        <Button
          compact
          kind="secondary"
          icon="plus"
          label={t('roster.newPharmacy.add')}
          onPress={onAddPharmacy}
        />
      )}
      {isChoice && !needsPharmacy && (
        <Button
          compact
          kind="secondary"
          icon="check"
          label={t('roster.preview.confirmTimes')}
          onPress={onConfirmTimes}
        />
      )}
      <View style={styles.actions}>
        <Button
          compact
          kind="tonal"
          label={t(
            needsPharmacy
              ? 'roster.preview.findPharmacy'
              : 'roster.preview.editTimes',
          )}
          onPress={needsPharmacy ? onSearchPharmacy : onEdit}
          style={styles.action}
        />
        <Button
          compact
          kind="tonal"
          label={t('roster.preview.skip')}
          onPress={onSkip}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginBottom: CARD_GAP },
  candidate: { minHeight: MIN_TOUCH_SIZE },
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
});

import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { joinWithDot } from '@civar/domain/format/text';
import {
  copyHours,
  findSimilarIndexes,
  setPharmacy,
  setShift,
  setSkipped,
} from '@civar/domain/roster/edits';
import { shiftSchema } from '@civar/domain/schemas/shift';
import { createShiftTimes } from '@civar/domain/roster/shiftTimes';
import Button from '../../../../components/Button';
import SwitchRow from '../../../../components/form/SwitchRow';
import { useSchemaForm } from '../../../../components/form/useSchemaForm';
import BottomSheet from '../../../../components/modals/BottomSheet';
import { useDates } from '../../../../hooks/useDates';
import { selectCardsById } from '../../../../redux/guide';
import ShiftFields from '../ShiftFields';

function getInitialValues(
  { pharmacy_place_id, starts_at, ends_at, note },
  dates,
) {
  const fallback = starts_at
    ? createShiftTimes(dates.getDay(starts_at), dates.area, {
        startTime: dates.formatTime(starts_at),
      })
    : createShiftTimes(dates.today, dates.area);
  return {
    pharmacy_place_id,
    starts_at: fallback.starts_at,
    ends_at: ends_at ?? fallback.ends_at,
    note: note ?? '',
  };
}

/** Offers to apply a change to the other rows in `indexes`, if there are any. */
function ApplyToOthersSwitch({ labelKey, indexes, ...switchProps }) {
  const { t } = useTranslation();
  return (
    indexes.length > 1 && (
      <SwitchRow
        title={t(labelKey, { count: indexes.length - 1 })}
        titleVariant="label"
        style={styles.switch}
        {...switchProps}
      />
    )
  );
}

/** Edits `rows[index]`. Mount it with a new `key` for each edit. */
export default function RowSheet({ rows, index, onChange, visible, onClose }) {
  const { t } = useTranslation();
  const dates = useDates();
  const cardsById = useSelector(selectCardsById);
  const row = rows[index];
  const form = useSchemaForm(shiftSchema, getInitialValues(row, dates));
  const pharmacyId = useWatch({
    control: form.control,
    name: 'pharmacy_place_id',
  });
  const newPharmacy =
    pharmacyId !== row.pharmacy_place_id && cardsById.get(pharmacyId);
  const [sharesPharmacy, setSharesPharmacy] = useState(true);
  const [sharesHours, setSharesHours] = useState(true);
  const sameNameIndexes = findSimilarIndexes(rows, index, 'choice_key');
  const sameHoursIndexes = findSimilarIndexes(rows, index, 'hours_key');

  function commitRows(newRows) {
    onChange(newRows);
    onClose();
  }

  function applyShift(shift) {
    let newRows = setSkipped(setShift(rows, index, shift), [index], false);
    if (sharesHours) {
      newRows = copyHours(newRows, sameHoursIndexes, shift, dates.area);
    }
    if (newPharmacy) {
      newRows = setPharmacy(
        newRows,
        sharesPharmacy ? sameNameIndexes : [index],
        newPharmacy,
      );
    }
    commitRows(newRows);
  }

  return (
    <BottomSheet
      visible={visible}
      title={t('roster.preview.line', { line: row.line })}
      subtitle={joinWithDot(row.name, row.when)}
      onClose={onClose}
      footer={
        <View style={styles.actions}>
          {!row.skipped && (
            <Button
              kind="tonal"
              label={t('roster.preview.skip')}
              onPress={() => commitRows(setSkipped(rows, [index], true))}
              style={styles.action}
            />
          )}
          <Button
            label={t(
              row.skipped ? 'roster.preview.include' : 'roster.preview.apply',
            )}
            onPress={form.handleSubmit(applyShift)}
            style={styles.action}
          />
        </View>
      }
    >
      <ShiftFields form={form}>
        {newPharmacy && (
          <ApplyToOthersSwitch
            labelKey="roster.preview.sharePharmacy"
            indexes={sameNameIndexes}
            value={sharesPharmacy}
            onChange={setSharesPharmacy}
          />
        )}
        <ApplyToOthersSwitch
          labelKey="roster.preview.shareHours"
          indexes={sameHoursIndexes}
          value={sharesHours}
          onChange={setSharesHours}
        />
      </ShiftFields>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  switch: { paddingHorizontal: 4, paddingVertical: 0 },
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
});

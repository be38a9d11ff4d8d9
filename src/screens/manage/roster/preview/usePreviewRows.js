import { useMemo, useState } from 'react';
import { removePharmacies } from '@civar/domain/roster/edits';
import { buildBatch, classifyRows } from '@civar/domain/roster/preview';
import { useSaveShiftBatchMutation } from '../../../../api/manage/shifts';

/**
 * Holds the editable rows of `preview`. `rows` is always classified. `result` is
 * the batch response after a successful `saveRows`.
 */
export function usePreviewRows(preview) {
  const [editedRows, setRows] = useState(preview.rows);
  const [savedShifts, setSavedShifts] = useState(preview.saved_shifts);
  const [saveBatch, { data: result, isLoading }] = useSaveShiftBatchMutation();
  const rows = useMemo(
    () => classifyRows(editedRows, savedShifts),
    [editedRows, savedShifts],
  );

  /** Marks the rows that another admin's changes made invalid since the preview. */
  function applyViolations(violations, shifts) {
    const clashes = violations.flatMap(({ clash }) => clash ?? []);
    const unpublishedIds = violations
      .filter(({ fields }) => fields.pharmacy_place_id)
      .map(({ index }) => shifts[index].pharmacy_place_id);
    setSavedShifts(current => [...clashes, ...current]);
    setRows(current => removePharmacies(current, unpublishedIds));
  }

  async function saveRows({ includeFills }) {
    const { shifts, fills } = buildBatch(rows);
    const { error } = await saveBatch({
      shifts,
      fills: includeFills ? fills : [],
    });
    if (error?.rows) {
      applyViolations(error.rows, shifts);
    }
  }

  return {
    rows,
    setRows,
    saveRows,
    result,
    isSaving: isLoading,
    hasEdits: editedRows !== preview.rows,
  };
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  confirmTimes,
  copyHours,
  findSimilarIndexes,
  removePharmacies,
  setPharmacy,
  setSkipped,
} from '@civar/domain/roster/edits';
import {
  buildBatch,
  classifyRows,
  createRow,
} from '@civar/domain/roster/preview';
import { createShiftTimes } from '@civar/domain/roster/shiftTimes';
import { area } from '../support/area.js';
import { buildShift, summarizeRow } from '../support/roster.js';

const SIFA = { id: 'sifa', name: 'Şifa' };
const DEVA = { id: 'deva', name: 'Deva' };
const AMBIGUOUS_NAME = {
  pharmacy_place_id: null,
  choice_key: 'name',
  problems: { pharmacy: 'several_fit', shift: null },
};
const AMBIGUOUS_HOURS = {
  hours_key: 'hours',
  problems: { pharmacy: null, shift: 'unsure_hours' },
};

const buildRow = (day, fields) => ({
  ...createRow(day, SIFA, createShiftTimes(`2026-11-0${day}`, area)),
  ...fields,
});
const getStatuses = rows => classifyRows(rows, []).map(row => row.status);

test('similar rows are the unskipped rows with an equal key', () => {
  const rows = [
    buildRow(1, AMBIGUOUS_NAME),
    buildRow(2),
    buildRow(3, AMBIGUOUS_NAME),
    buildRow(4, { ...AMBIGUOUS_NAME, skipped: true }),
  ];
  assert.deepEqual(findSimilarIndexes(rows, 0, 'choice_key'), [0, 2]);
});

test('rows with a null key are not similar', () => {
  assert.deepEqual(
    findSimilarIndexes([buildRow(1), buildRow(2)], 0, 'hours_key'),
    [0],
  );
});

test('choosing a pharmacy resolves only the given rows', () => {
  const rows = [buildRow(1, AMBIGUOUS_NAME), buildRow(2, AMBIGUOUS_NAME)];
  assert.deepEqual(getStatuses(setPharmacy(rows, [0], DEVA)), [
    'matched',
    'needs_choice',
  ]);
});

test('a choice that repeats an earlier row is not saved twice', () => {
  const rows = [buildRow(1), buildRow(1, AMBIGUOUS_NAME)];
  assert.deepEqual(getStatuses(setPharmacy(rows, [1], SIFA)), [
    'matched',
    'exists',
  ]);
});

test('confirming times keeps the proposed times', () => {
  const rows = confirmTimes([buildRow(1, AMBIGUOUS_HOURS)], [0]);
  assert.deepEqual(classifyRows(rows, []).map(summarizeRow), [
    'matched | 11-01 09:00 | 11-02 09:00',
  ]);
});

test('copied hours keep the day of each row', () => {
  const shift = buildShift(SIFA, '11-01 18:30', '11-02 08:30');
  const rows = copyHours([buildRow(5, AMBIGUOUS_HOURS)], [0], shift, area);
  assert.deepEqual(classifyRows(rows, []).map(summarizeRow), [
    'matched | 11-05 18:30 | 11-06 08:30',
  ]);
});

test('the rows of a removed pharmacy need a new choice', () => {
  assert.deepEqual(getStatuses(removePharmacies([buildRow(1)], [SIFA.id])), [
    'needs_choice',
  ]);
});

test('there is no batch while a row is unresolved', () => {
  assert.equal(
    buildBatch(classifyRows([buildRow(1), buildRow(2, AMBIGUOUS_NAME)], [])),
    null,
  );
});

test('a skipped row contributes neither a shift nor a fill', () => {
  const rows = setSkipped(
    [buildRow(1, { details: { landmark: 'PTT yanı' } })],
    [0],
    true,
  );
  assert.deepEqual(buildBatch(classifyRows(rows, [])), {
    shifts: [],
    fills: [],
  });
});

import { ROSTER_LIMITS } from '@civar/domain/roster/preview';
import { foldText } from '@civar/domain/text';
import { checkRowCount } from '../../../platform/files/contents.js';
import { mentionsTime, scanCalendar } from './calendarText.js';
import { extractRemarks, extractNames, readHeaderlessRow } from './freeText.js';
import { MAX_CELL_LENGTH } from './layout.js';
import { splitByDate } from './rowDates.js';

// An entry is one pharmacy's shift, with its fields still unparsed.

const SHARED_FIELDS = [
  'date',
  'weekday',
  'hours',
  'start',
  'startClock',
  'end',
  'endClock',
  'note',
  'district',
];
const IRREGULAR_SHIFT =
  /\b(gunduz|aksam|yarim|destek|takviye|yedek|iptal|daytime|backup|cancelled)\b/;

const BARE_HOURS = /(^|[ (])\d\d? ?[-–] ?\d\d?($|[ )])/;

const joinTexts = (...texts) => texts.filter(Boolean).join(' ');
const extractLetters = text => foldText(text).replace(/[^a-z]/g, '');

/**
 * Returns a row's fields once per pharmacy column ('1. Eczane', '2. Eczane').
 */
function readHeadedRow(cells, header, area) {
  const { pharmacy: nameColumns, ...columns } = header.columns;
  const mappedIndexes = new Set(Object.values(header.columns).flat());
  const unmappedCells = cells.filter(
    (cell, index) => cell && !mappedIndexes.has(index),
  );
  const remarks = unmappedCells.filter(
    cell =>
      mentionsTime(cell) &&
      !/^[\d.]+$/.test(cell) &&
      scanCalendar(cell, area).dates.length === 0,
  );

  return nameColumns.flatMap((nameIndex, ordinal) => {
    const block = columns.date?.findLastIndex(index => index < nameIndex);
    const fields = {
      texts: [cells[nameIndex] ?? ''],
      remarks,
      block,
      cell: cells[nameIndex],
    };
    for (const [field, indexes] of Object.entries(columns)) {
      if (indexes.length === nameColumns.length) {
        fields[field] = cells[indexes[ordinal]];
      } else if (field === 'note') {
        fields.note = joinTexts(...indexes.map(index => cells[index]));
      } else if (nameColumns.length === 1 || SHARED_FIELDS.includes(field)) {
        fields[field] =
          cells[
            indexes.findLast(index => ordinal > 0 && index < nameIndex) ??
              indexes[0]
          ];
      }
    }
    const title = header.cells[nameIndex];
    const isOtherKind =
      extractLetters(title) !== extractLetters(header.cells[nameColumns[0]]);
    fields.mayDiffer =
      isOtherKind ||
      mentionsTime(title) ||
      IRREGULAR_SHIFT.test(foldText(joinTexts(title, ...unmappedCells)));
    const hasAnyName = nameColumns.some(index => cells[index]);
    return cells[nameIndex] || (ordinal === 0 && !hasAnyName) ? [fields] : [];
  });
}

/**
 * Returns one entry per name. Any text that mentions a time moves to `note`.
 */
function toEntries(fields, directory) {
  const { texts, remarks, startClock, endClock, mayDiffer, ...rest } = fields;
  const [address, landmark, ...nameTexts] = [
    fields.address,
    fields.landmark,
    ...texts,
  ].map(text => extractRemarks(text ?? ''));
  const names = extractNames(
    nameTexts.map(text => text.rest),
    directory,
  );
  const [{ asides }] = names;
  const landmarkText = landmark.rest.replace(/^\(([^()]*)\)$/, '$1');
  const note = joinTexts(
    fields.note,
    ...remarks,
    ...[address, landmark, ...nameTexts].flatMap(text => text.remarks),
    ...[address.rest, landmarkText, ...asides].filter(mentionsTime),
  );
  return names.map(({ name, isKnown, unsureName }) => ({
    ...rest,
    name,
    isKnown,
    unsureName:
      unsureName || (Boolean(fields.cell) && !asides.every(mentionsTime)),
    note,
    date: fields.date ?? fields.weekday,
    start: joinTexts(fields.start, startClock),
    end: joinTexts(fields.end, endClock),
    address: address.rest,
    landmark: mentionsTime(landmarkText) ? '' : landmarkText,
    mayDiffer:
      mayDiffer ||
      IRREGULAR_SHIFT.test(foldText(joinTexts(note, ...asides))) ||
      [note, ...texts].some(text => BARE_HOURS.test(text)),
  }));
}

/** Adds the `details` on a continuation line to the `entry` above it. */
function mergeDetails(entry, details) {
  for (const field of [
    'phone',
    'address',
    'landmark',
    'latitude',
    'longitude',
    'mayDiffer',
  ]) {
    entry[field] ||= details[field];
  }
  entry.hours = joinTexts(entry.hours, details.hours).slice(0, MAX_CELL_LENGTH);
  entry.note = joinTexts(entry.note, details.note).slice(0, MAX_CELL_LENGTH);
}

/** Merges name lines with their date lines, if the two strictly alternate. */
function mergeTrailingDates(entries) {
  const isAlternating =
    entries.length % 2 === 0 &&
    entries.every(({ name, date }, index) =>
      index % 2 === 0 ? name && !date : date && !name,
    );
  if (!isAlternating) {
    return entries;
  }
  return entries
    .filter(entry => entry.name)
    .map((entry, index) => {
      const dateEntry = entries[2 * index + 1];
      mergeDetails(entry, dateEntry);
      return { ...entry, date: dateEntry.date };
    });
}

/** Returns one entry per pharmacy and date in `rows`, in source order. */
export function readEntries({ rows, header }, directory, area) {
  const entries = [];
  for (const { line, cells: written } of rows) {
    // Some chambers' sites leave a backslash before each apostrophe.
    const cells = written.map(cell =>
      cell.slice(0, MAX_CELL_LENGTH).toWellFormed().replaceAll("\\'", "'"),
    );
    const readings = splitByDate(cells, area).flatMap(datedCells =>
      header
        ? readHeadedRow(datedCells, header, area)
        : readHeaderlessRow(datedCells, directory, area),
    );
    const found = readings.flatMap(fields =>
      toEntries({ ...fields, line }, directory),
    );
    const previous = entries.at(-1);
    if (!header && previous?.name && !found[0].name && !found[0].date) {
      mergeDetails(previous, found[0]);
      continue;
    }
    checkRowCount(entries.length + found.length, ROSTER_LIMITS);
    entries.push(...found);
  }
  return header ? entries : mergeTrailingDates(entries);
}

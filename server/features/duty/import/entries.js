import { ROSTER_LIMITS } from '@civar/domain/rosterPreview';
import { foldText } from '@civar/domain/text';
import { checkRowCount } from '../../../platform/files/contents.js';
import { namesTime, scanCalendar } from './calendarText.js';
import { liftRemarks, namesIn, readLooseRow } from './freeText.js';
import { LONGEST_CELL } from './layout.js';

// An entry is one pharmacy's duty, still as the texts that the file has.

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
const NOT_THE_USUAL =
  /\b(gunduz|aksam|yarim|destek|takviye|yedek|iptal|daytime|backup|cancelled)\b/;

const BARE_HOURS = /(^|[ (])\d\d? ?[-–] ?\d\d?($|[ )])/;

const joined = (...texts) => texts.filter(Boolean).join(' ');
const lettersOf = text => foldText(text).replace(/[^a-z]/g, '');

/** A row's fields for each of its pharmacy columns: '1. Eczane', '2. Eczane'. */
function headedFields(cells, header, area) {
  const { pharmacy: nameColumns, ...columns } = header.columns;
  const known = new Set(Object.values(header.columns).flat());
  const unexplained = cells.filter((cell, at) => cell && !known.has(at));
  const remarks = unexplained.filter(
    cell =>
      namesTime(cell) &&
      !/^[\d.]+$/.test(cell) &&
      scanCalendar(cell, area).dates.length === 0,
  );

  return nameColumns.flatMap((nameAt, turn) => {
    const block = columns.date?.findLastIndex(at => at < nameAt);
    const fields = {
      texts: [cells[nameAt] ?? ''],
      remarks,
      block,
      cell: cells[nameAt],
    };
    for (const [field, positions] of Object.entries(columns)) {
      if (positions.length === nameColumns.length) {
        fields[field] = cells[positions[turn]];
      } else if (field === 'note') {
        fields.note = joined(...positions.map(at => cells[at]));
      } else if (nameColumns.length === 1 || SHARED_FIELDS.includes(field)) {
        fields[field] =
          cells[
            positions.findLast(at => turn > 0 && at < nameAt) ?? positions[0]
          ];
      }
    }
    const title = header.cells[nameAt];
    const isOtherKind =
      lettersOf(title) !== lettersOf(header.cells[nameColumns[0]]);
    fields.mayDiffer =
      isOtherKind ||
      namesTime(title) ||
      NOT_THE_USUAL.test(foldText(joined(title, ...unexplained)));
    const hasAnyName = nameColumns.some(at => cells[at]);
    return cells[nameAt] || (turn === 0 && !hasAnyName) ? [fields] : [];
  });
}

/** Whatever speaks of hours goes into the note, wherever the file put it. */
function toEntries(fields, directory) {
  const { texts, remarks, startClock, endClock, mayDiffer, ...rest } = fields;
  const [address, landmark, ...nameTexts] = [
    fields.address,
    fields.landmark,
    ...texts,
  ].map(text => liftRemarks(text ?? ''));
  const names = namesIn(
    nameTexts.map(text => text.rest),
    directory,
  );
  const [{ asides }] = names;
  const landmarkText = landmark.rest.replace(/^\(([^()]*)\)$/, '$1');
  const note = joined(
    fields.note,
    ...remarks,
    ...[address, landmark, ...nameTexts].flatMap(text => text.remarks),
    ...[address.rest, landmarkText, ...asides].filter(namesTime),
  );
  return names.map(({ name, isKnown, unsureName }) => ({
    ...rest,
    name,
    isKnown,
    writtenName: (names.length === 1 && fields.cell) || name,
    unsureName:
      unsureName || (Boolean(fields.cell) && !asides.every(namesTime)),
    note,
    date: fields.date ?? fields.weekday,
    start: joined(fields.start, startClock),
    end: joined(fields.end, endClock),
    address: address.rest,
    landmark: namesTime(landmarkText) ? '' : landmarkText,
    mayDiffer:
      mayDiffer ||
      NOT_THE_USUAL.test(foldText(joined(note, ...asides))) ||
      [note, ...texts].some(text => BARE_HOURS.test(text)),
  }));
}

/** Copied from a web page, a pharmacy's details come on the lines under its name. */
function addTo(entry, details) {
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
  entry.hours = joined(entry.hours, details.hours).slice(0, LONGEST_CELL);
  entry.note = joined(entry.note, details.note).slice(0, LONGEST_CELL);
}

/** One entry for each pharmacy on each row of a table, in the file's order. */
export function entriesOf({ rows, header }, directory, area) {
  const entries = [];
  for (const { line, cells: written } of rows) {
    // Some chambers' sites leave a backslash before each apostrophe.
    const cells = written.map(cell =>
      cell.slice(0, LONGEST_CELL).toWellFormed().replaceAll("\\'", "'"),
    );
    const readings = header
      ? headedFields(cells, header, area)
      : [readLooseRow(cells, area)];
    const found = readings.flatMap(fields =>
      toEntries({ ...fields, line }, directory),
    );
    const above = entries.at(-1);
    if (!header && above?.name && !found[0].name && !found[0].date) {
      addTo(above, found[0]);
      continue;
    }
    checkRowCount(entries.length + found.length, ROSTER_LIMITS);
    entries.push(...found);
  }
  return entries;
}

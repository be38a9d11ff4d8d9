import { FileError } from './FileError.js';
import { checkRowCount, checkSize, cleanCell, textOf } from './contents.js';
import { DELIMITERS, splitText, tidyLines } from './delimited.js';
import { fieldReader, findColumns } from './headings.js';
import { MAX_COLUMNS, isWorkbook, readWorkbook } from './workbook.js';

const HEADER_WITHIN_ROWS = 30;
const SAMPLE_LENGTH = 64 * 1024;

const filled = records =>
  records
    .map(({ line, cells }) => ({
      line,
      cells: cells.slice(0, MAX_COLUMNS).map(cleanCell),
    }))
    .filter(({ cells }) => cells.some(Boolean));

const best = (items, score) =>
  items.map(item => [item, score(item)]).sort((a, b) => b[1] - a[1])[0]?.[0];

/** The row near the top that reads most like the header, and what it lacks. */
function findHeader(records, { headings, required }) {
  const rows = records.slice(0, HEADER_WITHIN_ROWS).map(({ cells }, at) => {
    const columns = findColumns(cells, headings);
    const lacking = required.filter(any => !any.some(field => columns[field]));
    const score = Object.keys(columns).length - lacking.length * MAX_COLUMNS;
    return { at, cells, columns, missing: lacking[0]?.[0], score };
  });
  return best(rows, row => row.score);
}

/** The delimiter that gives a header, or else the first that most lines have. */
function findDelimiter(text, layout) {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH).replaceAll('"', '');
  const trials = DELIMITERS.map(delimiter => {
    const records = filled(splitText(sample, delimiter, HEADER_WITHIN_ROWS));
    const split = records.filter(({ cells }) => cells.length > 1);
    const header = findHeader(split, layout);
    return { delimiter, header, isCommon: split.length * 2 >= records.length };
  });
  const headed = trials.filter(({ header }) => header && !header.missing);
  const chosen =
    best(headed, ({ header }) => header.score) ??
    trials.find(({ isCommon }) => isCommon);
  return chosen?.delimiter ?? DELIMITERS[0];
}

function readText(bytes, layout) {
  const text = tidyLines(textOf(bytes));
  const most = layout.limits.rows + HEADER_WITHIN_ROWS + 1;
  const records = splitText(text, findDelimiter(text, layout), most);
  if (records.length === most) {
    throw new FileError('too_many_rows', layout.limits.rows);
  }
  return { records, sheet: null };
}

function rowsUnder({ at, cells: headings, columns }, records) {
  const fieldsOf = fieldReader(headings, columns);
  const repeatsHeader = cells => headings.every((text, i) => text === cells[i]);
  return records
    .slice(at + 1)
    .filter(({ cells }) => !repeatsHeader(cells))
    .map(({ line, cells }) => ({
      line,
      cells,
      fields: fieldsOf(cells),
      overflows: cells.slice(headings.length).some(Boolean),
    }));
}

/**
 * Reads a CSV, an XLSX or pasted text, or throws a `FileError`. `layout` has
 * `limits`, `headings` (see `findColumns`) and `required`, whose entries each
 * list the fields of which one must have a column.
 *
 * Gives `{rows, header, sheet}`; a row is `{line, cells, fields, overflows}`.
 * If `layout.needsNoHeader(records, nearestHeader)` agrees, a table may lack a
 * header: `header` is then null and rows have only `line` and `cells`.
 */
export async function readTable(bytes, layout) {
  checkSize(bytes.length, layout.limits);
  const read = isWorkbook(bytes)
    ? await readWorkbook(bytes, layout.limits)
    : readText(bytes, layout);
  const records = filled(read.records);
  const nearest = findHeader(records, layout);
  if (nearest?.missing && !layout.needsNoHeader?.(records, nearest)) {
    throw new FileError('missing_column', nearest.missing);
  }
  const header = nearest && !nearest.missing ? nearest : null;
  const rows = header ? rowsUnder(header, records) : records;
  checkRowCount(rows.length, layout.limits);
  return { rows, header, sheet: read.sheet };
}

import { FileError } from './FileError.js';
import { checkRowCount, checkSize, cleanCell, decodeText } from './contents.js';
import { DELIMITERS, parseDelimited, normalizeLines } from './delimited.js';
import { createFieldReader, findColumns } from './headings.js';
import { MAX_COLUMNS, isWorkbook, readWorkbook } from './workbook.js';

const MAX_HEADER_ROW = 30;
const SAMPLE_LENGTH = 64 * 1024;
const ALPHANUMERIC = /[\p{L}\d]/u;

const cleanRecords = records =>
  records
    .map(({ line, cells }) => ({
      line,
      cells: cells.slice(0, MAX_COLUMNS).map(cleanCell),
    }))
    .filter(({ cells }) => cells.some(cell => ALPHANUMERIC.test(cell)));

const findMaxBy = (items, score) =>
  items.map(item => [item, score(item)]).sort((a, b) => b[1] - a[1])[0]?.[0];

/**
 * Returns the best header candidate, with its first `missing` required field.
 */
function findHeader(records, { headings, required }) {
  const rows = records.slice(0, MAX_HEADER_ROW).map(({ cells }, index) => {
    const columns = findColumns(cells, headings);
    const missingFields = required.filter(
      alternatives => !alternatives.some(field => columns[field]),
    );
    const score =
      Object.keys(columns).length - missingFields.length * MAX_COLUMNS;
    return { index, cells, columns, missing: missingFields[0]?.[0], score };
  });
  return findMaxBy(rows, row => row.score);
}

/**
 * Returns the delimiter with the best header, or else the first in most lines.
 */
function findDelimiter(text, layout) {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH).replaceAll('"', '');
  const candidates = DELIMITERS.map(delimiter => {
    const records = cleanRecords(
      parseDelimited(sample, delimiter, MAX_HEADER_ROW),
    );
    const split = records.filter(({ cells }) => cells.length > 1);
    const header = findHeader(split, layout);
    return { delimiter, header, isCommon: split.length * 2 >= records.length };
  });
  const withHeader = candidates.filter(
    ({ header }) => header && !header.missing,
  );
  const chosen =
    findMaxBy(withHeader, ({ header }) => header.score) ??
    candidates.find(({ isCommon }) => isCommon);
  return chosen?.delimiter ?? DELIMITERS[0];
}

function readText(bytes, layout) {
  const { normalizeText = text => text } = layout;
  const text = normalizeText(normalizeLines(decodeText(bytes)));
  const maxRecords = layout.limits.rows + MAX_HEADER_ROW + 1;
  const records = parseDelimited(text, findDelimiter(text, layout), maxRecords);
  if (records.length === maxRecords) {
    throw new FileError('too_many_rows', layout.limits.rows);
  }
  return { records, sheet: null };
}

function readDataRows({ index, cells: headings, columns }, records) {
  const readFields = createFieldReader(headings, columns);
  const repeatsHeader = cells =>
    headings.every((text, column) => text === cells[column]);
  return records
    .slice(index + 1)
    .filter(({ cells }) => !repeatsHeader(cells))
    .map(({ line, cells }) => ({
      line,
      cells,
      fields: readFields(cells),
      overflows: cells.slice(headings.length).some(Boolean),
    }));
}

/**
 * Parses a CSV, an XLSX or pasted text into `{rows, header, titleRows, sheet}`,
 * or throws a `FileError`. A row is `{line, cells, fields, overflows}`.
 * `layout` has `limits`, `headings` (see `findColumns`), `required` (lists of
 * alternative fields) and an optional `normalizeText(text)`. If
 * `layout.needsNoHeader(records, headerCandidate)` is true, `header` may be
 * null, and rows then have only `line` and `cells`.
 */
export async function readTable(bytes, layout) {
  checkSize(bytes.length, layout.limits);
  const contents = isWorkbook(bytes)
    ? await readWorkbook(bytes, layout.limits)
    : readText(bytes, layout);
  const records = cleanRecords(contents.records);
  const headerCandidate = findHeader(records, layout);
  if (
    headerCandidate?.missing &&
    !layout.needsNoHeader?.(records, headerCandidate)
  ) {
    throw new FileError('missing_column', headerCandidate.missing);
  }
  const header =
    headerCandidate && !headerCandidate.missing ? headerCandidate : null;
  const rows = header ? readDataRows(header, records) : records;
  checkRowCount(rows.length, layout.limits);
  const titleRows = records.slice(0, header?.index ?? 0);
  return { rows, header, titleRows, sheet: contents.sheet };
}

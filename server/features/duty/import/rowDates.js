import { hasDate, scanCalendar } from './calendarText.js';
import { getRowText } from './layout.js';
import { expandDayLists } from './messageText.js';

const DAY_NUMBER = /^(\d\d?)(?:[.):-](?!\d)|(?= |$))/;
const LIST_SEPARATOR = /^\s*(,|ve|and)\s*$/i;

/**
 * In a roster with no complete date, appends each row's caption `month` to its
 * leading day number.
 */
export function completeDayNumbers(rows, header, directory, area) {
  if (rows.some(row => hasDate(getRowText(row), area))) {
    return rows;
  }
  const dateIndexes = header
    ? (header.columns.date ?? header.columns.weekday ?? [])
    : [0];
  const isName = cell => directory.findByName(cell).length > 0;
  return rows.map(row => ({
    ...row,
    cells: row.cells.map((cell, index) =>
      row.month && dateIndexes.includes(index) && !isName(cell)
        ? cell.replace(DAY_NUMBER, `$1 ${row.month} `).trim()
        : cell,
    ),
  }));
}

/** Returns one copy of `cell` for each date that it lists, or else `[cell]`. */
function splitDateList(cell, area) {
  if (!/,| ve | and /i.test(cell)) {
    return [cell];
  }
  const { dates, tokens, rest } = scanCalendar(expandDayLists(cell), area);
  const dateTokens = tokens.slice(0, dates.length);
  const isList =
    dates.length > 1 &&
    dateTokens.length === dates.length &&
    dateTokens.every(token => hasDate(token, area)) &&
    rest.slice(1, dates.length).every(text => LIST_SEPARATOR.test(text));
  if (!isList) {
    return [cell];
  }
  const suffix = rest
    .map((text, index) => text + (tokens[index] ?? ''))
    .slice(dates.length)
    .join('');
  return dateTokens.map(token => rest[0] + token + suffix);
}

/** Returns one copy of a row's `cells` for each date that the row lists. */
export function splitByDate(cells, area) {
  for (const [index, cell] of cells.entries()) {
    const variants = splitDateList(cell, area);
    if (variants.length > 1) {
      return variants.map(variant => cells.with(index, variant));
    }
  }
  return [cells];
}

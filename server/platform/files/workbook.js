import { zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { DAY, MINUTE } from '@civar/domain/areaTime';
import { FileError } from './FileError.js';
import { unpackParts } from './unpack.js';

export const MAX_COLUMNS = 200;
const MAX_EXPANSION_FACTOR = 8;
const MAX_UNPACKED_MEGABYTES = 80;

const EMPTY_CELL = /<c\s[^<>]*(\/>|><\/c>)/g;
const EMPTY_ROW = /<row\s[^<>]*(\/>|><\/row>)/g;
// Every `r` attribute, other than the namespace of that name.
const POSITION =
  /[\s:"']r\s*=\s*["'](?![^"']{0,80}\/relationships["'])([^"']{0,20})/g;
const MERGED = /mergeCell ref="([A-Z]+)(\d+):[A-Z]+(\d+)"/g;

export const isWorkbook = bytes => bytes.toString('hex', 0, 4) === '504b0304';

const findTags = (xml, name) =>
  xml.match(new RegExp(`<(\\w+:)?${name}\\s[^<]*`, 'g'));

const getAttribute = (tag, name) =>
  new RegExp(`[\\s:]${name}=["']([^"']*)`).exec(tag)?.[1];

const parseColumnNumber = letters =>
  [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);

function findFirstVisibleSheet(parts) {
  const sheets = findTags(parts.get('xl/workbook.xml'), 'sheet');
  const visible = sheets.filter(
    tag => !/hidden/i.test(getAttribute(tag, 'state')),
  );
  const link = findTags(
    parts.get('xl/_rels/workbook.xml.rels'),
    'Relationship',
  ).find(tag => getAttribute(tag, 'Id') === getAttribute(visible[0], 'id'));
  return {
    number: sheets.indexOf(visible[0]) + 1,
    path: getAttribute(link, 'Target').replace(/^(\/?xl\/)?/, 'xl/'),
    hasOthers: visible.length > 1,
  };
}

/** read-excel-file allocates every cell up to the highest cell reference. */
function checkCellBounds(xml, lastRow) {
  for (const [, position] of xml.matchAll(POSITION)) {
    const [, letters, row] = /^([A-Z]*)(\d+)$/.exec(position);
    if (Number(row) > lastRow || parseColumnNumber(letters) > MAX_COLUMNS) {
      throw new FileError('far_cell', (letters || 'A') + row);
    }
  }
}

/** Zips a workbook with only the validated sheet `xml` at `path`. */
function repack(parts, path, xml) {
  const shared = [...parts].filter(([, part]) => !/[<:]sheetData/.test(part));
  const files = [...shared, [path, xml]].map(([name, part]) => [
    name,
    Buffer.from(part),
  ]);
  return zipSync(Object.fromEntries(files), { level: 0 });
}

/** Copies the value of each vertically merged cell to all of its rows. */
function fillMerged(grid, xml) {
  let remainingCells = grid.length * MAX_COLUMNS;
  for (const [, letters, top, bottom] of xml.matchAll(MERGED)) {
    const column = parseColumnNumber(letters) - 1;
    const [first, ...otherRows] = grid.slice(top - 1, Number(bottom));
    remainingCells -= otherRows.length;
    if (remainingCells < 0) {
      throw new FileError('bad_workbook');
    }
    if (column < first?.length) {
      otherRows.forEach(row => (row[column] = first[column]));
    }
  }
}

const roundToMinute = date => new Date(Math.round(date / MINUTE) * MINUTE);

// Excel stores a time without a date on its epoch day, in 1899 or 1904.
const isBareTime = date => date.getUTCFullYear() < 1905;

const hasDayAndTime = cell =>
  cell instanceof Date && !isBareTime(cell) && roundToMinute(cell) % DAY !== 0;

/** Midnight is a time only in a column whose other dates have times. */
function formatDateCells(grid) {
  const hasTimeByColumn = grid[0]?.map((_, index) =>
    grid.some(row => hasDayAndTime(row[index])),
  );
  const formatDate = (date, index) => {
    const text = roundToMinute(date).toISOString().replace('T', ' ');
    return isBareTime(date)
      ? text.slice(11, 16)
      : text.slice(0, hasTimeByColumn[index] ? 16 : 10);
  };
  return grid.map(row =>
    row.map((cell, index) =>
      cell instanceof Date ? formatDate(cell, index) : cell,
    ),
  );
}

/**
 * The first sheet's `records`, as `{line, cells}`. `sheet` is its name if the
 * workbook has others, which are not read.
 */
export async function readWorkbook(bytes, limits) {
  try {
    const parts = unpackParts(
      bytes,
      Math.min(limits.megabytes * MAX_EXPANSION_FACTOR, MAX_UNPACKED_MEGABYTES),
    );
    const { number, path, hasOthers } = findFirstVisibleSheet(parts);
    // Formatting a whole column leaves empty cells down to the last row.
    const xml = parts.get(path).replace(EMPTY_CELL, '').replace(EMPTY_ROW, '');
    checkCellBounds(xml, limits.rows * 2);
    const [{ sheet, data }] = await readExcelFile(repack(parts, path, xml), {
      sheets: [number],
    });
    fillMerged(data, xml);
    return {
      records: formatDateCells(data).map((cells, index) => ({
        line: index + 1,
        cells,
      })),
      sheet: hasOthers ? sheet : null,
    };
  } catch (error) {
    throw error instanceof FileError ? error : new FileError('bad_workbook');
  }
}

import { zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { DAY, MINUTE } from '@civar/domain/areaTime';
import { FileError } from './FileError.js';
import { unpackParts } from './unpack.js';

export const MAX_COLUMNS = 200;
const UNPACKED_TIMES = 8;
const MOST_UNPACKED_MEGABYTES = 80;

const EMPTY_CELL = /<c\s[^<>]*(\/>|><\/c>)/g;
const EMPTY_ROW = /<row\s[^<>]*(\/>|><\/row>)/g;
// Every `r` attribute, other than the namespace of that name.
const POSITION =
  /[\s:"']r\s*=\s*["'](?![^"']{0,80}\/relationships["'])([^"']{0,20})/g;
const MERGED = /mergeCell ref="([A-Z]+)(\d+):[A-Z]+(\d+)"/g;

export const isWorkbook = bytes => bytes.toString('hex', 0, 4) === '504b0304';

const tagsOf = (xml, name) =>
  xml.match(new RegExp(`<(\\w+:)?${name}\\s[^<]*`, 'g'));

const attribute = (tag, name) =>
  new RegExp(`[\\s:]${name}=["']([^"']*)`).exec(tag)?.[1];

const columnNumber = letters =>
  [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);

function firstVisibleSheet(parts) {
  const sheets = tagsOf(parts.get('xl/workbook.xml'), 'sheet');
  const visible = sheets.filter(
    tag => !/hidden/i.test(attribute(tag, 'state')),
  );
  const link = tagsOf(
    parts.get('xl/_rels/workbook.xml.rels'),
    'Relationship',
  ).find(tag => attribute(tag, 'Id') === attribute(visible[0], 'id'));
  return {
    number: sheets.indexOf(visible[0]) + 1,
    path: attribute(link, 'Target').replace(/^(\/?xl\/)?/, 'xl/'),
    hasOthers: visible.length > 1,
  };
}

/** The reader makes room for every cell up to the farthest that is named. */
function checkReach(xml, lastRow) {
  for (const [, position] of xml.matchAll(POSITION)) {
    const [, letters, row] = /^([A-Z]*)(\d+)$/.exec(position);
    if (Number(row) > lastRow || columnNumber(letters) > MAX_COLUMNS) {
      throw new FileError('far_cell', (letters || 'A') + row);
    }
  }
}

/** A workbook of the checked sheet alone, so that nothing unchecked is read. */
function repack(parts, path, xml) {
  const shared = [...parts].filter(([, part]) => !/[<:]sheetData/.test(part));
  const files = [...shared, [path, xml]].map(([name, part]) => [
    name,
    Buffer.from(part),
  ]);
  return zipSync(Object.fromEntries(files), { level: 0 });
}

/** A cell merged over several rows counts in each of them. */
function fillMerged(grid, xml) {
  let room = grid.length * MAX_COLUMNS;
  for (const [, letters, top, bottom] of xml.matchAll(MERGED)) {
    const column = columnNumber(letters) - 1;
    const [first, ...below] = grid.slice(top - 1, Number(bottom));
    room -= below.length;
    if (room < 0) {
      throw new FileError('bad_workbook');
    }
    if (column < first?.length) {
      below.forEach(row => (row[column] = first[column]));
    }
  }
}

const toMinute = date => new Date(Math.round(date / MINUTE) * MINUTE);

// Excel keeps a bare time as a moment on its first day, in 1899 or 1904.
const isBareTime = date => date.getUTCFullYear() < 1905;

const hasDayAndTime = cell =>
  cell instanceof Date && !isBareTime(cell) && toMinute(cell) % DAY !== 0;

/** Midnight is a time only in a column whose other dates have times. */
function datesToText(grid) {
  const timed = grid[0]?.map((_, at) =>
    grid.some(row => hasDayAndTime(row[at])),
  );
  const write = (date, at) => {
    const text = toMinute(date).toISOString().replace('T', ' ');
    return isBareTime(date)
      ? text.slice(11, 16)
      : text.slice(0, timed[at] ? 16 : 10);
  };
  return grid.map(row =>
    row.map((cell, at) => (cell instanceof Date ? write(cell, at) : cell)),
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
      Math.min(limits.megabytes * UNPACKED_TIMES, MOST_UNPACKED_MEGABYTES),
    );
    const { number, path, hasOthers } = firstVisibleSheet(parts);
    // Formatting a whole column leaves empty cells down to the last row.
    const xml = parts.get(path).replace(EMPTY_CELL, '').replace(EMPTY_ROW, '');
    checkReach(xml, limits.rows * 2);
    const [{ sheet, data }] = await readExcelFile(repack(parts, path, xml), {
      sheets: [number],
    });
    fillMerged(data, xml);
    return {
      records: datesToText(data).map((cells, at) => ({ line: at + 1, cells })),
      sheet: hasOthers ? sheet : null,
    };
  } catch (error) {
    throw error instanceof FileError ? error : new FileError('bad_workbook');
  }
}

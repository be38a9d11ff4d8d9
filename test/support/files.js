import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';

const asCell = value =>
  value instanceof Date
    ? { value, type: Date, format: 'dd.mm.yyyy hh:mm' }
    : value;

/** An XLSX file with a sheet for each list of rows: 'Sayfa1', 'Sayfa2'... */
export const workbook = (...sheets) =>
  writeExcelFile(
    sheets.map((rows, at) => ({
      sheet: `Sayfa${at + 1}`,
      data: rows.map(row => row.map(asCell)),
    })),
  ).toBuffer();

/** The workbook with its first sheet's XML rewritten by `change`. */
export function withSheetXml(bytes, change) {
  const path = 'xl/worksheets/sheet1.xml';
  const parts = unzipSync(bytes);
  parts[path] = strToU8(change(strFromU8(parts[path])));
  return Buffer.from(zipSync(parts, { level: 1 }));
}

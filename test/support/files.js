import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';

const toCell = value =>
  value instanceof Date
    ? { value, type: Date, format: 'dd.mm.yyyy hh:mm' }
    : value;

/** Creates an XLSX with one sheet per list of rows: 'Sayfa1', 'Sayfa2'... */
export const createWorkbook = (...sheets) =>
  writeExcelFile(
    sheets.map((rows, index) => ({
      sheet: `Sayfa${index + 1}`,
      data: rows.map(row => row.map(toCell)),
    })),
  ).toBuffer();

/** Applies `transform` to the XML of the workbook's first sheet. */
export function editSheetXml(bytes, transform) {
  const path = 'xl/worksheets/sheet1.xml';
  const parts = unzipSync(bytes);
  parts[path] = strToU8(transform(strFromU8(parts[path])));
  return Buffer.from(zipSync(parts, { level: 1 }));
}

import { CommandError } from '../errors.js';

const HEADING_EXAMPLES = {
  name: '"Adı" or "Name"',
  latitude: '"Enlem" or "Latitude"',
  longitude: '"Boylam" or "Longitude"',
  pharmacy: '"Eczane" or "Pharmacy"',
  date: '"Tarih" or "Date"',
  street: '"Sokak" or "Street"',
  door: '"Kapı No" or "Number"',
};

const MESSAGES = {
  file_too_large: megabytes => `The file is over ${megabytes} MB. Split it.`,
  too_many_rows: maxRows =>
    `The file has more than ${maxRows.toLocaleString('en')} rows. Split it.`,
  no_rows: () => 'The file has no rows to import.',
  not_utf8: () =>
    'The file is neither UTF-8 text nor an XLSX workbook. Open it in your spreadsheet program and save it again as "CSV UTF-8" or "Excel Workbook (.xlsx)", with no password.',
  open_quote: line =>
    `A quotation mark on or after line ${line} is never closed. Close or remove it.`,
  bad_workbook: () =>
    'The file cannot be read as a workbook. Save it again as "Excel Workbook (.xlsx)".',
  workbook_too_large: megabytes =>
    `The workbook unpacks to over ${megabytes} MB. Copy the table into a new one, or save it as "CSV UTF-8".`,
  far_cell: cell =>
    `The sheet reaches as far as ${cell}, past the limit on rows or columns. Delete what lies outside the table, or split it.`,
  missing_column: column =>
    `The ${column} column is missing. Head it ${HEADING_EXAMPLES[column]}.`,
  bad_json: format => `The file is not valid ${format}. Export it again.`,
};

/** Rejects a whole file with an error `code` and an optional `parameter`. */
export class FileError extends CommandError {
  constructor(code, parameter) {
    super(MESSAGES[code](parameter));
    Object.assign(this, { code, parameter });
  }

  /** The field error code that the app translates: 'missing_column:date'. */
  get fieldCode() {
    return this.parameter ? `${this.code}:${this.parameter}` : this.code;
  }
}

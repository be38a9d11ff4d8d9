import { parse } from 'csv-parse/sync';
import { FileError } from './FileError.js';

export const DELIMITERS = ['\t', ';', '|', ','];

/** Converts line endings to LF and clears lines that hold only delimiters. */
export const normalizeLines = text =>
  text.replace(/\r\n?/g, '\n').replace(/^[ \t;|,]+$/gm, '');

/** Returns the first `maxRecords` records of `text`, as `{line, cells}`. */
export function parseDelimited(text, delimiter, maxRecords) {
  let lastLine = 0;
  try {
    return parse(text, {
      delimiter,
      record_delimiter: '\n',
      to: maxRecords,
      ltrim: delimiter !== '\t',
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      on_record(cells, { lines }) {
        lastLine = lines;
        return { line: lines - cells.join('').split('\n').length + 1, cells };
      },
    });
  } catch {
    throw new FileError('open_quote', lastLine + 1);
  }
}

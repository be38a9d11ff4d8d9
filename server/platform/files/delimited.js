import { parse } from 'csv-parse/sync';
import { FileError } from './FileError.js';

export const DELIMITERS = ['\t', ';', '|', ','];

/** Text with one kind of line end, and its rows of empty cells emptied. */
export const tidyLines = text =>
  text.replace(/\r\n?/g, '\n').replace(/^[ \t;|,]+$/gm, '');

/** The first `most` records of delimited text, as `{line, cells}`. */
export function splitText(text, delimiter, most) {
  let lastLine = 0;
  try {
    return parse(text, {
      delimiter,
      record_delimiter: '\n',
      to: most,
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

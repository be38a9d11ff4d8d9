import { FileError } from './FileError.js';

// `limits` is `{megabytes, rows}` wherever a file is read.

export const MEGABYTE = 1024 * 1024;

export function checkSize(byteLength, limits) {
  if (byteLength > limits.megabytes * MEGABYTE) {
    throw new FileError('file_too_large', limits.megabytes);
  }
}

export function checkRowCount(count, limits) {
  if (count === 0) {
    throw new FileError('no_rows');
  }
  if (count > limits.rows) {
    throw new FileError('too_many_rows', limits.rows);
  }
}

export function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new FileError('not_utf8');
  }
}

export const isJson = bytes =>
  /^\s*(\{|\[\s*[{[\]])/.test(bytes.subarray(0, 1024).toString());

/** `format` names the expected format in the error message. */
export function parseJson(bytes, format) {
  const text = decodeText(bytes);
  try {
    return JSON.parse(text);
  } catch {
    throw new FileError('bad_json', format);
  }
}

const INVISIBLE = /[^\P{Cc}\s]|[\u00ad\u200b\u200e\u200f\u202a-\u202e\ufeff]/gu;
const EMPTY_PLACEHOLDER = /^([-–—]+|null|none|nan|#?n\/a|\\n|yok)$/;

/**
 * Removes invisible characters. Placeholders such as '-' and NULL become ''.
 */
export function cleanCell(value) {
  const text = String(value ?? '')
    .toWellFormed()
    .replace(INVISIBLE, '')
    .replace(/[^\S\n]+/g, ' ')
    .normalize()
    .trim();
  return EMPTY_PLACEHOLDER.test(text.toLowerCase()) ? '' : text;
}

import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { CommandError } from '../platform/errors.js';
import { MEGABYTE, checkSize } from '../platform/files/contents.js';

const CAUSES = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a directory',
  EACCES: 'permission is denied',
};

/** Reads the command-line argument `file`, up to `limits.megabytes`. */
export async function readInput(file, limits) {
  // npm runs scripts in the project root and sets INIT_CWD to the caller's
  // directory.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  const stream = createReadStream(path, {
    end: limits.megabytes * MEGABYTE,
  });
  const bytes = await buffer(stream).catch(({ code, message }) => {
    throw new CommandError(
      `${path} cannot be read: ${CAUSES[code] ?? message}.`,
    );
  });
  checkSize(bytes.length, limits);
  return bytes;
}

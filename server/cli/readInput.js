import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { CommandError } from '../platform/errors.js';
import { MEGABYTE, checkSize } from '../platform/files/contents.js';

const CAUSES = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'permission is denied',
};

/** The bytes of a file named on the command line. */
export async function readInput(file, limits) {
  // npm runs scripts in the project's root, and notes where it was called.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  const upToLimit = createReadStream(path, {
    end: limits.megabytes * MEGABYTE,
  });
  const bytes = await buffer(upToLimit).catch(({ code, message }) => {
    throw new CommandError(
      `${path} cannot be read: ${CAUSES[code] ?? message}.`,
    );
  });
  checkSize(bytes.length, limits);
  return bytes;
}

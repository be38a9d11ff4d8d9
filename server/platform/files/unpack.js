import { Unzip, UnzipInflate } from 'fflate';
import { FileError } from './FileError.js';
import { MEGABYTE } from './contents.js';

// Deflate expands at most a thousandfold, so one step adds at most 4 MB.
const STEP_BYTES = 4096;

/**
 * A workbook's XML parts by path. The sizes that an archive declares may be
 * false, so it is unpacked in small steps and what comes out is counted.
 */
export function unpackParts(bytes, megabytes) {
  const parts = new Map();
  let room = megabytes * MEGABYTE;

  const archive = new Unzip(file => {
    const chunks = [];
    file.ondata = (error, chunk, isLast) => {
      if (error) {
        throw error;
      }
      room -= chunk.length;
      if (room < 0) {
        throw new FileError('workbook_too_large', megabytes);
      }
      chunks.push(chunk);
      if (isLast) {
        parts.set(file.name, Buffer.concat(chunks).toString());
      }
    };
    if (/\.(xml|rels)$/.test(file.name)) {
      file.start();
    }
  });
  archive.register(UnzipInflate);

  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    const end = at + STEP_BYTES;
    archive.push(bytes.subarray(at, end), end >= bytes.length);
  }
  return parts;
}

import { Unzip, UnzipInflate } from 'fflate';
import { FileError } from './FileError.js';
import { MEGABYTE } from './contents.js';

// Deflate expands at most 1,000 times, so one chunk adds at most 4 MB.
const CHUNK_BYTES = 4096;

/**
 * Returns a workbook's XML parts by path. Declared sizes are untrusted, so the
 * output of each chunk is counted against `megabytes`.
 */
export function unpackParts(bytes, megabytes) {
  const parts = new Map();
  let remainingBytes = megabytes * MEGABYTE;

  const archive = new Unzip(file => {
    const chunks = [];
    file.ondata = (error, chunk, isLast) => {
      if (error) {
        throw error;
      }
      remainingBytes -= chunk.length;
      if (remainingBytes < 0) {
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

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    archive.push(bytes.subarray(offset, end), end >= bytes.length);
  }
  return parts;
}

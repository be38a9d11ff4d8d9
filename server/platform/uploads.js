import { createValidationError } from './errors.js';

const MAX_PARTS = 10;

/**
 * Returns the first file of a multipart `request`. Reading stops after
 * `maxBytes` + 1 bytes, so the caller must reject a result over `maxBytes`.
 */
export async function readUploadedFile(request, maxBytes) {
  try {
    const part = await request.file({
      limits: { fileSize: maxBytes + 1, parts: MAX_PARTS },
      // `toBuffer` misses a limit that is reached at a chunk boundary.
      throwFileSizeLimit: false,
    });
    return await part.toBuffer();
  } catch {
    throw createValidationError({ file: 'required' });
  }
}

import {
  IMAGE_TOO_LARGE,
  MAX_IMAGE_BYTES,
  MAX_IMAGE_MEGABYTES,
} from '@civar/domain/images';
import { ApiError, createValidationError } from '../../platform/errors.js';

async function readFirstFile(request) {
  try {
    const part = await request.file({
      limits: { fileSize: MAX_IMAGE_BYTES, parts: 10 },
      // `toBuffer` misses a limit that is reached at a chunk boundary.
      throwFileSizeLimit: false,
    });
    const bytes = await part.toBuffer();
    return { bytes, isTruncated: part.file.truncated };
  } catch {
    throw createValidationError({ file: 'required' });
  }
}

/** Returns the bytes of the first file in a multipart `request`. */
export async function readUploadedImage(request) {
  const { bytes, isTruncated } = await readFirstFile(request);
  if (isTruncated) {
    const message = `file exceeds ${MAX_IMAGE_MEGABYTES} MB.`;
    const fields = { file: IMAGE_TOO_LARGE };
    throw new ApiError(413, 'too_large', message, { fields });
  }
  return bytes;
}

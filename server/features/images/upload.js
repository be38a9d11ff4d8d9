import {
  IMAGE_TOO_LARGE,
  MAX_IMAGE_BYTES,
  MAX_IMAGE_MEGABYTES,
} from '@civar/domain/images';
import { ApiError } from '../../platform/errors.js';
import { readUploadedFile } from '../../platform/uploads.js';

/** Returns the bytes of the first file in a multipart `request`. */
export async function readUploadedImage(request) {
  const bytes = await readUploadedFile(request, MAX_IMAGE_BYTES);
  if (bytes.length > MAX_IMAGE_BYTES) {
    const message = `file exceeds ${MAX_IMAGE_MEGABYTES} MB.`;
    const fields = { file: IMAGE_TOO_LARGE };
    throw new ApiError(413, 'too_large', message, { fields });
  }
  return bytes;
}

import {
  IMAGE_TOO_LARGE,
  MAX_IMAGE_BYTES,
  MAX_IMAGE_MEGABYTES,
} from '@civar/domain/images';
import { ApiError, createValidationError } from '../../platform/errors.js';

/** Returns the bytes of the first file in a multipart `request`. */
export async function readUploadedImage(request) {
  try {
    const file = await request.file({
      limits: { fileSize: MAX_IMAGE_BYTES, parts: 10 },
    });
    return await file.toBuffer();
  } catch (error) {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
      const message = `file exceeds ${MAX_IMAGE_MEGABYTES} MB.`;
      const fields = { file: IMAGE_TOO_LARGE };
      throw new ApiError(413, 'too_large', message, { fields });
    }
    throw createValidationError({ file: 'required' });
  }
}

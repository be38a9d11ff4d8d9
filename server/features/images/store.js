import { randomUUID } from 'node:crypto';
import { IMAGE_WIDTHS, buildImagePath } from '@civar/domain/images';
import { createValidationError } from '../../platform/errors.js';
import { insertImage } from './queries.js';

// The first bytes of a JPEG, a PNG and a WebP file, in hexadecimal.
const SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_BYTES = 12;
const MAX_PIXELS = 50_000_000;

const throwNotAnImage = () => {
  throw createValidationError({ file: 'not_an_image' });
};

/** Returns an upright JPEG without metadata for each of IMAGE_WIDTHS. */
export async function encodeImage(bytes) {
  // Checked before sharp, which parses a whole SVG file just to identify it.
  if (!SIGNATURE.test(bytes.toString('hex', 0, SIGNATURE_BYTES))) {
    throwNotAnImage();
  }
  // Loaded on first use: most server processes never see an upload.
  const { default: sharp } = await import('sharp');
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(throwNotAnImage);
  if (width * height > MAX_PIXELS) {
    throw createValidationError({ file: 'too_many_pixels' });
  }
  const upright = sharp(bytes).autoOrient().flatten({ background: 'white' });
  return Promise.all(
    Object.entries(IMAGE_WIDTHS).map(async ([size, maxWidth]) => ({
      size,
      ...(await upright
        .clone()
        .resize(maxWidth, maxWidth * 2, {
          fit: 'inside',
          withoutEnlargement: true,
        })
        .jpeg({ quality: 82 })
        .toBuffer({ resolveWithObject: true })),
    })),
  ).catch(throwNotAnImage);
}

/** Inserts the result of `encodeImage` and returns the image's path. */
export async function saveEncodedImage(db, sizes, fields) {
  const { width, height } = sizes.at(-1).info;
  const id = randomUUID();
  await insertImage(
    db,
    { ...fields, id, width, height },
    sizes.map(({ size, data }) => ({ size, jpeg: data })),
  );
  return buildImagePath(id);
}

export const storeImage = async (db, bytes, now) =>
  saveEncodedImage(db, await encodeImage(bytes), { created_at: now });

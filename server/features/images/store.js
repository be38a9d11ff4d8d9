import { randomUUID } from 'node:crypto';
import { IMAGE_WIDTHS, buildImagePath } from '@civar/domain/images';
import { createValidationError } from '../../platform/errors.js';
import { insertImage } from './queries.js';

const FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PIXELS = 50_000_000;

const unreadable = () => {
  throw createValidationError({ file: 'not_an_image' });
};

async function encode(bytes) {
  // Loaded on first use: most server processes never see an upload.
  const { default: sharp } = await import('sharp');
  const { format, width, height } = await Promise.resolve()
    .then(() => sharp(bytes, { limitInputPixels: false }).metadata())
    .catch(unreadable);
  if (!FORMATS.includes(format)) {
    unreadable();
  }
  if (width * height > MAX_PIXELS) {
    throw createValidationError({ file: 'too_many_pixels' });
  }
  const upright = sharp(bytes).autoOrient().flatten({ background: 'white' });
  return Promise.all(
    Object.entries(IMAGE_WIDTHS).map(async ([size, most]) => ({
      size,
      ...(await upright
        .clone()
        .resize(most, most * 2, { fit: 'inside', withoutEnlargement: true })
        .jpeg({ quality: 82 })
        .toBuffer({ resolveWithObject: true })),
    })),
  ).catch(unreadable);
}

/** Stores a picture upright, with no metadata, in each width; gives its path. */
export async function storeImage(db, bytes, now) {
  const sizes = await encode(bytes);
  const { width, height } = sizes.at(-1).info;
  const id = randomUUID();
  await insertImage(
    db,
    { id, width, height, created_at: now },
    sizes.map(({ size, data }) => ({ size, jpeg: data })),
  );
  return buildImagePath(id);
}

import { hash } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { storeImage } from '../../server/features/images/store.js';

/** Returns a deterministic UUID for the demo record `name`. */
export const getDemoId = name =>
  hash('md5', name).replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');

// sharp shares libuv's thread pool with DNS lookups. With a long queue of
// images, new database connections time out.
const MAX_CONCURRENT_IMAGES = 3;

const imagesByDatabase = new WeakMap();

async function storeIllustration({ db, clock }, name) {
  const file = fileURLToPath(new URL(`art/${name}.svg`, import.meta.url));
  const jpeg = await sharp(file).resize(1100).jpeg({ quality: 98 }).toBuffer();
  return storeImage(db, jpeg, clock.now());
}

/** Stores `art/<name>.svg` once per process and returns its image path. */
export function storeDemoImage(services, name) {
  const stored = imagesByDatabase.get(services.db) ?? new Map();
  imagesByDatabase.set(services.db, stored);
  if (!stored.has(name)) {
    const predecessor = [...stored.values()].at(-MAX_CONCURRENT_IMAGES);
    stored.set(
      name,
      Promise.resolve(predecessor).then(() =>
        storeIllustration(services, name),
      ),
    );
  }
  return stored.get(name);
}

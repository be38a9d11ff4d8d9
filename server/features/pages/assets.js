import { readFileSync, readdirSync } from 'node:fs';
import { extname } from 'node:path';
import { computeDigest } from '../../platform/cachedHandler.js';
import { requireFound } from '../../platform/errors.js';

const ASSET_DIRECTORY = new URL('assets/', import.meta.url);
const CONTENT_TYPES = {
  '.jpg': 'image/jpeg',
  '.svg': 'image/svg+xml',
  '.txt': 'text/plain; charset=utf-8',
  '.webp': 'image/webp',
  '.woff2': 'font/woff2',
};

function readAsset(name) {
  const body = readFileSync(new URL(name, ASSET_DIRECTORY));
  return { body, path: `/assets/${name}?v=${computeDigest(body)}` };
}

const assetsByName = new Map(
  readdirSync(ASSET_DIRECTORY)
    .filter(name => extname(name) in CONTENT_TYPES)
    .map(name => [name, readAsset(name)]),
);

/** Returns a path that changes with the file's content. */
export const getAssetPath = name => assetsByName.get(name).path;

export function sendAsset({ params }, reply) {
  const { body } = requireFound(assetsByName.get(params.name));
  reply
    .type(CONTENT_TYPES[extname(params.name)])
    .header('cache-control', 'public, max-age=31536000, immutable')
    .send(body);
}

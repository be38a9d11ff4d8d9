import { build } from 'vite';
import { createViteConfig } from '../../../dev/viteConfig.js';

export default async function buildPreview() {
  await build(createViteConfig('production'));
}

import { readFileSync } from 'node:fs';
import { dark, light } from '@civar/domain/palette';
import { getAssetPath } from './assets.js';

const STYLE_FILES = ['base', 'components', 'layout', 'guide', 'news'];
const FONT_FACES = [
  { file: 'text-regular.woff2', weight: 400, style: 'normal' },
  { file: 'text-italic.woff2', weight: 400, style: 'italic' },
  { file: 'text-bold.woff2', weight: 700, style: 'normal' },
  { file: 'text-black.woff2', weight: 900, style: 'normal' },
];

const declareFontFace = ({ file, weight, style }) => `@font-face {
  font-family: 'Civar Text';
  font-weight: ${weight};
  font-style: ${style};
  font-display: swap;
  src: url('${getAssetPath(file)}');
}`;

const declareColors = colors =>
  Object.entries(colors)
    .map(([name, color]) => `--${name}: ${color};`)
    .join('');

const readStyleFile = name =>
  readFileSync(new URL(`styles/${name}.css`, import.meta.url), 'utf8');

/** Inlined in every page, so that a page renders after a single request. */
export const STYLESHEET = [
  ...FONT_FACES.map(declareFontFace),
  `:root { ${declareColors(light)} }`,
  `@media (prefers-color-scheme: dark) { :root { ${declareColors(dark)} } }`,
  ...STYLE_FILES.map(readStyleFile),
]
  .join('')
  .replace(/\s+/g, ' ');

import { APP_SCHEME, buildSharePath } from '@civar/domain/links';
import { getDemoId } from '../fixtures.js';

/** Returns a Markdown link to the demo place `name`. */
export const linkPlace = name =>
  `[${name}](${APP_SCHEME}${buildSharePath('place', getDemoId(name))})`;

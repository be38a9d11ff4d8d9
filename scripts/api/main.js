import { writeFile } from 'node:fs/promises';
import { OUTPUT_PATH, renderApiDocument } from './document.js';

await writeFile(OUTPUT_PATH, await renderApiDocument());

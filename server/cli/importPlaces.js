import { Command } from 'commander';
import { listCategories } from '../features/categories/queries.js';
import { readPlaces } from '../features/places/import/read.js';
import { savePlaces } from '../features/places/import/save.js';
import { CommandError } from '../platform/errors.js';
import { readInput } from './readInput.js';
import { printReport } from './report.js';
import { runWithServices } from './services.js';

const LIMITS = { megabytes: 10, rows: 50_000 };

async function findCategory(db, slug) {
  const categories = await listCategories(db);
  const category = categories.find(row => row.slug === slug);
  if (!category) {
    const slugs = categories.map(row => row.slug).join(', ');
    throw new CommandError(
      `There is no category "${slug}". Use one of: ${slugs}.`,
    );
  }
  return category;
}

async function importPlaces({ db, area, clock }, file, { category, dryRun }) {
  const { id: categoryId } = await findCategory(db, category);
  const bytes = await readInput(file, LIMITS);
  const { places, ...findings } = await readPlaces(bytes, area, LIMITS);
  const added = await savePlaces(db, places, {
    categoryId,
    dryRun,
    now: clock.now(),
  });
  printReport({ ...findings, usable: places.length, added, dryRun });
}

export const importPlacesCommand = new Command('import-places')
  .description('publish the places in a file')
  .argument('<file>', 'a CSV, XLSX or GeoJSON file')
  .requiredOption('--category <slug>', 'their category, such as pharmacy')
  .option('--dry-run', 'report what would happen, and save nothing')
  .action(runWithServices(importPlaces));

import { Command } from 'commander';
import { readAddresses } from '../features/geocoding/import/read.js';
import { saveAddresses } from '../features/geocoding/queries.js';
import { readInput } from './readInput.js';
import { printReport } from './report.js';
import { runWithServices } from './services.js';

const LIMITS = { megabytes: 30, rows: 200_000 };

async function importAddresses({ db, area }, file, { dryRun }) {
  const bytes = await readInput(file, LIMITS);
  const { addresses, ...findings } = await readAddresses(bytes, area, LIMITS);
  const added = await saveAddresses(db, addresses, { dryRun });
  printReport({ ...findings, usable: addresses.length, added, dryRun });
}

export const importAddressesCommand = new Command('import-addresses')
  .description('add the streets and doors in a file to the geocoder')
  .argument('<file>', 'Overpass JSON, or a CSV or XLSX of door numbers')
  .option('--dry-run', 'report what would happen, and save nothing')
  .action(runWithServices(importAddresses));

import { Command } from 'commander';
import { exitWithError } from '../platform/errors.js';
import { grantCommand } from './grant.js';
import { importAddressesCommand } from './importAddresses.js';
import { importPlacesCommand } from './importPlaces.js';

new Command('npm run admin --')
  .description("Civar's admin commands.")
  .addCommand(grantCommand)
  .addCommand(importPlacesCommand)
  .addCommand(importAddressesCommand)
  .parseAsync()
  .catch(exitWithError);

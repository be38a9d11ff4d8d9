import { Command } from 'commander';
import { exitWith } from '../platform/errors.js';
import { importPlacesCommand } from './importPlaces.js';

new Command('npm run admin --')
  .description("Civar's admin commands.")
  .addCommand(importPlacesCommand)
  .parseAsync()
  .catch(exitWith);

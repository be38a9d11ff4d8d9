import { CommandError } from '../platform/errors.js';
import { MAX_CENTER_DISTANCE_KM } from '../platform/files/points.js';

function describeProblem({ problem, field }) {
  const [code, limit] = problem.split(':');
  return (
    {
      no_coordinates: 'its coordinates are missing',
      bad_coordinates:
        'its coordinates are not degrees of latitude and longitude',
      zero_coordinates: 'its coordinates are 0,0',
      swapped_coordinates: 'its latitude and longitude are swapped',
      outside_area: `it is over ${MAX_CENTER_DISTANCE_KM} km from the area's centre (AREA_CENTER)`,
      extra_cells:
        'it has more cells than the header; put quotes round a cell that holds the separator',
      required: `its ${field} is missing`,
      too_long: `its ${field} is over ${limit} characters`,
    }[code] ?? `its ${field} is not valid`
  );
}

/** Prints an import's counts and errors. Throws if `usable` is 0. */
export function printReport({
  usable,
  added,
  refused,
  omittedCells = [],
  sheet,
  unit = 'line',
  dryRun,
}) {
  if (sheet) {
    console.log(`Only the first sheet, ${JSON.stringify(sheet)}, was read.`);
  }
  for (const row of refused) {
    console.log(`Refused ${unit} ${row.line}: ${describeProblem(row)}.`);
  }
  for (const cell of omittedCells) {
    console.log(
      `Left out part of ${unit} ${cell.line}: ${describeProblem(cell)}.`,
    );
  }
  console.log(
    `${added} ${dryRun ? 'would be added' : 'added'}, ${usable - added} already there, ${refused.length} refused.`,
  );
  if (dryRun) {
    console.log('This was a dry run: nothing was saved.');
  }
  if (usable === 0) {
    throw new CommandError('Nothing in the file could be used.');
  }
}

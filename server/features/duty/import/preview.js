import { getAreaTime, toMs } from '@civar/domain/areaTime';
import { judgeRows } from '@civar/domain/rosterPreview';
import { FileError } from '../../../platform/files/FileError.js';
import { readTable } from '../../../platform/files/table.js';
import { computeDigest } from '../../../platform/cachedHandler.js';
import { publishedPharmacies, shiftTimesAfter } from '../queries.js';
import { entriesOf } from './entries.js';
import { identifyPharmacies } from './identify.js';
import { rosterLayout } from './layout.js';
import { directoryOf } from './names.js';
import { readShifts } from './shiftTimes.js';
import { dateEntries } from './when.js';

const DOUBTS_ABOUT_HOURS = ['time_in_note', 'unsure_hours'];

function hoursKey({ problem, starts_at, ends_at }, note, area) {
  if (!DOUBTS_ABOUT_HOURS.includes(problem)) {
    return null;
  }
  const length = toMs(ends_at) - toMs(starts_at);
  return computeDigest(
    [problem, getAreaTime(starts_at, area), length, note].join(),
  );
}

function previewRow(entry, pharmacy, shift, area) {
  const { problem: pharmacyProblem, ...match } = pharmacy;
  const { problem: shiftProblem, ...times } = shift;
  return {
    line: entry.line,
    name: entry.name,
    when: entry.when.written,
    ...match,
    ...times,
    note: entry.note || null,
    hours_key: hoursKey(shift, entry.note, area),
    problems: { pharmacy: pharmacyProblem, shift: shiftProblem },
  };
}

/** The reply that `domain/rosterPreview.js` describes. */
export async function previewRoster({ db, area, clock }, bytes) {
  const now = clock.now();
  const table = await readTable(bytes, rosterLayout(area));
  const directory = directoryOf(await publishedPharmacies(db));

  const entries = dateEntries(entriesOf(table, directory, area), area);
  if (
    !table.header?.columns.date &&
    !entries.some(({ when }) => when.dates.length > 0 || when.problem)
  ) {
    throw new FileError('missing_column', 'date');
  }
  const pharmacies = identifyPharmacies(entries, directory, area);
  const shifts = readShifts(entries, area, now);
  const rows = entries.map((entry, at) =>
    previewRow(entry, pharmacies[at], shifts[at], area),
  );

  const from = Math.min(now, ...rows.map(row => toMs(row.starts_at ?? now)));
  const saved_shifts = await shiftTimesAfter(db, from);
  return {
    rows: judgeRows(rows, saved_shifts),
    saved_shifts,
    sheet: table.sheet,
  };
}

import { getAreaTime, toMs } from '@civar/domain/areaTime';
import { classifyRows } from '@civar/domain/roster/preview';
import { FileError } from '../../../platform/files/FileError.js';
import { readTable } from '../../../platform/files/table.js';
import { computeDigest } from '../../../platform/cachedHandler.js';
import { listPublishedPharmacies, listShiftTimesAfter } from '../queries.js';
import { extractCaptions } from './captions.js';
import { readEntries } from './entries.js';
import { identifyPharmacies } from './identify.js';
import { createRosterLayout } from './layout.js';
import { createDirectory } from './names.js';
import { completeDayNumbers } from './rowDates.js';
import { readShifts } from './shiftTimes.js';
import { attachSchedules } from './schedule.js';

const HOURS_PROBLEMS = ['time_in_note', 'time_in_caption', 'unsure_hours'];

function computeHoursKey({ problem, starts_at, ends_at }, note, area) {
  if (!HOURS_PROBLEMS.includes(problem)) {
    return null;
  }
  const duration = toMs(ends_at) - toMs(starts_at);
  return computeDigest(
    [problem, getAreaTime(starts_at, area), duration, note].join(),
  );
}

function buildPreviewRow(entry, pharmacy, shift, area) {
  const { problem: pharmacyProblem, ...match } = pharmacy;
  const { problem: shiftProblem, ...times } = shift;
  return {
    line: entry.line,
    name: entry.name,
    when: entry.schedule.written,
    ...match,
    ...times,
    note: entry.note || null,
    hours_key: computeHoursKey(shift, entry.note, area),
    problems: { pharmacy: pharmacyProblem, shift: shiftProblem },
  };
}

/** Returns the response documented in `domain/roster/preview.js`. */
export async function previewRoster({ db, area, clock }, bytes) {
  const now = clock.now();
  const table = await readTable(bytes, createRosterLayout(area));
  const directory = createDirectory(await listPublishedPharmacies(db));

  const { header } = table;
  const { rows: dataRows, hoursCaption } = extractCaptions(
    table,
    directory,
    area,
  );
  const datedRows = completeDayNumbers(dataRows, header, directory, area);
  const entries = attachSchedules(
    readEntries({ rows: datedRows, header }, directory, area),
    area,
  );
  if (
    !header?.columns.date &&
    !entries.some(
      ({ schedule }) => schedule.dates.length > 0 || schedule.problem,
    )
  ) {
    throw new FileError('missing_column', 'date');
  }
  if (entries.length === 0) {
    throw new FileError('no_rows');
  }
  const pharmacies = identifyPharmacies(entries, directory, area);
  const shifts = readShifts(entries, { area, now, hoursCaption });
  const rows = entries.map((entry, index) =>
    buildPreviewRow(entry, pharmacies[index], shifts[index], area),
  );

  const from = Math.min(now, ...rows.map(row => toMs(row.starts_at ?? now)));
  const saved_shifts = await listShiftTimesAfter(db, from);
  return {
    rows: classifyRows(rows, saved_shifts),
    saved_shifts,
    sheet: table.sheet,
    hours_caption: hoursCaption || null,
  };
}

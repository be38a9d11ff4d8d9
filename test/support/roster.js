import { getAreaDay, getAreaTime } from '@civar/domain/areaTime';
import { area, parseAreaTime } from './area.js';

/** Builds a request body. `from` and `to` are like '11-01 09:00', in 2026. */
export const buildShift = (pharmacy, from, to) => ({
  pharmacy_place_id: pharmacy.id,
  starts_at: parseAreaTime(`2026-${from}`).toISOString(),
  ends_at: parseAreaTime(`2026-${to}`).toISOString(),
});

const formatInstant = instant =>
  instant &&
  `${getAreaDay(instant, area).replace('2026-', '')} ${getAreaTime(instant, area)}`;

/** Returns 'reason or status | start | end' for a preview `row`. */
export const summarizeRow = row =>
  [
    row.reason ?? row.status,
    formatInstant(row.starts_at),
    formatInstant(row.ends_at),
  ]
    .filter(Boolean)
    .join(' | ');

export function createUpload(bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), 'roster');
  return form;
}

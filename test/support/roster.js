import { getAreaDay, getAreaTime } from '@civar/domain/areaTime';
import { area, parseAreaTime } from './area.js';

/** A shift as it is posted; `from` and `to` are like '11-01 09:00' in 2026. */
export const shiftOf = (pharmacy, from, to) => ({
  pharmacy_place_id: pharmacy.id,
  starts_at: parseAreaTime(`2026-${from}`).toISOString(),
  ends_at: parseAreaTime(`2026-${to}`).toISOString(),
});

const shown = instant =>
  instant &&
  `${getAreaDay(instant, area).replace('2026-', '')} ${getAreaTime(instant, area)}`;

/** A preview row in short: its reason or else its status, and its times. */
export const outline = row =>
  [row.reason ?? row.status, shown(row.starts_at), shown(row.ends_at)]
    .filter(Boolean)
    .join(' | ');

export function asUpload(bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), 'roster');
  return form;
}

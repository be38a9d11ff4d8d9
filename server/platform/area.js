import { tzOffset, tzScan } from '@date-fns/tz';
import { addYears } from 'date-fns/addYears';

const YEARS_EACH_WAY = 5;

/** Returns the `area` object that `domain/` and the app use. */
export function describeArea(settings, now) {
  const zone = settings.AREA_TIME_ZONE;
  const year = new Date(Date.UTC(now.getUTCFullYear(), 0));
  const start = addYears(year, -YEARS_EACH_WAY);
  const changes = tzScan(zone, { start, end: addYears(year, YEARS_EACH_WAY) });
  return {
    name: settings.AREA_NAME,
    center: settings.AREA_CENTER,
    time_zone: zone,
    phone_code: settings.AREA_PHONE_CODE ?? null,
    duty_handover: settings.DUTY_HANDOVER,
    offsets: [{ date: start, offset: tzOffset(zone, start) }, ...changes].map(
      ({ date, offset }) => ({ from: date.toISOString(), minutes: offset }),
    ),
  };
}

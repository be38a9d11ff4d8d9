import { endOfDay } from '@civar/domain/areaTime';
import { anyone } from '../../platform/access.js';
import { publicRoster } from '../duty/roster.js';
import { publicCategories } from '../places/guide.js';

async function home(services, scope) {
  const { db, area, settings } = services;
  const [categories, roster] = await Promise.all([
    publicCategories(db, scope),
    publicRoster(services, scope),
  ]);
  const dutyUntil = new Date(endOfDay(scope.now, area, 1));
  return {
    area,
    public_url: settings.PUBLIC_URL,
    contact_email: settings.CONTACT_EMAIL ?? null,
    categories,
    duty_shifts: roster.shifts.filter(shift => shift.starts_at < dutyUntil),
    duty_until: dutyUntil,
    roster_version: roster.version,
  };
}

export function homeRoutes(app, services) {
  app.get(
    '/home',
    anyone(
      'All that Home needs. `duty_shifts` runs to `duty_until`, the end of tomorrow; `roster_version` changes with the 15-day roster.',
    ),
    services.publicReply((_request, scope) => home(services, scope)),
  );
}

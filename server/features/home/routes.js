import { getEndOfDay } from '@civar/domain/areaTime';
import { allowAnyone } from '../../platform/access.js';
import { loadPublicRoster } from '../duty/publicRoster.js';
import { loadHomeEvents } from '../events/publicEvents.js';
import { loadHomeNews } from '../news/articleLists.js';
import { loadPublicCategories } from '../places/cachedCards.js';

async function buildHome(services, scope) {
  const { db, area, settings } = services;
  const [categories, roster, events, articles] = await Promise.all([
    loadPublicCategories(db, scope),
    loadPublicRoster(services, scope),
    loadHomeEvents(db, scope),
    loadHomeNews(db, scope),
  ]);
  const dutyUntil = new Date(getEndOfDay(scope.now, area, 1));
  return {
    area,
    public_url: settings.PUBLIC_URL,
    contact_email: settings.CONTACT_EMAIL ?? null,
    categories,
    duty_shifts: roster.shifts.filter(shift => shift.starts_at < dutyUntil),
    duty_until: dutyUntil,
    roster_version: roster.version,
    events,
    ...articles,
  };
}

export function registerHomeRoutes(app, services) {
  app.get(
    '/home',
    allowAnyone(
      'All that Home needs. `duty_shifts` runs to `duty_until`, the end of tomorrow; `roster_version` changes with the 15-day roster.',
    ),
    services.createCachedHandler((_request, scope) =>
      buildHome(services, scope),
    ),
  );
}

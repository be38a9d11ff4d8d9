import { HOUR } from '@civar/domain/areaTime';
import { insertEdit } from '../../server/features/pendingEdits/queries.js';
import { findPlace } from '../../server/features/places/manage/queries.js';
import { getDemoId, storeDemoImage } from './fixtures.js';
import { DEMO_ACCOUNTS } from './members.js';
import { offsetPoint } from './offset.js';
import { seedOnce } from './steps.js';

export const seedPendingEdits = services =>
  seedOnce(services.db, 'pending edits', async trx => {
    const hotel = await findPlace(trx, getDemoId('Kaplıca Otel'));
    const cover = await storeDemoImage(services, 'hotel-night');
    const edit = {
      place_id: hotel.id,
      submitted_by: getDemoId(DEMO_ACCOUNTS.owner),
      changes: {
        phone: '+902585550199',
        hours: { ...hotel.hours, sun: [{ open: '08:00', close: '22:00' }] },
        photos: [cover, ...hotel.photos],
        ...offsetPoint(hotel, [25, -20]),
      },
    };
    await insertEdit(trx, edit, new Date(services.clock.now() - 3 * HOUR));
  });

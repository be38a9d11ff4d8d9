import { insertPlaces } from '../../../server/features/places/queries.js';
import { listCategories } from '../../../server/features/categories/queries.js';
import { getDemoId, storeDemoImage } from '../fixtures.js';
import { offsetPoint } from '../offset.js';
import { seedOnce } from '../steps.js';
import { companies } from './companies.js';
import { guesthouses } from './guesthouses.js';
import { hotels } from './hotels.js';
import { pharmacies } from './pharmacies.js';
import { restaurants } from './restaurants.js';
import { sights } from './sights.js';
import { taxis } from './taxis.js';

const PLACES = {
  hotel: hotels,
  restaurant: restaurants,
  guesthouse: guesthouses,
  taxi: taxis,
  pharmacy: pharmacies,
  company: companies,
  sight: sights,
};

/** `at` is metres east and north of the centre; `art` names the photos. */
async function toRecord(services, category, { at, art = [], ...fields }) {
  return {
    ...fields,
    ...offsetPoint(services.area.center, at),
    id: getDemoId(fields.name),
    category_id: category.id,
    status: 'published',
    photos: await Promise.all(art.map(name => storeDemoImage(services, name))),
  };
}

export const seedPlaces = services =>
  seedOnce(services.db, 'places', async trx => {
    const records = (await listCategories(trx)).flatMap(category =>
      PLACES[category.slug].map(place => toRecord(services, category, place)),
    );
    await insertPlaces(trx, await Promise.all(records), services.clock.now());
  });

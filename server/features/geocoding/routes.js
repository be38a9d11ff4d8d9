import * as v from 'valibot';
import { placeTexts } from '@civar/domain/schemas/placeTexts';
import { owner } from '../../platform/access.js';
import { invalid } from '../../platform/errors.js';

export function geocodingRoutes(app, { geocoder, db, area }) {
  app.post(
    '/geocode',
    owner(
      'Finds an address: `{lat, lng, precision}`, where precision is `door` or `street`. One that is unknown, or could be in several places, is a 422.',
      {
        body: v.object({ address: v.pipe(placeTexts().address, v.nonEmpty()) }),
      },
    ),
    async ({ body }) => {
      const pin = await geocoder.locate(body.address, { db, area });
      if (!pin) {
        throw invalid({ address: 'address_not_found' });
      }
      return pin;
    },
  );
}

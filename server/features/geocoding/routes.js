import * as v from 'valibot';
import { createPlaceTextEntries } from '@civar/domain/schemas/placeTexts';
import { requireOwner } from '../../platform/access.js';
import { createValidationError } from '../../platform/errors.js';

export function registerGeocodingRoutes(app, { geocoder, db, area }) {
  app.post(
    '/geocode',
    requireOwner(
      'Finds an address: `{lat, lng, precision}`, where precision is `door` or `street`. If several streets have its name, `candidates` lists them. An unknown address is a 422, as is one with no likeliest street (see `error.candidates`).',
      {
        body: v.object({
          address: v.pipe(createPlaceTextEntries().address, v.nonEmpty()),
        }),
      },
    ),
    async ({ body }) => {
      const { pin, candidates } = await geocoder.locate(body.address, {
        db,
        area,
      });
      if (!pin) {
        throw createValidationError(
          { address: 'address_not_found' },
          { candidates },
        );
      }
      return { ...pin, candidates };
    },
  );
}

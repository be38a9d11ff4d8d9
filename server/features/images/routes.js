import * as v from 'valibot';
import { IMAGE_WIDTHS } from '@civar/domain/images';
import { allowAnyone } from '../../platform/access.js';
import { requireFound } from '../../platform/errors.js';
import { idParamsSchema } from '../../platform/requests.js';
import { findImageFile } from './queries.js';

const sizeQuery = v.object({
  size: v.optional(v.picklist(Object.keys(IMAGE_WIDTHS)), 'large'),
});

export function registerImageRoutes(app, { db, createCachedHandler }) {
  app.get(
    '/images/:id',
    allowAnyone('An uploaded picture as JPEG.', {
      params: idParamsSchema,
      query: sizeQuery,
    }),
    createCachedHandler(
      async ({ params, query }, scope) => {
        scope.addTags(`images.id:${params.id}`);
        return requireFound(await findImageFile(db, params.id, query.size))
          .jpeg;
      },
      {
        type: 'image/jpeg',
        cacheControl: 'public, max-age=31536000, immutable',
      },
    ),
  );
}

import * as v from 'valibot';
import { IMAGE_WIDTHS } from '@civar/domain/images';
import { allowAnyone, requireOwner } from '../../platform/access.js';
import { requireFound } from '../../platform/errors.js';
import { idParamsSchema } from '../../platform/requests.js';
import { findImageFile } from './queries.js';
import { storeImage } from './store.js';
import { readUploadedImage } from './upload.js';

const sizeQuerySchema = v.object({
  size: v.optional(v.picklist(Object.keys(IMAGE_WIDTHS)), 'large'),
});

export function registerImageRoutes(app, { db, clock, createCachedHandler }) {
  app.post(
    '/images',
    requireOwner(
      'Stores a multipart `file` (JPEG, PNG or WebP, up to 10 MB and 50 megapixels). Returns `{url}`, the value for image fields.',
    ),
    async (request, reply) => {
      const bytes = await readUploadedImage(request);
      const url = await storeImage(db, bytes, clock.now());
      return reply.code(201).send({ url });
    },
  );

  app.get(
    '/images/:id',
    allowAnyone('An uploaded image as JPEG.', {
      params: idParamsSchema,
      query: sizeQuerySchema,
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

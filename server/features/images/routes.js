import * as v from 'valibot';
import { IMAGE_WIDTHS } from '@civar/domain/images';
import { anyone } from '../../platform/access.js';
import { found } from '../../platform/errors.js';
import { byId } from '../../platform/requests.js';
import { findImageFile } from './queries.js';

const sizeQuery = v.object({
  size: v.optional(v.picklist(Object.keys(IMAGE_WIDTHS)), 'large'),
});

export function imageRoutes(app, { db, publicReply }) {
  app.get(
    '/images/:id',
    anyone('An uploaded picture as JPEG.', { params: byId, query: sizeQuery }),
    publicReply(
      async ({ params, query }, scope) => {
        scope.dependsOn(`images.id:${params.id}`);
        return found(await findImageFile(db, params.id, query.size)).jpeg;
      },
      {
        type: 'image/jpeg',
        cacheControl: 'public, max-age=31536000, immutable',
      },
    ),
  );
}

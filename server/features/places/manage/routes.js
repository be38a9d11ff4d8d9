import * as v from 'valibot';
import { email } from '@civar/domain/schemas/account';
import { boundedArray, instant } from '@civar/domain/schemas/fields';
import {
  PLACE_STATUSES,
  createPlaceChangesSchema,
  createPlaceSchema,
} from '@civar/domain/schemas/place';
import { requireAdmin, requireOwner } from '../../../platform/access.js';
import { selectPage } from '../../../platform/records.js';
import {
  createListQuerySchema,
  idParamsSchema,
} from '../../../platform/requests.js';
import { selectManagedPlaces } from './queries.js';
import {
  updatePlace,
  createPlace,
  deletePlace,
  getManagedPlace,
  replaceOwners,
} from './service.js';

const MAX_OWNERS = 20;

const ownersSchema = v.object({
  emails: boundedArray(email, MAX_OWNERS),
  updated_at: v.optional(instant),
});

export function registerManagedPlaceRoutes(app, services) {
  const { db, area } = services;

  app.get(
    '/manage/places',
    requireOwner('The places that the caller may edit, in any status.', {
      query: createListQuerySchema({
        status: v.optional(v.picklist(PLACE_STATUSES)),
      }),
    }),
    ({ member, query }) =>
      selectPage(selectManagedPlaces(db, member, query), query),
  );

  app.get(
    '/manage/places/:id',
    requireOwner(
      'A place with its `pending_edits` and, for admins, its `owners`.',
      { params: idParamsSchema },
    ),
    ({ member, params }) => getManagedPlace(db, member, params.id),
  );

  app.post(
    '/places',
    requireAdmin('Creates a place, by default as a draft.', {
      body: createPlaceSchema(area.phone_code),
    }),
    async ({ body }, reply) => {
      const place = await createPlace(services, body);
      return reply.code(201).send(place);
    },
  );

  app.put(
    '/places/:id',
    requireAdmin(
      'Changes a place. A pharmacy with unfinished shifts must keep its status and category.',
      {
        params: idParamsSchema,
        body: createPlaceChangesSchema(area.phone_code),
      },
    ),
    ({ params, body }) => updatePlace(services, params.id, body),
  );

  app.delete(
    '/places/:id',
    requireAdmin(
      'Deletes a place with its reviews and edits, unless it has unfinished shifts. Its events remain.',
      { params: idParamsSchema },
    ),
    async ({ params }, reply) => {
      await deletePlace(services, params.id);
      return reply.code(204).send();
    },
  );

  app.put(
    '/places/:id/owners',
    requireAdmin(
      'Replaces the owners. Every address must have an account. The pending edits of removed owners are deleted.',
      { params: idParamsSchema, body: ownersSchema },
    ),
    ({ params, body }) => replaceOwners(services, params.id, body),
  );
}

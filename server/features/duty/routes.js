import * as v from 'valibot';
import { instant } from '@civar/domain/schemas/fields';
import { shiftChangesSchema, shiftSchema } from '@civar/domain/schemas/shift';
import { matchesQuery } from '@civar/domain/text';
import { requireAdmin, allowAnyone } from '../../platform/access.js';
import { deleteRecord } from '../../platform/records.js';
import {
  idParamsSchema,
  createListQuerySchema,
  slicePage,
} from '../../platform/requests.js';
import { loadPublicRoster } from './publicRoster.js';
import { createShift, updateShift } from './service.js';

export function registerDutyRoutes(app, services) {
  app.get(
    '/duty-shifts',
    allowAnyone(
      'Shifts that overlap the range, by default from now to the end of day 14.',
      {
        query: createListQuerySchema({
          from: v.optional(instant),
          to: v.optional(instant),
        }),
      },
    ),
    services.createCachedHandler(async ({ query }, scope) => {
      const { shifts } = await loadPublicRoster(services, scope, query);
      return slicePage(
        shifts.filter(({ pharmacy }) => matchesQuery(pharmacy.name, query.q)),
        query,
      );
    }),
  );

  app.post(
    '/duty-shifts',
    requireAdmin(
      'Creates a shift for a published pharmacy. An overlap is a 422 with the other shift in `error.clash`.',
      { body: shiftSchema },
    ),
    async ({ body }, reply) => {
      const shift = await createShift(services, body);
      return reply.code(201).send(shift);
    },
  );

  app.put(
    '/duty-shifts/:id',
    requireAdmin('Changes a shift, under the same rules as creating one.', {
      params: idParamsSchema,
      body: shiftChangesSchema,
    }),
    ({ params, body }) => updateShift(services, params.id, body),
  );

  app.delete(
    '/duty-shifts/:id',
    requireAdmin('Deletes a shift.', { params: idParamsSchema }),
    async ({ params }, reply) => {
      await deleteRecord(services.db, 'duty_shifts', params.id);
      return reply.code(204).send();
    },
  );
}

import * as v from 'valibot';
import { instant } from '@civar/domain/schemas/fields';
import { shiftChanges, shiftSchema } from '@civar/domain/schemas/shift';
import { matchesQuery } from '@civar/domain/text';
import { admin, anyone } from '../../platform/access.js';
import { found } from '../../platform/errors.js';
import { byId, listQuery, pageOf } from '../../platform/requests.js';
import { rosterImportRoutes } from './import/routes.js';
import { deleteShift } from './queries.js';
import { publicRoster } from './roster.js';
import { addShift, changeShift } from './shifts.js';

export function dutyRoutes(app, services) {
  app.get(
    '/duty-shifts',
    anyone(
      'Shifts that touch the range, by default from now to the end of day 14.',
      {
        query: listQuery({
          from: v.optional(instant),
          to: v.optional(instant),
        }),
      },
    ),
    services.publicReply(async ({ query }, scope) => {
      const { shifts } = await publicRoster(services, scope, query);
      return pageOf(
        shifts.filter(({ pharmacy }) => matchesQuery(pharmacy.name, query.q)),
        query,
      );
    }),
  );

  app.post(
    '/duty-shifts',
    admin(
      'Gives a published pharmacy a shift. An overlap is a 422 with the other shift in `error.clash`.',
      { body: shiftSchema },
    ),
    async ({ body }, reply) => {
      const shift = await addShift(services, body);
      return reply.code(201).send(shift);
    },
  );

  app.put(
    '/duty-shifts/:id',
    admin('Changes a shift, under the same rules as adding one.', {
      params: byId,
      body: shiftChanges,
    }),
    ({ params, body }) => changeShift(services, params.id, body),
  );

  app.delete(
    '/duty-shifts/:id',
    admin('Removes a shift.', { params: byId }),
    async ({ params }, reply) => {
      found(await deleteShift(services.db, params.id));
      return reply.code(204).send();
    },
  );

  rosterImportRoutes(app, services);
}

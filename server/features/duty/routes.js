import * as v from 'valibot';
import { instant } from '@civar/domain/schemas/fields';
import { matchesQuery } from '@civar/domain/text';
import { anyone } from '../../platform/access.js';
import { listQuery, pageOf } from '../../platform/requests.js';
import { publicRoster } from './roster.js';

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
}

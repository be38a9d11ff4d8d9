import { sql } from 'kysely';
import { allowAnyone } from '../../platform/access.js';

export function registerHealthRoutes(app, { db }) {
  app.get(
    '/health',
    allowAnyone('200 when the database answers.'),
    async (_request, reply) => {
      await sql`SELECT`.execute(db);
      reply.header('cache-control', 'no-store');
      return { status: 'ok' };
    },
  );

  app.head(
    '/ping',
    allowAnyone('204, so that a phone can tell that it is online.'),
    (_request, reply) => {
      reply.code(204).header('cache-control', 'no-store').send();
    },
  );
}

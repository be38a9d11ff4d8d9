import { forbidden, unauthorized } from './errors.js';
import { findCaller } from './sessions.js';

const RANKS = ['anyone', 'member', 'owner', 'admin'];

/**
 * Every route names the lowest role that may call it in `config.access`. Above
 * 'anyone', its handler gets `request.member`: `{id, role, session_id}`.
 */
export function guardRoutes(app, { db, clock }) {
  const admit = access => async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];
    request.member = token && (await findCaller(db, token, clock.now()));
    if (!request.member) {
      throw unauthorized();
    }
    if (RANKS.indexOf(request.member.role) < RANKS.indexOf(access)) {
      throw forbidden();
    }
  };

  app.decorateRequest('member', null);
  app.addHook('onRoute', route => {
    const access = route.config?.access;
    if (!RANKS.includes(access)) {
      throw new Error(`${route.method} ${route.url} must say who may call it.`);
    }
    if (access !== 'anyone') {
      route.onRequest = [route.onRequest ?? [], admit(access)].flat();
    }
  });
}

const allow =
  access =>
  (summary, { params, query, body, config, ...options } = {}) => ({
    ...options,
    config: { ...config, access, summary },
    schema: {
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
    },
  });

// A route's options: who may call, what it does, and its valibot schemas.
export const [anyone, member, owner, admin] = RANKS.map(allow);

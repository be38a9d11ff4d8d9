import { ROLE_ORDER, hasRole } from '@civar/domain/roles';
import { createForbiddenError, createUnauthorizedError } from './errors.js';
import { findCaller } from './sessions.js';

/**
 * Enforces `config.access`, the minimum role that every route must declare.
 * Authenticated handlers receive `request.member`: `{id, role, session_id}`.
 */
export function registerAccessControl(app, { db, clock }) {
  const createAuthHook = access => async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];
    request.member = token && (await findCaller(db, token, clock.now()));
    if (!request.member) {
      throw createUnauthorizedError();
    }
    if (!hasRole(request.member, access)) {
      throw createForbiddenError();
    }
  };

  app.decorateRequest('member', null);
  app.addHook('onRoute', route => {
    const access = route.config?.access;
    if (!ROLE_ORDER.includes(access)) {
      throw new Error(`${route.method} ${route.url} must set config.access.`);
    }
    if (access !== 'anyone') {
      route.onRequest = [route.onRequest ?? [], createAuthHook(access)].flat();
    }
  });
}

const createRouteOptionsBuilder =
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

// Each builds route options from a summary and valibot schemas.
export const allowAnyone = createRouteOptionsBuilder('anyone');
export const requireMember = createRouteOptionsBuilder('member');
export const requireOwner = createRouteOptionsBuilder('owner');
export const requireAdmin = createRouteOptionsBuilder('admin');

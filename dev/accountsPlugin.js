import { startSession } from '../server/platform/sessions.js';
import { findProfile } from '../server/features/accounts/queries.js';
import { getDemoId } from './town/fixtures.js';
import { DEMO_ACCOUNTS } from './town/members.js';

/**
 * A Vite plugin that serves the panel's mailbox and, if `isDemo`, its test
 * logins. The API server has none of these routes.
 */
export function createAccountsPlugin({ db, clock, mailer }, isDemo) {
  const demoIds = isDemo ? Object.values(DEMO_ACCOUNTS).map(getDemoId) : [];

  async function listDemoProfiles() {
    const profiles = await Promise.all(demoIds.map(id => findProfile(db, id)));
    return profiles.filter(Boolean);
  }

  const handlers = new Map([
    ['GET /dev/mailbox', mailer.listMessages],
    ['GET /dev/logins', listDemoProfiles],
    ...demoIds.map(id => [
      `POST /dev/logins/${id}`,
      () => startSession(db, id, clock.now()),
    ]),
  ]);

  async function handleRequest(request, response, next) {
    const handler = handlers.get(`${request.method} ${request.url}`);
    if (!handler) {
      return next();
    }
    try {
      const body = JSON.stringify(await handler());
      response.setHeader('content-type', 'application/json').end(body);
    } catch (error) {
      next(error);
    }
  }

  return {
    name: 'accounts',
    configureServer(vite) {
      vite.middlewares.use(handleRequest);
    },
  };
}

import { fixedGeocoder } from '../../../dev/standIns/geocoder.js';
import { addAdmin } from '../factories/members.js';
import { startTestServer } from '../server.js';

/** Starts a server on which each request in ROUTE_CASES can succeed. */
export async function startRouteServer() {
  const server = await startTestServer({
    env: { RATE_LIMIT_PER_MINUTE: '1000000' },
    geocoder: fixedGeocoder,
  });
  // The last admin cannot be deleted.
  await addAdmin(server);
  return server;
}

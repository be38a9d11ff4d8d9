import { json } from 'node:stream/consumers';
import { notifyMembers } from '../server/features/notifications/create.js';
import {
  findDevices,
  hashDeviceToken,
} from '../server/features/notifications/push/devices.js';

/**
 * A Vite plugin that serves the preview's `simulate`. The message enters the
 * member's history and reaches the preview through the real socket.
 */
export function createPushPlugin({ db, clock }) {
  async function sendSimulatedPush(request) {
    const { token, topic, title, body, target_type, target_id } =
      await json(request);
    const devices = await findDevices(db, [hashDeviceToken(token)]);
    await notifyMembers(
      db,
      devices.map(device => device.user_id),
      {
        kind: 'broadcast',
        topic,
        params: { title, body },
        target_type,
        target_id,
      },
      clock.now(),
    );
  }

  function addRoute({ middlewares }) {
    middlewares.use('/dev/push', (request, response, next) =>
      sendSimulatedPush(request).then(() => response.end(), next),
    );
  }

  return {
    name: 'push',
    configureServer: addRoute,
    configurePreviewServer: addRoute,
  };
}

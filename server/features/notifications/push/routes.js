import { deviceSchema } from '@civar/domain/schemas/notification';
import { allowAnyone, requireMember } from '../../../platform/access.js';
import { generateToken } from '../../../platform/secrets.js';
import { saveDevice } from './devices.js';
import { PushSender } from './PushSender.js';

export function registerPushRoutes(app, services) {
  const { db, clock } = services;
  const pushSender = new PushSender(services, app.log);

  app.post(
    '/push/tokens',
    allowAnyone('Generates a device token, inactive until it is registered.'),
    (_request, reply) => reply.code(201).send({ token: generateToken() }),
  );

  app.put(
    '/me/device',
    requireMember("Registers this session's device, topics and language.", {
      body: deviceSchema,
    }),
    ({ member, body }) => saveDevice(db, member, body, clock.now()),
  );

  app.get(
    '/push/socket',
    allowAnyone(
      'WebSocket for pushes. The first message holds a device token.',
      { websocket: true },
    ),
    socket => pushSender.acceptSocket(socket),
  );
}

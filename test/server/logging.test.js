import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import WebSocket from 'ws';
import { createLoggerOptions } from '../../server/platform/logging.js';
import { generateToken } from '../../server/platform/secrets.js';
import { PASSWORD, generateEmail } from '../support/auth.js';
import { createTestClient } from '../support/client.js';
import { createDeployment } from '../support/deployment.js';
import { addDevice } from '../support/factories/notifications.js';
import { connectDevice } from '../support/pushSocket.js';
import { waitUntil } from '../support/wait.js';

const POSITION = { lat: '37.912', lng: '29.134' };
const NEAREST_PATH = `/places?sort=nearest&lat=${POSITION.lat}&lng=${POSITION.lng}`;

test('the output contains no token, code, e-mail address or position', async t => {
  const { proxy, smtp, startProcess } = await createDeployment(t);
  const server = await startProcess();
  const email = generateEmail();

  // The rejection quotes the address and the code.
  smtp.rejectNextMessage();
  const { body: challenge } = await server.api.post('/auth/sign-up', {
    email,
    password: PASSWORD,
    display_name: 'Deniz',
  });
  const { code } = await smtp.receiveMessage(email);
  const { body: session } = await server.api.post('/auth/verify-code', {
    ...challenge,
    code,
  });
  const api = createTestClient(server.url, session.access_token);
  const deviceToken = await addDevice({ api });
  await connectDevice(server, deviceToken);
  await api.get(NEAREST_PATH);
  await once(new WebSocket(`${server.url}/api${NEAREST_PATH}`), 'close');
  proxy.startOutage();
  await waitUntil(async () => (await api.get(NEAREST_PATH)).status === 503);
  await api.post('/auth/sign-in', { email, password: PASSWORD });
  await server.sendSignal('SIGTERM');

  const output = server.getOutput().replace(/"(time|pid)":\d+/g, '');
  const secrets = [
    email,
    PASSWORD,
    code,
    challenge.challenge_id,
    session.access_token,
    ...session.refresh_token.split('.'),
    deviceToken,
    ...Object.values(POSITION),
  ];
  assert.match(output, /Rejected .*\[code\].* for <\[email\]>/);
  assert.deepEqual(
    secrets.filter(secret => output.includes(secret)),
    [],
  );
});

test('an error message is redacted', () => {
  const { serializers } = createLoggerOptions();
  const error = new Error(
    `deniz@example.com 123456 ${generateToken()} 37.9123`,
  );
  assert.equal(
    serializers.err(error).stack.split('\n')[0],
    'Error: [email] [code] [token] [coordinate]',
  );
});

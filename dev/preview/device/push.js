import { createPushChannel } from '../../../src/device/push/pushChannel.js';
import { notifier } from './notifier.js';
import { tokens } from './storage.js';

export const push = createPushChannel(window.location.origin, notifier);

/** Pushes `{topic, target_type?, target_id?, title?, body?}` to this preview. */
export async function simulate(message) {
  if (!(await tokens.read())) {
    throw new Error('Sign in first: a visitor receives no notifications.');
  }
  const response = await fetch('/dev/push', {
    method: 'POST',
    body: JSON.stringify({
      title: 'Simulated notification',
      body: `Sent from the preview on the ${message.topic} topic.`,
      ...message,
      token: await push.register(),
    }),
  });
  if (!response.ok) {
    throw new Error(`POST /dev/push returned ${response.status}.`);
  }
}

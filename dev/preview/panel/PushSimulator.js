import { useState } from 'react';
import { useControls } from '../controls.js';
import { simulate } from '../device/push.js';

async function getFirstTarget(target_type) {
  const response = await fetch(`/api/${target_type}s?per_page=1`);
  const [record] = (await response.json()).items;
  return record && { target_type, target_id: record.id, title: record.title };
}

const TARGET_LOADERS = {
  events: () => getFirstTarget('event'),
  news: () => getFirstTarget('article'),
  pharmacy: () => ({ target_type: 'duty' }),
  system: () => null,
};

export default function PushSimulator() {
  const { scheduledNotifications } = useControls();
  const [errorMessage, setErrorMessage] = useState(null);

  async function simulateTopic(topic) {
    try {
      await simulate({ topic, ...(await TARGET_LOADERS[topic]()) });
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(error.message);
    }
  }

  return (
    <section>
      <h2>Simulate a push</h2>
      <div className="topics">
        {Object.keys(TARGET_LOADERS).map(topic => (
          <button key={topic} onClick={() => simulateTopic(topic)}>
            {topic}
          </button>
        ))}
      </div>
      <p>{errorMessage ?? 'A topic that is off in Profile is skipped.'}</p>
      <p>Reminders scheduled on the phone: {scheduledNotifications.length}</p>
    </section>
  );
}

import { controls, useControls } from '../controls.js';

const CHOICES = {
  spot: {
    label: 'Position',
    options: {
      'Town centre': [120, -220],
      'North-east edge': [1100, 900],
      'South edge': [-150, -1200],
      'Out of town': [-2400, 3300],
    },
  },
  location: {
    label: 'Location',
    options: {
      Allowed: 'found',
      Denied: 'denied',
      'Switched off': 'off',
      'Times out': 'timeout',
    },
  },
  notificationPermission: {
    label: 'Notifications',
    options: {
      'Not asked yet': 'undetermined',
      Allowed: 'granted',
      Denied: 'denied',
    },
  },
  language: {
    label: 'Language',
    options: { 'The browser’s': '', English: 'en', Türkçe: 'tr' },
  },
  scheme: {
    label: 'Theme',
    options: { 'The browser’s': '', Light: 'light', Dark: 'dark' },
  },
};

/** System settings change outside the app, so this also simulates a resume. */
function applyChanges(changes) {
  controls.set(changes);
  document.dispatchEvent(new Event('visibilitychange'));
}

export default function PhoneSettings() {
  const state = useControls();
  return (
    <section>
      <h2>The phone</h2>
      {Object.entries(CHOICES).map(([name, { label, options }]) => (
        <label key={name}>
          {label}
          <select
            value={JSON.stringify(state[name])}
            onChange={({ target }) =>
              applyChanges({ [name]: JSON.parse(target.value) })
            }
          >
            {Object.entries(options).map(([text, value]) => (
              <option key={text} value={JSON.stringify(value)}>
                {text}
              </option>
            ))}
          </select>
        </label>
      ))}
      <label>
        Offline
        <input
          type="checkbox"
          checked={state.offline}
          onChange={({ target }) => controls.set({ offline: target.checked })}
        />
      </label>
    </section>
  );
}

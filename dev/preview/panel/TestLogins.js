import { notifier } from '../device/notifier.js';
import { storage, tokens } from '../device/storage.js';
import { usePolledList } from './usePolledList.js';

const ROLE_LABELS = { member: 'Member', owner: 'Owner', admin: 'Admin' };

/** Removes the previous account's persisted state. Preferences are retained. */
async function clearAppState() {
  const keys = await storage.getAllKeys();
  await storage.removeMany(
    keys.filter(key => !key.startsWith('preview.') && key !== 'civar.prefs'),
  );
}

async function signInAs(profile) {
  const response = await fetch(`/dev/logins/${profile.id}`, { method: 'POST' });
  await tokens.write(await response.json());
  await clearAppState();
  // The app asks after its own sign-in, which a test login bypasses.
  await notifier.requestPermission();
  window.location.reload();
}

export default function TestLogins() {
  const profiles = usePolledList('/dev/logins');
  if (profiles.length === 0) {
    return null;
  }
  return (
    <section>
      <h2>Sign in as</h2>
      <div className="buttons">
        {profiles.map(profile => (
          <button
            key={profile.id}
            title={profile.email}
            onClick={() => signInAs(profile)}
          >
            {ROLE_LABELS[profile.role]}
          </button>
        ))}
      </div>
    </section>
  );
}

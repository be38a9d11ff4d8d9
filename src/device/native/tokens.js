import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'app.civar.session';
const LAUNCHED_KEY = 'launched';

// iOS keeps the keychain through an uninstall, but not the app's storage.
async function clearTokensOnFirstLaunch(storage) {
  if (await storage.getItem(LAUNCHED_KEY)) {
    return;
  }
  await resetGenericPassword({ service });
  await storage.setItem(LAUNCHED_KEY, 'true');
}

/** Stores both tokens in one keychain entry, so that writes are atomic. */
export function createTokens(storage) {
  // A storage failure must not lock a member out of the keychain.
  const ready = clearTokensOnFirstLaunch(storage).catch(() => {});

  return {
    async read() {
      await ready;
      try {
        const entry = await getGenericPassword({ service });
        return entry ? JSON.parse(entry.password) : null;
      } catch {
        // Android can lose the entry's key. Signing in again replaces it.
        return null;
      }
    },

    async write({ access_token, refresh_token }) {
      await ready;
      const saved = await setGenericPassword(
        'session',
        JSON.stringify({ access_token, refresh_token }),
        { service, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
      );
      if (!saved) {
        throw new Error('The keychain did not save the session.');
      }
    },

    async clear() {
      await ready;
      await resetGenericPassword({ service });
    },
  };
}

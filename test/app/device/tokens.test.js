import storage from '@react-native-async-storage/async-storage/jest';
import * as Keychain from 'react-native-keychain';
import { createTokens } from '../../../src/device/native/tokens';

jest.mock('react-native-keychain', () => {
  let entry = false;
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only' },
    getGenericPassword: jest.fn(async () => entry),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      entry = { username, password };
      return { service };
    }),
    resetGenericPassword: jest.fn(async () => {
      entry = false;
      return true;
    }),
  };
});

const SESSION = { access_token: 'access', refresh_token: 'refresh' };
const launch = () => createTokens(storage);

beforeEach(() => storage.clear());

test('an empty keychain reads as null', async () => {
  expect(await launch().read()).toBeNull();
});

test('a session outlives a relaunch, and stays on this phone', async () => {
  await launch().write({ ...SESSION, user: { id: 1 } });

  expect(await launch().read()).toEqual(SESSION);
  const [, , options] = Keychain.setGenericPassword.mock.lastCall;
  expect(options.accessible).toBe('this device only');
});

test('a session does not outlive a reinstall', async () => {
  await launch().write(SESSION);
  await storage.clear();

  expect(await launch().read()).toBeNull();
});

test('unreadable storage is not taken for a reinstall', async () => {
  await launch().write(SESSION);
  const broken = { getItem: () => Promise.reject(new Error('disk')) };

  expect(await createTokens(broken).read()).toEqual(SESSION);
});

test('clearing removes the session', async () => {
  const tokens = launch();
  await tokens.write(SESSION);
  await tokens.clear();

  expect(await tokens.read()).toBeNull();
});

test('an entry that cannot be decrypted reads as null', async () => {
  Keychain.getGenericPassword.mockRejectedValueOnce(new Error('no key'));

  expect(await launch().read()).toBeNull();
});

test('a write that the keychain refuses rejects', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(launch().write(SESSION)).rejects.toThrow('did not save');
});

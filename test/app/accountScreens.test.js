import {
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import App from '../../App';
import {
  CODE,
  MEMBER,
  TOKENS,
  startAccountsServer,
} from './support/accountsServer';
import { createTestDevice } from './support/testDevice';

configure({ asyncUtilTimeout: 30_000 });

// Responses and the ends of transitions arrive outside `act`.
beforeAll(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

let server;
beforeEach(async () => {
  server = await startAccountsServer();
});
afterEach(() => {
  cleanup();
  server.stop();
});

async function pressButton(name) {
  fireEvent.press(await screen.findByLabelText(name));
}

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function openProfile(tokens) {
  const device = createTestDevice({ serverUrl: server.url, tokens });
  render(<App device={device} />);
  await pressButton('Profile');
  return device;
}

async function openSignIn(email) {
  const device = await openProfile();
  await pressButton('Sign in or sign up');
  await fillField('Email', email);
  return device;
}

test('signing in stores the tokens in the keychain only', async () => {
  const { tokens, storage } = await openSignIn(MEMBER.email);
  await fillField('Password', MEMBER.password);
  await pressButton('Sign in');
  await screen.findByText(MEMBER.display_name);
  expect(await tokens.read()).toEqual(TOKENS);
  expect([...storage.rows.values()].join()).not.toContain(TOKENS.refresh_token);
});

test('wrong credentials show an error under the field', async () => {
  await openSignIn(MEMBER.email);
  await fillField('Password', 'wrong password');
  await pressButton('Sign in');
  expect(
    await screen.findByText('The email or password is wrong.'),
  ).toBeOnTheScreen();
});

test('a short password is rejected before it is sent', async () => {
  await openSignIn('ayse@example.com');
  await pressButton('Sign up');
  await fillField('Display name', 'Ayşe Demir');
  await fillField('Password', 'short');
  await pressButton('Create account');
  await screen.findByText('Use at least 8 characters.');
  expect(server.countRequests('POST /auth/sign-up')).toBe(0);
});

test('pressing the return key twice requests one code', async () => {
  await openSignIn('ayse@example.com');
  await pressButton('Sign up');
  await fillField('Display name', 'Ayşe Demir');
  await fillField('Password', MEMBER.password);
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await fillField('6-digit code', CODE);
  await screen.findByText('Ayşe Demir');
  expect(server.countRequests('POST /auth/sign-up')).toBe(1);
});

test('pasting text that contains the code signs in', async () => {
  await openSignIn(MEMBER.email);
  await pressButton('Email me a one-time code');
  await fillField('6-digit code', `Your Civar code: ${CODE}`);
  expect(await screen.findByText(MEMBER.display_name)).toBeOnTheScreen();
});

test('a code pasted after a wrong one replaces it', async () => {
  await openSignIn(MEMBER.email);
  await pressButton('Email me a one-time code');
  await fillField('6-digit code', '000000');
  await screen.findByText(/That code is wrong/);
  await fillField('6-digit code', `000000${CODE}`);
  expect(await screen.findByText(MEMBER.display_name)).toBeOnTheScreen();
});

test('signing out clears the keychain even if the server is unreachable', async () => {
  server.failures.set('POST /auth/sign-out', 'disconnect');
  const { tokens } = await openProfile(TOKENS);
  fireEvent.press(await screen.findByText('Sign out'));
  await pressButton('Sign out');
  await screen.findByText('Sign in or sign up');
  expect(await tokens.read()).toBeNull();
});

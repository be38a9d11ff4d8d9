import { cleanupAsync, screen } from '@testing-library/react-native/pure';
import { api } from '../../../src/api/api';
import i18n from '../../../src/i18n';
import { SCREENS } from '../../../src/navigation/screens';
import { startDemoServer } from './demoServer';
import { findNativeViolations } from './nativeRules';
import {
  getStore,
  launchApp,
  openScreen,
  pressButton,
  startClock,
  waitForRequests,
} from './phoneApp';
import { loadRouteParams } from './routeParams';

const FAILURE_TEXT = new RegExp(
  ['states.failed', 'states.gone', 'manage.forbidden']
    .map(key => i18n.t(key))
    .join('|'),
);

let server;
let paramsByScreen;

function expectValidScreen() {
  expect(screen.queryAllByText(FAILURE_TEXT)).toHaveLength(0);
  expect(screen.queryAllByLabelText(i18n.t('common.loading'))).toHaveLength(0);
  expect(console.error).not.toHaveBeenCalled();
  expect([...new Set(findNativeViolations(screen.toJSON()))]).toEqual([]);
}

beforeAll(async () => {
  jest.spyOn(console, 'error');
  server = await startDemoServer();
  startClock(server.now);
  paramsByScreen = await loadRouteParams(server.api);
});

afterAll(() => server.stop());

describe('an admin', () => {
  beforeAll(() => launchApp(server.url, server.tokensByRole.admin));
  afterAll(() => cleanupAsync());

  test.each([
    'Home',
    'Guide',
    'Events',
    'News',
    'Stories',
    'Authors',
    'Profile',
  ])('opens the %s tab', async label => {
    await pressButton(label);
    expectValidScreen();
  });

  test.each(Object.keys(SCREENS).filter(name => name !== 'SignIn'))(
    'opens %s',
    async name => {
      await openScreen(name, paramsByScreen[name]);
      expectValidScreen();
    },
  );

  test.each([
    ['Directions', 'Place'],
    ['Write review', 'Reviews'],
    ['Pick a date', 'Pharmacies'],
    ['Text size', 'Article'],
    ['Next', 'ArticleEditor'],
    ['Preview', 'ArticleEditor'],
    ['Pharmacy', 'ShiftEditor'],
    [/^Report or block/, 'Reviews'],
    ['Approve', 'PendingEdit'],
  ])('presses %s on %s', async (label, name) => {
    await openScreen(name, paramsByScreen[name]);
    await pressButton(label);
    expectValidScreen();
  });
});

describe('an owner', () => {
  beforeAll(() => launchApp(server.url, server.tokensByRole.owner));
  afterAll(() => cleanupAsync());

  test.each(['Manage', 'OwnerReviews', 'PlaceEditor'])(
    'opens %s',
    async name => {
      await openScreen(name, paramsByScreen[name]);
      expectValidScreen();
    },
  );
});

describe('a malformed cached record', () => {
  beforeAll(async () => {
    await launchApp(server.url);
    console.error.mockImplementation(() => {});
    getStore().dispatch(
      api.util.updateQueryData('home', undefined, home => {
        home.news[0].author = null;
      }),
    );
    await waitForRequests();
  });

  afterAll(async () => {
    await cleanupAsync();
    console.error.mockRestore();
    jest.spyOn(console, 'error');
  });

  test('leaves the other tabs usable', async () => {
    await pressButton('Guide');

    expect(screen.getByText('Hotels')).toBeTruthy();
  });

  test('is replaced by retrying', async () => {
    await pressButton('Home');
    await pressButton(i18n.t('common.retry'));

    expect(screen.getByText(i18n.t('news.latestNews'))).toBeTruthy();
  });
});

describe('a visitor', () => {
  beforeAll(() => launchApp(server.url));
  afterAll(() => cleanupAsync());

  test.each(['Show password', 'Sign up', 'Forgot password?'])(
    'presses %s on SignIn',
    async label => {
      await openScreen('SignIn');
      await pressButton(label);
      expectValidScreen();
    },
  );
});

import { readSettings } from '../../../src/device/native/settings';

const SERVER_URL = 'https://civar.example.org';

test('the server address loses its trailing slash', () => {
  expect(
    readSettings({ SERVER_URL: ` ${SERVER_URL}/ `, MAPBOX_TOKEN: 'pk.a' }),
  ).toEqual({ serverUrl: SERVER_URL, mapboxToken: 'pk.a' });
});

test.each([undefined, '', 'civar.example.org', `${SERVER_URL}/api`])(
  '%p is refused as the server address',
  address => {
    expect(() => readSettings({ SERVER_URL: address })).toThrow('SERVER_URL');
  },
);

test.each([undefined, '', ' '])('%p is no map token', MAPBOX_TOKEN => {
  expect(readSettings({ SERVER_URL, MAPBOX_TOKEN }).mapboxToken).toBeNull();
});

test('a secret map token is refused', () => {
  expect(() => readSettings({ SERVER_URL, MAPBOX_TOKEN: 'sk.a' })).toThrow(
    'public token',
  );
});

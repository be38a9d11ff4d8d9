import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { distanceBetween } from '@civar/domain/distance';
import { withoutDoubles } from '../../server/features/places/import/save.js';
import { runAdmin } from '../support/admin.js';
import { getPointNorth } from '../support/area.js';
import { assertProperty } from '../support/property.js';
import { addPlace } from '../support/factories/guide.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

const importInto = (slug, contents, ...flags) =>
  runAdmin(server, ['import-places', 'list', '--category', slug, ...flags], {
    list: contents,
  });
const listed = async slug =>
  (await server.api.get(`/places?category=${slug}`)).body.items;
const row = (name, metres) =>
  `${name};${getPointNorth(metres).lat};${getPointNorth(metres).lng}`;

test('a file is published once, with a report of each row left behind', async () => {
  const file = [
    'Eczane Adı;Enlem;Boylam;Adres Tarifi;Adres;Tel;Web Adresi',
    `${row('IŞIK ECZANESİ', 0)};PTT YANI;OVA CAD. NO:3/A;555 01 12;isik.example`,
    `${row('Isik Eczanesi', 40)};;;;`,
    `${row('Işık Eczanesi', 60)};;;12;javascript:alert(1)`,
    'Ters;29.1;37.9;;;;',
  ].join('\n');

  const trial = await importInto('pharmacy', file, '--dry-run');
  assert.match(trial.stdout, /2 would be added, 1 already there, 1 refused/);
  assert.deepEqual(await listed('pharmacy'), []);

  const { code, stdout } = await importInto('pharmacy', file);
  assert.equal(code, 0);
  assert.match(
    stdout,
    /Refused line 5: its latitude and longitude are swapped/,
  );
  assert.match(stdout, /line 4: its website is not valid/);
  const { name, address, landmark, phone, website } = (
    await listed('pharmacy')
  ).find(place => place.phone);
  assert.deepEqual(
    [name, address, landmark, phone, website],
    [
      'Işık Eczanesi',
      'Ova Cad. No:3/A',
      'PTT Yanı',
      '+902585550112',
      'https://isik.example',
    ],
  );
  assert.match(
    (await importInto('pharmacy', file)).stdout,
    /0 added, 3 already there/,
  );
});

test('GeoJSON gives points and the middles of buildings', async () => {
  const feature = (ADI, type, coordinates) => ({
    properties: { ADI },
    geometry: { type, coordinates },
  });
  const features = [
    feature('HAN', 'Point', [29.1, 37.9, 350]),
    feature('KALE', 'Polygon', [
      [
        [29, 37.5],
        [29.5, 37.5],
        [29.5, 38],
        [29, 37.5],
      ],
    ]),
    null,
  ];
  const { stdout } = await importInto('sight', JSON.stringify({ features }));
  assert.match(stdout, /Refused feature 3: its coordinates are missing/);
  assert.deepEqual(
    (await listed('sight')).map(
      ({ name, lat, lng }) => `${name} ${lat} ${lng}`,
    ),
    ['Han 37.9 29.1', 'Kale 37.75 29.25'],
  );
});

test('a hidden place is not published again', async () => {
  await addPlace(server, 'hotel', { name: 'Eski Otel', status: 'hidden' });
  await importInto('hotel', `ad;enlem;boylam\n${row('ESKİ OTEL', 10)}`);
  assert.deepEqual(await listed('hotel'), []);
});

test('two imports at once add no doubles', async () => {
  const rows = Array.from({ length: 2500 }, (_, at) => row(`Durak ${at}`, at));
  const file = ['ad;enlem;boylam', ...rows].join('\n');
  await Promise.all([importInto('taxi', file), importInto('taxi', file)]);
  assert.equal(
    (await server.api.get('/places?category=taxi')).body.total,
    2500,
  );
});

test('a mistake ends the command with one line', async () => {
  for (const [running, message] of [
    [importInto('bakery', ''), /^There is no category "bakery".*hotel.*\n$/],
    [
      importInto('hotel', 'ad;enlem\nA;1'),
      /^The longitude column is missing.*\n$/,
    ],
    [
      runAdmin(server, ['import-places', 'gone.csv', '--category', 'hotel']),
      /^.*gone.csv cannot be read: there is no such file.\n$/,
    ],
  ]) {
    const { code, stderr } = await running;
    assert.equal(code, 1);
    assert.match(stderr, message);
  }
});

test('the search for doubles agrees with comparing every pair', () => {
  const near = degrees =>
    fc.integer({ min: -80, max: 80 }).map(step => degrees + step / 1e5);
  const place = fc.record({
    name: fc.constantFrom('A', 'B'),
    lat: near(37.9),
    lng: near(29.1),
  });
  assertProperty(fc.array(place, { maxLength: 30 }), places => {
    const kept = [];
    for (const one of places) {
      if (
        !kept.some(
          other => other.name === one.name && distanceBetween(one, other) <= 50,
        )
      ) {
        kept.push(one);
      }
    }
    assert.deepEqual(withoutDoubles(places, []), kept);
  });
});

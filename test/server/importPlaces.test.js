import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { getDistanceMetres } from '@civar/domain/distance';
import { removeDuplicates } from '../../server/features/places/import/save.js';
import { runAdmin } from '../support/admin.js';
import { getPointNorth } from '../support/area.js';
import { assertProperty } from '../support/property.js';
import { addPlace } from '../support/factories/guide.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

const importFile = (slug, contents, ...flags) =>
  runAdmin(server, ['import-places', 'list', '--category', slug, ...flags], {
    list: contents,
  });
const listPlaces = async slug =>
  (await server.api.get(`/places?category=${slug}`)).body.items;
const formatRow = (name, metres) =>
  `${name};${getPointNorth(metres).lat};${getPointNorth(metres).lng}`;

const PHARMACIES = [
  'Eczane Adı;Enlem;Boylam;Adres Tarifi;Adres;Tel;Web Adresi',
  `${formatRow('IŞIK ECZANESİ', 0)};PTT YANI;OVA CAD. NO:3/A;555 01 12;isik.example`,
  `${formatRow('Isik Eczanesi', 40)};;;;`,
  `${formatRow('Işık Eczanesi', 60)};;;12;javascript:alert(1)`,
  'Ters;29.1;37.9;;;;',
].join('\n');
const firstImport = await importFile('pharmacy', PHARMACIES);

test('the same name within 50 m is the same place', () => {
  assert.equal(firstImport.code, 0);
  assert.match(firstImport.stdout, /2 added, 1 already there, 1 refused/);
});

test('the report gives the line and cause of each error', () => {
  assert.match(
    firstImport.stdout,
    /Refused line 5: its latitude and longitude are swapped/,
  );
  assert.match(firstImport.stdout, /line 4: its website is not valid/);
});

test('imported texts are normalised', async () => {
  const places = await listPlaces('pharmacy');
  const { name, address, landmark, phone, website } = places.find(
    place => place.phone,
  );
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
});

test('a second import adds no place', async () => {
  const { stdout } = await importFile('pharmacy', PHARMACIES);
  assert.match(stdout, /0 added, 3 already there/);
});

test('a dry run saves no place', async () => {
  const { stdout } = await importFile(
    'company',
    `ad;enlem;boylam\n${formatRow('Ova Un', 0)}`,
    '--dry-run',
  );
  assert.match(stdout, /1 would be added/);
  assert.deepEqual(await listPlaces('company'), []);
});

test('GeoJSON gives points and the centres of buildings', async () => {
  const createFeature = (ADI, type, coordinates) => ({
    properties: { ADI },
    geometry: { type, coordinates },
  });
  const features = [
    createFeature('HAN', 'Point', [29.1, 37.9, 350]),
    createFeature('KALE', 'Polygon', [
      [
        [29, 37.5],
        [29.5, 37.5],
        [29.5, 38],
        [29, 37.5],
      ],
    ]),
    null,
  ];
  const { stdout } = await importFile('sight', JSON.stringify({ features }));
  assert.match(stdout, /Refused feature 3: its coordinates are missing/);
  assert.deepEqual(
    (await listPlaces('sight')).map(
      ({ name, lat, lng }) => `${name} ${lat} ${lng}`,
    ),
    ['Han 37.9 29.1', 'Kale 37.75 29.25'],
  );
});

test('a hidden place is not published again', async () => {
  await addPlace(server, 'hotel', { name: 'Eski Otel', status: 'hidden' });
  await importFile('hotel', `ad;enlem;boylam\n${formatRow('ESKİ OTEL', 10)}`);
  assert.deepEqual(await listPlaces('hotel'), []);
});

test('two imports at once add no duplicates', async () => {
  const rows = Array.from({ length: 2500 }, (_, index) =>
    formatRow(`Durak ${index}`, index),
  );
  const file = ['ad;enlem;boylam', ...rows].join('\n');
  await Promise.all([importFile('taxi', file), importFile('taxi', file)]);
  assert.equal(
    (await server.api.get('/places?category=taxi')).body.total,
    2500,
  );
});

test('an input error ends the command with one line', async () => {
  for (const [running, message] of [
    [importFile('bakery', ''), /^There is no category "bakery".*hotel.*\n$/],
    [
      importFile('hotel', 'ad;enlem\nA;1'),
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

test('the search for duplicates agrees with comparing every pair', () => {
  const createDegreesArbitrary = degrees =>
    fc.integer({ min: -80, max: 80 }).map(step => degrees + step / 1e5);
  const place = fc.record({
    name: fc.constantFrom('A', 'B'),
    lat: createDegreesArbitrary(37.9),
    lng: createDegreesArbitrary(29.1),
  });
  assertProperty(fc.array(place, { maxLength: 30 }), places => {
    const kept = [];
    for (const candidate of places) {
      if (
        !kept.some(
          other =>
            other.name === candidate.name &&
            getDistanceMetres(candidate, other) <= 50,
        )
      ) {
        kept.push(candidate);
      }
    }
    assert.deepEqual(removeDuplicates(places, []), kept);
  });
});

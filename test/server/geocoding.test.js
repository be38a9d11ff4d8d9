import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { getDistanceMetres } from '@civar/domain/distance';
import {
  getDoorKey,
  parseAddress,
  getStreetKey,
} from '../../server/features/geocoding/addressText.js';
import { runAdmin } from '../support/admin.js';
import { CENTER, getPointNorth } from '../support/area.js';
import { createWorkbook } from '../support/files.js';
import { assertProperty } from '../support/property.js';
import { addPlaces } from '../support/factories/guide.js';
import { addAdmin } from '../support/factories/members.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

const { api } = await addAdmin(server);
const importFile = async (file, ...flags) =>
  (await runAdmin(server, ['import-addresses', 'file', ...flags], { file }))
    .stdout;

// Each node's id is its distance north of the centre.
const createNode = (id, tags) => ({
  type: 'node',
  id,
  lat: getPointNorth(id).lat,
  lon: CENTER.lng,
  tags,
});
const createWay = (name, ...nodes) => [
  { type: 'way', id: 1, nodes, tags: { highway: 'residential', name } },
  ...nodes.map(id => createNode(id)),
];
const STREETS = JSON.stringify({
  elements: [
    ...createWay('Atatürk Bulvarı', 900, 1000, 1100),
    ...createWay('Atatürk Caddesi', 1900, 2000, 2100),
    ...createWay('Atatürk Caddesi', 8900, 9000, 9100),
    ...createWay('Dere Sokak', 100, 200),
    ...createWay('Dere Sokak', 2400, 2500),
    createNode(9200, { place: 'village', name: 'Dereköy' }),
    createNode(1050, {
      'addr:street': 'Atatürk Bulvarı',
      'addr:housenumber': '40',
    }),
  ],
});
const DOORS = await createWorkbook([
  ['Sıra No', 'Mahalle Adı', 'Cadde/Sokak', 'Kapı No', 'Enlem', 'Boylam'],
  ...[
    ['Cumhuriyet', 'Güllüce Caddesi', 62, 300],
    ['Cumhuriyet', 'Güllüce Caddesi', 8, 150],
    ['Cumhuriyet', 'Güllüce Caddesi', 8, 250],
    ['Atatürk', '364/1 Sokak', '9J', 400],
    ['Atatürk', '364 Sokak', '9J', 500],
    ['Atatürk', '3641 Sokak', '9J', 600],
    ['Atatürk', 'Çam Sokak', 1, 700],
    ['Yeni Mahallesi', 'Çam Sokak', 1, 2700],
    ['Atatürk', 'Çam Sokak', new Date('2026-01-03Z'), 700],
  ].map((row, index) => [
    index + 1,
    ...row.slice(0, 3),
    getPointNorth(row[3]).lat,
    CENTER.lng,
  ]),
]);

async function expectPins(cases) {
  for (const [address, expected] of cases) {
    const { status, body } = await api.post('/geocode', { address });
    const pin = body.error
      ? status
      : `${body.precision} ${Math.round(getDistanceMetres(CENTER, body))}`;
    assert.deepEqual([address, pin], [address, expected]);
  }
}

const dryRunReport = await importFile(STREETS, '--dry-run');
const streetsReport = await importFile(STREETS);
const doorsReport = await importFile(DOORS);

test('a dry run saves no address', () => {
  assert.match(dryRunReport, /7 would be added/);
  assert.match(streetsReport, /7 added, 0 already there/);
});

test('a second import adds no address', async () => {
  assert.match(await importFile(STREETS), /0 added, 7 already there/);
});

test('a door number that a spreadsheet turned into a date is refused', () => {
  assert.match(doorsReport, /line 10: its door number is not valid.\n8 added/);
});

test('an address is found however it is written', () =>
  expectPins([
    ['CUMHURİYET MAH.GÜLLÜCE CAD.NO:62', 'door 300'],
    ['Gulluce Cd. 62 D:3, Cumhuriyet Mahallesi, 20100 Denemeköy', 'door 300'],
    ['Güllüce 62 (Dere Sokak girişi)', 'door 300'],
    ['364/1 SOK. NO:9/J', 'door 400'],
    ['Güllüce Cad. 364. Sokağı No: 9 J', 'door 500'],
    ['Yeni Mh. Çam Sk. 1', 'door 2700'],
    ['Atatürk Blv. No 40', 'door 1050'],
    ['Atatürk Bulvarı 38', 'street 1050'],
    ['Atatürk Caddesi 38', 'street 2000'],
    ['Atatürk Caddesi 38, Dereköy', 'street 9000'],
  ]));

test('a door number with two locations has street precision', () =>
  expectPins([['Güllüce Cad. No:8', 'street 150']]));

test('an unknown or ambiguous address is not found', () =>
  expectPins(
    [
      'Olmayan Sokak 3',
      'Atatürk Mahallesi',
      'Atatürk 38',
      'Güllüce Sokak 62',
      'Yeni Güllüce Cad. 62',
      'Güllüce Cad. Olmayan Sok. No:62',
      '364/2 Sokak 9J',
      'Çam Sokak 1',
      'Ova Mah. Çam Sokak 1',
      'Dere Sokak',
      'Dereköy Köyü Atatürk Bulvarı 40',
      'Uzak Köyü Atatürk Bulvarı 40',
      '%',
      '',
    ].map(address => [address, 422]),
  ));

test('the addresses of published places are searched too', async () => {
  await addPlaces(server, 'hotel', [
    { name: 'A', address: 'Işıklı Çarşı Sok. No: 4/B', ...getPointNorth(800) },
    { name: 'B', address: 'Saklı Sokak 2', status: 'hidden' },
  ]);
  await expectPins([
    ['ISIKLI CARSI SOKAK 4B', 'door 800'],
    ['Işıklı Çarşı Sk. 9', 'street 800'],
    ['Saklı Sokak 2', 422],
  ]);
});

test('every spelling of an address gives the keys of its register entry', () => {
  const any = fc.constantFrom;
  assertProperty(
    any('', 'Yeni Mh.', '19 Mayıs Mahallesi, '),
    any('Işık', '364/1', '23 Nisan', 'Dr. Ali Çam', 'Dere Köyü Yolu', 'Meydan'),
    any(
      ['Sokak', 'Sk.'],
      ['Sokak', 'Sokağı '],
      ['Caddesi', 'Cad. '],
      ['Bulvarı', 'Bulv.'],
    ),
    any('No:', 'no ', ''),
    any(['9J', '9/J'], ['9J', '9-j'], ['3/1', '3 / 1'], ['12', '12 Kat:2']),
    any('', ' 20100 Merkez/Denemeköy'),
    fc.boolean(),
    (before, name, types, sign, doors, rest, inCapitals) => {
      const text = `${before}${name} ${types[1]}${sign}${doors[1]}${rest}`;
      const { street, street_type, door } = parseAddress(
        inCapitals ? text.toLocaleUpperCase('tr') : text,
      );
      assert.deepEqual(
        { street, street_type, door },
        { ...getStreetKey(`${name} ${types[0]}`), door: getDoorKey(doors[0]) },
      );
    },
  );
});

async function listCandidates(address) {
  const { body } = await api.post('/geocode', { address });
  return (body.error ?? body).candidates?.map(
    ({ street, locality, ...pin }) =>
      `${street}, ${locality}, ${Math.round(getDistanceMetres(CENTER, pin))}`,
  );
}

test('an ambiguous address lists its candidates', async () => {
  assert.deepEqual(await listCandidates('Çam Sokak 1'), [
    'Çam Sokak, Atatürk, 700',
    'Çam Sokak, Yeni Mahallesi, 2700',
  ]);
});

test('a pin in the centre lists the village street of the same name', async () => {
  assert.deepEqual(await listCandidates('Atatürk Caddesi 38'), [
    'Atatürk Caddesi, null, 2000',
    'Atatürk Caddesi, Dereköy, 9000',
  ]);
});

test('an address that names its village has no candidates', async () => {
  assert.equal(await listCandidates('Atatürk Caddesi 38, Dereköy'), undefined);
});

test('the spelling of a village street is not pinned in the centre', async () => {
  const elements = [
    ...createWay('Kılıç Arslan Sokak', 300, 350, 400),
    ...createWay('Kılıçarslan Sokak', 5300, 5400),
  ];
  await importFile(JSON.stringify({ elements }));
  await expectPins([
    ['Kılıç Arslan Sk. 5', 'street 350'],
    ['Kılıçarslan Sk. 5', 422],
  ]);
});

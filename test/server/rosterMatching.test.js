import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buildBatch } from '@civar/domain/roster/preview';
import { getPointNorth } from '../support/area.js';
import { addPlaces, addShift } from '../support/factories/guide.js';
import { addAdmin } from '../support/factories/members.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

const { api } = await addAdmin(server);
const [sifa, deva, farDeva, pinar, yeniPinar] = await addPlaces(
  server,
  'pharmacy',
  [
    { name: 'Şifa Eczanesi', address: 'Ova Caddesi 3' },
    { name: 'Deva Eczanesi', phone: '+902585550101' },
    { name: 'Deva Eczanesi', ...getPointNorth(24_000) },
    { name: 'Pınar Eczanesi' },
    { name: 'Yeni Pınar Eczanesi', ...getPointNorth(1500) },
    { name: 'Gizli Eczanesi', status: 'hidden' },
  ],
);

const previewLines = async (...lines) =>
  (await api.post('/duty-shifts/preview', { text: lines.join('\n') })).body
    .rows;

/** Each of `rows` is 'name;phone;latitude;longitude;address;landmark'. */
const previewRows = (...rows) =>
  previewLines(
    'Tarih;Eczane;Tel;Enlem (Y);Boylam (X);Adres;Adres Tarifi',
    ...rows.map(row => `1.11.2026;${row}`),
  );

function formatPointNorth(metres) {
  const { lat, lng } = getPointNorth(metres);
  return `${lat};${lng}`;
}

const getIds = places => places.map(({ id }) => id);

for (const [description, text, expected] of [
  ...['ŞİFA', 'SIFA ECZANESİ', 'Eczane Şifa', 'Şifa Ecz.'].map(name => [
    `the spelling "${name}"`,
    name,
    sifa,
  ]),
  ['a unique name within 2 km', `Şifa;;${formatPointNorth(1900)}`, sifa],
  ['a shared name with its phone', 'DEVA;555 01 01', deva],
  [
    'a shared name with its point',
    `DEVA;;${formatPointNorth(24_100)}`,
    farDeva,
  ],
  ['a full name that is part of a longer one', 'PINAR ECZANESİ', pinar],
]) {
  test(`${description} is matched`, async () => {
    const [row] = await previewRows(text);
    assert.equal(row.status, 'matched');
    assert.equal(row.pharmacy_place_id, expected.id);
  });
}

for (const [description, text, reason, ...firstCandidates] of [
  ['a shared name', 'Deva', 'several_fit'],
  [
    'an abbreviation of two names',
    'Pinar Ecz.',
    'several_fit',
    pinar,
    yeniPinar,
  ],
  [
    'a name at the point of a longer name',
    `Pınar Eczanesi;;${formatPointNorth(1500)}`,
    'several_fit',
    pinar,
    yeniPinar,
  ],
  [
    'a shared name 1 km from the nearest',
    `Deva;;${formatPointNorth(23_000)}`,
    'several_fit',
    farDeva,
    deva,
  ],
  [
    'a phone that contradicts the point',
    `Deva;555 01 01;${formatPointNorth(24_000)}`,
    'too_far',
    deva,
    farDeva,
  ],
  [
    'a unique name over 2 km away',
    `Şifa;;${formatPointNorth(2100)}`,
    'too_far',
    sifa,
  ],
  [
    'the phone of another pharmacy',
    'Şifa;555 01 01',
    'phone_of_another',
    deva,
    sifa,
  ],
  ['a name with a qualifier', 'Şifa Eczanesi - Dereköy', 'unsure_name', sifa],
  ['a misspelled name', 'Şiffa', 'unknown_name', sifa],
  ['a hidden pharmacy', 'Gizli', 'unknown_name'],
  ['a swapped point', 'Şifa;;29.1;37.9', 'swapped_coordinates', sifa],
]) {
  test(`${description} is left unmatched as ${reason}`, async () => {
    const [row] = await previewRows(text);
    assert.equal(row.reason, reason);
    assert.equal(row.pharmacy_place_id, null);
    assert.deepEqual(
      getIds(row.candidates).slice(0, firstCandidates.length),
      getIds(firstCandidates),
    );
  });
}

test('one name with two phones in the file is not matched', async () => {
  const rows = await previewRows('Şifa;555 02 01', 'Şifa;555 02 02');
  assert.deepEqual(
    rows.map(row => row.reason),
    ['namesakes_in_file', 'namesakes_in_file'],
  );
});

test('spellings of one name at one address share a choice_key', async () => {
  const [first, second] = await previewRows(
    'Deva;;;;Köy Yolu 1',
    'DEVA ECZ.;;;;Köy Yolu 1',
  );
  assert.equal(first.choice_key, second.choice_key);
});

for (const [field, ...texts] of [
  ['phone', 'Deva;555 02 01', 'Deva;555 02 02'],
  ['address', 'Deva;;;;Köy Yolu 1', 'Deva;;;;Çarşı Sokak 2'],
  [
    'point',
    `Deva;;${formatPointNorth(9000)}`,
    `Deva;;${formatPointNorth(15_000)}`,
  ],
]) {
  test(`rows that differ in ${field} do not share a choice_key`, async () => {
    const [first, second] = await previewRows(...texts);
    assert.notEqual(first.choice_key, second.choice_key);
  });
}

test('only the details that a pharmacy lacks are offered', async () => {
  const [row] = await previewRows('Şifa;;;;OVA CAD. 3;(PTT YANI)');
  assert.deepEqual(row.fill, { landmark: 'PTT Yanı' });
});

test('a row that overlaps a saved shift names that shift', async () => {
  const saved = await addShift(
    server,
    sifa,
    '2026-12-01 09:00',
    '2026-12-02 09:00',
  );
  const [row] = await previewLines('1.12.2026 Şifa 18:00-09:00');
  assert.equal(row.status, 'overlap');
  assert.equal(row.clash.id, saved.id);
});

test('a roster that was saved adds nothing the second time', async () => {
  const lines = ['5.12.2026 Pınar Eczanesi 555 03 01', '6.12.2026 Şifa'];
  await api.post(
    '/duty-shifts/batch',
    buildBatch(await previewLines(...lines)),
  );
  assert.deepEqual(buildBatch(await previewLines(...lines)), {
    shifts: [],
    fills: [],
  });
});

test('a full name nearer than a longer name on the same street is matched', async () => {
  const [umut] = await addPlaces(server, 'pharmacy', [
    { name: 'Umut Eczanesi', ...getPointNorth(5100) },
    { name: 'Umut Can Eczanesi', ...getPointNorth(5250) },
  ]);
  const [row] = await previewRows(`UMUT ECZANESİ;;${formatPointNorth(5000)}`);
  assert.equal(row.pharmacy_place_id, umut.id);
});

test('only the two nearest of many distant pharmacies are offered', async () => {
  const pharmacies = await addPlaces(
    server,
    'pharmacy',
    [40_000, 50_000, 60_000].map(metres => ({
      name: 'Merkez Eczanesi',
      ...getPointNorth(metres),
    })),
  );
  const [row] = await previewRows(`Merkez;;${formatPointNorth(30_000)}`);
  assert.deepEqual(getIds(row.candidates), getIds(pharmacies.slice(0, 2)));
});

for (const name of ['IŞIK', 'Işık Ecz.', 'Eczane Işık', 'IŞIK ECZANESİ']) {
  test(`"${name}" is proposed as the new pharmacy Işık Eczanesi`, async () => {
    const [row] = await previewRows(name);
    assert.equal(row.new_pharmacy.name, 'Işık Eczanesi');
  });
}

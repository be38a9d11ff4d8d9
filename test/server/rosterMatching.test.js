import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  batchOf,
  choosePharmacy,
  judgeRows,
  setShift,
} from '@civar/domain/rosterPreview';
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

const preview = async (...lines) =>
  (await api.post('/duty-shifts/preview', { text: lines.join('\n') })).body;
const rowsFor = async (...rows) =>
  (
    await preview(
      'Tarih;Eczane;Tel;Enlem (Y);Boylam (X)',
      ...rows.map(row => `1.11.2026;${row}`),
    )
  ).rows;
const where = metres =>
  `${getPointNorth(metres).lat};${getPointNorth(metres).lng}`;
const statuses = rows => rows.map(row => row.status);

test('a row is matched when it can mean only one pharmacy', async () => {
  for (const [text, pharmacy] of [
    ...['ŞİFA', 'SIFA ECZANESİ', 'Eczane Şifa', 'Şifa Ecz.'].map(name => [
      name,
      sifa,
    ]),
    [`Şifa;;${where(1900)}`, sifa],
    ['DEVA;555 01 01', deva],
    [`DEVA;;${where(24_100)}`, farDeva],
    ['PINAR ECZANESİ', pinar],
  ]) {
    const [row] = await rowsFor(text);
    assert.deepEqual(
      [text, row.status, row.pharmacy_place_id],
      [text, 'matched', pharmacy.id],
    );
  }
});

test('any doubt is put to the editor, with the likeliest candidates first', async () => {
  for (const [text, reason, ...likeliest] of [
    ['Deva', 'several_fit'],
    ['Pinar Ecz.', 'several_fit', pinar, yeniPinar],
    [`Pınar Eczanesi;;${where(1500)}`, 'several_fit', pinar, yeniPinar],
    [`Deva;;${where(23_000)}`, 'several_fit', farDeva, deva],
    [`Deva;555 01 01;${where(24_000)}`, 'too_far', deva, farDeva],
    [`Şifa;;${where(2100)}`, 'too_far', sifa],
    ['Şifa;555 01 01', 'phone_of_another', deva, sifa],
    ['Şifa Eczanesi - Dereköy', 'unsure_name', sifa],
    ['Şiffa', 'unknown_name', sifa],
    ['Gizli', 'unknown_name'],
    ['Şifa;;29.1;37.9', 'swapped_coordinates', sifa],
  ]) {
    const [row] = await rowsFor(text);
    assert.deepEqual(
      [
        text,
        row.reason,
        row.pharmacy_place_id,
        row.candidates.slice(0, likeliest.length).map(({ id }) => id),
      ],
      [text, reason, null, likeliest.map(({ id }) => id)],
    );
  }
});

test('two pharmacies of one name in the file are not both the town’s one', async () => {
  const rows = await rowsFor('Şifa;555 02 01', 'Şifa;555 02 02');
  assert.deepEqual(
    rows.map(row => row.reason),
    ['namesakes_in_file', 'namesakes_in_file'],
  );
  assert.notEqual(rows[0].choice_key, rows[1].choice_key);
});

test('a roster is mended, saved, and adds nothing the second time', async () => {
  const saved = await addShift(
    server,
    sifa,
    '2026-12-01 09:00',
    '2026-12-02 09:00',
  );
  const lines = [
    'Tarih;Eczane;Saat;Adres;Adres Tarifi',
    '1.12.2026;Şifa;;OVA CAD. 3;(PTT YANI)',
    '1.12.2026;Şifa;18:00-09:00',
    '2.12.2026;Deva;;Köy Yolu 1',
    '3.12.2026;DEVA ECZ.;;Köy Yolu 1',
    '4.12.2026;Deva;;Çarşı Sokak 2',
    "5.12.2026;Şifa;;;23:00'e kadar",
    "6.12.2026;Şifa;;;23:00'e kadar",
  ];
  const mend = ({ rows, saved_shifts }) => {
    const chosen = choosePharmacy(choosePharmacy(rows, 2, farDeva), 4, deva);
    return judgeRows(
      setShift(chosen, 5, rows[5]).with(1, { ...rows[1], skipped: true }),
      saved_shifts,
    );
  };

  const first = await preview(...lines);
  assert.deepEqual(statuses(first.rows), [
    'exists',
    'overlap',
    ...Array(5).fill('needs_choice'),
  ]);
  assert.deepEqual(first.rows[0].fill, { landmark: 'PTT Yanı' });
  assert.deepEqual([first.rows[1].line, first.rows[1].clash.id], [3, saved.id]);
  assert.equal(batchOf(first.rows), null);

  const { body } = await api.post('/duty-shifts/batch', batchOf(mend(first)));
  assert.deepEqual(
    body.items.map(shift => shift.pharmacy_place_id),
    [farDeva, farDeva, deva, sifa, sifa].map(({ id }) => id),
  );
  assert.equal(body.items[4].ends_at, '2026-12-06T20:00:00.000Z');
  assert.equal(body.filled, 3);

  assert.deepEqual(batchOf(mend(await preview(...lines))), {
    shifts: [],
    fills: [],
  });
});

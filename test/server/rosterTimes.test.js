import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { workbook } from '../support/files.js';
import { addPlaces } from '../support/factories/guide.js';
import { addAdmin } from '../support/factories/members.js';
import { asUpload, outline } from '../support/roster.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

const { api } = await addAdmin(server);
await addPlaces(
  server,
  'pharmacy',
  ['Şifa', 'Güneş', 'Pazar', '19 Mayıs'].map(name => ({
    name: `${name} Eczanesi`,
  })),
);

const preview = body => api.post('/duty-shifts/preview', body);
const outlines = async body => (await preview(body)).body.rows.map(outline);
const read = (...lines) => outlines({ text: lines.join('\n') });
const FIRST = 'matched | 11-01 09:00 | 11-02 09:00';
const EVENING = 'matched | 11-01 18:30 | 11-02 08:30';
const UNTIL_23 = 'time_in_note | 11-01 09:00 | 11-01 23:00';
const UNSURE = 'unsure_hours | 11-01 09:00 | 11-02 09:00';

async function expectEach(header, cases) {
  for (const [row, ...expected] of cases) {
    assert.deepEqual([row, ...(await read(header, row))], [row, ...expected]);
  }
}

test('dates are read as people write them', () =>
  expectEach('Eczane Adı;Nöbet Tarihi', [
    ...[
      '01.11.2026',
      '1/11/2026',
      '2026-11-01',
      '1 Kasım 2026 Pazar',
      '1 KASIM',
      '01.11.26',
      '01.11',
      '1-Kas-26',
      'Sunday, November 1, 2026',
      '2026-11-01 00:00:00',
    ].map(date => [`Şifa;${date}`, FIRST]),
    ['Şifa;8 Ağustos Cumartesi', 'matched | 08-08 09:00 | 08-09 09:00'],
    ['Şifa;2 Ocak', 'matched | 2027-01-02 09:00 | 2027-01-03 09:00'],
    [
      'Şifa;30.01.2026 18:30 / 31.01.2026 08:30',
      'matched | 01-30 18:30 | 01-31 08:30',
    ],
    ['Şifa;1 Kasım Pazartesi', 'wrong_weekday | 11-01 09:00 | 11-02 09:00'],
    ['Şifa;2-8 Kasım 2026', 'unsure_hours | 11-02 09:00 | 11-08 09:00'],
    ['Şifa;31.11.2026\nGüneş;', 'bad_date', 'bad_date'],
    ['Şifa;yarın', 'bad_date'],
    ['Şifa;', 'no_date'],
    [
      'Şifa;11/1/2026\nŞifa;11/13/2026',
      'month_first | 01-11 09:00 | 01-12 09:00',
      'bad_date',
    ],
  ]));

test('hours are read, and a time in a note is never passed over', () =>
  expectEach('Tarih;Eczane;Saat;Not', [
    ['1.11.2026;Şifa;18:30–08:30', EVENING],
    ['1.11.2026;Şifa;18.00-24:00', 'matched | 11-01 18:00 | 11-02 00:00'],
    ['1.11.2026;Şifa;24 saat;Zili çalın', FIRST],
    ['1.11.2026;Şifa;25:00-08:00', 'bad_time'],
    [
      '1.11.2026;Şifa;08:30-09:00',
      'unusual_length | 11-01 08:30 | 11-01 09:00',
    ],
    ['1.11.2026;Şifa;Gündüz', UNSURE],
    ["1.11.2026;Şifa;;23:00'e kadar", UNTIL_23],
    ['1.11.2026;Şifa (SAAT 23’E KADAR)', UNTIL_23],
    ['1.11.2026;Şifa;;;until 23.00', UNTIL_23],
    [
      '1.11.2026;Şifa;;18:00-23:00 arası',
      'time_in_note | 11-01 18:00 | 11-01 23:00',
    ],
    [
      "1.11.2026;Şifa;18:30-08:30;23:00'e kadar",
      'time_in_note | 11-01 18:30 | 11-02 08:30',
    ],
    ["1.11.2026;Şifa;18:30-08:30;00:00'dan sonra icapçı", EVENING],
  ]));

test('a start and an end may have columns of their own', async () => {
  await expectEach('Eczane,Başlangıç,Bitiş', [
    ['Şifa,2026-11-01 18:30:00,2026-11-02 08:30:00', EVENING],
    ['Şifa,2026-11-01T15:30:00Z,2026-11-02T08:30:00+03:00', EVENING],
    ['Şifa,1.11.2026 6:30 PM,8.3', EVENING],
    ['Şifa,1.11.2026 18:30,1.11.2026 08:30', 'ends_before_start | 11-01 18:30'],
  ]);
  await expectEach(
    'Başlangıç Tarihi;Başlangıç Saati;Bitiş Tarihi;Bitiş Saati;ADI',
    [['1.11.2026;18:30;2.11.2026;08:30;Şifa', EVENING]],
  );
});

test('a blank date continues the row above, and no second pharmacy is lost', async () => {
  await expectEach('Tarih;Eczane;Saat', [
    ['1.11.2026;Şifa;18:30-08:30\n;Güneş;', EVENING, EVENING],
    [
      '1.11.2026;Pazar;\n1.11.2026;Şifa;18:30-08:30\n;Güneş;',
      FIRST,
      EVENING,
      'unsure_hours | 11-01 18:30 | 11-02 08:30',
    ],
    ['1.11.2026;Şifa Eczanesi - Güneş Eczanesi', FIRST, FIRST],
  ]);
  await expectEach('KASIM NÖBETLERİ\nTarih\tGün\t1. Eczane\t2. Eczane', [
    ['1.11.2026\tPazar\tŞifa\tGüneş', FIRST, FIRST],
  ]);
  await expectEach('Tarih;Eczane;Tarih;Eczane', [
    [
      '1.11.2026;Şifa;16.11.2026;Güneş',
      FIRST,
      'matched | 11-16 09:00 | 11-17 09:00',
    ],
  ]);
});

test('pasted rows need no header', () =>
  expectEach('', [
    ['01.11.2026\tPazar\tŞifa\t18:30\t08:30', EVENING],
    ['Şifa,01.11.2026', FIRST],
    ['1 Kasım 2026 Pazar Pazar Eczanesi', FIRST],
    ['01.11.2026 19 Mayıs Eczanesi 18:30-08:30 0 (258) 555 01 13', EVENING],
    ["01.11.2026 - Şifa Ecz. (23:00'e kadar)", UNTIL_23],
    [
      "1 Kasım Pazar\nŞifa Eczanesi\nOva Cad. No:3\n23:00'e kadar\nGüneş Eczanesi",
      UNTIL_23,
      FIRST,
    ],
    ['01.11.2026\tŞifa\t18-23', UNSURE],
    [
      '01.11.2026\tŞifa\n02.11.202\tGüneş\nyarın\tPazar Ecz.',
      FIRST,
      'bad_date',
      'bad_date',
    ],
    [
      'Şifa Ecz.\n1.11.2026\nGüneş Ecz.',
      'no_date',
      'unsure_date | 11-01 09:00 | 11-02 09:00',
    ],
  ]));

test('a workbook’s date, time and merged cells are read', async () => {
  const clock = hours => ({ value: hours / 24, format: 'hh:mm', rowSpan: 2 });
  const day = { value: 46327, format: 'dd.mm.yyyy', rowSpan: 2 };
  const bytes = await workbook([
    ['Tarih', 'Eczane', 'Başlangıç', 'Bitiş'],
    [new Date('2026-11-01Z'), 'Pazar'],
    [day, 'Şifa', clock(18.5), clock(8.5)],
    [null, 'Güneş', null, null],
  ]);
  assert.deepEqual(await outlines(asUpload(bytes)), [FIRST, EVENING, EVENING]);
});

test('a roster that cannot be read is refused with a code for its field', async () => {
  for (const [body, status, fields] of [
    [
      { text: 'Tarih;Tel\n1.11.2026;5550112' },
      422,
      { text: 'missing_column:pharmacy' },
    ],
    [{ text: 'Eczane;Saat\nŞifa;18:00' }, 422, { text: 'missing_column:date' }],
    [
      { text: '1.11.2026;Şifa\n'.repeat(5001) },
      422,
      { text: 'too_many_rows:5000' },
    ],
    [{}, 422, { text: 'required' }],
    [new FormData(), 422, { file: 'required' }],
    [asUpload(Buffer.from('Gün;Eczane', 'latin1')), 422, { file: 'not_utf8' }],
    [
      asUpload(Buffer.alloc(3 * 1024 * 1024)),
      413,
      { file: 'file_too_large:2' },
    ],
  ]) {
    const reply = await preview(body);
    assert.deepEqual([reply.status, reply.body.error.fields], [status, fields]);
  }
});

import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { createWorkbook } from '../support/files.js';
import { addPlaces } from '../support/factories/guide.js';
import { addAdmin } from '../support/factories/members.js';
import { createUpload, summarizeRow } from '../support/roster.js';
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

const postPreview = body => api.post('/duty-shifts/preview', body);
const summarizePreview = async body =>
  (await postPreview(body)).body.rows.map(summarizeRow);

const ALL_DAY = 'matched | 11-01 09:00 | 11-02 09:00';
const EVENING = 'matched | 11-01 18:30 | 11-02 08:30';
const UNTIL_23 = 'time_in_note | 11-01 09:00 | 11-01 23:00';
const UNSURE = 'unsure_hours | 11-01 09:00 | 11-02 09:00';

/** Defines one test per case: `[text below the header, ...expected rows]`. */
function testEach(header, cases) {
  for (const [text, ...expected] of cases) {
    test(JSON.stringify(text), async () => {
      assert.deepEqual(
        await summarizePreview({ text: `${header}\n${text}` }),
        expected,
      );
    });
  }
}

describe('dates are read as people write them', () =>
  testEach('Eczane Adı;Nöbet Tarihi', [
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
      '46327',
    ].map(date => [`Şifa;${date}`, ALL_DAY]),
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

describe('hours and times in notes', () =>
  testEach('Tarih;Eczane;Saat;Not', [
    ['1.11.2026;Şifa;18:30–08:30', EVENING],
    ['1.11.2026;Şifa;18.00-24:00', 'matched | 11-01 18:00 | 11-02 00:00'],
    ['1.11.2026;Şifa;24 saat;Zili çalın', ALL_DAY],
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

describe('a start and an end may have columns of their own', () => {
  testEach('Eczane,Başlangıç,Bitiş', [
    ['Şifa,2026-11-01 18:30:00,2026-11-02 08:30:00', EVENING],
    ['Şifa,2026-11-01T15:30:00Z,2026-11-02T08:30:00+03:00', EVENING],
    ['Şifa,1.11.2026 6:30 PM,8.3', EVENING],
    ['Şifa,1.11.2026 18:30,1.11.2026 08:30', 'ends_before_start | 11-01 18:30'],
    ['Şifa,1.11.2026 18:30,2.11.2027 08:30', 'shift_too_long | 11-01 18:30'],
  ]);
  testEach('Başlangıç Tarihi;Başlangıç Saati;Bitiş Tarihi;Bitiş Saati;ADI', [
    ['1.11.2026;18:30;2.11.2026;08:30;Şifa', EVENING],
  ]);
});

describe('several pharmacies on one date', () => {
  testEach('Tarih;Eczane;Saat', [
    ['1.11.2026;Şifa;18:30-08:30\n;Güneş;', EVENING, EVENING],
    [
      '1.11.2026;Pazar;\n1.11.2026;Şifa;18:30-08:30\n;Güneş;',
      ALL_DAY,
      EVENING,
      'unsure_hours | 11-01 18:30 | 11-02 08:30',
    ],
    ['1.11.2026;Şifa Eczanesi - Güneş Eczanesi', ALL_DAY, ALL_DAY],
  ]);
  testEach('KASIM NÖBETLERİ\nTarih\tGün\t1. Eczane\t2. Eczane', [
    ['1.11.2026\tPazar\tŞifa\tGüneş', ALL_DAY, ALL_DAY],
  ]);
  testEach('Tarih;Eczane;Tarih;Eczane', [
    [
      '1.11.2026;Şifa;16.11.2026;Güneş',
      ALL_DAY,
      'matched | 11-16 09:00 | 11-17 09:00',
    ],
  ]);
});

describe('pasted rows need no header', () =>
  testEach('', [
    ['01.11.2026\tPazar\tŞifa\t18:30\t08:30', EVENING],
    ['Şifa,01.11.2026', ALL_DAY],
    ['1 Kasım 2026 Pazar Pazar Eczanesi', ALL_DAY],
    ['01.11.2026 19 Mayıs Eczanesi 18:30-08:30 0 (258) 555 01 13', EVENING],
    ["01.11.2026 - Şifa Ecz. (23:00'e kadar)", UNTIL_23],
    [
      "1 Kasım Pazar\nŞifa Eczanesi\nOva Cad. No:3\n23:00'e kadar\nGüneş Eczanesi",
      UNTIL_23,
      ALL_DAY,
    ],
    ['01.11.2026\tŞifa\t18-23', UNSURE],
    [
      '01.11.2026\tŞifa\n02.11.202\tGüneş\nyarın\tPazar Ecz.',
      ALL_DAY,
      'bad_date',
      'bad_date',
    ],
    [
      'Şifa Ecz.\n1.11.2026\nGüneş Ecz.',
      'no_date',
      'unsure_date | 11-01 09:00 | 11-02 09:00',
    ],
  ]));

describe('chat formatting is ignored', () =>
  testEach('', [
    ['[15.10.2026 14:32] Ecz. Ayşe Kaya: 1 Kasım Şifa Eczanesi', ALL_DAY],
    ['[14:32, 15.10.2026] +90 532 555 01 12: 1 Kasım Şifa', ALL_DAY],
    ['15.10.2026 14:32 - Ayşe: 1 Kasım Şifa', ALL_DAY],
    ['[15/10 14:32] Güneş Eczanesi: Kasım nöbetleri\n1 Kasım Şifa', ALL_DAY],
    ['*NÖBET LİSTESİ* 💊\n📅 1 Kasım ➡️ _Şifa_\nHayırlı nöbetler 🙏', ALL_DAY],
    ['```\nTarih,Eczane\n1.11.2026,Şifa\n```', ALL_DAY],
  ]));

describe('sentences and web page labels are not names', () =>
  testEach('', [
    ['1 Kasım Pazar günü nöbetçi eczane: Şifa Eczanesi', ALL_DAY],
    ["1 Kasım'da Şifa Eczanesi nöbetçidir.", ALL_DAY],
    [
      '1.11.2026 Nöbetçi Eczaneler\nŞifa Eczanesi\nTel: 555 01 12\nYol Tarifi Al',
      ALL_DAY,
    ],
    [
      'Şifa Eczanesi\n01.11.2026 18:30 / 02.11.2026 08:30 arası nöbetçidir',
      EVENING,
    ],
  ]));

describe('a shift that mentions the roster is not a footnote', () => {
  const UNKNOWN = 'unknown_name | 11-01 09:00 | 11-02 09:00';
  testEach('', [
    ['1 Kasım Şifa\nGüneş listeye eklendi', ALL_DAY, UNKNOWN],
    [
      'Tarih;Eczane;Not\n1.11.2026;Şifa\n;Günş;listeye eklendi',
      ALL_DAY,
      UNKNOWN,
    ],
  ]);
});

describe('a short date is completed', () =>
  testEach('', [
    ['01.11 Şifa', ALL_DAY],
    ['1/11 Pazar Şifa Ecz.', ALL_DAY],
    ['Pazar 01.11 Şifa', ALL_DAY],
    ['KASIM 2026\n1- Şifa\n19 Mayıs Eczanesi', ALL_DAY, ALL_DAY],
    ['2026 KASIM AYI NÖBET LİSTESİ\nGün;Eczane\n1;Şifa', ALL_DAY],
    [
      'Ekim nöbetleri\n31 Şifa\nKasım nöbetleri\n1 Güneş',
      'matched | 10-31 09:00 | 11-01 09:00',
      ALL_DAY,
    ],
  ]));

describe('a list of dates gives one shift per date', () => {
  const EIGHTH = 'matched | 11-08 09:00 | 11-09 09:00';
  testEach('', [
    ['1, 8 Kasım Şifa', ALL_DAY, EIGHTH],
    [
      'Şifa: 1-8-15 Kasım',
      ALL_DAY,
      EIGHTH,
      'matched | 11-15 09:00 | 11-16 09:00',
    ],
    ['Eczane;Nöbet Tarihleri\nŞifa;01.11.2026, 08.11.2026', ALL_DAY, EIGHTH],
  ]);
});

describe('consecutive date ranges leave no day uncovered', () => {
  const WEEKS = [
    'unsure_hours | 11-02 09:00 | 11-09 09:00',
    'unsure_hours | 11-09 09:00 | 11-16 09:00',
  ];
  testEach('', [
    ['2-8 Kasım Şifa\n9-15 Kasım Güneş', ...WEEKS],
    ['2-9 Kasım Şifa\n9-16 Kasım Güneş', ...WEEKS],
  ]);
});

describe('two adjacent dates may mean one shift or two', () =>
  testEach('', [['1-2 Kasım Şifa', UNSURE]]));

describe('hours in a title or footnote need confirmation', () => {
  const PROPOSED = 'time_in_caption | 11-01 18:30 | 11-02 08:30';
  testEach('', [
    ['KASIM NÖBETLERİ (18:30 - 08:30)\nTarih;Eczane\n1.11.2026;Şifa', PROPOSED],
    ["1 Kasım Şifa\nNot: Nöbetler 18:30'da başlar, 08:30'da biter.", PROPOSED],
    ['Nöbet saatleri 19:00 - 07:00\n1 Kasım Şifa 18:30-08:30', EVENING],
    ['Yazdırma: 15.10.2026 14:32\nTarih;Eczane\n1.11.2026;Şifa', ALL_DAY],
  ]);
});

test('a workbook’s date, time and merged cells are read', async () => {
  const createTimeCell = hours => ({
    value: hours / 24,
    format: 'hh:mm',
    rowSpan: 2,
  });
  const day = { value: 46327, format: 'dd.mm.yyyy', rowSpan: 2 };
  const bytes = await createWorkbook([
    ['Tarih', 'Eczane', 'Başlangıç', 'Bitiş'],
    [new Date('2026-11-01Z'), 'Pazar'],
    [day, 'Şifa', createTimeCell(18.5), createTimeCell(8.5)],
    [null, 'Güneş', null, null],
  ]);
  assert.deepEqual(await summarizePreview(createUpload(bytes)), [
    ALL_DAY,
    EVENING,
    EVENING,
  ]);
});

describe('an unreadable roster is rejected', () => {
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
    [
      createUpload(Buffer.from('Gün;Eczane', 'latin1')),
      422,
      { file: 'not_utf8' },
    ],
    [
      createUpload(Buffer.alloc(3 * 1024 * 1024)),
      413,
      { file: 'file_too_large:2' },
    ],
  ]) {
    test(`with ${JSON.stringify(fields)}`, async () => {
      const response = await postPreview(body);
      assert.equal(response.status, status);
      assert.deepEqual(response.body.error.fields, fields);
    });
  }
});

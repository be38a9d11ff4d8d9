import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readPlaces } from '../../server/features/places/import/read.js';
import { area, createArea } from '../support/area.js';
import { editSheetXml, createWorkbook } from '../support/files.js';

const LIMITS = { megabytes: 1, rows: 100 };
const readContents = (contents, testArea = area) =>
  readPlaces(Buffer.from(contents), testArea, LIMITS);
const getErrorCode = contents =>
  readContents(contents).then(
    () => null,
    error => error.fieldCode,
  );

const ISIK = { name: 'Işık Eczanesi', lat: 37.91, lng: 29.12 };
const ROWS = [
  ['Adı', 'Enlem', 'Boylam'],
  ['IŞIK ECZANESİ', 37.91, 29.12],
];

test('a table gives the same places however it was saved', async () => {
  for (const contents of [
    'name,lat,lng\nIŞIK ECZANESİ,37.91,29.12',
    '\ufeffADI;ENLEM;BOYLAM\r\n\r\n;;\r\nIŞIK ECZANESİ;37,91;29,12\r\n',
    'Eczaneler, 2026\n\nSıra No\tİlçe Adı\tEczane Adı\tBoylam (X)\tEnlem (Y)\n1\tMerkez\tIŞIK ECZANESİ\t29,12\t37,91',
    'sep=;\rEczacı Adı;Eczane;X;Y;Tel\rAli Can; IŞIK\u00a0 ECZANESİ\u200b;29.12;37.91;-',
    '"Place Name", "Koordinat"\n"Işık Eczanesi", "37.91, 29.12"'.normalize(
      'NFD',
    ),
    'ad;enlem;boylam\nad;enlem;boylam\nIşık Eczanesi;37.91° K;29.12° D',
    await createWorkbook([['Eczaneler'], [], ...ROWS]),
  ]) {
    const { places, refused } = await readContents(contents);
    assert.deepEqual(
      places.map(({ name, lat, lng }) => ({ name, lat, lng })),
      [ISIK],
    );
    assert.deepEqual(refused, []);
  }
});

test('only the first sheet is read and named', async () => {
  const { places, sheet } = await readContents(
    await createWorkbook(ROWS, Array(300).fill(ROWS[1])),
  );
  assert.deepEqual([places, sheet], [[ISIK], 'Sayfa1']);
});

test('the only sheet of a workbook is not named', async () => {
  assert.equal((await readContents(await createWorkbook(ROWS))).sheet, null);
});

test('each refused row has its line and its cause', async () => {
  const { places, refused } = await readContents(
    [
      'ad,enlem,boylam,açıklama',
      'Han,37°54\'36"N,29°06\'00"E,"Two',
      'lines"',
      '',
      'A,29.1,37.9',
      'B,0,0',
      'C,41.0,28.9',
      'D,,',
      'E,37.912.345,29.1',
      'F,37,29,29,10',
      ',37.9,29.1',
    ].join('\r\n'),
  );
  assert.deepEqual(places, [
    { name: 'Han', description: 'Two\nlines', lat: 37.91, lng: 29.1 },
  ]);
  assert.deepEqual(
    refused.map(({ line, problem }) => `${line} ${problem}`),
    [
      '5 swapped_coordinates',
      '6 zero_coordinates',
      '7 outside_area',
      '8 no_coordinates',
      '9 bad_coordinates',
      '10 extra_cells',
      '11 required',
    ],
  );
});

test('swapped coordinates are detected when their values are similar', async () => {
  const { refused } = await readContents(
    'ad,enlem,boylam\nA,37.38,36.5',
    createArea({ AREA_CENTER: '36.5,37.38' }),
  );
  assert.equal(refused[0].problem, 'swapped_coordinates');
});

test('a file that cannot be read is refused with its cause', async () => {
  const header = 'ad;enlem;boylam\n';
  for (const [contents, code] of [
    [Buffer.from(`${header}Çöl;37.9;29.1`, 'latin1'), 'not_utf8'],
    [Buffer.from(`\ufeff${header}`, 'utf16le'), 'not_utf8'],
    ['ad;enlem\nA;37.9', 'missing_column:longitude'],
    ['Liste\nilçe adı,enlem,boylam\nA,37.9,29.1', 'missing_column:name'],
    [`${header}A;37.9;29.1\n"B;37.9;29.1\nC;37.9;29.1`, 'open_quote:3'],
    ['', 'no_rows'],
    [header, 'no_rows'],
    [header + 'A;37.9;29.1\n'.repeat(100), null],
    [header + 'A;37.9;29.1\n'.repeat(101), 'too_many_rows:100'],
    [header + 'A;37.9;29.1\n'.repeat(5000), 'too_many_rows:100'],
    [Buffer.alloc(1024 * 1024 + 1), 'file_too_large:1'],
    [(await createWorkbook(ROWS)).subarray(0, 900), 'bad_workbook'],
    ['{"type": "FeatureCollection", "features": [', 'bad_json:GeoJSON'],
  ]) {
    assert.equal(await getErrorCode(contents), code);
  }
});

test('a workbook is refused before it can fill the memory', async () => {
  const bytes = await createWorkbook(ROWS);
  const appendXml = xml =>
    editSheetXml(bytes, sheet =>
      sheet.replace('</sheetData>', `${xml}</sheetData>`),
    );
  for (const [xml, code] of [
    [' '.repeat(9 * 1024 * 1024), 'workbook_too_large:8'],
    ['<row r="3"><c r="XFD3"><v>1</v></c></row>', 'far_cell:XFD3'],
    [
      '<row r="1048576"><c r="A1048576"><v>1</v></c></row>',
      'far_cell:A1048576',
    ],
    ['<row r="1e9"><c r="A1e9"><v>1</v></c></row>', 'bad_workbook'],
    ['<row r="1048576"><c r="XFD1048576" s="0"/></row>', null],
  ]) {
    assert.equal(await getErrorCode(appendXml(xml)), code);
  }
});

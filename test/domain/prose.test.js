import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { extractPlainText } from '@civar/domain/articles';
import { parseMarkdown } from '@civar/domain/markdown/parser';
import { joinSpans } from '@civar/domain/markdown/spans';
import { assertProperty } from '../support/property.js';

const LONG_LINE = 'Hamamın külhanı her sabah dörtte yakılır. '.repeat(3).trim();

/** Maps a paragraph to its text and a list to `{[marker]: item texts}`. */
const describeBlock = block =>
  block.type === 'list'
    ? { [block.marker]: block.items.flat().map(describeBlock) }
    : joinSpans(block.spans);

const describeBody = source => parseMarkdown(source).map(describeBlock);

for (const [name, paragraphs] of Object.entries({
  'a single ordinal': ['19. yüzyılda yandı.'],
  'unrelated ordinals': ['15. yüzyılda yapıldı.', '19. yüzyılda yandı.'],
  'consecutive centuries': ['19. yüzyılda yandı.', '20. yüzyılda onarıldı.'],
  'repeated ordinals': ['1. Murat yaptırdı.', '1. Bayezid onardı.'],
  'chained ordinals': ['2. 3. ve 4. sınıflar tatil.'],
  'multiplication signs': ['Odalar 3*4 ve 5*6 metre.'],
  'masked names': ['Ah**t Y**maz ile A*** K*** ifade verdi.'],
  'footnote marks': ['Fiyat(*) ve süre(*) değişebilir.', '* KDV dahil'],
  'a plus sign': ['+ 5 derece bekleniyor.'],
  'account names': ['@_ilica_ ve @ilica_belediye_ duyurdu.'],
})) {
  test(`prose with ${name} is unchanged`, () => {
    assert.deepEqual(describeBody(paragraphs.join('\n\n')), paragraphs);
  });
}

for (const [name, source, expected] of [
  [
    'each long line is a paragraph',
    `${LONG_LINE}\nKısa.\n${LONG_LINE}`,
    [LONG_LINE, 'Kısa.', LONG_LINE],
  ],
  [
    'adjacent short lines share a paragraph',
    `${LONG_LINE}\nSu akar\nYolunu bulur`,
    [LONG_LINE, 'Su akar\nYolunu bulur'],
  ],
  [
    'an indent starts a paragraph',
    '\tBir.\n\tİki.\n\u00a0\u00a0Üç.',
    ['Bir.', 'İki.', 'Üç.'],
  ],
  [
    'a line with a no-break space is blank',
    'Bir.\n\u00a0\nİki.',
    ['Bir.', 'İki.'],
  ],
  [
    'dialogue keeps its dashes',
    '- Nereye?\n- Çarşıya.',
    [{ dash: ['Nereye?', 'Çarşıya.'] }],
  ],
  [
    'narration after dialogue is a paragraph',
    '- Çarşıya.\nSonra yürüdü.',
    [{ dash: ['Çarşıya.'] }, 'Sonra yürüdü.'],
  ],
  [
    'pasted bullets form a list',
    '•\tElma\n\uf0b7\tArmut',
    [{ bullet: ['Elma', 'Armut'] }],
  ],
  [
    'asterisk items form a list',
    '* Elma\n* Armut',
    [{ bullet: ['Elma', 'Armut'] }],
  ],
  [
    'an indented line continues its list item',
    '* Elma\n  yeşil\n* Armut',
    [{ bullet: ['Elma\nyeşil', 'Armut'] }],
  ],
]) {
  test(name, () => {
    assert.deepEqual(describeBody(source), expected);
  });
}

test('emphasis can close before a suffix', () => {
  assert.deepEqual(parseMarkdown('*peştemal*ler')[0].spans, [
    { text: 'peştemal', italic: true },
    { text: 'ler' },
  ]);
});

test('plain prose keeps every visible character', () => {
  const sentence = fc.constantFrom(
    LONG_LINE,
    '19. yüzyılda yandı.',
    '20. yüzyılda onarıldı.',
    '— Nereye?',
    '-Çarşıya.',
    'Oda 3*4 metre.',
    'Otel 5* oldu.',
    'Ah**t Y*** geldi.',
    '#Ilıca',
  );
  const separator = fc.constantFrom(' ', '\n', '\r\n', '\n\n', '\n\t');
  const removeSpaces = text => text.replace(/\s/g, '');
  assertProperty(fc.array(fc.tuple(sentence, separator)), parts => {
    const source = parts.flat().join('');
    assert.equal(removeSpaces(extractPlainText(source)), removeSpaces(source));
  });
});

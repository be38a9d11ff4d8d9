import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { appendClockSuffix } from '@civar/domain/i18n/clockSuffix';
import {
  compareNames,
  foldText,
  recaseUpperCase,
  matchesQuery,
} from '@civar/domain/text';
import { assertProperty } from '../support/property.js';

test('matching ignores case, diacritics, punctuation and word order', () => {
  for (const [name, ...queries] of [
    ['Kaplıca Otel', 'kaplica', 'KAPLICA', 'KAPLİCA', 'plica', 'otel kaplica'],
    ['Şifa', 'sifa', 'S\u0327ifa'],
    ['Kâşık', 'kasik'],
    ['Usta’nın Yeri', "usta'nin", 'ustanin'],
  ]) {
    queries.forEach(query => assert.ok(matchesQuery(name, query), query));
  }
});

test('wildcard characters are matched literally', () => {
  for (const query of ['%%', '__', '\\', '.*']) {
    assert.equal(matchesQuery('Kaplıca Otel', query), false);
  }
});

test('Turkish text folds to the same ASCII string in either case', () => {
  const letterArbitrary = fc.constantFrom(
    ...'abcçdefgğhıijklmnoöprsştuüvyzâîû ',
  );
  assertProperty(fc.string({ unit: letterArbitrary }), text => {
    assert.equal(foldText(text.toLocaleUpperCase('tr')), foldText(text));
    assert.equal(foldText(text.toUpperCase()), foldText(text));
    assert.match(foldText(text), /^[a-z ]*$/);
  });
});

test('A–Z follows the Turkish alphabet', () => {
  assert.deepEqual(
    ['Zafer', 'Çınar', 'İnci', 'Irmak', 'Cem'].sort(compareNames),
    ['Cem', 'Çınar', 'Irmak', 'İnci', 'Zafer'],
  );
});

test('an uppercase name is converted to Turkish title case', () => {
  for (const [input, expected] of [
    ['IŞIK ECZANESİ', 'Işık Eczanesi'],
    ['USTA’NIN YERİ', 'Usta’nın Yeri'],
    ['PTT TAKSİ DURAĞI', 'PTT Taksi Durağı'],
    ['DR. ALİ VE OĞLU', 'Dr. Ali ve Oğlu'],
    ['MEKAN-I ŞİFA', 'Mekan-ı Şifa'],
    ['II. MURAT TÜRBESİ', 'II. Murat Türbesi'],
    ['OVA CAD. NO:4/AB', 'Ova Cad. No:4/AB'],
    ['McKinley CAFE', 'McKinley CAFE'],
  ]) {
    assert.equal(recaseUpperCase(input), expected);
  }
});

test('a time takes the suffix of its last spoken number', () => {
  for (const [time, relation, suffix] of [
    ['09:00', 'to', 'a'],
    ['18:00', 'to', 'e'],
    ['20:00', 'to', 'ye'],
    ['16:00', 'to', 'ya'],
    ['18:30', 'from', 'dan'],
    ['08:45', 'at', 'te'],
    ['00:00', 'at', 'da'],
    ['21:40', 'from', 'tan'],
  ]) {
    assert.equal(appendClockSuffix(time, relation), `${time}’${suffix}`);
  }
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildDirectionsLinks,
  normalizeWebsite,
  buildPhoneLink,
} from '@civar/domain/links';
import { formatPhone, normalizePhone } from '@civar/domain/phone';

test('one number, however it is written, dials the same', () => {
  for (const written of [
    '0 (258) 555-01-12',
    '2585550112',
    '00 90 258 5550112',
    '555 01 12',
    '+90 (258) 555 01 12',
    '(0258) - 555 01 12',
    '0258/555 01 12',
    '258 5550 112',
    'Tel: 0258.555.01.12 (dahili 4)',
  ]) {
    assert.equal(
      buildPhoneLink(normalizePhone(written, '258')),
      'tel:+902585550112',
      written,
    );
  }
});

test('of two numbers in one cell, the first is taken', () => {
  for (const between of ['; ', ' - ', ' / ', ',', ' ', '-', '\n']) {
    for (const first of ['0258 555 01 12', '555 01 12']) {
      assert.equal(
        normalizePhone(`${first}${between}0532 555 01 13`, '258'),
        '+902585550112',
      );
    }
  }
});

test('call centres and services get no area code', () => {
  assert.equal(normalizePhone('444 0 123', '258'), '4440123');
  assert.equal(normalizePhone('0 444 0 123', '258'), '4440123');
  assert.equal(normalizePhone('112', '258'), '112');
});

test('what is no number is refused', () => {
  for (const written of ['', 'yok', '0258 555', '555 01 12', '025855501123']) {
    assert.equal(normalizePhone(written), null, written);
  }
});

test('numbers show as they are written in Turkey', () => {
  assert.equal(formatPhone('+902585550112'), '0258 555 01 12');
  assert.equal(formatPhone('4440123'), '444 0 123');
  assert.equal(formatPhone('+4930901820'), '+49 30 901820');
});

test('a website gets its scheme, and no other scheme passes', () => {
  assert.equal(
    normalizeWebsite('ornekotel.example'),
    'https://ornekotel.example',
  );
  assert.equal(
    normalizeWebsite(' HTTP://şifa.example/a?b=1 '),
    'http://şifa.example/a?b=1',
  );
  for (const text of [
    'javascript:alert(1)',
    'yok',
    'a@b.example',
    '<script>',
  ]) {
    assert.equal(normalizeWebsite(text), null);
  }
});

test('directions carry the mode and keep the decimal point', () => {
  const place = { name: 'Şifa (Merkez)', lat: 37.9, lng: 29.125 };
  assert.deepEqual(buildDirectionsLinks(place, 'walking', 'ios'), [
    'https://maps.apple.com/?daddr=37.900000,29.125000&dirflg=w',
  ]);
  assert.deepEqual(buildDirectionsLinks(place, 'driving', 'android'), [
    'google.navigation:q=37.900000,29.125000&mode=d',
    'geo:0,0?q=37.900000,29.125000(%C5%9Eifa%20Merkez)',
    'https://www.google.com/maps/dir/?api=1&destination=37.900000,29.125000&travelmode=driving',
  ]);
});

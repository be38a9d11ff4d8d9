import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildDirectionsLinks,
  normalizeWebsite,
  buildPhoneLink,
} from '@civar/domain/links';
import { formatPhone, normalizePhone } from '@civar/domain/phone';

test('every format of a number gives the same tel: link', () => {
  for (const input of [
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
      buildPhoneLink(normalizePhone(input, '258')),
      'tel:+902585550112',
      input,
    );
  }
});

test('the first of two numbers is used', () => {
  for (const separator of ['; ', ' - ', ' / ', ',', ' ', '-', '\n']) {
    for (const first of ['0258 555 01 12', '555 01 12']) {
      assert.equal(
        normalizePhone(`${first}${separator}0532 555 01 13`, '258'),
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

test('an invalid number normalizes to null', () => {
  for (const input of ['', 'yok', '0258 555', '555 01 12', '025855501123']) {
    assert.equal(normalizePhone(input), null, input);
  }
});

test('only Turkish numbers use the national format', () => {
  assert.equal(formatPhone('+902585550112'), '0258 555 01 12');
  assert.equal(formatPhone('4440123'), '444 0 123');
  assert.equal(formatPhone('+4930901820'), '+49 30 901820');
});

test('a website without a scheme defaults to https', () => {
  assert.equal(
    normalizeWebsite('ornekotel.example'),
    'https://ornekotel.example',
  );
});

test('an explicit http scheme is preserved', () => {
  assert.equal(
    normalizeWebsite(' HTTP://şifa.example/a?b=1 '),
    'http://şifa.example/a?b=1',
  );
});

test('text that is not a web URL normalizes to null', () => {
  for (const text of [
    'javascript:alert(1)',
    'yok',
    'a@b.example',
    '<script>',
  ]) {
    assert.equal(normalizeWebsite(text), null);
  }
});

const PLACE = { name: 'Şifa (Merkez)', lat: 37.9, lng: 29.125 };

test('iOS directions link to Apple Maps with the travel mode', () => {
  assert.deepEqual(buildDirectionsLinks(PLACE, 'walking', 'ios'), [
    'https://maps.apple.com/?daddr=37.900000,29.125000&dirflg=w',
  ]);
});

test('Android directions fall back from navigation to geo: and the web', () => {
  assert.deepEqual(buildDirectionsLinks(PLACE, 'driving', 'android'), [
    'google.navigation:q=37.900000,29.125000&mode=d',
    'geo:0,0?q=37.900000,29.125000(%C5%9Eifa%20Merkez)',
    'https://www.google.com/maps/dir/?api=1&destination=37.900000,29.125000&travelmode=driving',
  ]);
});

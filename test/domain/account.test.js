import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { email, signUpSchema } from '@civar/domain/schemas/account';
import { validate } from '@civar/domain/schemas/validate';
import { assertProperty } from '../support/property.js';

const getSignUpErrors = fields =>
  validate(signUpSchema, {
    display_name: 'Deniz',
    email: 'deniz@example.com',
    password: '12345678',
    ...fields,
  }).fields;

test('an address is the same after English or Turkish case changes', () => {
  assertProperty(fc.emailAddress(), address => {
    const variants = [
      ` ${address.toUpperCase()} `,
      address.toLocaleUpperCase('tr'),
      address.toUpperCase().toLocaleLowerCase('tr'),
    ];
    return variants.every(input => validate(email, input).value === address);
  });
});

test('malformed addresses and address lists are rejected', () => {
  const inputs = [
    'deniz',
    'deniz@example',
    'de..niz@example.com',
    'deniz.@example.com',
    'a@example.com,b@example.com',
    'a@example.com\nBcc: b@example.com',
  ];
  assert.deepEqual(
    inputs.filter(input => validate(email, input).value),
    [],
  );
});

test('a password has 8 to 128 characters', () => {
  assert.deepEqual(
    [7, 8, 128, 129].map(
      length => getSignUpErrors({ password: 'x'.repeat(length) })?.password,
    ),
    ['too_short:8', undefined, undefined, 'too_long:128'],
  );
});

test('a single emoji is too short for a display name', () => {
  assert.deepEqual(getSignUpErrors({ display_name: '🙂' }), {
    display_name: 'too_short:2',
  });
});

test('invisible characters do not count towards a display name', () => {
  const names = ['\u200b\u200b', '\u3164 \u3164', 'A\u2800', 'Su'];
  assert.deepEqual(
    names.filter(display_name => !getSignUpErrors({ display_name })),
    ['Su'],
  );
});

import { normalizePhoneNumber } from '@safety/core/accounts/phone-numbers';
import { PERSON_FIELDS } from '@safety/server/imports/people/fields';
import { readPerson } from '@safety/server/imports/people/read-person';
import { mapValues } from 'es-toolkit';
import { expect, test } from 'vitest';

const readRow = (values) =>
  readPerson({ ...mapValues(PERSON_FIELDS, () => ''), email: 'zoe@example.org', ...values }, []);

test.each(['FAUX', 'Inactif', 'Inactivo', 'Resigned', 'On leave', '0'])(
  'the status %s is not active',
  (status) => {
    expect(() => readRow({ status })).toThrow(`it says "${status}"`);
  },
);

test.each(['Active', 'VRAI', 'actif', 'Sí', 'نشط', '1.0', ''])('the status "%s" is active', (status) => {
  expect(readRow({ status })).toMatchObject({ email: 'zoe@example.org' });
});

test('an unknown word under "blocked" is not active', () => {
  expect(() => readRow({ blocked: 'Since May' })).toThrow('does not show this account as active');
});

test.each([
  ['(+254) 711 000111', '+254711000111'],
  ['\u202A+254 711 000111\u202C', '+254711000111'],
  ['254711000111.0', '+254711000111'],
  ["'+254 711\u2011000\u2011111", '+254711000111'],
  ['+254 711 000111 / +254 733 000222', '+254711000111'],
  ['+49 30/12345678', '+493012345678'],
  ['2.547E+11', null],
])('the phone cell %j is %s', (phone, expectedNumber) => {
  expect(normalizePhoneNumber(readRow({ phone }).phoneText)).toBe(expectedNumber);
});

test('a row needs an email address or a phone number', () => {
  expect(() => readRow({ email: '', displayName: 'Zoë' })).toThrow(
    'neither an email address nor a phone number',
  );
});

import {
  findPhoneCountry,
  isSamePhoneNumber,
  normalizePhoneNumber,
} from '@safety/core/accounts/phone-numbers';
import { expect, test } from 'vitest';

test.each([
  ['(+254) 700 000001', null, '+254700000001'],
  ['\u202a+254 700 000002\u202c', null, '+254700000002'],
  ['+33\u00a06\u00a000\u202f00\u00a000 03', null, '+33600000003'],
  ['254700000004.0', null, '+254700000004'],
  ['+254 700-000.006', null, '+254700000006'],
  ['+1 555\u20110100\u2011008', null, '+15550100008'],
  ['+44 (0) 7700 900123', null, '+447700900123'],
  ['00254700000001', null, '+254700000001'],
  ['+٩٦٢٧٩٠٠٠٠٠٠١', null, '+962790000001'],
  ['+52 1 55 1234 5678', null, '+525512345678'],
  ['0700 000001', 'KE', '+254700000001'],
  ['254700000001', 'KE', '+254700000001'],
  ['254700000001', 'FR', '+254700000001'],
  ['+33600000003', 'KE', '+33600000003'],
])('%s in country %s is %s', (text, country, expected) => {
  expect(normalizePhoneNumber(text, country)).toBe(expected);
});

test.each([
  '2.547E+11',
  '0700 000001',
  '2025550123',
  '+254 700',
  'call reception',
  '+254 700 000007 / +254 733 000007',
  '',
])('"%s" is not one readable number', (text) => expect(normalizePhoneNumber(text)).toBeNull());

test.each([
  ['+525512345678', '+5215512345678'],
  ['+525512345678', '5215512345678'],
  ['+541123456789', '+5491123456789'],
  ['+5511987654321', '+551187654321'],
  ['+254700000001', '0700 000001'],
  ['+254700000001', '254700000001'],
  ['+447700900123', '447700900123'],
  ['+4520123456', '4520123456'],
  ['0700 000001', '254700000001'],
  ['0700 000001', '0700000001'],
])('%s and %s are the same number', (first, second) => {
  expect([isSamePhoneNumber(first, second), isSamePhoneNumber(second, first)]).toEqual([true, true]);
});

test.each([
  ['+254700000001', '+256700000001'],
  ['+254700000001', '+254711000001'],
  ['+254700000001', '000001'],
  ['+254700000001', 'SAFARICOM'],
])('%s and %s are different numbers', (first, second) => {
  expect(isSamePhoneNumber(first, second)).toBe(false);
});

test("a team's country overrides the organization's", () => {
  expect(findPhoneCountry([{ phoneCountry: null }, { phoneCountry: 'UG' }], { phoneCountry: 'KE' })).toBe(
    'UG',
  );
});

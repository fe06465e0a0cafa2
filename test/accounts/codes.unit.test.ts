import { formatSetupKey } from '@safety/core/accounts/second-factor';
import {
  createRecoveryCodes,
  findTotpStep,
  formatTotpUri,
  hashRecoveryCode,
} from '@safety/server/accounts/second-factor/codes';
import { expect, test } from 'vitest';

/** RFC 6238, appendix B: this secret gives 07081804 at this time, of which a 6-digit code is the end. */
const SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';
const TIME = 1_111_111_109_000;
const STEP = 0x23523ec;

test.each([
  [-60, null],
  [-30, STEP],
  [0, STEP],
  [30, STEP],
  [60, null],
])('at %i s from its time, a code belongs to step %s', (offsetSeconds, expected) => {
  expect(findTotpStep(SECRET, '081804', TIME + offsetSeconds * 1000)).toBe(expected);
});

test('a code may be typed with a space', () => {
  expect(findTotpStep(SECRET, '081 804', TIME)).toBe(STEP);
});

test.each(['081805', '81804', '0818040', 'éééééé'])('"%s" is no code', (code) => {
  expect(findTotpStep(SECRET, code, TIME)).toBeNull();
});

test('a recovery code may be typed in lower case and without hyphens', () => {
  const [code] = createRecoveryCodes();
  expect(hashRecoveryCode(code.toLowerCase().replaceAll('-', ''))).toBe(hashRecoveryCode(code));
});

test('a letter of a recovery code may be misread as a digit', () => {
  expect(hashRecoveryCode('0182')).toBe(hashRecoveryCode('OIB2'));
});

test('the setup key is the secret in groups of four', () => {
  expect(formatSetupKey(formatTotpUri(SECRET, 'wes@relief.example'))).toBe(
    'GEZD GNBV GY3T QOJQ GEZD GNBV GY3T QOJQ',
  );
});

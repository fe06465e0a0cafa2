import { TOTP_LENGTH } from '@safety/core/accounts/second-factor';
import { range } from 'es-toolkit';
import { Secret, TOTP } from 'otpauth';
import { hashSecret } from '../../hash-secret';

const RECOVERY_CODE_COUNT = 8;
/** 120 bits, which need neither a slow hash nor a limit on attempts. */
const RECOVERY_CODE_BYTES = 15;
/** Steps of 30 s on either side, because a phone without a network lets its clock drift. */
const ACCEPTED_DRIFT_STEPS = 1;

const normalizeCode = (code: string): string => code.replace(/[\s-]/g, '').toUpperCase();

/** In Base32. */
export function createTotpSecret(): string {
  return new Secret().base32;
}

export function formatTotpUri(secret: string, email: string): string {
  return new TOTP({ issuer: 'Workforce Safety', label: email, secret }).toString();
}

/** The RFC 6238 time step that `code` belongs to, or null if it is not valid at `time`. */
export function findTotpStep(secret: string, code: string, time: number): number | null {
  const totp = new TOTP({ secret });
  const token = normalizeCode(code);
  // The library throws for a token whose length in bytes differs from its length in characters.
  if (!/^\d+$/.test(token)) return null;
  const drift = totp.validate({ token, timestamp: time, window: ACCEPTED_DRIFT_STEPS });
  return drift === null ? null : totp.counter({ timestamp: time }) + drift;
}

export function createRecoveryCodes(): string[] {
  return range(RECOVERY_CODE_COUNT).map(() =>
    new Secret({ size: RECOVERY_CODE_BYTES }).base32.replace(/.{4}(?=.)/g, '$&-'),
  );
}

export function isRecoveryCode(code: string): boolean {
  return normalizeCode(code).length > 2 * TOTP_LENGTH;
}

/** Hashed and not sealed, so that recovery codes outlive a lost secrets key. */
export function hashRecoveryCode(code: string): string {
  // Base32 has no 0, 1 or 8, so each is a misread letter.
  return hashSecret(normalizeCode(code).replaceAll('0', 'O').replaceAll('1', 'I').replaceAll('8', 'B'));
}

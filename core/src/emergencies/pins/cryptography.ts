import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { encrypt } from 'eciesjs';
import type { PublicPinSet } from './records';

/** A prime above 10, so one wrong digit or two swapped ones always change the checksum. */
const CHECKSUM_MODULUS = 19;

/** At least 526 of the 10,000 PINs share each checksum, so storing it does not give the PIN away. */
export function getPinChecksum(pin: string): number {
  return Number(pin) % CHECKSUM_MODULUS;
}

/** True for the safe PIN and the duress PIN alike, and false for most typos. Only the server can tell more. */
export function isPlausiblePin({ checksums }: PublicPinSet, pin: string): boolean {
  return checksums.length === 0 || checksums.includes(getPinChecksum(pin));
}

/** The result is randomized, so two sealed PINs cannot be compared, and is valid for `recordId` only. */
export function sealPin({ publicKey }: PublicPinSet, recordId: string, pin: string): string {
  return bytesToHex(encrypt(hexToBytes(publicKey), utf8ToBytes(recordId + pin)));
}

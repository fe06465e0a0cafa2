import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { encrypt } from 'eciesjs';
import type { PinSet } from './records';

/** A fast hash, because no work factor protects 10,000 candidates. The secret is which PIN is which. */
export function hashPin(publicKey: string, pin: string): string {
  return bytesToHex(sha256(utf8ToBytes(publicKey + pin)));
}

/** True for the safe PIN and the duress PIN alike. */
export function isKnownPin({ publicKey, verifiers }: PinSet, pin: string): boolean {
  return verifiers.includes(hashPin(publicKey, pin));
}

/** The result is randomized, so two sealed PINs cannot be compared, and is valid for `recordId` only. */
export function sealPin({ publicKey }: PinSet, recordId: string, pin: string): string {
  return bytesToHex(encrypt(hexToBytes(publicKey), utf8ToBytes(recordId + pin)));
}

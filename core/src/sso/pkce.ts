import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { fromByteArray } from 'base64-js';

export function createCodeVerifier(): string {
  return bytesToHex(randomBytes(32));
}

/** RFC 7636's S256. Hermes has no Web Crypto. */
export function getCodeChallenge(codeVerifier: string): string {
  const base64 = fromByteArray(sha256(utf8ToBytes(codeVerifier)));
  return base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

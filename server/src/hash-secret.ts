import { hash, timingSafeEqual } from 'node:crypto';

/** For long random secrets, which need no work factor. Passwords go through `hashPassword`. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'hex');
}

/** Compares in constant time. It hashes both first, because `timingSafeEqual` needs equal lengths. */
export function areSecretsEqual(first: string, second: string): boolean {
  return timingSafeEqual(Buffer.from(hashSecret(first)), Buffer.from(hashSecret(second)));
}

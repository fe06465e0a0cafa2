import { hash } from 'node:crypto';

/** For long random secrets, which need no work factor. Passwords go through `hashPassword`. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'hex');
}

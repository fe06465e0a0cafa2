import type { PinSet } from '@safety/core/emergencies/pins/records';
import { z } from 'zod';
import { defineSecretKind, type Secrets } from '../../engine/secrets/secrets';

const pinKeysSchema = z.object({
  privateKey: z.string(),
  /** Absent from PINs that were retired before they were sealed. */
  safeVerifier: z.string().nullish(),
  duressVerifier: z.string(),
});
export type PinKeys = z.infer<typeof pinKeysSchema>;

/** Owned by the user. */
export const PIN_KEYS = defineSecretKind('pins', pinKeysSchema);

/** Null if `sealedKeys` is absent or unreadable. No PIN is right then. */
export function openPinKeys(
  secrets: Secrets,
  userId: string,
  sealedKeys: string | undefined,
): PinKeys | null {
  const keys = sealedKeys === undefined ? null : secrets.open(PIN_KEYS, userId, sealedKeys);
  return keys?.isReadable ? keys.value : null;
}

/** Whether this process lacks the key of `pinSet`. False for a user without PINs. */
export function isUnreadable(secrets: Secrets, pinSet: PinSet | undefined): boolean {
  const sealedKeys = pinSet?.secret?.sealedKeys;
  return sealedKeys !== undefined && !secrets.hasKeyFor(sealedKeys);
}

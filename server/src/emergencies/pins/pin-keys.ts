import type { ReadinessGap } from '@safety/core/emergencies/endpoints';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Engine } from '../../engine/engine';
import { defineGapKind } from '../../engine/readiness-gaps';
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

const createUnreadablePinGaps = defineGapKind('unreadable_pins', ({ id, name }) => ({
  description: `${name} cannot check in or signal duress: their PINs cannot be read, because the server's encryption key was lost`,
  remedy: { label: 'Reset their PINs', path: `/people/${id}` },
}));

export async function listUnreadablePinGaps(
  { database, secrets }: Engine,
  orgId: string,
): Promise<ReadinessGap[]> {
  const people = await database.runInOrgScope(orgId, ({ db }) =>
    db
      .selectFrom('pinSets')
      .innerJoin('users', (join) =>
        join.onRef('users.orgId', '=', 'pinSets.orgId').onRef('users.id', '=', 'pinSets.id'),
      )
      .select(['users.id', 'users.displayName as name'])
      .where('pinSets.orgId', '=', orgId)
      .where('users.active', '=', true)
      .where(sql<boolean>`split_part(secret ->> 'sealedKeys', '.', 1) <> ALL (${secrets.keyIds})`)
      .orderBy('name')
      .execute(),
  );
  return createUnreadablePinGaps(people);
}

import type { ReadinessGap } from '@safety/core/emergencies/endpoints';
import { chunk, groupBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Engine } from '../../engine/engine';
import { defineGapKind } from '../../engine/readiness-gaps';
import type { Secrets } from '../../engine/secrets/secrets';
import type { Transaction } from '../../engine/writes/transaction';
import { isUnreadable } from './pin-keys';

/** Keeps each write short, because an SOS waits for the organization's lock. */
const PIN_SETS_PER_WRITE = 100;

function matchUnreadable({ keyIds }: Secrets): RawBuilder<boolean> {
  return sql`(split_part(secret ->> 'sealedKeys', '.', 1) <> ALL (${keyIds}))`;
}

async function updateFlags(tx: Transaction, userIds: string[]): Promise<void> {
  for (const pinSet of await tx.getMany('pinSet', userIds))
    tx.update('pinSet', { ...pinSet, isUnreadable: isUnreadable(tx.secrets, pinSet) });
}

/** Sets and clears `isUnreadable`, so that no phone shows PINs as working while the server cannot check them. */
export async function flagUnreadablePins({ database, secrets, writer }: Engine): Promise<void> {
  const staleRows = await database.runInSystemScope(({ db }) =>
    db
      .selectFrom('pinSets')
      .select(['orgId', 'id'])
      .where('isUnreadable', '<>', matchUnreadable(secrets))
      .execute(),
  );
  for (const [orgId, rows] of Object.entries(groupBy(staleRows, (row) => row.orgId))) {
    const userIds = rows.map(({ id }) => id);
    for (const batchUserIds of chunk(userIds, PIN_SETS_PER_WRITE))
      await writer.runTask(orgId, 'routine', { run: (tx) => updateFlags(tx, batchUserIds) });
  }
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
      .where(matchUnreadable(secrets))
      .orderBy('name')
      .execute(),
  );
  return createUnreadablePinGaps(people);
}

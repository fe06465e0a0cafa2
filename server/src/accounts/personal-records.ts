import { EMERGENCY_SOURCE_TYPES } from '@safety/core/emergency-sources';
import type { RecordOf, RecordType } from '@safety/core/records';
import { getUrgentTopic, getUserTopic } from '@safety/core/topics';
import { isEqual } from 'es-toolkit';
import { sql } from 'kysely';
import type { Condition } from '../database/visibility';
import { observeRecords, type Observer } from '../engine/writes/handlers';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';

type PersonalRecordType = {
  [Type in RecordType]: RecordOf<Type> extends { userId: string; userName: string; teamIds: string[] }
    ? Type
    : never;
}[RecordType];

/**
 * The records whose `teamIds` still decide who reads them: those in sync, and alarms, which commands
 * reach by id. `matchPersonalRows` guards the rest by current membership, so a move need not touch them.
 */
function matchAddressedRecords(tx: ReadTransaction, type: RecordType, userIds: string[]): Condition {
  const topics = userIds.flatMap((userId) => [getUserTopic(userId), getUrgentTopic(userId)]);
  const isInSync: Condition = sql`id IN (
    SELECT record_id FROM changes
    WHERE org_id = ${tx.orgId} AND topic = ANY(${topics}) AND record_type = ${type} AND expires_at > ${tx.timestamp})`;
  const canRaiseAlarm = EMERGENCY_SOURCE_TYPES.some((sourceType) => sourceType === type);
  return canRaiseAlarm ? sql`(progress IS NOT NULL OR ${isInSync})` : isInSync;
}

async function copyOwners(
  tx: Transaction,
  type: PersonalRecordType,
  userIds: string[],
  condition: Condition,
): Promise<void> {
  if (userIds.length === 0) return;
  const records = await tx.find(type, (query) =>
    query.where(sql<boolean>`user_id = ANY(${userIds})`).where(condition),
  );
  await tx.stageEach(records, async (record) => {
    const { displayName, teamIds } = await tx.require('user', record.userId);
    tx.update(type, { ...record, userName: displayName, teamIds });
  });
}

/** Keeps the name and teams on a person's records of `type` current, which re-addresses them after a move. */
export function followOwner(type: PersonalRecordType): Observer {
  return observeRecords('user', async (tx, changes) => {
    const listChangedIds = (field: 'displayName' | 'teamIds'): string[] =>
      changes
        .filter(({ previous, current }) => previous && current && !isEqual(previous[field], current[field]))
        .map(({ id }) => id);
    const movedIds = listChangedIds('teamIds');
    await copyOwners(tx, type, listChangedIds('displayName'), sql`true`);
    await copyOwners(tx, type, movedIds, matchAddressedRecords(tx, type, movedIds));
  });
}

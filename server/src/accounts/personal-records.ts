import type { RecordOf, RecordType } from '@safety/core/records';
import { isEqual } from 'es-toolkit';
import { sql } from 'kysely';
import { observeRecords, type Observer } from '../engine/writes/handlers';

type PersonalRecordType = {
  [Type in RecordType]: RecordOf<Type> extends { userId: string; userName: string; teamIds: string[] }
    ? Type
    : never;
}[RecordType];

/** Keeps the name and teams on a person's records of `type` current, which re-addresses them after a move. */
export function followOwner(type: PersonalRecordType): Observer {
  return observeRecords('user', async (tx, changes) => {
    const changedIds = changes
      .filter(
        ({ previous, current }) =>
          previous &&
          current &&
          !isEqual([previous.displayName, previous.teamIds], [current.displayName, current.teamIds]),
      )
      .map(({ id }) => id);
    if (changedIds.length === 0) return;
    for (const record of await tx.find(type, (query) =>
      query.where(sql<boolean>`user_id = ANY(${changedIds})`),
    )) {
      const { displayName, teamIds } = await tx.require('user', record.userId);
      tx.update(type, { ...record, userName: displayName, teamIds });
    }
  });
}

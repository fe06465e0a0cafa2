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
    for (const { previous, current: user } of changes) {
      if (!previous || !user) continue;
      if (previous.displayName === user.displayName && isEqual(previous.teamIds, user.teamIds)) continue;
      const records = await tx.find(type, (query) => query.where(sql.ref('userId'), '=', user.id));
      for (const record of records)
        tx.save(type, { ...record, userName: user.displayName, teamIds: user.teamIds });
    }
  });
}

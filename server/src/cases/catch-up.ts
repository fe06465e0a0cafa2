import { replayEntries } from '@safety/core/cases/replay';
import { partition } from 'es-toolkit';
import { observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { matchMember, matchOwner, readEntries } from './access';
import { notifyUser } from './notifications';

async function notifyOfChangesSince(tx: Transaction, userId: string, frozenAt: string): Promise<void> {
  const records = await tx.find('case', (query) =>
    query
      .where('updatedAt', '>=', frozenAt)
      .where((eb) => eb.or([matchMember(userId), matchOwner(userId), eb('reporterId', '=', userId)])),
  );
  for (const current of records) {
    const [earlierEntries, entries] = partition(
      await tx.readSql((connection) => readEntries(connection, current)),
      ({ receivedAt }) => receivedAt < frozenAt,
    );
    await notifyUser(tx, { previous: replayEntries(current, earlierEntries), current, entries }, userId);
  }
}

/** Sends what was withheld from a user under duress, such as a report of which they are the only handler. */
export const catchUpAfterDuress = observeRecords('frozenView', async (tx, changes) => {
  for (const { id, previous, current } of changes) {
    if (previous?.frozenAt && !current?.frozenAt) await notifyOfChangesSince(tx, id, previous.frozenAt);
  }
});

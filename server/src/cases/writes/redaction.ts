import { caseCommands } from '@safety/core/cases/commands';
import { isRedactable, redactEvent } from '@safety/core/cases/events';
import { replayEntries } from '@safety/core/cases/replay';
import { indexRedactions } from '@safety/core/cases/visible-entries';
import { Problem } from '@safety/core/problem';
import { handleCommand } from '../../engine/writes/handlers';
import { createNotFoundProblem, type Transaction } from '../../engine/writes/transaction';
import { readEntries, readVisibleLog, requireCase } from '../access';
import { appendEvents } from './log';

/** The case's title, names, actions and closure are copies of its entries' text, so it is replayed too. */
async function destroyContent(tx: Transaction, entryId: string): Promise<void> {
  const entry = await tx.require('caseEntry', entryId);
  tx.update('caseEntry', { ...entry, event: redactEvent(entry.event) });
  await tx.writeSql(({ db }) =>
    db.deleteFrom('casePhotos').where('orgId', '=', tx.orgId).where('entryId', '=', entryId).execute(),
  );
  const stored = await tx.require('case', entry.caseId);
  const entries = await tx.readSql((connection) => readEntries(connection, stored));
  tx.update('case', { ...replayEntries(stored, entries), deadlineAt: stored.deadlineAt });
}

export const redactEntry = handleCommand(caseCommands.redactEntry, {
  async run(tx, call) {
    const {
      viewer,
      params: { entryId },
    } = call;
    const record = await requireCase(tx, call);
    const { entries } = await tx.readSql((connection) => readVisibleLog(connection, viewer, record));
    const entry = entries.find(({ id }) => id === entryId);
    if (!entry) throw createNotFoundProblem('caseEntry');
    if (indexRedactions(entries).has(entryId)) return;
    if (!isRedactable(entry.event))
      throw new Problem('conflict', 'This entry has no text or photo to redact.');

    await appendEvents(tx, call, [{ type: 'redacted', entryId }]);
    if (!viewer.frozenView) await destroyContent(tx, entryId);
  },
});

import { inboxCommands } from '@safety/core/texts/commands';
import type { TextThread } from '@safety/core/texts/records';
import { isFrozen } from '../emergencies/duress';
import type { Act } from '../emergencies/handling';
import { toPerson } from '../emergencies/timeline';
import { handleCommand, observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { listThreadAlerts } from './threads';

interface Reading extends Pick<Act, 'by' | 'at'> {
  textCount?: number;
}

/** Stops the alert for everyone, unless a text has arrived that the reader did not see. */
export async function markThreadRead(
  tx: Transaction,
  thread: TextThread,
  { by, at, textCount }: Reading,
): Promise<void> {
  if (thread.readAt) return;
  const hasSeenAll = textCount === undefined ? thread.lastTextAt <= at : textCount >= thread.textCount;
  // Under duress it must seem to work, and change nothing for anyone else.
  const isCoerced = await isFrozen(tx, by.userId);
  const isRead = hasSeenAll && !isCoerced;
  if (isRead) tx.update('textThread', { ...thread, readAt: at, readBy: by, deadlineAt: null });
  for (const alert of await listThreadAlerts(tx, thread.id)) {
    const isOwn = alert.recipientId === by.userId;
    if (isRead || (isOwn && isCoerced)) tx.update('alert', { ...alert, ackAt: alert.ackAt ?? at });
    else if (isOwn) tx.update('alert', { ...alert, ackAt: null });
  }
}

export const readThread = handleCommand(inboxCommands.readThread, {
  async run(tx, { viewer, params, body: { textCount }, issuedAt: at }) {
    const thread = await tx.requireVisible(viewer, 'textThread', params.id);
    await markThreadRead(tx, thread, { by: toPerson(viewer), at, textCount });
  },
});

/** An alert shows the words, so acknowledging it is reading them. */
export const readThroughAlert = observeRecords('alert', async (tx, changes) => {
  for (const { previous, current: alert } of changes) {
    if (alert?.kind !== 'text' || !alert.ackAt || previous?.ackAt) continue;
    const [thread, reader] = await Promise.all([
      tx.get('textThread', alert.refId),
      tx.require('user', alert.recipientId),
    ]);
    if (thread)
      await markThreadRead(tx, thread, {
        by: { userId: reader.id, name: reader.displayName },
        at: alert.ackAt,
      });
  }
});

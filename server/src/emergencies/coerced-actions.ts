import { emergencySchema, type Emergency } from '@safety/core/emergencies/records';
import type { RecordOf, RecordType } from '@safety/core/records';
import type { Transaction } from '../engine/writes/transaction';
import type { Ending } from './end-causes';
import { addTimelineEntry, createTimelineEntry, keepLatestNotes } from './timeline';

/** Replaces a record in the frozen view of `userId`, and has their devices receive it. */
export async function saveFrozenCopy<Type extends RecordType>(
  tx: Transaction,
  userId: string,
  type: Type,
  copy: RecordOf<Type>,
): Promise<void> {
  const frozenView = await tx.require('frozenView', userId);
  tx.update('frozenView', { ...frozenView, records: { ...frozenView.records, [copy.id]: copy } });
  tx.republish(type, await tx.require(type, copy.id));
  tx.markAccessChanged([userId]);
}

/**
 * What someone under duress does to a colleague's emergency changes only their own copy of it, so that
 * it seems to work. The real one gets a timeline entry, with any note.
 */
export async function applyCoercedAction(
  tx: Transaction,
  emergency: Emergency,
  { by, at, note }: Pick<Ending, 'by' | 'at' | 'note'>,
  changeCopy: (copy: Emergency) => Emergency,
): Promise<void> {
  const { records } = await tx.require('frozenView', by.userId);
  // Parsing fills in the fields that were added after the copy was stored.
  const previous = emergencySchema.optional().parse(records[emergency.id]);
  tx.update('emergency', addTimelineEntry(tx, emergency, { event: 'coerced', people: [by], at, note }));
  if (!previous) return;
  const changed = changeCopy(previous);
  const event = changed.closedAt === previous.closedAt ? 'note' : 'closed';
  const timeline = keepLatestNotes(previous, createTimelineEntry(tx, { event, people: [by], at, note }));
  await saveFrozenCopy(tx, by.userId, 'emergency', { ...changed, timeline });
}

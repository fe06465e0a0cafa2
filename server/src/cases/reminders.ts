import { getNextReminderTime, isOverdue } from '@safety/core/cases/actions';
import type { Case, CaseAction } from '@safety/core/cases/records';
import { toTimestamp } from '@safety/core/time';
import { handleDeadlines } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { sendCaseAlert } from './alerts';

function findNextReminder({ actions }: Case, now: number): string | null {
  const time = Math.min(...actions.map((action) => getNextReminderTime(action, now)));
  return time === Infinity ? null : toTimestamp(time);
}

/** A deadline that has passed stays, so that a write just before the scheduler's pass skips no reminder. */
export function scheduleReminders(tx: Transaction, record: Case): Case {
  const isDue = record.deadlineAt !== null && record.deadlineAt <= tx.timestamp;
  return isDue ? record : { ...record, deadlineAt: findNextReminder(record, tx.now) };
}

async function remindOwner(tx: Transaction, action: CaseAction): Promise<void> {
  if (!action.ownerId) return;
  await sendCaseAlert(tx, {
    kind: 'case_action',
    recipientId: action.ownerId,
    refId: action.id,
    details: { reason: isOverdue(action, tx.now) ? 'overdue' : 'dueSoon' },
  });
}

export const remindOwners = handleDeadlines('case', {
  async run(tx, records) {
    for (const record of records) {
      const handledUntilTime = Date.parse(record.deadlineAt ?? tx.timestamp) - 1;
      for (const action of record.actions) {
        if (getNextReminderTime(action, handledUntilTime) <= tx.now) await remindOwner(tx, action);
      }
      tx.update('case', { ...record, deadlineAt: findNextReminder(record, tx.now) });
    }
  },
});

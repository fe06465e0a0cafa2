import type { SafetyTimer } from '@safety/core/timers/records';
import { partition } from 'es-toolkit';
import { enqueuePushes } from '../channels/push';
import { handleDeadlines } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { isExpired, markMissed } from './missed-timers';
import { saveTimer } from './save-timer';

async function promptOwners(tx: Transaction, timers: SafetyTimer[]): Promise<void> {
  await tx.stageEach(timers, (timer) => saveTimer(tx, timer));
  await enqueuePushes(
    tx,
    timers.map(({ id, userId, dueAt }) => ({
      recipientId: userId,
      kind: dueAt <= tx.timestamp ? 'timer_due' : 'timer_reminder',
      refId: id,
    })),
  );
}

export const timerDeadlines = handleDeadlines('safetyTimer', {
  async run(tx, timers) {
    const [expiredTimers, otherTimers] = partition(timers, (timer) => isExpired(tx, timer));
    await markMissed(tx, expiredTimers);
    await promptOwners(tx, otherTimers);
  },
});

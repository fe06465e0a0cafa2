import type { PersonalChannel } from '@safety/core/alert-definition';
import { timerPushKinds } from '@safety/core/timers/alert-kinds';
import type { SafetyTimer } from '@safety/core/timers/records';
import { getTimerSchedule } from '@safety/core/timers/schedule';
import { partition } from 'es-toolkit';
import type { MessageComposer } from '../channels/message-composer';
import { enqueueMessages } from '../channels/personal-channel';
import { handleDeadlines } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { isExpired, raiseMissedTimers } from './missed-timers';
import { messages } from './messages';
import { saveTimer } from './save-timer';

function getPromptKind({ dueAt }: SafetyTimer, now: number): keyof typeof timerPushKinds {
  return Date.parse(dueAt) <= now ? 'timer_due' : 'timer_reminder';
}

async function promptOwners(tx: Transaction, timers: SafetyTimer[]): Promise<void> {
  await tx.stageEach(timers, (timer) => saveTimer(tx, timer));
  await enqueueMessages(
    tx,
    timers.flatMap((timer) => {
      const kind = getPromptKind(timer, tx.now);
      const channels: PersonalChannel[] = timer.isTexted ? ['push', 'sms'] : ['push'];
      return channels.map((channel) => ({
        channel,
        kind,
        urgency: timerPushKinds[kind].urgency,
        recipientId: timer.userId,
        id: timer.id,
      }));
    }),
  );
}

/** Prompts only if the owner has not checked in or extended since. */
export const timerPromptComposer: MessageComposer = {
  kinds: Object.keys(timerPushKinds),
  async compose({ loadRecords, channel, now, t }, timerIds) {
    const timers = await loadRecords('safetyTimer', timerIds);
    const timer = timers.find(
      (candidate) => !candidate.endedAt && getTimerSchedule(candidate).reminderTime <= now,
    );
    if (!timer) return null;
    const kind = getPromptKind(timer, now);
    const { urgency, lockScreenText } = timerPushKinds[kind];
    const text = t(lockScreenText);
    const pinSets = channel === 'sms' ? await loadRecords('pinSet', [timer.userId]) : [];
    const instructions = t(messages.instructions, { hasPins: pinSets.length > 0 });
    return {
      title: text,
      text: `${text} ${instructions}`,
      push: { kind, refId: timer.id, urgency, text, count: 1 },
    };
  },
};

export const timerDeadlines = handleDeadlines('safetyTimer', {
  waitsAfterOutage: true,
  async run(tx, timers) {
    const [expiredTimers, otherTimers] = partition(timers, (timer) => isExpired(tx, timer));
    await raiseMissedTimers(tx, expiredTimers);
    await promptOwners(tx, otherTimers);
  },
});

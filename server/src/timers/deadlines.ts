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

type PromptKind = keyof typeof timerPushKinds;
const PROMPT_KINDS = Object.keys(timerPushKinds) as PromptKind[];

function getPromptKind({ dueAt }: SafetyTimer, now: number): PromptKind {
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

/** False once the owner has checked in or extended, and for a reminder that the next prompt has overtaken. */
function needsPrompt(timer: SafetyTimer, kind: PromptKind, now: number): boolean {
  return !timer.endedAt && getTimerSchedule(timer).reminderTime <= now && getPromptKind(timer, now) === kind;
}

export const timerPromptComposers = PROMPT_KINDS.map((kind): MessageComposer => ({
  kinds: [kind],
  async compose({ loadRecords, channel, now, t }, timerIds) {
    const timers = await loadRecords('safetyTimer', timerIds);
    const timer = timers.find((candidate) => needsPrompt(candidate, kind, now));
    if (!timer) return null;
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
}));

export const timerDeadlines = handleDeadlines('safetyTimer', {
  waitsAfterOutage: true,
  async run(tx, timers) {
    const [expiredTimers, otherTimers] = partition(timers, (timer) => isExpired(tx, timer));
    await raiseMissedTimers(tx, expiredTimers);
    await promptOwners(tx, otherTimers);
  },
});

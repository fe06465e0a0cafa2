import { randomUUID } from 'node:crypto';
import type { EmergencySubject } from '@safety/core/emergencies/subjects';
import { createFormatter } from '@safety/core/formatting';
import { getTranslator, type Language } from '@safety/core/i18n';
import { textMessages } from '@safety/core/texts/messages';
import { MINUTE_MS } from '@safety/core/time';
import { timerInputSchema, type TimerUpdate } from '@safety/core/timers/commands';
import type { SafetyTimer } from '@safety/core/timers/records';
import { MAX_TIMER_MINUTES, MIN_TIMER_MINUTES } from '@safety/core/timers/schedule';
import type { Viewer } from '@safety/core/viewer';
import { compact } from 'es-toolkit';
import type { TextCommand } from '../channels/text-commands';
import { Routing } from '../emergencies/routing';
import { hasVisibleAlarm } from '../emergencies/visible-alarm';
import type { ReadTransaction } from '../engine/writes/transaction';
import { findOpenTimer, startTimer, updateTimer } from './commands';
import { messages } from './messages';

function formatTimerState({ endedAt, dueAt }: SafetyTimer, language: Language, now: number): string {
  const t = getTranslator(language);
  if (endedAt) return t(messages.ended);
  // A duration, because the server does not know the owner's time zone.
  const minutes = Math.floor((Date.parse(dueAt) - now) / MINUTE_MS);
  if (minutes < 1) return t(messages.overdue);
  return t(messages.running, { duration: createFormatter(language).formatDuration(minutes * MINUTE_MS) });
}

/** `timer` is undefined if the user has none. Any open alarm is named, since they may believe that it has ended. */
export async function formatTimerReply(
  tx: ReadTransaction,
  { userId, language }: Pick<Viewer, 'userId' | 'language'>,
  timer: SafetyTimer | undefined,
): Promise<string> {
  const t = getTranslator(language);
  const state = timer ? formatTimerState(timer, language, tx.now) : t(messages.noTimer);
  const subject: EmergencySubject = { subjectId: userId, subjectType: 'user', travellerIds: [] };
  const lacksCover =
    timer?.endedAt === null && !(await Routing.load(tx, [subject], [])).hasCover(subject, 'timer');
  return compact([
    state,
    lacksCover && t(textMessages.nobodyReachable),
    (await hasVisibleAlarm(tx, userId)) && t(textMessages.alarmStaysOpen),
  ]).join(' ');
}

/** The user's repeating timer, if it is due in more than `minutes`. */
async function findTimerToShorten(
  tx: ReadTransaction,
  userId: string,
  minutes: number,
): Promise<SafetyTimer | undefined> {
  const timer = await findOpenTimer(tx, userId);
  return timer?.repeats && Date.parse(timer.dueAt) > tx.now + minutes * MINUTE_MS ? timer : undefined;
}

/** The timer repeats, so that only END stops the watch. A shorter START meanwhile shortens its current interval. */
export const startTextedTimer: TextCommand = async (tx, { command, sender, t }) => {
  if (command.verb !== 'start') return null;
  const { minutes, task = t(messages.unnamedTask) } = command;
  const body = timerInputSchema.safeParse({ minutes, task, repeats: true }).data;
  if (!body)
    return {
      reply: t(messages.startUsage, { min: MIN_TIMER_MINUTES, max: MAX_TIMER_MINUTES }),
      isApplied: false,
    };

  const shortenedTimer = await findTimerToShorten(tx, sender.userId, body.minutes);
  const id = shortenedTimer?.id ?? randomUUID();
  const call = { viewer: sender, params: { id }, issuedAt: tx.timestamp, isTexted: true };
  if (shortenedTimer)
    await updateTimer(tx, {
      ...call,
      body: { action: 'shorten', minutes: body.minutes, task: command.task && body.task },
      prepared: {},
    });
  else await startTimer(tx, { ...call, body });
  const state = await formatTimerReply(tx, sender, await tx.require('safetyTimer', id));
  const hasPins = (await tx.get('pinSet', sender.userId)) !== undefined;
  return { reply: `${state} ${t(messages.instructions, { hasPins })}`, isApplied: true };
};

export const updateTextedTimer: TextCommand = async (tx, { command: { verb, code, pin }, sender }) => {
  if ((verb !== 'ok' && verb !== 'end') || code) return null;
  const timer = await findOpenTimer(tx, sender.userId);
  if (!timer) return { reply: await formatTimerReply(tx, sender, timer), isApplied: false, isFallback: true };

  // A late OK never ends the watch, even on a timer that does not repeat.
  const nextMinutes = timer.progress?.isOpen ? timer.minutes : undefined;
  const body: TimerUpdate = verb === 'end' ? { action: 'finish' } : { action: 'check_in', nextMinutes };
  await updateTimer(tx, {
    viewer: sender,
    params: timer,
    body,
    prepared: { pin },
    issuedAt: tx.timestamp,
    isTexted: true,
  });
  const updated = await tx.require('safetyTimer', timer.id);
  return {
    reply: await formatTimerReply(tx, sender, updated),
    isApplied: true,
    isVital: updated.endedAt !== null,
  };
};

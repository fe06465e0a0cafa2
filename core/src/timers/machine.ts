import { and, assign, setup, transition } from 'xstate';
import type { User } from '../accounts/records';
import { createEmergencySource } from '../emergencies/sources';
import { addToTimestamp, MINUTE_MS } from '../time';
import type { SafetyTimer } from './records';
import { EXTENSION_MS, getTimerSchedule, MAX_EXTENSIONS } from './schedule';

/** `at` is when it was done and `receivedAt` when the server heard of it. */
export type TimerEvent =
  | { type: 'check_in' | 'cancel' | 'miss' | 'escalate' | 'resume'; at: string }
  | { type: 'extend'; at: string; receivedAt: string }
  | { type: 'shorten'; at: string; minutes: number; task: string | null }
  | { type: 'renew'; at: string; receivedAt: string; minutes: number; intervalNumber: number };

function getPostponedFields(timer: SafetyTimer, event: TimerEvent): Partial<SafetyTimer> {
  if (event.type !== 'renew') {
    return { dueAt: addToTimestamp(timer.dueAt, EXTENSION_MS), extensions: timer.extensions + 1 };
  }
  // A check-in from before the timer was resumed must not bring back the alarm that was closed.
  const startedAt = timer.resumedAt && timer.resumedAt > event.at ? timer.resumedAt : event.at;
  return {
    minutes: event.minutes,
    intervalNumber: event.intervalNumber + 1,
    lastCheckInAt: event.at,
    dueAt: addToTimestamp(startedAt, event.minutes * MINUTE_MS),
    extensions: 0,
    shortening: null,
  };
}

/**
 * It takes no PIN, so it changes nothing unless it brings the deadline forward, and erases no task.
 * `minutes` stays, so the next interval has the usual length.
 */
function getShortenedFields(timer: SafetyTimer, event: TimerEvent): Partial<SafetyTimer> {
  if (event.type !== 'shorten') return {};
  const dueAt = addToTimestamp(event.at, event.minutes * MINUTE_MS);
  if (dueAt >= timer.dueAt) return {};
  return {
    dueAt,
    shortening: { minutes: event.minutes, task: event.task ?? timer.shortening?.task ?? null },
  };
}

const ENDING_TRANSITIONS = {
  check_in: { target: 'checked_in', actions: ['recordCheckIn', 'recordEnd'] },
  cancel: { target: 'cancelled', actions: 'recordEnd' },
} as const;

/** A late extension or renewal ends the alarm only if the new deadline has not passed too. */
const OVERDUE_TRANSITIONS = {
  ...ENDING_TRANSITIONS,
  extend: [
    { guard: 'isOnTimeOnceExtended', target: 'running', actions: ['postpone', 'clearAlarm'] },
    { guard: 'hasExtensionLeft', actions: 'postpone' },
  ],
  shorten: { actions: 'shorten' },
  resume: { target: 'running', actions: ['restartInterval', 'clearAlarm'] },
  renew: [
    { guard: 'isOnTimeOncePostponed', target: 'running', actions: ['postpone', 'clearAlarm'] },
    { actions: 'postpone' },
  ],
} as const;

function isOnTimeOncePostponed(timer: SafetyTimer, event: TimerEvent): boolean {
  const { missedTime } = getTimerSchedule({ ...timer, ...getPostponedFields(timer, event) });
  return 'receivedAt' in event && missedTime > Date.parse(event.receivedAt);
}

const timerMachine = setup({
  types: { context: {} as SafetyTimer, input: {} as SafetyTimer, events: {} as TimerEvent },
  guards: {
    hasExtensionLeft: ({ context }) => context.extensions < MAX_EXTENSIONS,
    isOnTimeOncePostponed: ({ context, event }) => isOnTimeOncePostponed(context, event),
    isOnTimeOnceExtended: and(['hasExtensionLeft', 'isOnTimeOncePostponed']),
  },
  actions: {
    postpone: assign(({ context, event }) => getPostponedFields(context, event)),
    shorten: assign(({ context, event }) => getShortenedFields(context, event)),
    clearAlarm: assign({ progress: null, teamAlertedAt: null, escalatedAt: null, acknowledgedBy: null }),
    // The interval keeps its number, so that a check-in which is still queued for it counts.
    restartInterval: assign(({ context, event: { at } }) => ({
      resumedAt: at,
      dueAt: addToTimestamp(at, context.minutes * MINUTE_MS),
      extensions: 0,
      shortening: null,
    })),
    recordCheckIn: assign({ lastCheckInAt: ({ event }) => event.at }),
    recordEnd: assign({ endedAt: ({ event }) => event.at }),
    recordEscalation: assign({ escalatedAt: ({ event }) => event.at }),
  },
}).createMachine({
  context: ({ input }) => input,
  id: 'safetyTimer',
  initial: 'running',
  states: {
    running: {
      on: {
        ...ENDING_TRANSITIONS,
        extend: { guard: 'hasExtensionLeft', actions: 'postpone' },
        renew: { actions: 'postpone' },
        shorten: { actions: 'shorten' },
        miss: 'missed',
      },
    },
    missed: {
      on: { ...OVERDUE_TRANSITIONS, escalate: { target: 'escalated', actions: 'recordEscalation' } },
    },
    escalated: { on: OVERDUE_TRANSITIONS },
    checked_in: { type: 'final' },
    cancelled: { type: 'final' },
  },
});

/** Returns the timer after `event`, or undefined if its state does not accept the event. */
export function applyTimerEvent(timer: SafetyTimer, event: TimerEvent): SafetyTimer | undefined {
  const snapshot = timerMachine.resolveState({ value: timer.state, context: timer });
  if (!snapshot.can(event)) return undefined;
  const [next] = transition(timerMachine, snapshot, event);
  return { ...next.context, state: next.value };
}

export function createTimer(
  id: string,
  user: User,
  {
    task,
    minutes,
    repeats = false,
    extensions = 0,
  }: { task: string; minutes: number; repeats?: boolean; extensions?: number },
  startedAt: string,
): SafetyTimer {
  return {
    ...createEmergencySource(id, user),
    task,
    state: 'running',
    startedAt,
    minutes,
    repeats,
    intervalNumber: 1,
    lastCheckInAt: null,
    resumedAt: null,
    shortening: null,
    dueAt: addToTimestamp(startedAt, minutes * MINUTE_MS + extensions * EXTENSION_MS),
    extensions,
    alertAt: null,
    endedAt: null,
    teamAlertedAt: null,
    escalatedAt: null,
    acknowledgedBy: null,
    isTexted: false,
    hasUnconfirmedAlarm: false,
    isArchived: false,
    deadlineAt: null,
  };
}

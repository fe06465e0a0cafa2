import { assign, setup, transition } from 'xstate';
import type { User } from '../accounts/records';
import { addToTimestamp, MINUTE_MS } from '../time';
import type { SafetyTimer } from './records';
import { EXTENSION_MS, getTimerSchedule, MAX_EXTENSIONS } from './schedule';

export interface TimerEvent {
  type: 'check_in' | 'cancel' | 'extend' | 'miss' | 'escalate';
  at: string;
}

const ENDING_TRANSITIONS = {
  check_in: { target: 'checked_in', actions: 'recordEnd' },
  cancel: { target: 'cancelled', actions: 'recordEnd' },
} as const;

const LATE_EXTENSION_TRANSITIONS = [
  { guard: 'isOnTimeOnceExtended', target: 'running', actions: 'addExtension' },
  { guard: 'hasExtensionLeft', actions: 'addExtension' },
] as const;

export const timerMachine = setup({
  types: { context: {} as SafetyTimer, input: {} as SafetyTimer, events: {} as TimerEvent },
  guards: {
    hasExtensionLeft: ({ context }) => context.extensions < MAX_EXTENSIONS,
    isOnTimeOnceExtended: ({ context, event }) =>
      context.extensions < MAX_EXTENSIONS &&
      getTimerSchedule(context).missedTime + EXTENSION_MS > Date.parse(event.at),
  },
  actions: {
    addExtension: assign(({ context }) => ({
      dueAt: addToTimestamp(context.dueAt, EXTENSION_MS),
      extensions: context.extensions + 1,
    })),
    recordEnd: assign(({ event }) => ({ endedAt: event.at })),
    recordEscalation: assign(({ event }) => ({ escalatedAt: event.at })),
  },
}).createMachine({
  id: 'safetyTimer',
  context: ({ input }) => input,
  initial: 'running',
  states: {
    running: {
      on: {
        ...ENDING_TRANSITIONS,
        extend: { guard: 'hasExtensionLeft', actions: 'addExtension' },
        miss: 'missed',
      },
    },
    missed: {
      on: {
        ...ENDING_TRANSITIONS,
        extend: LATE_EXTENSION_TRANSITIONS,
        escalate: { target: 'escalated', actions: 'recordEscalation' },
      },
    },
    escalated: { on: { ...ENDING_TRANSITIONS, extend: LATE_EXTENSION_TRANSITIONS } },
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
  input: { task: string; minutes: number },
  startedAt: string,
): SafetyTimer {
  return {
    id,
    orgId: user.orgId,
    userId: user.id,
    userName: user.displayName,
    teamIds: user.teamIds,
    progress: null,
    task: input.task,
    state: 'running',
    startedAt,
    dueAt: addToTimestamp(startedAt, input.minutes * MINUTE_MS),
    extensions: 0,
    endedAt: null,
    teamAlertedAt: null,
    escalatedAt: null,
    acknowledgedBy: null,
    deadlineAt: null,
  };
}

import { mapValues, memoize, noop } from 'es-toolkit';
import { and, setup, transition } from 'xstate';
import type { User } from '../accounts/records';
import { createEmergencySource } from '../emergencies/records';
import { addToTimestamp, MINUTE_MS } from '../time';
import type { SafetyTimer } from './records';
import { EXTENSION_MS, getTimerSchedule, MAX_EXTENSIONS } from './schedule';

/** `at` is when it was done and `receivedAt` when the server heard of it. */
export type TimerEvent =
  | { type: 'check_in' | 'cancel' | 'miss' | 'escalate'; at: string }
  | { type: 'extend'; at: string; receivedAt: string }
  | { type: 'renew'; at: string; receivedAt: string; minutes: number };

function getPostponedFields(timer: SafetyTimer, event: TimerEvent): Partial<SafetyTimer> {
  if (event.type !== 'renew') {
    return { dueAt: addToTimestamp(timer.dueAt, EXTENSION_MS), extensions: timer.extensions + 1 };
  }
  return {
    minutes: event.minutes,
    intervalNumber: timer.intervalNumber + 1,
    lastCheckInAt: event.at,
    dueAt: addToTimestamp(event.at, event.minutes * MINUTE_MS),
    extensions: 0,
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
  renew: [
    { guard: 'isOnTimeOncePostponed', target: 'running', actions: ['postpone', 'clearAlarm'] },
    { actions: 'postpone' },
  ],
} as const;

const ACTIONS = {
  postpone: getPostponedFields,
  clearAlarm: () => ({ progress: null, teamAlertedAt: null, escalatedAt: null, acknowledgedBy: null }),
  recordCheckIn: (_timer, { at }) => ({ lastCheckInAt: at }),
  recordEnd: (_timer, { at }) => ({ endedAt: at }),
  recordEscalation: (_timer, { at }) => ({ escalatedAt: at }),
} satisfies Record<string, (timer: SafetyTimer, event: TimerEvent) => Partial<SafetyTimer>>;
type ActionName = keyof typeof ACTIONS;

/** Everything that selects a transition, besides the state. */
interface MachineEvent {
  type: TimerEvent['type'];
  hasExtensionLeft: boolean;
  isOnTimeOncePostponed: boolean;
}

const timerMachine = setup({
  types: { events: {} as MachineEvent },
  guards: {
    hasExtensionLeft: ({ event }) => event.hasExtensionLeft,
    isOnTimeOncePostponed: ({ event }) => event.isOnTimeOncePostponed,
    isOnTimeOnceExtended: and(['hasExtensionLeft', 'isOnTimeOncePostponed']),
  },
  // `transition` only lists the actions; `applyTimerEvent` applies them.
  actions: mapValues(ACTIONS, () => noop),
}).createMachine({
  id: 'safetyTimer',
  initial: 'running',
  states: {
    running: {
      on: {
        ...ENDING_TRANSITIONS,
        extend: { guard: 'hasExtensionLeft', actions: 'postpone' },
        renew: { actions: 'postpone' },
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

/** Memoized, because xstate creates an actor for each `transition` and thousands of timers can expire at once. */
const findTransition = memoize(
  ({ state, ...event }: MachineEvent & Pick<SafetyTimer, 'state'>) => {
    const snapshot = timerMachine.resolveState({ value: state, context: {} });
    if (!snapshot.can(event)) return undefined;
    const [next, actions] = transition(timerMachine, snapshot, event);
    return { nextState: next.value, actionNames: actions.map(({ type }) => type as ActionName) };
  },
  { getCacheKey: (input: object) => Object.values(input).join() },
);

/** Returns the timer after `event`, or undefined if its state does not accept the event. */
export function applyTimerEvent(timer: SafetyTimer, event: TimerEvent): SafetyTimer | undefined {
  const selected = findTransition({
    state: timer.state,
    type: event.type,
    hasExtensionLeft: timer.extensions < MAX_EXTENSIONS,
    isOnTimeOncePostponed:
      'receivedAt' in event &&
      getTimerSchedule({ ...timer, ...getPostponedFields(timer, event) }).missedTime >
        Date.parse(event.receivedAt),
  });
  if (!selected) return undefined;
  const updated = { ...timer, state: selected.nextState };
  for (const name of selected.actionNames) Object.assign(updated, ACTIONS[name](timer, event));
  return updated;
}

export function createTimer(
  id: string,
  user: User,
  { task, minutes, repeats = false }: { task: string; minutes: number; repeats?: boolean },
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
    dueAt: addToTimestamp(startedAt, minutes * MINUTE_MS),
    extensions: 0,
    alertAt: null,
    endedAt: null,
    teamAlertedAt: null,
    escalatedAt: null,
    acknowledgedBy: null,
    deadlineAt: null,
  };
}

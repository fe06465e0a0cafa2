import { assertEvent, assign, emit, setup } from 'xstate';
import { SECOND_MS } from '../time';

export const COUNTDOWN_SECONDS = 3;

/** From the press of the SOS button until it emits `confirmed` or is cancelled. */
export const countdownMachine = setup({
  types: {
    context: {} as { sosId: string; remainingSeconds: number },
    events: {} as { type: 'press'; sosId: string } | { type: 'cancel' } | { type: 'sendNow' },
    emitted: {} as { type: 'confirmed'; sosId: string },
  },
  actions: {
    reset: assign(({ event }) => {
      assertEvent(event, 'press');
      return { sosId: event.sosId, remainingSeconds: COUNTDOWN_SECONDS };
    }),
    decrement: assign(({ context }) => ({ remainingSeconds: context.remainingSeconds - 1 })),
    confirm: emit(({ context }) => ({ type: 'confirmed' as const, sosId: context.sosId })),
  },
  delays: { countdown: COUNTDOWN_SECONDS * SECOND_MS, tick: SECOND_MS },
}).createMachine({
  id: 'sosCountdown',
  context: { sosId: '', remainingSeconds: COUNTDOWN_SECONDS },
  initial: 'idle',
  states: {
    idle: { on: { press: { target: 'counting', actions: 'reset' } } },
    counting: {
      // One delay spans the whole countdown, so that late ticks cannot postpone the SOS.
      after: { countdown: { target: 'idle', actions: 'confirm' } },
      on: { cancel: 'idle', sendNow: { target: 'idle', actions: 'confirm' } },
      initial: 'ticking',
      states: { ticking: { after: { tick: { target: 'ticking', reenter: true, actions: 'decrement' } } } },
    },
  },
});

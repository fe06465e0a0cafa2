import { assertEvent, assign, setup, transition } from 'xstate';
import type { Sos } from './records';

export type SosEvent =
  { type: 'acknowledge'; userId: string } | { type: 'resume' } | { type: 'resolve'; at: string };

const OPEN_TRANSITIONS = {
  acknowledge: { target: 'acknowledged', actions: 'recordAcknowledgement' },
  resolve: { target: 'resolved', actions: 'recordResolution' },
} as const;

const sosMachine = setup({
  types: { context: {} as Sos, input: {} as Sos, events: {} as SosEvent },
  actions: {
    recordAcknowledgement: assign(({ event }) => {
      assertEvent(event, 'acknowledge');
      return { ackBy: event.userId };
    }),
    clearAcknowledgement: assign({ ackBy: null }),
    recordResolution: assign(({ event }) => {
      assertEvent(event, 'resolve');
      return { resolvedAt: event.at };
    }),
  },
}).createMachine({
  id: 'sos',
  context: ({ input }) => input,
  initial: 'active',
  states: {
    active: { on: OPEN_TRANSITIONS },
    acknowledged: {
      on: { ...OPEN_TRANSITIONS, resume: { target: 'active', actions: 'clearAcknowledgement' } },
    },
    resolved: { type: 'final' },
  },
});

/** Returns the SOS after `event`, unchanged if its state does not accept the event. */
export function applySosEvent(sos: Sos, event: SosEvent): Sos {
  const snapshot = sosMachine.resolveState({ value: sos.state, context: sos });
  if (!snapshot.can(event)) return sos;
  const [next] = transition(sosMachine, snapshot, event);
  return { ...next.context, state: next.value };
}

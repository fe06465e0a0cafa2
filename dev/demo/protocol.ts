import type { Urgency } from '@safety/core/alert-definition';
import type { PushPayload } from '@safety/core/alert-kinds';

/** A WebSocket that carries `DemoEvent`s, starting with a `clock` event. */
export const DEMO_EVENTS_PATH = '/demo-api/events';
/** POST `{durationMs}` to move the clock forward. */
export const DEMO_CLOCK_PATH = '/demo-api/clock';
/** POST `{text}` to send a text from the basic phone. */
export const DEMO_TEXTS_PATH = '/demo-api/texts';

/** A text on the basic phone. */
export interface DemoText {
  text: string;
  isSent: boolean;
}

export interface Push {
  payload: PushPayload;
  urgency: Urgency;
  text: string;
}

export type DemoEvent =
  | { type: 'clock'; demoId: string; clockOffsetMs: number }
  | { type: 'push'; pushId: string; push: Push }
  | { type: 'texts'; texts: DemoText[] };

/** GET lists the `DemoCall`s. POST `{sid, action}` acts on one as its callee. */
export const DEMO_CALLS_PATH = '/demo-api/calls';

export const CALL_ACTIONS = ['answer', 'press_1', 'hang_up'] as const;
export type CallAction = (typeof CALL_ACTIONS)[number];

export interface DemoCall {
  sid: string;
  calleeName: string;
  /** What the callee hears. Null while it rings. */
  sentences: string[] | null;
  awaitsKey: boolean;
}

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

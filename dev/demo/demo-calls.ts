import type { Api } from '@safety/client/api';
import { parseInput, Problem } from '@safety/core/problem';
import { MINUTE_MS, type Clock } from '@safety/core/time';
import { voiceEndpoints } from '@safety/core/voice/endpoints';
import type { Engine } from '@safety/server/engine/engine';
import { NO_DATA_RULES, type Feature } from '@safety/server/engine/feature';
import { z } from 'zod';
import { startVoiceService, type StandInCall } from '../voice-service';
import { CALL_ACTIONS, DEMO_CALLS_PATH, type CallAction, type DemoCall } from './protocol';

export const RING_TIMEOUT_MS = MINUTE_MS;

const callActionSchema = z.object({ sid: z.string(), action: z.enum(CALL_ACTIONS) });

interface DemoCalls {
  feature: Feature;
  /** Sets the stand-in up for `adminApi`'s organization. */
  connect: (adminApi: Api) => Promise<void>;
  listCalls: () => Promise<DemoCall[]>;
}

/** The server's half of the dev page's calls. `ringClock` is separate, so that a clock jump ends no call. */
export function createDemoCalls({ database, log }: Engine, ringClock: Clock): DemoCalls {
  /** A new call to a number replaces the earlier one. */
  const callsByNumber = new Map<string, StandInCall>();

  async function describeCall({ sid, to, sentences, awaitsKey }: StandInCall): Promise<DemoCall> {
    const callee = await database.runInSystemScope(({ db }) =>
      db.selectFrom('users').select('displayName').where('phone', '=', to).executeTakeFirst(),
    );
    return { sid, calleeName: callee?.displayName ?? to, sentences, awaitsKey };
  }

  const listCalls = (): Promise<DemoCall[]> => Promise.all([...callsByNumber.values()].map(describeCall));

  function applyAction(call: StandInCall, action: CallAction): Promise<unknown> {
    if (action === 'answer') return call.answer();
    if (action === 'press_1') return call.press('1');
    callsByNumber.delete(call.to);
    return call.end(call.sentences ? 'completed' : 'no-answer');
  }

  function startRinging(call: StandInCall): void {
    callsByNumber.set(call.to, call);
    ringClock.setTimeout(() => {
      const isRinging = callsByNumber.get(call.to) === call && call.sentences === null;
      if (!isRinging) return;
      applyAction(call, 'hang_up').catch((err: unknown) => log.warn({ err }, 'A demo call did not end'));
    }, RING_TIMEOUT_MS);
  }

  return {
    listCalls,
    async connect(adminApi) {
      const { settings } = await startVoiceService(startRinging);
      await adminApi.callEndpoint(voiceEndpoints.saveService, { body: settings });
    },
    feature: {
      ...NO_DATA_RULES,
      registerRoutes(app) {
        app.get(DEMO_CALLS_PATH, { schema: { hide: true } }, listCalls);
        app.post(DEMO_CALLS_PATH, { schema: { hide: true } }, async (request) => {
          const { sid, action } = parseInput(callActionSchema, request.body);
          const call = [...callsByNumber.values()].find((candidate) => candidate.sid === sid);
          if (!call) throw new Problem('not_found', 'This call has ended.');
          await applyAction(call, action);
          return {};
        });
      },
    },
  };
}

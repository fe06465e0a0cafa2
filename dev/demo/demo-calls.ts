import type { Api } from '@safety/client/api';
import { parseInput, Problem } from '@safety/core/problem';
import { voiceEndpoints } from '@safety/core/voice/endpoints';
import type { Engine } from '@safety/server/engine/engine';
import { NO_DATA_RULES, type Feature } from '@safety/server/engine/feature';
import { z } from 'zod';
import { startVoiceService, type StandInCall } from '../voice-service';
import { CALL_ACTIONS, DEMO_CALLS_PATH, type CallAction, type DemoCall } from './protocol';

const callActionSchema = z.object({ sid: z.string(), action: z.enum(CALL_ACTIONS) });

/** The server's half of the dev page's calls. `connect` sets the stand-in up for `adminApi`'s organization. */
export function createDemoCalls({ database }: Engine): {
  feature: Feature;
  connect: (adminApi: Api) => Promise<void>;
} {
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

  return {
    async connect(adminApi) {
      const { settings } = await startVoiceService((call) => callsByNumber.set(call.to, call));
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

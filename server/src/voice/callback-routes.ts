import formBody from '@fastify/formbody';
import { idParamsSchema } from '@safety/core/fields';
import { parseInput, Problem } from '@safety/core/problem';
import { HOUR_MS, toTimestamp } from '@safety/core/time';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import { createComposerRunner } from '../channels/run-composer';
import type { Engine } from '../engine/engine';
import { describeRoute } from '../http/openapi';
import { recordCallEnd } from './call-results';
import { acknowledgeAnnounced, announceEmergencies, speakTest } from './conversation';
import type { VoiceCall } from './tables';
import {
  getCallUrl,
  hasValidSignature,
  renderSpeech,
  SIGNATURE_HEADER,
  VOICE_CALLS_PATH,
  type Speech,
} from './twilio-protocol';
import { readVoiceService, VOICE_AUTH_TOKEN } from './voice-service';

const ACKNOWLEDGE_KEY = '1';
/** A signature never expires, so a recorded request could otherwise be replayed at any time. */
const CALL_LIFETIME_MS = HOUR_MS;

const fieldsSchema = z.record(z.string(), z.string()).default({});

interface Callback {
  call: VoiceCall;
  callUrl: string;
  fields: Record<string, string>;
}

async function verifyCallback(engine: Engine, request: FastifyRequest, pathSuffix = ''): Promise<Callback> {
  const { id } = parseInput(idParamsSchema, request.params);
  const fields = parseInput(fieldsSchema, request.body);
  const call = await engine.database.runInSystemScope(({ db }) =>
    db
      .selectFrom('voiceCalls')
      .selectAll()
      .where('id', '=', id)
      .where('placedAt', '>', toTimestamp(engine.clock.getTime() - CALL_LIFETIME_MS))
      .executeTakeFirst(),
  );
  const service = call && (await readVoiceService(engine, call.orgId));
  if (!call || !service) throw new Problem('not_found', 'There is no such call.');
  const callUrl = getCallUrl(service, id);
  const signature = String(request.headers[SIGNATURE_HEADER]);
  const authToken = engine.secrets.open(VOICE_AUTH_TOKEN, call.orgId, service.sealedAuthToken);
  if (
    !authToken.isReadable ||
    !hasValidSignature(authToken.value, { url: callUrl + pathSuffix, fields, signature })
  )
    throw new Problem(
      'forbidden',
      `X-Twilio-Signature does not match the auth token and this server's address.`,
    );
  return { call, callUrl, fields };
}

function describeCallback(summary: string): FastifySchema {
  return describeRoute({
    summary: `${summary}. The voice service signs it with X-Twilio-Signature`,
    roles: 'public',
    params: idParamsSchema,
    response: z.string(),
  });
}

export async function registerCallbackRoutes(app: FastifyInstance, engine: Engine): Promise<void> {
  const runComposer = createComposerRunner(engine);

  async function continueCall({ call, fields }: Callback): Promise<Speech> {
    const { id, orgId, recipientId: userId } = call;
    const [recipient] = await engine.loadRecords(orgId, 'user', [userId]);
    const language = recipient?.language ?? 'en';
    const hasPressedKey = fields.Digits === ACKNOWLEDGE_KEY;
    if (call.emergencyIds.length === 0) return speakTest(language, hasPressedKey);
    if (!hasPressedKey)
      return runComposer({ orgId, ids: [id], isCritical: true }, (context) =>
        announceEmergencies(context, call, language),
      );
    const [first] = call.announced;
    return engine.writer.runTask(orgId, 'safety', {
      // It names an emergency, so that the audit log hides it from that emergency's subject.
      audit: first && { userId, command: 'voice.acknowledge', recordType: 'emergency', recordId: first.id },
      run: (tx) => acknowledgeAnnounced(tx, call, language),
    });
  }

  await app.register(async (scope) => {
    await scope.register(formBody);
    scope.post(
      `${VOICE_CALLS_PATH}/:id`,
      { schema: describeCallback('Answer with the TwiML of a call, or take its `Digits`') },
      async (request, reply) => {
        const callback = await verifyCallback(engine, request);
        const speech = await continueCall(callback);
        return reply.type('text/xml; charset=utf-8').send(renderSpeech(speech, callback.callUrl));
      },
    );
    scope.post(
      `${VOICE_CALLS_PATH}/:id/status`,
      { schema: describeCallback("Accept a call's final `CallStatus`") },
      async (request, reply) => {
        const { call, fields } = await verifyCallback(engine, request, '/status');
        await recordCallEnd(engine, call, fields.CallStatus ?? '');
        return reply.type('text/plain').send('');
      },
    );
  });
}

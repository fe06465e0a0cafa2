import formBody from '@fastify/formbody';
import { Problem } from '@safety/core/problem';
import { mapKeys } from 'es-toolkit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Engine } from '../engine/engine';
import { hashSecret } from '../hash-secret';
import { describeRoute } from '../http/openapi';
import { handleInboundText } from './inbound-texts';

export const INBOUND_SMS_PATH = '/sms/inbound';

/** The names that common gateways use, in lower case. */
const SENDER_FIELDS = ['from', 'sender', 'msisdn', 'originator'];
const TEXT_FIELDS = ['text', 'body', 'message', 'content'];

function readField(request: FastifyRequest, names: string[]): string {
  const fields: Record<string, unknown> = {
    ...(request.query as object),
    ...(request.body as object | undefined),
  };
  const lowercaseFields = mapKeys(fields, (_value, key) => key.toLowerCase());
  const value = names
    .map((name) => lowercaseFields[name])
    .find((field) => typeof field === 'string' || typeof field === 'number');
  if (value === undefined) throw new Problem('invalid', `Send one of these fields: ${names.join(', ')}.`);
  return String(value);
}

export async function registerInboundSmsRoute(app: FastifyInstance, engine: Engine): Promise<void> {
  await app.register(async (scope) => {
    await scope.register(formBody);
    scope.route<{ Params: { secret: string } }>({
      method: ['GET', 'POST'],
      url: `${INBOUND_SMS_PATH}/:secret`,
      exposeHeadRoute: false,
      schema: describeRoute({
        summary:
          "Accept a text from the organization's gateway: `from` and `text` in the query, a form or JSON",
        roles: 'public',
        params: z.object({ secret: z.string() }),
        response: z.literal(''),
      }),
      async handler(request, reply) {
        const secretHash = hashSecret(request.params.secret);
        const settings = await engine.database.runInSystemScope(({ db }) =>
          db
            .selectFrom('channelSettings')
            .select('orgId')
            .where('inboundSmsSecretHash', '=', secretHash)
            .executeTakeFirst(),
        );
        if (!settings) throw new Problem('unauthenticated', 'This secret belongs to no organization.');
        await handleInboundText(engine, {
          ...settings,
          from: readField(request, SENDER_FIELDS),
          text: readField(request, TEXT_FIELDS),
        });
        // Some gateways text the body back to the sender, who may be a stranger.
        return reply.type('text/plain').send('');
      },
    });
  });
}

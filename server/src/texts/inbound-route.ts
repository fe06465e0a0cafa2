import { replaceUnstorableCharacters } from '@safety/core/fields';
import { parseInput, Problem } from '@safety/core/problem';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { INBOUND_SMS_PATH, registerGatewayRoute, type ReadField } from '../channels/gateway-requests';
import type { Engine } from '../engine/engine';
import { hashSecret } from '../hash-secret';
import { describeRoute } from '../http/openapi';
import { shortenText } from './excerpts';
import { MAX_INBOUND_TEXT_LENGTH, MAX_SENDER_LENGTH } from './limits';
import { receiveText } from './receive-text';

/** The names that common gateways use. */
const SENDER_FIELDS = ['from', 'sender', 'msisdn', 'originator', 'phonenumber'];
const TEXT_FIELDS = ['text', 'body', 'message', 'content'];
/** `id` precedes `messageid`, which the Android gateway derives from the text and so repeats. */
const ID_FIELDS = ['messagesid', 'id', 'messageid'];

const paramsSchema = z.object({ secret: z.string() });

function requireField(readField: ReadField, names: string[], maxLength: number): string {
  const value = readField(...names);
  if (value === undefined) throw new Problem('invalid', `Send one of these fields: ${names.join(', ')}.`);
  return shortenText(replaceUnstorableCharacters(value).trim(), maxLength);
}

async function requireOrgId({ database }: Engine, secret: string): Promise<string> {
  const settings = await database.runInSystemScope(({ db }) =>
    db
      .selectFrom('channelSettings')
      .select('orgId')
      .where('inboundSmsSecretHash', '=', hashSecret(secret))
      .executeTakeFirst(),
  );
  if (!settings) throw new Problem('unauthenticated', 'This secret belongs to no organization.');
  return settings.orgId;
}

export function registerInboundRoute(app: FastifyInstance, engine: Engine): Promise<void> {
  return registerGatewayRoute(app, {
    url: `${INBOUND_SMS_PATH}/:secret`,
    schema: describeRoute({
      summary:
        "Accept a text from the organization's gateway: `from` and `text` in the query, a form or JSON",
      roles: 'public',
      params: paramsSchema,
      response: z.literal(''),
    }),
    handleRequest: async (params, readField) =>
      receiveText(engine, {
        orgId: await requireOrgId(engine, parseInput(paramsSchema, params).secret),
        from: requireField(readField, SENDER_FIELDS, MAX_SENDER_LENGTH),
        text: requireField(readField, TEXT_FIELDS, MAX_INBOUND_TEXT_LENGTH),
        gatewayId: readField(...ID_FIELDS),
      }),
  });
}

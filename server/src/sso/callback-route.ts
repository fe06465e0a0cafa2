import { CONSOLE_BASE_PATH } from '@safety/core/administration/console-paths';
import { idParamsSchema } from '@safety/core/fields';
import { parseInput } from '@safety/core/problem';
import { CONSOLE_RETURN_PATH, PHONE_RETURN_URL } from '@safety/core/sso/return-urls';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Engine } from '../engine/engine';
import { describeRoute } from '../http/openapi';
import { getState } from './attempts';
import { CALLBACK_PATH } from './settings';

const CONSOLE_RETURN_URL = CONSOLE_BASE_PATH + CONSOLE_RETURN_PATH;

/** Only relays the answer, in a fragment that stays out of logs. Redeeming it takes the app's code verifier. */
export function registerCallbackRoute(app: FastifyInstance, { database }: Engine): void {
  const schema = describeRoute({
    summary: "Redirect the provider's answer to the app that started the sign-in",
    roles: 'public',
    params: idParamsSchema,
    response: z.string(),
  });
  app.get(`${CALLBACK_PATH}/:id`, { schema }, async (request, reply) => {
    const { id: orgId } = parseInput(idParamsSchema, request.params);
    const { searchParams } = new URL(request.url, 'http://localhost');
    const attempt = await database.runInOrgScope(orgId, ({ db }) =>
      db
        .selectFrom('ssoAttempts')
        .select('app')
        .where('orgId', '=', orgId)
        .where('state', '=', getState(searchParams))
        .executeTakeFirst(),
    );
    if (!attempt) return reply.redirect(CONSOLE_RETURN_URL);
    const returnUrl = attempt.app === 'phone' ? PHONE_RETURN_URL : CONSOLE_RETURN_URL;
    return reply.redirect(`${returnUrl}#${searchParams.toString()}`);
  });
}

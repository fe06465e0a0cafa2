import formBody from '@fastify/formbody';
import { isPlainObject, mapKeys } from 'es-toolkit';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';

export const INBOUND_SMS_PATH = '/sms/inbound';

/** The value of the first of `names`, which are in lower case, that the request has. */
export type ReadField = (...names: string[]) => string | undefined;

interface GatewayRoute {
  url: string;
  schema: FastifySchema;
  handleRequest: (params: unknown, readField: ReadField) => Promise<void>;
}

const toFields = (value: unknown): Record<string, unknown> => (isPlainObject(value) ? value : {});

function createFieldReader(request: FastifyRequest): ReadField {
  const body: Record<string, unknown> = { ...(typeof request.body === 'object' && request.body) };
  // An Android phone that acts as the gateway nests its fields in `payload`.
  const fields = mapKeys(
    { ...(request.query as object), ...body, ...toFields(body.payload) },
    (_value, name) => name.toLowerCase(),
  );
  return (...names) =>
    names
      .map((name): unknown => fields[name])
      .find((value) => typeof value === 'string' || typeof value === 'number')
      ?.toString();
}

/** A route that an SMS gateway calls by GET or POST, with its fields in the query, a form or JSON. */
export async function registerGatewayRoute(
  app: FastifyInstance,
  { url, schema, handleRequest }: GatewayRoute,
): Promise<void> {
  await app.register(async (scope) => {
    await scope.register(formBody);
    scope.route({
      method: ['GET', 'POST'],
      url,
      schema,
      exposeHeadRoute: false,
      async handler(request, reply) {
        await handleRequest(request.params, createFieldReader(request));
        // Some gateways text the body back to the sender, who may be a stranger.
        return reply.type('text/plain').send('');
      },
    });
  });
}

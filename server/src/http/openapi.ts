import swagger from '@fastify/swagger';
import type { Endpoint } from '@safety/core/endpoint-definition';
import { problemDetailsSchema } from '@safety/core/problem';
import { isUndefined, omitBy } from 'es-toolkit';
import type { FastifyInstance, FastifySchema, FastifyServerOptions } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

type RouteDescription = Omit<Endpoint, 'method' | 'path'>;

/** A route's OpenAPI entry. It only documents: handlers validate their input after authenticating. */
export function describeRoute({
  summary,
  roles,
  params,
  query,
  body,
  headers,
  response,
}: RouteDescription): FastifySchema {
  const schema = {
    summary,
    description: roles === 'public' ? 'Needs no sign-in.' : `Roles: ${roles.join(', ')}.`,
    security: roles === 'public' ? [] : [{ bearer: [] }],
    params,
    querystring: query,
    headers,
    body: body instanceof z.ZodUndefined ? undefined : body,
    response: { [response instanceof z.ZodVoid ? 204 : 200]: response, default: problemDetailsSchema },
  };
  return omitBy(schema, isUndefined);
}

/**
 * Route schemas only document. With `setValidatorCompiler` and `setSerializerCompiler`, Fastify would still
 * load Ajv and its own serializer, which take 8 MB and 0.1 s.
 */
export const SCHEMA_CONTROLLER: FastifyServerOptions['schemaController'] = {
  compilersFactory: {
    // Its declared type is that of Ajv's compiler, of which Fastify uses only this much.
    buildValidator: (() => () => () => true) as never,
    buildSerializer: () => () => (data: unknown) => JSON.stringify(data),
  },
};

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Workforce Safety Incident', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  const schema = describeRoute({
    summary: 'Read this document',
    roles: 'public',
    response: z.looseObject({}),
  });
  app.get('/openapi.json', { schema }, () => app.swagger());
}

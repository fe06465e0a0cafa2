import { idParamsSchema } from '@safety/core/fields';
import { Problem } from '@safety/core/problem';
import { SCIM_BASE_PATH } from '@safety/core/scim/endpoints';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Engine } from '../engine/engine';
import { MAX_JSON_BODY_BYTES } from '../http/app';
import { registerJsonParser } from '../http/json-bodies';
import { prepareProblemReply } from '../http/problems';
import { createGroupService } from './groups/service';
import { RESOURCE_TYPES, SCHEMAS, SERVICE_PROVIDER_CONFIG } from './protocol/discovery';
import { formatError } from './protocol/errors';
import { parsePatch } from './protocol/patch';
import { formatList, formatResource, parseQuery, type ResourceService } from './protocol/resources';
import { authenticateDirectory, getScimBaseUrl } from './tokens';
import { createUserService } from './users/service';

const CONTENT_TYPE = 'application/scim+json';
const ORG_ID = 'scimOrgId';

/** SCIM describes itself at `/Schemas`, and has its own token, so its routes stay out of the OpenAPI document. */
const ROUTE_OPTIONS = { schema: { hide: true } };

const getOrgId = (request: FastifyRequest): string => request.getDecorator<string>(ORG_ID);

function createUnknownResourceProblem(): Problem {
  return new Problem('not_found', 'There is no such resource.');
}

function getResourceId({ params }: FastifyRequest): string {
  const { data } = idParamsSchema.safeParse(params);
  if (!data) throw createUnknownResourceProblem();
  return data.id;
}

function sendNoContent(reply: FastifyReply): FastifyReply {
  return reply.code(204).removeHeader('content-type').send();
}

function sendError(error: FastifyError | Problem, request: FastifyRequest, reply: FastifyReply): void {
  const problem = prepareProblemReply(error, request, reply);
  if (problem.status === 401) reply.header('www-authenticate', 'Bearer');
  reply.type(CONTENT_TYPE).send(formatError(problem));
}

function registerDocuments(app: FastifyInstance, path: string, documents: { id: string }[]): void {
  app.get(path, ROUTE_OPTIONS, () => formatList(documents));
  app.get<{ Params: { id: string } }>(`${path}/:id`, ROUTE_OPTIONS, ({ params }) => {
    const document = documents.find(({ id }) => id === params.id);
    if (!document) throw createUnknownResourceProblem();
    return document;
  });
}

function registerResource(
  app: FastifyInstance,
  engine: Engine,
  path: string,
  service: ResourceService,
): void {
  const getCollectionUrl = (request: FastifyRequest): string => getScimBaseUrl(engine, request) + path;

  async function readResource(request: FastifyRequest, id: string): Promise<object> {
    const query = parseQuery(request.query as object);
    return formatResource(await service.get(getOrgId(request), id, query), getCollectionUrl(request), query);
  }

  // Microsoft's own requests use all three spellings.
  for (const collectionPath of [path, `${path}/`, path.toLowerCase()]) {
    app.get(collectionPath, ROUTE_OPTIONS, async (request) => {
      const query = parseQuery(request.query as object);
      const { resources, totalCount } = await service.list(getOrgId(request), query);
      const collectionUrl = getCollectionUrl(request);
      const page = resources.map((resource) => formatResource(resource, collectionUrl, query));
      return formatList(page, totalCount, query.offset);
    });
    app.post(collectionPath, ROUTE_OPTIONS, async (request, reply) => {
      const id = await service.create(getOrgId(request), request.body);
      reply.code(201).header('location', `${getCollectionUrl(request)}/${id}`);
      return readResource(request, id);
    });
  }
  app.get(`${path}/:id`, ROUTE_OPTIONS, (request) => readResource(request, getResourceId(request)));
  app.put(`${path}/:id`, ROUTE_OPTIONS, async (request) => {
    await service.replace(getOrgId(request), getResourceId(request), request.body);
    return readResource(request, getResourceId(request));
  });
  app.patch<{ Querystring: { attributes?: string } }>(
    `${path}/:id`,
    ROUTE_OPTIONS,
    async (request, reply) => {
      await service.patch(getOrgId(request), getResourceId(request), parsePatch(request.body));
      return request.query.attributes ? readResource(request, getResourceId(request)) : sendNoContent(reply);
    },
  );
  app.delete(`${path}/:id`, ROUTE_OPTIONS, async (request, reply) => {
    await service.remove(getOrgId(request), getResourceId(request));
    return sendNoContent(reply);
  });
}

function serveScim(app: FastifyInstance, engine: Engine): void {
  registerJsonParser(app, CONTENT_TYPE);
  app.setErrorHandler(sendError);
  app.decorateRequest(ORG_ID, '');
  app.addHook('onRoute', (route) => {
    const authenticate = async (request: FastifyRequest, reply: FastifyReply): Promise<void> => {
      request.setDecorator(ORG_ID, await authenticateDirectory(engine, request));
      reply.type(CONTENT_TYPE);
    };
    // After the rate limit and before the body is read, so the limit for public routes need not apply.
    route.onRequest = [route.onRequest ?? [], authenticate].flat();
    route.bodyLimit = MAX_JSON_BODY_BYTES;
  });

  app.get('/ServiceProviderConfig', ROUTE_OPTIONS, () => SERVICE_PROVIDER_CONFIG);
  registerDocuments(app, '/ResourceTypes', RESOURCE_TYPES);
  registerDocuments(app, '/Schemas', SCHEMAS);
  registerResource(app, engine, '/Users', createUserService(engine));
  registerResource(app, engine, '/Groups', createGroupService(engine));
  app.all('/*', ROUTE_OPTIONS, () => Promise.reject(createUnknownResourceProblem()));
}

/** Registers a plugin, which keeps SCIM's media type and error format out of other routes. */
export async function registerScimRoutes(app: FastifyInstance, engine: Engine): Promise<void> {
  await app.register(
    (scimApp, _options, done) => {
      serveScim(scimApp, engine);
      done();
    },
    { prefix: SCIM_BASE_PATH },
  );
}

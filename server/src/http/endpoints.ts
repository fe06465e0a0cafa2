import type { Endpoint } from '@safety/core/endpoint-definition';
import { parseInput } from '@safety/core/problem';
import type { Viewer } from '@safety/core/viewer';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Engine } from '../engine/engine';
import { authenticateRequest } from './authentication';
import { describeRoute } from './openapi';

export interface EndpointCall<Params, Query, Body> {
  /** Not available on a public endpoint. */
  viewer: Viewer;
  params: Params;
  query: Query;
  body: Body;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface EndpointHandler<Params = unknown, Query = unknown, Body = unknown, Response = unknown> {
  endpoint: Endpoint;
  /** A `Buffer` is the response, already serialized. */
  run(call: EndpointCall<Params, Query, Body>): Promise<Response | Buffer>;
}

export function handleEndpoint<
  Params extends z.ZodType,
  Query extends z.ZodType,
  Body extends z.ZodType,
  Response extends z.ZodType,
>(
  endpoint: Endpoint<Params, Query, Body, Response>,
  run: EndpointHandler<z.output<Params>, z.output<Query>, z.output<Body>, z.output<Response>>['run'],
): EndpointHandler {
  return { endpoint, run };
}

export function registerEndpoint(app: FastifyInstance, engine: Engine, handler: EndpointHandler): void {
  const { endpoint } = handler;
  const { method, path, roles } = endpoint;
  app.route({
    method,
    url: path,
    schema: describeRoute(endpoint),
    async handler(request, reply) {
      const viewer =
        roles === 'public'
          ? null
          : await authenticateRequest(engine, request, roles, endpoint.allowsExpiredSession);
      const response = await handler.run({
        get viewer() {
          if (!viewer) throw new Error(`Public endpoint ${method} ${path} has no viewer`);
          return viewer;
        },
        params: endpoint.params && parseInput(endpoint.params, request.params),
        query: endpoint.query && parseInput(endpoint.query, request.query),
        body: endpoint.body && parseInput(endpoint.body, request.body),
        request,
        reply,
      });
      return response === undefined
        ? reply.code(204).send()
        : reply.type('application/json; charset=utf-8').send(response);
    },
  });
}

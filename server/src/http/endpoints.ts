import { parseInput } from '@safety/core/problem';
import type { FastifyInstance } from 'fastify';
import type { EndpointHandler } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import { authenticateRequest } from './authentication';
import { describeRoute } from './openapi';

export function registerEndpoint(app: FastifyInstance, engine: Engine, handler: EndpointHandler): void {
  const { endpoint } = handler;
  const { method, path, roles } = endpoint;
  app.route({
    method,
    url: path,
    schema: describeRoute(endpoint),
    async handler(request, reply) {
      const viewer = roles === 'public' ? null : await authenticateRequest(engine, request, roles, endpoint);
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

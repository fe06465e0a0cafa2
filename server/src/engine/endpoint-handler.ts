import type { Endpoint } from '@safety/core/endpoint-definition';
import type { Viewer } from '@safety/core/viewer';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';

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

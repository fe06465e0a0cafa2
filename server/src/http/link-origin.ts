import { CONSOLE_BASE_PATH } from '@safety/core/administration/console-paths';
import { Problem } from '@safety/core/problem';
import type { FastifyRequest } from 'fastify';
import type { Engine } from '../engine/engine';

/** This server's origin, for links. It may come from the Host header, so `request` must be an admin's or a directory's. */
export function getLinkOrigin(engine: Engine, request: FastifyRequest): string {
  const origin = engine.settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
  if (!URL.canParse(CONSOLE_BASE_PATH, origin))
    throw new Problem(
      'invalid',
      "The request does not name this server's address. The operator can set PUBLIC_URL.",
    );
  return origin;
}

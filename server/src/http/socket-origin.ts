import { Problem } from '@safety/core/problem';
import type { FastifyRequest } from 'fastify';

/** Null for an opaque origin, which browsers send as "null". */
const parseHostname = (url: string): string | null => (URL.canParse(url) ? new URL(url).hostname : null);

/**
 * Refuses a socket that a page of another site opens. React Native sends the server's own address as the origin, and
 * other programs send none. Ports are ignored, because proxies often drop them from the Host header.
 */
export function assertOwnOrigin(request: FastifyRequest, publicUrl: string | undefined): void {
  const { origin } = request.headers;
  if (origin === undefined) return;
  const hostname = parseHostname(origin);
  const ownHostnames = [`http://${request.host}`, publicUrl ?? ''].map(parseHostname);
  if (hostname === null || !ownHostnames.includes(hostname))
    throw new Problem('forbidden', "The Origin header names neither the request's host nor PUBLIC_URL.");
}

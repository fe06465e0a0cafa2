import { Problem } from '@safety/core/problem';
import type { IncomingHttpHeaders } from 'node:http';

/** A page cannot set these on a socket, so only a proxy sends them. */
const PROXY_HEADERS = ['forwarded', 'via', 'x-forwarded-for', 'x-forwarded-proto', 'x-real-ip'];

/** Null for an opaque origin, which browsers send as "null". */
const parseHostname = (url: string): string | null => (URL.canParse(url) ? new URL(url).hostname : null);

/** Null if a proxy may have rewritten `Host`, and neither it nor `publicUrl` gives the public name. */
function listOwnHostnames(
  headers: IncomingHttpHeaders,
  publicUrl: string | undefined,
): (string | null)[] | null {
  const forwardedHosts = headers['x-forwarded-host']?.toString().split(',') ?? [];
  const isProxied = PROXY_HEADERS.some((name) => name in headers);
  if (isProxied && !publicUrl && forwardedHosts.length === 0) return null;
  const hostUrls = [headers.host ?? '', ...forwardedHosts].map((host) => `http://${host.trim()}`);
  return [...hostUrls, publicUrl ?? ''].map(parseHostname);
}

/**
 * Refuses a socket that a page of another site opens. React Native sends the server's own address as the origin, and
 * other programs send none. Ports are ignored, because proxies often drop them from the Host header.
 * A server that cannot know its name accepts the socket, which carries alarms and still needs a token.
 */
export function assertOwnOrigin(headers: IncomingHttpHeaders, publicUrl: string | undefined): void {
  if (headers.origin === undefined) return;
  const hostname = parseHostname(headers.origin);
  const ownHostnames = listOwnHostnames(headers, publicUrl);
  if (hostname === null || (ownHostnames && !ownHostnames.includes(hostname)))
    throw new Problem('forbidden', "The Origin header names neither the request's host nor PUBLIC_URL.");
}

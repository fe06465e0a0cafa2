import { PHONE_RETURN_URL } from '@safety/core/sso/return-urls';
import { createProxyServer } from 'http-proxy-3';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { APP_LINK_PATH } from './phone/app-links';

export interface GatewayOptions {
  host: string;
  port: number;
  /** Returns the origin to which a request or WebSocket for `path` is forwarded. */
  getTarget: (path: string) => Promise<string>;
  /** May answer a request itself instead of calling `forward`. */
  intercept?: (request: IncomingMessage, response: ServerResponse, forward: () => void) => void;
}

export interface Gateway {
  port: number;
  stop: () => void;
}

/** Puts pages and the API on one origin, because the server sends no CORS headers. */
export async function startGateway({ host, port, getTarget, intercept }: GatewayOptions): Promise<Gateway> {
  const proxy = createProxyServer();
  // To a client, a target that is down looks like a dropped connection.
  proxy.on('error', (_error, _request, connection) => connection.destroy());
  proxy.on('proxyRes', ({ headers }) => {
    if (headers.location?.startsWith(PHONE_RETURN_URL))
      headers.location = `${APP_LINK_PATH}#${encodeURIComponent(headers.location)}`;
  });

  const server = createServer((request, response) => {
    const forward = (): void =>
      void getTarget(request.url ?? '/').then((target) => proxy.web(request, response, { target }));
    if (request.url === APP_LINK_PATH) response.setHeader('content-type', 'text/plain').end();
    else if (intercept) intercept(request, response, forward);
    else forward();
  });
  server.on('upgrade', (request, socket, head) => {
    socket.on('error', () => socket.destroy());
    void getTarget(request.url ?? '/').then((target) => proxy.ws(request, socket, head, { target }));
  });
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    stop: () => server.close().closeAllConnections(),
  };
}

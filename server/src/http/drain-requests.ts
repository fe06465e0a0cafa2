import { SECOND_MS, type Clock } from '@safety/core/time';
import type { FastifyInstance } from 'fastify';
import type { ServerResponse } from 'node:http';

const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Delays closing until the requests in flight have been answered. Node's own graceful close
 * would also wait for connections that never send a request, so the app force-closes after this.
 */
export function drainRequestsOnClose(app: FastifyInstance, clock: Clock): void {
  let activeRequestCount = 0;
  let onDrained: (() => void) | undefined;

  app.server.on('request', (_request, response: ServerResponse) => {
    activeRequestCount += 1;
    response.once('close', () => {
      activeRequestCount -= 1;
      if (activeRequestCount === 0) onDrained?.();
    });
  });

  app.addHook('preClose', async () => {
    if (activeRequestCount === 0) return;
    const cancelTimeout = clock.setTimeout(() => onDrained?.(), SHUTDOWN_TIMEOUT_MS);
    await new Promise<void>((resolve) => (onDrained = resolve));
    cancelTimeout();
  });
}

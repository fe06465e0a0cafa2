import type { WebSocket } from '@fastify/websocket';
import { parseInput, Problem } from '@safety/core/problem';
import { liveHelloSchema, syncEndpoint, type LiveHello } from '@safety/core/protocol/sync';
import { SECOND_MS } from '@safety/core/time';
import { isJSON } from 'es-toolkit';
import type { FastifyInstance, onRequestHookHandler } from 'fastify';
import { handleEndpoint } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import { closeSocketWithError } from '../engine/live/subscriber';
import { registerEndpoint } from './endpoints';
import { assertOwnOrigin } from './socket-origin';

export const HELLO_TIMEOUT_MS = 20 * SECOND_MS;

function parseHello(message: Buffer): LiveHello {
  const text = message.toString();
  if (!isJSON(text)) throw new Problem('invalid', 'The first message must be JSON.');
  return parseInput(liveHelloSchema, JSON.parse(text));
}

async function subscribeSocket(engine: Engine, socket: WebSocket, message: Buffer): Promise<void> {
  const hello = parseHello(message);
  await engine.hub.subscribe(socket, await engine.tokens.verify(hello.token), hello);
}

export function registerSyncRoutes(app: FastifyInstance, engine: Engine): void {
  registerEndpoint(
    app,
    engine,
    handleEndpoint(syncEndpoint, ({ viewer, query }) =>
      engine.reader.readPage(viewer, query.cursor, query.limit),
    ),
  );

  const onRequest: onRequestHookHandler = (request, _reply, done) => {
    assertOwnOrigin(request.headers, engine.settings.PUBLIC_URL);
    done();
  };
  app.get('/live', { websocket: true, schema: { hide: true }, onRequest }, (socket) => {
    const cancelTimeout = engine.clock.setTimeout(() => socket.terminate(), HELLO_TIMEOUT_MS);
    socket.once('close', cancelTimeout);
    socket.once('message', (message: Buffer) => {
      cancelTimeout();
      socket.off('close', cancelTimeout);
      subscribeSocket(engine, socket, message).catch((error: unknown) =>
        closeSocketWithError(socket, error, engine.log),
      );
    });
  });
}

import compress from '@fastify/compress';
import websocket from '@fastify/websocket';
import { Problem } from '@safety/core/problem';
import { HEADERS } from '@safety/core/headers';
import { MINUTE_MS } from '@safety/core/time';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { constants as zlibConstants } from 'node:zlib';
import type { Engine } from '../engine/engine';
import { registerAdmissionControl } from './admission';
import { registerCommandRoutes } from './command-routes';
import { drainRequestsOnClose } from './drain-requests';
import { registerEndpoint } from './endpoints';
import { registerHealthRoute } from './health-route';
import { registerJsonParser } from './json-bodies';
import { registerMetricsRoute } from './metrics-route';
import { registerOpenApi, SCHEMA_CONTROLLER } from './openapi';
import { sendProblem } from './problems';
import { setSecurityHeaders } from './security-headers';
import { registerSyncRoutes } from './sync-routes';

export const MAX_JSON_BODY_BYTES = 1024 * 1024;
export const MAX_SOCKET_MESSAGE_BYTES = 4096;

/** At the default quality of 4, sync pages are no smaller than with gzip. A 256 kB window bounds the encoder's memory. */
const BROTLI_PARAMETERS = { [zlibConstants.BROTLI_PARAM_QUALITY]: 6, [zlibConstants.BROTLI_PARAM_LGWIN]: 18 };

/** Answers a path that the router cannot decode. No hook runs for it. */
function sendRoutingProblem(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  setSecurityHeaders(request, reply, () =>
    sendProblem(error, request, reply.header('cache-control', 'no-store')),
  );
}

export async function createApp(engine: Engine): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = engine.log;
  const app = Fastify({
    loggerInstance,
    childLoggerFactory: (logger) => logger,
    logController: new LogController({ disableRequestLogging: true }),
    forceCloseConnections: true,
    return503OnClosing: false,
    bodyLimit: MAX_JSON_BODY_BYTES,
    // Long enough for a 5 MB photo at 50 kbit/s.
    requestTimeout: 20 * MINUTE_MS,
    connectionTimeout: 5 * MINUTE_MS,
    trustProxy: engine.settings.TRUSTED_PROXIES,
    frameworkErrors: sendRoutingProblem,
    schemaController: SCHEMA_CONTROLLER,
  });
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler(() => Promise.reject(new Problem('not_found', 'There is no such route.')));
  registerJsonParser(app);
  drainRequestsOnClose(app, engine.clock);
  app.addHook('onRequest', setSecurityHeaders);
  registerAdmissionControl(app, engine);
  app.addHook('onSend', (request, reply, _payload, done) => {
    const nonce = request.headers[HEADERS.requestNonce];
    if (nonce) reply.header(HEADERS.replyNonce, nonce).header(HEADERS.serverTime, engine.clock.getTime());
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    done();
  });

  await app.register(compress, {
    encodings: ['br', 'gzip'],
    brotliOptions: { params: BROTLI_PARAMETERS },
    globalDecompression: false,
  });
  await app.register(websocket, {
    options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES },
    errorHandler: (_error, socket) => socket.terminate(),
    preClose(done) {
      engine.hub.closeAll();
      for (const socket of this.websocketServer.clients) socket.terminate();
      done();
    },
  });
  await registerOpenApi(app);
  registerHealthRoute(app, engine);
  await registerMetricsRoute(app, engine);
  registerSyncRoutes(app, engine);
  await registerCommandRoutes(app, engine);
  for (const feature of engine.features) {
    for (const handler of feature.endpoints ?? []) registerEndpoint(app, engine, handler);
    await feature.registerRoutes?.(app);
  }
  return app;
}

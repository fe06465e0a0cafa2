import { parse as parseForm } from 'node:querystring';
import { parseInput, Problem } from '@safety/core/problem';
import type { TrackerProtocol } from '@safety/core/trackers/endpoints';
import type { FastifyInstance, FastifyRequest, HTTPMethods, RouteOptions } from 'fastify';
import { z } from 'zod';
import { prepareStatement } from '../database/connection';
import { createCoalescer } from '../engine/coalescer';
import type { Engine } from '../engine/engine';
import { hashSecret } from '../hash-secret';
import { describeRoute } from '../http/openapi';
import type { DeviceReport } from './protocols/device-report';
import { readInreachReports } from './protocols/inreach';
import { readOsmandReports } from './protocols/osmand';
import { readTraccarReports } from './protocols/traccar';
import { createReportReceiver } from './receive-reports';

export const INBOUND_TRACKERS_PATH = '/trackers/inbound';
/** Garmin embeds photos and voice messages, and suspends delivery to a server that keeps refusing them. */
const MAX_INREACH_BODY_BYTES = 4 * 1024 * 1024;

interface ProtocolRoute {
  protocol: TrackerProtocol;
  summary: string;
  method: HTTPMethods[];
  bodyLimit?: number;
  readReports: (request: FastifyRequest) => DeviceReport[];
}

const PROTOCOL_ROUTES: ProtocolRoute[] = [
  {
    protocol: 'inreach',
    summary: 'Accept the events of Garmin inReach IPC Outbound, as JSON',
    method: ['POST'],
    bodyLimit: MAX_INREACH_BODY_BYTES,
    readReports: ({ body }) => readInreachReports(body),
  },
  {
    protocol: 'traccar',
    summary: 'Accept a position or event that Traccar forwards as JSON',
    method: ['POST'],
    readReports: ({ body }) => readTraccarReports(body),
  },
  {
    protocol: 'osmand',
    summary: 'Accept a report in the OsmAnd protocol: a query, a form or JSON',
    method: ['GET', 'POST'],
    readReports: ({ query, body }) =>
      readOsmandReports({ ...(query as object), ...(typeof body === 'object' && body) }),
  },
];

const paramsSchema = z.object({ secret: z.string() });

const FIND_ORG = prepareStatement<{ orgId: string }>(
  'SELECT org_id AS "orgId" FROM channel_settings WHERE inbound_trackers_secret_hash = $1',
);

export async function registerInboundRoutes(app: FastifyInstance, engine: Engine): Promise<void> {
  const receiveReports = createReportReceiver(engine);
  const findOrg = createCoalescer((secretHash) =>
    engine.database.runInSystemScope((connection) => connection.execute(FIND_ORG, [secretHash])),
  );

  async function authenticateDevice(request: FastifyRequest): Promise<void> {
    const [org] = await findOrg(hashSecret(parseInput(paramsSchema, request.params).secret), undefined);
    if (!org) throw new Problem('unauthenticated', 'This secret belongs to no organization.');
    request.setDecorator('orgId', org.orgId);
  }

  await app.register((scope, _options, done) => {
    scope.decorateRequest('orgId', '');
    // Devices label a form, or an empty body, with any content type or none.
    scope.removeContentTypeParser('text/plain');
    scope.addContentTypeParser('*', { parseAs: 'string' }, (_request, text: string, finish) =>
      finish(null, parseForm(text)),
    );
    for (const { protocol, summary, method, bodyLimit, readReports } of PROTOCOL_ROUTES) {
      const route: RouteOptions = {
        url: `${INBOUND_TRACKERS_PATH}/:secret/${protocol}`,
        method,
        bodyLimit,
        exposeHeadRoute: false,
        schema: describeRoute({ summary, roles: 'public', params: paramsSchema, response: z.literal('') }),
        // Before the body is read, so that a stranger cannot make the server buffer a large one.
        onRequest: authenticateDevice,
        async handler(request, reply) {
          await receiveReports(request.getDecorator('orgId'), protocol, readReports(request));
          // Garmin counts only 200 as success, and an OsmAnd device runs the body as a command.
          return reply.type('text/plain').send('');
        },
      };
      scope.route({ ...route });
      // Devices that take only a server address add "/?id=…" to it.
      scope.route({ ...route, url: `${route.url}/`, schema: { hide: true } });
    }
    done();
  });
}

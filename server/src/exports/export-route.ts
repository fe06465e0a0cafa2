import { once } from 'node:events';
import { Readable } from 'node:stream';
import type { TaskName } from '@safety/core/audit-labels';
import { getExportPath, type ExportFormat, type ExportKind } from '@safety/core/exports/formats';
import { parseInput } from '@safety/core/problem';
import type { Role } from '@safety/core/viewer';
import { attempt, noop } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { assertRole } from '../engine/auth/viewers';
import type { Engine } from '../engine/engine';
import { authenticateRequest, verifyBearerToken } from '../http/authentication';
import { describeRoute } from '../http/openapi';
import type { RunRead } from './pages';

const MEDIA_TYPES: Record<ExportFormat, string> = { csv: 'text/csv', geojson: 'application/geo+json' };

function isTimeZone(timeZone: string): boolean {
  const [error] = attempt(() => new Intl.DateTimeFormat('en', { timeZone }));
  return error === null;
}

export const timeZoneField = {
  timeZone: z
    .string()
    .max(60)
    .refine(isTimeZone, 'Use an IANA time zone, such as Africa/Nairobi')
    .default('UTC'),
};

interface ExportDefinition<Query = unknown> {
  kind: ExportKind;
  taskName: TaskName;
  format: ExportFormat;
  summary: string;
  roles: readonly Role[];
  query: z.ZodType<Query>;
  streamText(runRead: RunRead, query: Query): AsyncIterable<string>;
}

export function defineExport<Query>(definition: ExportDefinition<Query>): ExportDefinition {
  return definition;
}

export function registerExportRoute(
  app: FastifyInstance,
  engine: Engine,
  { kind, taskName, format, ...route }: ExportDefinition,
): void {
  const schema = describeRoute({ ...route, response: z.file().mime(MEDIA_TYPES[format]) });
  app.get(getExportPath(kind, format), { schema, exposeHeadRoute: false }, async (request, reply) => {
    const { orgId, userId } = await authenticateRequest(engine, request, route.roles);
    const query = parseInput(route.query, request.query);
    await engine.writer.runTask(orgId, 'routine', {
      audit: { userId, command: taskName, recordType: 'org', recordId: orgId },
      run: noop,
    });

    // Authenticates again for each page, so that a revocation also ends a download in progress.
    const runRead: RunRead = async (read) => {
      const viewer = await engine.authenticate(await verifyBearerToken(engine, request));
      assertRole(viewer, route.roles);
      return engine.database.runInSnapshot(orgId, (connection) => read(connection, viewer));
    };
    const body = Readable.from(route.streamText(runRead, query), { objectMode: false });
    // Until the first chunk is sent, a failure can still be answered with problem details.
    await once(body, 'readable');
    return reply
      .type(`${MEDIA_TYPES[format]}; charset=utf-8`)
      .header('content-disposition', `attachment; filename="${kind}.${format}"`)
      .send(body);
  });
}

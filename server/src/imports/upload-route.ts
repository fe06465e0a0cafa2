import { describeOversizedFile, IMPORT_LIMITS } from '@safety/core/imports/limits';
import { IMPORT_ROLES, importReportSchema, listImportKinds } from '@safety/core/imports/report';
import {
  IMPORT_EVENTS_TYPE,
  IMPORT_PATH,
  importParamsSchema,
  importQuerySchema,
  type ImportEvent,
} from '@safety/core/imports/upload';
import { parseInput, Problem } from '@safety/core/problem';
import type { CancelTimeout, Clock } from '@safety/core/time';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { PassThrough } from 'node:stream';
import type { Engine } from '../engine/engine';
import { hasErrorCode } from '../error-code';
import { authenticateRequest } from '../http/authentication';
import { describeRoute } from '../http/openapi';
import { runWithTemporaryFile } from '../formats/files/import-file';
import { ImportRun } from './import-run';
import type { RunningImports } from './running-imports';

const PROGRESS_INTERVAL_MS = 500;

const schema = describeRoute({
  summary: `Import a file, or preview its import. The body is the file's bytes. Accept ${IMPORT_EVENTS_TYPE} for progress`,
  roles: IMPORT_ROLES,
  params: importParamsSchema,
  query: importQuerySchema,
  response: importReportSchema,
});

/** Progress events also keep a proxy from closing the connection during a long import. */
async function executeWithEvents(run: ImportRun, reply: FastifyReply, clock: Clock): Promise<void> {
  const events = new PassThrough();
  const sendEvent = (event: ImportEvent): boolean => events.write(`${JSON.stringify(event)}\n`);
  let cancelProgress: CancelTimeout | undefined;
  function sendProgress(): void {
    sendEvent(run.getProgress());
    cancelProgress = clock.setTimeout(sendProgress, PROGRESS_INTERVAL_MS);
  }

  void reply.type(IMPORT_EVENTS_TYPE).header('x-accel-buffering', 'no').send(events);
  sendProgress();
  try {
    sendEvent({ report: await run.execute(), refusal: null });
  } catch (error) {
    if (!(error instanceof Problem)) reply.log.error({ err: error }, 'Import failed');
    const refusal =
      error instanceof Problem
        ? error.message
        : 'The server could not finish the import. It is safe to try again.';
    sendEvent({ report: run.report, refusal });
  } finally {
    cancelProgress?.();
    events.end();
  }
}

async function importUpload(
  engine: Engine,
  runningImports: RunningImports,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  const { orgId, userId, role } = await authenticateRequest(engine, request, IMPORT_ROLES);
  const { kind } = parseInput(importParamsSchema, request.params);
  if (!listImportKinds(role).includes(kind))
    throw new Problem('forbidden', `Only an admin can import ${kind}.`);
  const { fileName, dryRun, options } = parseInput(importQuerySchema, request.query);
  if (Number(request.headers['content-length']) > IMPORT_LIMITS.fileBytes)
    throw new Problem('too_large', describeOversizedFile(IMPORT_LIMITS.fileBytes));

  const context = { engine, orgId, userId, isAdmin: role === 'admin', options, dryRun };
  await runningImports.runImport(orgId, (controller) => {
    // A preview is of no use once its client has gone. A real import runs to its end.
    if (dryRun)
      reply.raw.once('close', () => controller.abort(new Problem('invalid', 'The preview was cancelled.')));
    const blocks = request.raw.iterator({ destroyOnReturn: false });
    return runWithTemporaryFile({ blocks, name: fileName, signal: controller.signal }, async (file) => {
      const run = new ImportRun(kind, file, context);
      if (request.headers.accept === IMPORT_EVENTS_TYPE) await executeWithEvents(run, reply, engine.clock);
      else void reply.send(await run.execute());
    });
  });
}

function toUploadProblem(error: unknown): unknown {
  if (hasErrorCode(error, 'ECONNRESET')) return new Problem('invalid', 'The upload was interrupted.');
  return hasErrorCode(error, 'ENOSPC', 'EDQUOT')
    ? new Problem('storage_full', 'The server has no disk space for this file.')
    : error;
}

export async function registerUploadRoute(
  app: FastifyInstance,
  engine: Engine,
  runningImports: RunningImports,
): Promise<void> {
  await app.register((scope, _options, done) => {
    // The handler streams the body itself, whatever its Content-Type.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _body, finish) => finish(null));
    // Compression would hold progress events back.
    scope.post(
      IMPORT_PATH,
      { schema, bodyLimit: IMPORT_LIMITS.fileBytes, compress: false },
      async (request, reply) => {
        await importUpload(engine, runningImports, request, reply).catch((error: unknown) => {
          throw toUploadProblem(error);
        });
        return reply;
      },
    );
    done();
  });
}

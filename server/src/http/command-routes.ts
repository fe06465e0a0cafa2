import { isUrgentLane, LANES, type Command, type Lane } from '@safety/core/command-definition';
import { idSchema } from '@safety/core/fields';
import { parseInput, Problem } from '@safety/core/problem';
import { HEADERS, queuedForHeaderSchema } from '@safety/core/headers';
import {
  MAX_WRITES_PER_REQUEST,
  writeRequestSchema,
  writesEndpoint,
  type WriteResult,
} from '@safety/core/protocol/writes';
import { RECORDS } from '@safety/core/records';
import { ROLES } from '@safety/core/viewer';
import { groupBy, invariant, partition } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Claims } from '../engine/auth/tokens';
import { assertRole } from '../engine/auth/viewers';
import type { Engine } from '../engine/engine';
import type { CommandHandler } from '../engine/writes/handlers';
import type { CommandOutcome, CommandRequest } from '../engine/writes/jobs';
import { SMALL_BODY_BYTES } from './admission';
import { authenticateRequest, verifyBearerToken } from './authentication';
import { describeRoute } from './openapi';
import { parseQueuedForMs } from './queued-for';

const writeHeadersSchema = queuedForHeaderSchema.extend({
  [HEADERS.idempotencyKey]: idSchema
    .optional()
    .describe('A repeat changes nothing and answers with the current record'),
});

/** Each write is validated by itself, so that a malformed one does not fail the others. */
const writeListSchema = z.object({ writes: z.array(z.unknown()).min(1).max(MAX_WRITES_PER_REQUEST) });

interface RawWrite {
  params: unknown;
  body?: unknown;
  upload?: Buffer;
  idempotencyKey: string;
  queuedForMs: unknown;
}

/** Validates a write and runs its `prepare` step. */
async function createRequest(
  engine: Engine,
  handler: CommandHandler,
  claims: Claims,
  write: RawWrite,
): Promise<CommandRequest> {
  const { command } = handler;
  // Each lane has its own limit, so a flood of reports cannot block a check-in. An SOS has none.
  if (command.lane !== 'sos') engine.rateLimiter.countRequest(claims.sessionId + command.lane);
  const params = parseInput(command.params, write.params);
  const body = command.body instanceof z.ZodUndefined ? undefined : parseInput(command.body, write.body);
  let prepared: unknown;
  if (handler.prepare) {
    const viewer = await engine.authenticate(claims, {
      allowsExpiredSession: isUrgentLane(command.lane),
      lostPhoneAccess: command.raisesAlarm?.(body) ? 'always' : 'never',
    });
    assertRole(viewer, command.roles);
    prepared = await handler.prepare({ viewer, params, body, upload: write.upload ?? Buffer.alloc(0) });
  }
  const queuedForMs = parseQueuedForMs(write.queuedForMs);
  return { handler, claims, params, body, prepared, idempotencyKey: write.idempotencyKey, queuedForMs };
}

async function runCommands(
  { writer }: Engine,
  claims: Claims,
  lane: Lane,
  requests: CommandRequest[],
): Promise<{ seq: number; outcomes: CommandOutcome[] }> {
  const { orgId } = claims;
  const result = await writer.runCommands(orgId, lane, requests);
  for (const [index, { handler, params }] of requests.entries()) {
    const outcome = result.outcomes[index];
    if (handler.finish && outcome && 'record' in outcome)
      await handler.finish({ orgId, recordId: handler.command.getRecordId(params, claims) });
  }
  return result;
}

function getResponseSchema({ method, response, recordType }: Command): z.ZodType {
  return method === 'DELETE' ? z.void() : (response ?? RECORDS[recordType].schema);
}

/** `handlers` share a method and a path, and all but one have `matchesBody`. */
function registerCommandRoute(app: FastifyInstance, engine: Engine, handlers: CommandHandler[]): void {
  const [variants, [mainHandler]] = partition(handlers, ({ command }) => 'matchesBody' in command);
  invariant(mainHandler, 'A route needs one command without matchesBody');
  const { method, path, lane, maxUploadBytes } = mainHandler.command;
  const getSchema = (select: (command: Command) => z.ZodType): z.ZodType =>
    variants.reduce((schema, { command }) => schema.or(select(command)), select(mainHandler.command));
  app.route({
    method,
    url: path,
    bodyLimit: lane === 'sos' ? SMALL_BODY_BYTES : maxUploadBytes,
    schema: describeRoute({
      ...mainHandler.command,
      summary: [mainHandler, ...variants].map(({ command }) => command.summary).join('. '),
      headers: writeHeadersSchema,
      body: getSchema(({ body }) => body),
      response: getSchema(getResponseSchema),
    }),
    async handler(httpRequest, reply) {
      const handler = variants.find(({ command }) => command.matchesBody?.(httpRequest.body)) ?? mainHandler;
      const { command } = handler;
      const claims = await verifyBearerToken(engine, httpRequest);
      const headers = parseInput(writeHeadersSchema, httpRequest.headers);
      const request = await createRequest(engine, handler, claims, {
        params: httpRequest.params,
        ...(Buffer.isBuffer(httpRequest.body) ? { upload: httpRequest.body } : { body: httpRequest.body }),
        idempotencyKey: headers[HEADERS.idempotencyKey] ?? randomUUID(),
        queuedForMs: headers[HEADERS.queuedForMs],
      });
      const { seq, outcomes } = await runCommands(engine, claims, command.lane, [request]);
      const [outcome] = outcomes;
      if (outcome && 'problem' in outcome) throw outcome.problem;
      reply.header(HEADERS.receiptSeq, seq);
      const answer =
        handler.readAnswer && outcome?.viewer
          ? await handler.readAnswer({ viewer: outcome.viewer, params: request.params })
          : outcome?.record;
      return answer ?? reply.code(204).send();
    },
  });
}

function registerWritesRoute(app: FastifyInstance, engine: Engine, handlers: CommandHandler[]): void {
  const handlersByName = new Map(handlers.map((handler) => [handler.command.name, handler]));

  async function tryCreateRequest(claims: Claims, input: unknown): Promise<CommandRequest | Problem> {
    try {
      const write = parseInput(writeRequestSchema, input);
      const handler = handlersByName.get(write.command);
      if (!handler) return new Problem('invalid', 'The server does not know this command.');
      return await createRequest(engine, handler, claims, write);
    } catch (error) {
      if (error instanceof Problem) return error;
      throw error;
    }
  }

  app.post(writesEndpoint.path, { schema: describeRoute(writesEndpoint) }, async (httpRequest) => {
    const claims = await verifyBearerToken(engine, httpRequest);
    const { writes } = parseInput(writeListSchema, httpRequest.body);
    const candidates: (CommandRequest | Problem)[] = [];
    for (const write of writes) candidates.push(await tryCreateRequest(claims, write));

    const requests = candidates.filter(
      (candidate): candidate is CommandRequest => !(candidate instanceof Problem),
    );
    // The writer checks the session for each command, so without any it would go unchecked.
    if (requests.length === 0) await authenticateRequest(engine, httpRequest, ROLES, writesEndpoint);
    // The slowest lane decides, so routine work cannot borrow an SOS's priority.
    const priority =
      LANES.findLast((lane) => requests.some(({ handler }) => handler.command.lane === lane)) ?? 'routine';
    const { seq, outcomes } = await runCommands(engine, claims, priority, requests);

    const results = candidates.map((candidate): WriteResult => {
      const outcome: CommandOutcome | undefined =
        candidate instanceof Problem ? { problem: candidate } : outcomes[requests.indexOf(candidate)];
      if (!outcome || 'record' in outcome) return { seq, record: outcome?.record ?? null };
      if (outcome.problem.status === 401) throw outcome.problem;
      return { problem: outcome.problem.toDetails() };
    });
    return { results };
  });
}

/** Registers routes in a scope that reads every request body as bytes, whatever its Content-Type. */
async function registerUploadRoutes(
  app: FastifyInstance,
  registerRoutes: (scope: FastifyInstance) => void,
): Promise<void> {
  await app.register((scope, _options, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, finish) => finish(null, body));
    registerRoutes(scope);
    done();
  });
}

export async function registerCommandRoutes(app: FastifyInstance, engine: Engine): Promise<void> {
  const handlers = engine.features.flatMap((feature) => feature.commands ?? []);
  const jsonHandlers = handlers.filter(({ command }) => !command.maxUploadBytes);
  const uploadHandlers = handlers.filter(({ command }) => command.maxUploadBytes);
  for (const group of Object.values(groupBy(jsonHandlers, ({ command }) => command.method + command.path)))
    registerCommandRoute(app, engine, group);
  registerWritesRoute(app, engine, jsonHandlers);
  await registerUploadRoutes(app, (scope) => {
    for (const handler of uploadHandlers) registerCommandRoute(scope, engine, [handler]);
  });
}

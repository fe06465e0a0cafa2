import { randomUUID } from 'node:crypto';
import { parseInput, Problem } from '@safety/core/problem';
import type { RecordType } from '@safety/core/records';
import {
  decodeSignedCode,
  signPayload,
  type SignedCode,
  type TextedWrite,
} from '@safety/core/texts/signed-texts';
import type { Viewer } from '@safety/core/viewer';
import { attempt, invariant } from 'es-toolkit';
import { MAX, NIL } from 'uuid';
import { TOKEN_LIFETIME_MS, type Claims } from '../engine/auth/tokens';
import type { Engine } from '../engine/engine';
import type { CommandRequest } from '../engine/writes/jobs';
import { areSecretsEqual } from '../hash-secret';
import { parseQueuedForMs } from '../http/queued-for';

/** What became of the last write in a signed text. */
export interface SignedResult {
  userId: string;
  recordType: RecordType;
  recordId: string;
  lastWrite: TextedWrite;
  /** The refusal of the last write, which is what the sender asked for. */
  problem: Problem | undefined;
  /** The sender changed the prefilled words. */
  isEdited: boolean;
}

async function verifyCode({ database }: Engine, orgId: string, code: SignedCode): Promise<Claims | null> {
  const { sessionIdPrefix: prefix, payload, signature } = code;
  const sessions = await database.runInOrgScope(orgId, ({ db }) =>
    db
      .selectFrom('sessions')
      .select(['id', 'userId', 'renewedAt', 'textSigningKey'])
      .where('orgId', '=', orgId)
      .where((where) =>
        where.between('id', prefix + NIL.slice(prefix.length), prefix + MAX.slice(prefix.length)),
      )
      .execute(),
  );
  const session = sessions.find(({ textSigningKey }) =>
    areSecretsEqual(signPayload(textSigningKey, payload), signature),
  );
  if (!session) return null;
  const expiryTime = Date.parse(session.renewedAt) + TOKEN_LIFETIME_MS;
  return { orgId, userId: session.userId, sessionId: session.id, expiryTime, hasRetiredKey: false };
}

async function createRequest(
  engine: Engine,
  claims: Claims,
  viewer: Viewer,
  targetId: string,
  write: TextedWrite,
): Promise<CommandRequest> {
  const handler = engine.features
    .flatMap(({ commands = [] }) => commands)
    .find(({ command }) => command.name === write.command);
  invariant(handler, `No feature handles command "${write.command}"`);
  const params = parseInput(handler.command.params, {
    id: write.targetId ?? targetId,
    userId: claims.userId,
  });
  const body = parseInput(handler.command.body, write.body);
  return {
    handler,
    claims,
    params,
    body,
    prepared: await handler.prepare?.({ viewer, params, body, upload: Buffer.alloc(0) }),
    idempotencyKey: write.idempotencyKey ?? randomUUID(),
    queuedForMs: parseQueuedForMs(engine.clock.getTime() - Date.parse(write.issuedAt)),
  };
}

/**
 * Runs the writes in `code` as its session would over HTTP, with the same idempotency keys, so each counts once.
 * Null if the code is false or unreadable, or its session has ended.
 */
export async function runSignedWrites(
  engine: Engine,
  orgId: string,
  code: SignedCode,
  words: string,
): Promise<SignedResult | null> {
  const claims = await verifyCode(engine, orgId, code);
  const content = claims && attempt(() => decodeSignedCode(code, words))[1];
  if (!claims || !content) return null;
  try {
    // The writer decides, command by command, what a lost phone may send.
    const viewer = await engine.authenticate(claims, {
      allowsExpiredSession: true,
      lostPhoneAccess: 'always',
    });
    const requests = await Promise.all(
      content.writes.map((write) => createRequest(engine, claims, viewer, content.targetId, write)),
    );
    const [lastRequest, lastWrite] = [requests.at(-1), content.writes.at(-1)];
    if (!lastRequest || !lastWrite) return null;

    const { command } = lastRequest.handler;
    const outcome = (await engine.writer.runCommands(orgId, command.lane, requests)).outcomes.at(-1);
    return {
      userId: claims.userId,
      recordType: command.recordType,
      recordId: command.getRecordId(lastRequest.params, claims),
      lastWrite,
      problem: outcome && 'problem' in outcome ? outcome.problem : undefined,
      isEdited: content.isEdited,
    };
  } catch (error) {
    if (error instanceof Problem && error.status < 500) return null;
    throw error;
  }
}

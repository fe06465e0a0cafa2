import { credentialRefusals } from '@safety/core/accounts/credential-refusals';
import type { Message } from '@safety/core/i18n';
import { toTimestamp } from '@safety/core/time';
import { sql } from 'kysely';
import type { Engine } from '../../engine/engine';
import { FAILURE_WINDOW_MS } from '../sign-in-throttle';
import { findTotpStep, hashRecoveryCode, isRecoveryCode } from './codes';
import { TOTP_SECRET, type AccountKey } from './factor-rows';

/** Per account, from all addresses together. Only someone who knows the password can use them up. */
export const MAX_CODE_ATTEMPTS = 5;

async function consumeRecoveryCode(
  { database }: Engine,
  { orgId, userId }: AccountKey,
  code: string,
): Promise<boolean> {
  const codeHash = hashRecoveryCode(code);
  const { numUpdatedRows } = await database.runInOrgScope(orgId, ({ db }) =>
    db
      .updateTable('secondFactors')
      .set({ recoveryCodeHashes: sql`array_remove(recovery_code_hashes, ${codeHash})`, attemptCount: 0 })
      .where((where) => where.and({ orgId, userId }))
      .where(sql<boolean>`${codeHash} = ANY (recovery_code_hashes)`)
      .executeTakeFirstOrThrow(),
  );
  return numUpdatedRows > 0;
}

/** Counts before the code is checked, so parallel guesses cannot all pass the limit. False once it is reached. */
async function reserveAttempt({ database, clock }: Engine, { orgId, userId }: AccountKey): Promise<boolean> {
  const now = clock.getTime();
  const recentCount = sql<number>`CASE WHEN attempted_at > ${toTimestamp(now - FAILURE_WINDOW_MS)} THEN attempt_count ELSE 0 END`;
  const { numUpdatedRows } = await database.runInOrgScope(orgId, ({ db }) =>
    db
      .updateTable('secondFactors')
      .set({ attemptCount: sql`${recentCount} + 1`, attemptedAt: toTimestamp(now) })
      .where((where) => where.and({ orgId, userId }))
      .where(recentCount, '<', MAX_CODE_ATTEMPTS)
      .executeTakeFirstOrThrow(),
  );
  return numUpdatedRows > 0;
}

/** False if this step or a later one has been used. */
async function consumeStep(
  { database }: Engine,
  { orgId, userId }: AccountKey,
  step: number,
): Promise<boolean> {
  const { numUpdatedRows } = await database.runInOrgScope(orgId, ({ db }) =>
    db
      .updateTable('secondFactors')
      .set({ lastUsedStep: step, attemptCount: 0 })
      .where((where) => where.and({ orgId, userId }))
      .where('lastUsedStep', '<', step)
      .executeTakeFirstOrThrow(),
  );
  return numUpdatedRows > 0;
}

/** Uses up an authenticator code or a recovery code. Resolves to null, or to the reason for refusing it. */
export async function consumeCode(
  engine: Engine,
  account: AccountKey,
  sealedSecret: string,
  code: string | undefined,
): Promise<Message | null> {
  if (!code) return credentialRefusals.codeMissing;
  if (isRecoveryCode(code))
    return (await consumeRecoveryCode(engine, account, code)) ? null : credentialRefusals.recoveryCodeWrong;

  const secret = engine.secrets.open(TOTP_SECRET, account.userId, sealedSecret);
  if (!secret.isReadable) return credentialRefusals.codeUncheckable;
  if (!(await reserveAttempt(engine, account))) return credentialRefusals.codeThrottled;
  const step = findTotpStep(secret.value, code, engine.clock.getTime());
  return step !== null && (await consumeStep(engine, account, step)) ? null : credentialRefusals.codeWrong;
}

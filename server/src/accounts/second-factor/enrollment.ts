import type { User } from '@safety/core/accounts/records';
import type { SignInEnrollment } from '@safety/core/accounts/second-factor';
import type { Engine } from '../../engine/engine';
import {
  createRecoveryCodes,
  createTotpSecret,
  findTotpStep,
  formatTotpUri,
  hashRecoveryCode,
} from './codes';
import { readFactor, TOTP_ENROLLMENT, TOTP_SECRET, type AccountKey } from './factor-rows';

/** Replaces any unconfirmed enrollment, and leaves a confirmed factor in force. */
export async function startEnrollment(
  { database, secrets }: Engine,
  { orgId, id: userId, email, displayName }: User,
): Promise<SignInEnrollment> {
  const [secret, recoveryCodes] = [createTotpSecret(), createRecoveryCodes()];
  const sealedEnrollment = secrets.seal(TOTP_ENROLLMENT, userId, { secret, recoveryCodes });
  await database.runInOrgScope(orgId, ({ db }) =>
    db
      .insertInto('secondFactors')
      .values({ orgId, userId, sealedEnrollment })
      .onConflict((conflict) => conflict.columns(['orgId', 'userId']).doUpdateSet({ sealedEnrollment }))
      .execute(),
  );
  return { uri: formatTotpUri(secret, email ?? displayName), recoveryCodes };
}

/** Resolves to the recovery codes, or to null if `code` does not belong to an unconfirmed enrollment. */
export async function confirmEnrollment(
  engine: Engine,
  { orgId, userId }: AccountKey,
  code: string,
): Promise<string[] | null> {
  const sealedEnrollment = (await readFactor(engine, { orgId, userId }))?.sealedEnrollment;
  if (!sealedEnrollment) return null;
  const enrollment = engine.secrets.open(TOTP_ENROLLMENT, userId, sealedEnrollment);
  if (!enrollment.isReadable) return null;
  const { secret, recoveryCodes } = enrollment.value;
  const lastUsedStep = findTotpStep(secret, code, engine.clock.getTime());
  if (lastUsedStep === null) return null;

  const factor = {
    sealedSecret: engine.secrets.seal(TOTP_SECRET, userId, secret),
    recoveryCodeHashes: recoveryCodes.map(hashRecoveryCode),
    lastUsedStep,
    sealedEnrollment: null,
    attemptCount: 0,
  };
  const updatedCount = await engine.writer.runTask(orgId, 'routine', {
    audit: { userId, command: 'secondFactor.enable', recordType: 'user', recordId: userId },
    async run(tx) {
      const { numUpdatedRows } = await tx.writeSql(({ db }) =>
        db
          .updateTable('secondFactors')
          .set(factor)
          .where((where) => where.and({ orgId, userId, sealedEnrollment }))
          .executeTakeFirstOrThrow(),
      );
      return numUpdatedRows;
    },
  });
  // Another request has confirmed or replaced the enrollment meanwhile.
  return updatedCount > 0 ? recoveryCodes : null;
}

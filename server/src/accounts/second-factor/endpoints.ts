import { credentialRefusals } from '@safety/core/accounts/credential-refusals';
import { secondFactorEndpoints, type SecondFactorStatus } from '@safety/core/accounts/second-factor';
import { createFieldProblem, Problem } from '@safety/core/problem';
import type { Viewer } from '@safety/core/viewer';
import { assertRole } from '../../engine/auth/viewers';
import { handleEndpoint, type EndpointHandler } from '../../engine/endpoint-handler';
import type { Engine } from '../../engine/engine';
import { confirmPassword } from '../confirm-password';
import { consumeCode } from './consume-code';
import { confirmEnrollment, startEnrollment } from './enrollment';
import { deleteFactor, readFactor } from './factor-rows';
import { resetSecondFactor } from './reset';
import { isSecondFactorRequired } from './sign-in-step';

async function readStatus(engine: Engine, viewer: Viewer, userId: string): Promise<SecondFactorStatus> {
  const { orgId } = viewer;
  if (userId !== viewer.userId) assertRole(viewer, ['admin']);
  const [org, user, factor] = await Promise.all([
    engine.readRecord(viewer, 'org', orgId),
    engine.readRecord(viewer, 'user', userId),
    readFactor(engine, { orgId, userId }),
  ]);
  return {
    isEnabled: Boolean(factor?.sealedSecret),
    isRequired: isSecondFactorRequired(org, user),
    recoveryCodeCount: factor?.recoveryCodeHashes.length ?? 0,
  };
}

/** Asks for everything that signing in would. */
async function reauthenticate(
  engine: Engine,
  viewer: Viewer,
  { password, code }: { password: string; code?: string },
): Promise<void> {
  await confirmPassword(engine, viewer, 'password', [password]);
  const sealedSecret = (await readFactor(engine, viewer))?.sealedSecret;
  const refusal = sealedSecret && (await consumeCode(engine, viewer, sealedSecret, code));
  if (refusal) throw createFieldProblem('code', refusal);
}

export function createSecondFactorEndpoints(engine: Engine): EndpointHandler[] {
  return [
    handleEndpoint(secondFactorEndpoints.readStatus, ({ viewer, params }) =>
      readStatus(engine, viewer, params.id),
    ),

    handleEndpoint(secondFactorEndpoints.startEnrollment, async ({ viewer, body }) => {
      await reauthenticate(engine, viewer, body);
      const { uri } = await startEnrollment(engine, await engine.readRecord(viewer, 'user', viewer.userId));
      return { uri };
    }),

    handleEndpoint(secondFactorEndpoints.confirmEnrollment, async ({ viewer, body }) => {
      const recoveryCodes = await confirmEnrollment(engine, viewer, body.code);
      if (!recoveryCodes) throw createFieldProblem('code', credentialRefusals.codeWrong);
      return { recoveryCodes };
    }),

    handleEndpoint(secondFactorEndpoints.disable, async ({ viewer, body }) => {
      const { orgId, userId } = viewer;
      if ((await readStatus(engine, viewer, userId)).isRequired)
        throw new Problem('conflict', credentialRefusals.secondFactorRequired);
      await reauthenticate(engine, viewer, body);
      await engine.writer.runTask(orgId, 'routine', {
        audit: { userId, command: 'secondFactor.disable', recordType: 'user', recordId: userId },
        run: (tx) => deleteFactor(tx, userId),
      });
    }),

    handleEndpoint(secondFactorEndpoints.reset, async ({ viewer: { orgId, userId: actorId }, params }) => {
      if (params.id === actorId)
        throw new Problem('forbidden', 'Ask another admin to reset your two-step sign-in.');
      await resetSecondFactor(engine, { orgId, userId: params.id }, actorId);
    }),
  ];
}

import { administrationEndpoints } from '@safety/core/administration/endpoints';
import { Problem } from '@safety/core/problem';
import { hashPassword, readPasswordHash, verifyPassword } from '../accounts/credentials';
import { SignInThrottle } from '../accounts/sign-in-throttle';
import { changePassword } from '../accounts/user-commands';
import { loadViewers, requireViewer } from '../engine/auth/viewers';
import { handleEndpoint, type EndpointHandler } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import { verifyBearerToken } from '../http/authentication';
import { getClientAddress } from '../http/client-address';

export function createChangePasswordEndpoint(engine: Engine): EndpointHandler {
  const throttle = new SignInThrottle(engine);
  return handleEndpoint(administrationEndpoints.changePassword, async ({ viewer, body, request }) => {
    const { orgId, userId, sessionId } = viewer;
    const { email } = await engine.readRecord(viewer, 'user', userId);
    const isCorrect = await throttle.run(
      { email: email ?? userId, address: getClientAddress(request) },
      async () =>
        verifyPassword(await readPasswordHash(engine.database, orgId, userId), body.currentPassword),
    );
    if (!isCorrect) {
      // Not 401, which a client takes for the end of its session.
      const message = 'This is not your current password.';
      throw new Problem('invalid', message, [{ path: 'currentPassword', message }]);
    }

    const [passwordHash, claims] = await Promise.all([
      hashPassword(body.newPassword),
      verifyBearerToken(engine, request),
    ]);
    await engine.writer.runTask(orgId, 'routine', {
      audit: { userId, command: 'me.changePassword', recordType: 'user', recordId: userId },
      async run(tx) {
        // A password reset during the hashing has revoked this session, and must not be overwritten.
        const viewers = await tx.readSql((connection) => loadViewers(connection, orgId, [sessionId]));
        await changePassword(tx, requireViewer(viewers, claims), userId, passwordHash);
      },
    });
  });
}

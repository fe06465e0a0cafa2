import { administrationEndpoints } from '@safety/core/administration/endpoints';
import { confirmPassword } from '../accounts/confirm-password';
import { hashNewPassword } from '../accounts/new-password';
import { changePassword } from '../accounts/user-commands';
import { assertNotExpired } from '../engine/auth/tokens';
import { loadViewers, requireViewer } from '../engine/auth/viewers';
import { handleEndpoint, type EndpointHandler } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import { verifyBearerToken } from '../http/authentication';

export function createChangePasswordEndpoint(engine: Engine): EndpointHandler {
  return handleEndpoint(administrationEndpoints.changePassword, async ({ viewer, body, request }) => {
    const { orgId, userId, sessionId } = viewer;
    await confirmPassword(engine, viewer, 'currentPassword', [body.currentPassword]);
    const [user, org] = await Promise.all([
      engine.readRecord(viewer, 'user', userId),
      engine.readRecord(viewer, 'org', orgId),
    ]);
    const [passwordHash, claims] = await Promise.all([
      hashNewPassword(body.newPassword, 'newPassword', [user.email, user.displayName, org.name]),
      verifyBearerToken(engine, request),
    ]);
    await engine.writer.runTask(orgId, 'routine', {
      audit: { userId, command: 'me.changePassword', recordType: 'user', recordId: userId },
      async run(tx) {
        // A password reset during the hashing has restricted this session, and must not be overwritten.
        const viewers = await tx.readSql((connection) => loadViewers(connection, orgId, [sessionId]));
        const actor = requireViewer(viewers, claims);
        assertNotExpired(claims, actor, tx.now, false);
        await changePassword(tx, actor, userId, passwordHash);
      },
    });
  });
}

import { administrationCommands } from '@safety/core/administration/commands';
import { administrationEndpoints } from '@safety/core/administration/endpoints';
import { toTimestamp } from '@safety/core/time';
import type { Viewer } from '@safety/core/viewer';
import { revokeSessions } from '../accounts/sessions';
import { EXPIRED_SESSION_GRACE_MS, TOKEN_LIFETIME_MS } from '../engine/auth/tokens';
import { assertRole } from '../engine/auth/viewers';
import { handleEndpoint, type EndpointHandler } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import { handleCommand } from '../engine/writes/handlers';
import { savePartName } from './audit-part-names';

const MAX_LISTED_DEVICES = 200;

function assertSelfOrAdmin(viewer: Viewer, userId: string): void {
  if (viewer.userId !== userId) assertRole(viewer, ['admin']);
}

export function createListDevicesEndpoint(engine: Engine): EndpointHandler {
  return handleEndpoint(administrationEndpoints.listDevices, async ({ viewer, params }) => {
    assertSelfOrAdmin(viewer, params.id);
    const user = await engine.readRecord(viewer, 'user', params.id);
    if (!user.active) return { items: [] };
    const rows = await engine.database.runInOrgScope(viewer.orgId, ({ db }) =>
      db
        .selectFrom('sessions')
        .select([
          'id',
          'deviceName as name',
          'createdAt as signedInAt',
          'renewedAt',
          'pushId',
          'isRestricted',
        ])
        .where('orgId', '=', viewer.orgId)
        .where('userId', '=', user.id)
        .where('isLost', '=', false)
        .orderBy('renewedAt', 'desc')
        .limit(MAX_LISTED_DEVICES)
        .execute(),
    );
    const items = rows.map(({ pushId, ...device }) => ({
      ...device,
      isCurrent: device.id === viewer.sessionId,
      receivesPush: pushId !== null,
    }));
    return { items };
  });
}

export const revokeDevice = handleCommand(administrationCommands.revokeDevice, {
  async run(tx, { viewer, params }) {
    assertSelfOrAdmin(viewer, params.id);
    const user = await tx.require('user', params.id);
    const session = await tx.readSql(({ db }) =>
      db
        .selectFrom('sessions')
        .select('deviceName')
        .where((where) => where.and({ orgId: tx.orgId, userId: user.id, id: params.deviceId }))
        .executeTakeFirst(),
    );
    if (session?.deviceName)
      await savePartName(tx, { recordId: user.id, partId: params.deviceId, name: session.deviceName });
    await revokeSessions(tx, user.id, { only: params.deviceId });
  },
});

/**
 * Deletes sessions that not even the urgent lanes accept any longer. One that holds a push token stays:
 * a responder who has not opened the app for months can still be woken by it.
 */
export async function purgeExpiredSessions({ database, clock }: Engine): Promise<void> {
  const cutoff = toTimestamp(clock.getTime() - TOKEN_LIFETIME_MS - EXPIRED_SESSION_GRACE_MS);
  await database.runInSystemScope(({ db }) =>
    db.deleteFrom('sessions').where('pushId', 'is', null).where('renewedAt', '<', cutoff).execute(),
  );
}

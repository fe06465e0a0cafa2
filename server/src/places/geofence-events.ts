import { placeCommands } from '@safety/core/places/commands';
import { Problem } from '@safety/core/problem';
import { raiseAlert } from '../alerts/raise-alert';
import { handleCommand } from '../engine/writes/handlers';
import { createNotFoundProblem } from '../engine/writes/transaction';
import { loadActiveManagers } from './managers';

export const reportGeofenceEvent = handleCommand(placeCommands.reportGeofenceEvent, {
  preload(tx, inputs) {
    const geofenceIds = inputs.map(({ body }) => body.geofenceId);
    const memberIds = inputs.map(({ viewer }) => viewer.userId);
    return Promise.all([tx.getMany('geofence', geofenceIds), loadActiveManagers(tx, memberIds)]);
  },
  // `offDuty` is not checked: it travels in another lane, so only the phone knows its value at `issuedAt`.
  async run(tx, { viewer, params, body, issuedAt }) {
    const existing = await tx.get('geofenceEvent', params.id);
    if (existing?.userId === viewer.userId) return;
    if (existing) throw new Problem('forbidden', 'This geofence event belongs to someone else.');

    const geofence = await tx.get('geofence', body.geofenceId);
    if (!geofence?.watchedUserIds.includes(viewer.userId)) {
      if (body.ignoreIfUnwatched) return;
      throw geofence
        ? new Problem('forbidden', 'This geofence does not watch you.')
        : createNotFoundProblem('geofence');
    }

    const event = tx.insert('geofenceEvent', {
      id: params.id,
      orgId: tx.orgId,
      geofenceId: geofence.id,
      geofenceName: geofence.name,
      userId: viewer.userId,
      userName: viewer.displayName,
      teamIds: viewer.teamIds,
      kind: body.kind,
      at: issuedAt,
    });
    if (geofence.alertOn !== 'both' && geofence.alertOn !== event.kind) return;
    const details = { personName: event.userName, subject: geofence.name, geofenceEventKind: event.kind };
    for (const manager of await loadActiveManagers(tx, [viewer.userId])) {
      if (manager.id !== viewer.userId)
        raiseAlert(tx, {
          recipientId: manager.id,
          kind: 'geofence',
          refId: event.id,
          details,
          occurredAt: event.at,
        });
    }
  },
});

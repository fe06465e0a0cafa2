import { placeCommands } from '@safety/core/places/commands';
import { Problem } from '@safety/core/problem';
import { raiseAlert } from '../alerts/raise-alert';
import { handleCommand } from '../engine/writes/handlers';
import { createNotFoundProblem } from '../engine/writes/transaction';
import { findEndedWatch } from './ended-watches';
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

    const { geofenceId } = body;
    const geofence = await tx.get('geofence', geofenceId);
    const watch = geofence?.watchedUserIds.includes(viewer.userId)
      ? geofence
      : await findEndedWatch(tx, { geofenceId, userId: viewer.userId }, issuedAt);
    if (!watch) {
      if (body.ignoreIfUnwatched) return;
      throw geofence
        ? new Problem('forbidden', 'This geofence does not watch you.')
        : createNotFoundProblem('geofence');
    }

    const event = tx.insert('geofenceEvent', {
      id: params.id,
      orgId: tx.orgId,
      geofenceId,
      geofenceName: watch.name,
      userId: viewer.userId,
      userName: viewer.displayName,
      teamIds: viewer.teamIds,
      kind: body.kind,
      at: issuedAt,
    });
    if (watch.alertOn !== 'both' && watch.alertOn !== event.kind) return;
    const details = { personName: event.userName, subject: watch.name, geofenceEventKind: event.kind };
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

import type { User } from '@safety/core/accounts/records';
import { placeCommands } from '@safety/core/places/commands';
import { Problem } from '@safety/core/problem';
import { uniq } from 'es-toolkit';
import { raiseAlert } from '../alerts/raise-alert';
import { handleCommand } from '../engine/writes/handlers';
import { createNotFoundProblem, type Transaction } from '../engine/writes/transaction';

async function loadActiveManagers(tx: Transaction, memberIds: string[]): Promise<User[]> {
  const members = await tx.getMany('user', memberIds);
  const teams = await tx.getMany('team', uniq(members.flatMap(({ teamIds }) => teamIds)));
  const managers = await tx.getMany('user', uniq(teams.flatMap(({ managerIds }) => managerIds)));
  return managers.filter(({ active }) => active);
}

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
    const details = { personName: event.userName, subject: geofence.name, geofenceEventKind: event.kind };
    for (const manager of await loadActiveManagers(tx, [viewer.userId])) {
      if (manager.id !== viewer.userId)
        raiseAlert(tx, { recipientId: manager.id, kind: 'geofence', refId: event.id, details });
    }
  },
});

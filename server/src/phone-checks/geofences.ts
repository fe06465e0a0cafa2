import { phoneCheckPushKinds } from '@safety/core/phone-checks/alert-kinds';
import type { Viewer } from '@safety/core/viewer';
import { isEqual, union, xor } from 'es-toolkit';
import type { MessageComposer } from '../channels/message-composer';
import { enqueueMessages } from '../channels/personal-channel';
import { prepareStatement, type Connection } from '../database/connection';
import type { RecordChange } from '../engine/identity-map';
import { observeRecords } from '../engine/writes/handlers';

const KIND = 'geofences_changed';
const { urgency, lockScreenText } = phoneCheckPushKinds[KIND];

function listAffectedUserIds({ previous, current }: RecordChange<'geofence'>): string[] {
  const previousIds = previous?.watchedUserIds ?? [];
  const currentIds = current?.watchedUserIds ?? [];
  return isEqual(previous?.polygon, current?.polygon)
    ? xor(previousIds, currentIds)
    : union(previousIds, currentIds);
}

/** The push is a visible one, because both platforms throttle or drop those that show nothing. */
export const wakeWatchedPhones = observeRecords('geofence', (tx, changes) =>
  enqueueMessages(
    tx,
    changes.flatMap((change) =>
      listAffectedUserIds(change).map((recipientId) => ({
        channel: 'push',
        kind: KIND,
        urgency,
        recipientId,
        id: change.id,
      })),
    ),
  ),
);

export const geofenceChangeComposer: MessageComposer = {
  kinds: [KIND],
  compose({ recipient, t }) {
    const text = t(lockScreenText);
    return Promise.resolve({
      title: text,
      text,
      push: { kind: KIND, refId: recipient.id, urgency, text, count: 1 },
    });
  },
};

interface HeldGeofence {
  geofenceKey: string;
  userIds: string[];
}

const READ_HELD_GEOFENCES = prepareStatement<HeldGeofence>(`
  SELECT geofence_key AS "geofenceKey", array_agg(DISTINCT user_id) AS "userIds"
  FROM team_members
  JOIN sessions USING (org_id, user_id)
  JOIN phone_checks ON (phone_checks.org_id, session_id) = (sessions.org_id, sessions.id)
  CROSS JOIN unnest(geofence_keys) AS geofence_key
  WHERE team_members.org_id = $1 AND team_id = ANY ($2)
  GROUP BY geofence_key`);

export function readHeldGeofences(connection: Connection, viewer: Viewer): Promise<HeldGeofence[]> {
  return connection.execute(READ_HELD_GEOFENCES, [viewer.orgId, viewer.managedTeamIds]);
}

import type { Geofence } from '@safety/core/places/records';
import type { Viewer } from '@safety/core/viewer';
import { raiseAlert } from '../alerts/raise-alert';
import type { Transaction } from '../engine/writes/transaction';
import { loadActiveManagers } from './managers';

/** Tells the managers of a geofence's members that it was changed or deleted. `editor` is null for an import. */
export async function alertOtherManagers(
  tx: Transaction,
  editor: Viewer | null,
  { id: refId, name: subject, watchedUserIds }: Geofence,
  { isDeleted }: { isDeleted: boolean },
): Promise<void> {
  const details = {
    editorId: editor?.userId ?? null,
    editorName: editor?.displayName ?? null,
    subject,
    isDeleted,
  };
  for (const { id: recipientId } of await loadActiveManagers(tx, watchedUserIds)) {
    if (recipientId !== details.editorId)
      raiseAlert(tx, { recipientId, kind: 'geofence_changed', refId, details });
  }
}

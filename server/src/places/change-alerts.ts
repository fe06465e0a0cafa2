import type { User } from '@safety/core/accounts/records';
import type { Geofence } from '@safety/core/places/records';
import type { Viewer } from '@safety/core/viewer';
import { raiseAlert } from '../alerts/raise-alert';
import type { Transaction } from '../engine/writes/transaction';
import { loadActiveManagers } from './managers';

const MAX_NAMED_MEMBERS = 5;

interface GeofenceChange {
  isDeleted?: boolean;
  /** Its outline or its alerts changed. */
  isChanged?: boolean;
  /** The members whom it no longer watches. */
  removedIds?: string[];
}

function isManagedBy(tx: Transaction, managerId: string, { teamIds }: User): boolean {
  return teamIds.some((teamId) => tx.getLoaded('team', teamId)?.managerIds.includes(managerId));
}

/** Tells the managers of the members whom a change concerns. `editor` is null for an import. */
export async function alertOtherManagers(
  tx: Transaction,
  editor: Viewer | null,
  { id: refId, name: subject, watchedUserIds }: Geofence,
  { isDeleted = false, isChanged = false, removedIds = [] }: GeofenceChange,
): Promise<void> {
  const editorId = editor?.userId ?? null;
  const managers = await loadActiveManagers(tx, isDeleted || isChanged ? watchedUserIds : removedIds);
  const removedUsers = await tx.getMany('user', removedIds);
  for (const { id: recipientId } of managers.filter(({ id }) => id !== editorId)) {
    const ownMembers = removedUsers.filter((user) => isManagedBy(tx, recipientId, user));
    const removed = {
      count: ownMembers.length,
      people: ownMembers
        .slice(0, MAX_NAMED_MEMBERS)
        .map(({ id, displayName }) => ({ userId: id, name: displayName })),
    };
    const details = {
      editorId,
      editorName: editor?.displayName ?? null,
      subject,
      isDeleted,
      ...(removed.count > 0 && { removed }),
    };
    raiseAlert(tx, { recipientId, kind: 'geofence_changed', refId, details });
  }
}

import type { User } from '@safety/core/accounts/records';
import { applyListEdit } from '@safety/core/edits';
import { MAX_WATCHED_USERS, placeCommands } from '@safety/core/places/commands';
import { GEOFENCE_DEFAULTS, type Geofence } from '@safety/core/places/records';
import { placeRefusals } from '@safety/core/places/refusals';
import { Problem } from '@safety/core/problem';
import { managesAnyTeam, type Viewer } from '@safety/core/viewer';
import { difference, isEqual } from 'es-toolkit';
import { handleCommand } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { alertOtherManagers } from './change-alerts';
import { requirePlace } from './require-place';

interface Edit {
  viewer: Viewer;
  issuedAt: string;
}

/** Someone without a team does not count, because no manager could ever remove them. */
function isInOtherTeam(viewer: Viewer, { teamIds }: User): boolean {
  return teamIds.length > 0 && !managesAnyTeam(viewer, teamIds);
}

/** Applies `requestedIds` to the members of the viewer's teams, and leaves other teams' members as they are. */
async function resolveWatchedUserIds(
  tx: Transaction,
  { viewer, issuedAt }: Edit,
  currentIds: string[],
  requestedIds: string[],
): Promise<string[]> {
  const addedIds = difference(requestedIds, currentIds);
  const addedUsers = await tx.getMany('user', addedIds);
  const managedIds = addedUsers.filter(({ teamIds }) => managesAnyTeam(viewer, teamIds)).map(({ id }) => id);
  const unmanagedIds = difference(addedIds, managedIds);
  // A member can change team while a write is queued. They are then skipped, so that the rest is kept.
  const wasQueued = issuedAt < tx.timestamp;
  if (unmanagedIds.length > 0 && !wasQueued)
    throw new Problem('forbidden', 'You can watch only members of the teams that you manage.');

  const omittedUsers = await tx.getMany('user', difference(currentIds, requestedIds));
  const retainedIds = omittedUsers.filter((user) => isInOtherTeam(viewer, user)).map(({ id }) => id);
  const watchedIds = [...difference(requestedIds, unmanagedIds), ...retainedIds];
  if (managedIds.length > 0 && watchedIds.length > MAX_WATCHED_USERS)
    throw new Problem('conflict', `A geofence watches ${MAX_WATCHED_USERS} people at most.`);
  return watchedIds;
}

async function writeGeofence(
  tx: Transaction,
  edit: Edit,
  current: Geofence | undefined,
  requested: Geofence,
): Promise<void> {
  const currentIds = current?.watchedUserIds ?? [];
  const watchedUserIds = await resolveWatchedUserIds(tx, edit, currentIds, requested.watchedUserIds);
  tx.upsert('geofence', { ...requested, watchedUserIds });
  if (!current) return;
  await alertOtherManagers(tx, edit.viewer, current, {
    isChanged: !isEqual([current.polygon, current.alertOn], [requested.polygon, requested.alertOn]),
    removedIds: difference(currentIds, watchedUserIds),
  });
}

export const saveGeofence = handleCommand(placeCommands.saveGeofence, {
  async run(tx, { viewer, issuedAt, params: { id }, body }) {
    const current = await tx.get('geofence', id);
    const geofence = current ?? { ...GEOFENCE_DEFAULTS, id, orgId: tx.orgId, createdBy: viewer.userId };
    await writeGeofence(tx, { viewer, issuedAt }, current, { ...geofence, ...body });
  },
});

export const updateGeofence = handleCommand(placeCommands.updateGeofence, {
  async run(tx, { viewer, issuedAt, params: { id }, body }) {
    const current = await requirePlace(tx, 'geofence', id);
    const watchedUserIds = applyListEdit(current.watchedUserIds, body.watchedUserIds);
    await writeGeofence(tx, { viewer, issuedAt }, current, { ...current, ...body, watchedUserIds });
  },
});

export const deleteGeofence = handleCommand(placeCommands.deleteGeofence, {
  async run(tx, { viewer, params: { id } }) {
    const geofence = await tx.get('geofence', id);
    if (!geofence) return;
    const watchedUsers = await tx.getMany('user', geofence.watchedUserIds);
    if (viewer.role !== 'admin' && watchedUsers.some((user) => isInOtherTeam(viewer, user)))
      throw new Problem('forbidden', placeRefusals.watchesOtherTeams);
    tx.remove('geofence', geofence);
    await alertOtherManagers(tx, viewer, geofence, { isDeleted: true });
  },
});

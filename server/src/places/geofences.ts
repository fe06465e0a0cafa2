import { placeCommands } from '@safety/core/places/commands';
import { Problem } from '@safety/core/problem';
import { managesAnyTeam, type Viewer } from '@safety/core/viewer';
import { difference } from 'es-toolkit';
import { handleCommand } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';

/** Applies `requestedIds` to the members of the viewer's teams, and leaves other teams' members as they are. */
async function resolveWatchedUserIds(
  tx: Transaction,
  viewer: Viewer,
  currentIds: string[],
  requestedIds: string[],
): Promise<string[]> {
  const addedIds = difference(requestedIds, currentIds);
  const addedUsers = await tx.getMany('user', addedIds);
  if (addedUsers.filter(({ teamIds }) => managesAnyTeam(viewer, teamIds)).length < addedIds.length)
    throw new Problem('forbidden', 'You can watch only members of the teams that you manage.');

  const omittedUsers = await tx.getMany('user', difference(currentIds, requestedIds));
  // Someone without a team is dropped, because no manager could ever remove them.
  const retainedUsers = omittedUsers.filter(
    ({ teamIds }) => teamIds.length > 0 && !managesAnyTeam(viewer, teamIds),
  );
  return [...requestedIds, ...retainedUsers.map(({ id }) => id)];
}

export const saveGeofence = handleCommand(placeCommands.saveGeofence, {
  async run(tx, { viewer, params, body }) {
    const current = await tx.get('geofence', params.id);
    tx.upsert('geofence', {
      ...body,
      id: params.id,
      orgId: tx.orgId,
      watchedUserIds: await resolveWatchedUserIds(
        tx,
        viewer,
        current?.watchedUserIds ?? [],
        body.watchedUserIds,
      ),
      createdBy: current ? current.createdBy : viewer.userId,
    });
  },
});

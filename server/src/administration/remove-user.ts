import type { User } from '@safety/core/accounts/records';
import { administrationCommands } from '@safety/core/administration/commands';
import { Problem } from '@safety/core/problem';
import type { Viewer } from '@safety/core/viewer';
import { without } from 'es-toolkit';
import { sql } from 'kysely';
import { saveUser } from '../accounts/users';
import { removePins } from '../emergencies/pins/commands';
import { handleCommand } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';

/** Removal takes away the teams that route an alarm, and erasure the name and position that answer one. */
async function assertNoOpenAlarm(tx: Transaction, { id, displayName }: User): Promise<void> {
  const emergencies = await tx.find('emergency', (query) =>
    query.where('subjectId', '=', id).where('state', '<>', 'closed'),
  );
  if (emergencies.length > 0)
    throw new Problem(
      'conflict',
      `${displayName} has an open emergency. Someone who was alerted must close it first.`,
    );
  const timers = await tx.find('safetyTimer', (query) =>
    query.where('userId', '=', id).where('state', '=', 'running'),
  );
  if (timers.length > 0)
    throw new Problem('conflict', `${displayName} has a safety timer running. Wait until it has ended.`);
}

async function dropAssignments(tx: Transaction, userId: string): Promise<void> {
  const teams = await tx.find('team', (query) =>
    query.where(sql<boolean>`${userId} = ANY(manager_ids || responder_ids)`),
  );
  for (const team of teams) {
    tx.update('team', {
      ...team,
      managerIds: without(team.managerIds, userId),
      responderIds: without(team.responderIds, userId),
    });
  }
  const geofences = await tx.find('geofence', (query) =>
    query.where(sql<boolean>`${userId} = ANY(watched_user_ids)`),
  );
  for (const geofence of geofences)
    tx.update('geofence', { ...geofence, watchedUserIds: without(geofence.watchedUserIds, userId) });
}

/** Does nothing to a user who has already left. The user's row stays, since past records refer to it. */
export async function removeUser(tx: Transaction, actor: Viewer, userId: string): Promise<void> {
  const user = await tx.require('user', userId);
  if (user.departure) return;
  if (userId === actor.userId)
    throw new Problem('conflict', 'You cannot remove yourself. Ask another admin.');
  await assertNoOpenAlarm(tx, user);

  await saveUser(tx, { ...user, active: false, teamIds: [], departure: 'removed' });
  await dropAssignments(tx, userId);
  await removePins(tx, userId);
  // The password stays, so that signing in can explain that the account has no organization.
  await tx.writeSql(({ db }) =>
    db
      .updateTable('credentials')
      .set({ orgId: null, userId: null })
      .where('orgId', '=', tx.orgId)
      .where('userId', '=', userId)
      .execute(),
  );
}

export const removeUserCommand = handleCommand(administrationCommands.removeUser, {
  run: (tx, { viewer, params }) => removeUser(tx, viewer, params.id),
});

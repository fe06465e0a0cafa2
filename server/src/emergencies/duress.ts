import type { User } from '@safety/core/accounts/records';
import { listCurrentRecipients, type Emergency } from '@safety/core/emergencies/records';
import { listInvolvedUserIds } from '@safety/core/emergencies/subjects';
import { EMERGENCY_SOURCE_TYPES } from '@safety/core/emergency-sources';
import { canSeeRecord, type AnyRecord } from '@safety/core/records';
import type { Viewer } from '@safety/core/viewer';
import { difference, isNotNil, keyBy, union } from 'es-toolkit';
import { sql } from 'kysely';
import { NIL } from 'uuid';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';
import { readVisiblePresence } from '../presence/read-presence';
import { findTravellersEmergencies } from './fellow-travellers';
import type { Routing } from './routing';
import { readWatchedEmergencies } from './watched';

export async function isFrozen(tx: ReadTransaction, userId: string): Promise<boolean> {
  return isNotNil((await tx.get('frozenView', userId))?.frozenAt);
}

/** What the user's devices hold of others: their open emergencies, sources and journeys by id, and their presence. */
async function copyHeldRecords(tx: ReadTransaction, user: User): Promise<Record<string, unknown>> {
  if (user.role === 'worker') return {};
  const teams = await tx.find('team', (query) =>
    query.where(sql<boolean>`${user.id} = ANY(manager_ids || overseer_ids)`),
  );
  const viewer: Viewer = {
    ...user,
    userId: user.id,
    sessionId: NIL,
    managedTeamIds: teams.map(({ id }) => id),
  };
  const emergencies = await tx.find('emergency', (query) =>
    query.where('deadlineAt', 'is not', null).where('subjectId', '<>', user.id),
  );
  const subjectIds = emergencies.map(({ subjectId }) => subjectId);

  const records: AnyRecord[] = emergencies.filter((emergency) =>
    canSeeRecord(viewer, 'emergency', emergency),
  );
  for (const type of EMERGENCY_SOURCE_TYPES) {
    const sources = await tx.find(type, (query) =>
      query.where(sql<boolean>`user_id = ANY(${subjectIds}) AND progress ->> 'isOpen' = 'true'`),
    );
    records.push(...sources.filter((source) => canSeeRecord(viewer, type, source)));
  }
  const journeys = await tx.find('journey', (query) => query.where('endedAt', 'is', null));
  records.push(...journeys.filter((journey) => canSeeRecord(viewer, 'journey', journey)));
  const presence = await tx.readSql((connection) => readVisiblePresence(connection, viewer));
  const watchedEmergencies = await tx.readSql((connection) => readWatchedEmergencies(connection, viewer));
  return { presence, watchedEmergencies, ...keyBy(records, ({ id }) => id) };
}

async function freezeView(tx: Transaction, user: User): Promise<void> {
  const previous = await tx.get('frozenView', user.id);
  if (previous?.frozenAt) return;
  const records = await copyHeldRecords(tx, user);
  tx.upsert('frozenView', {
    id: user.id,
    orgId: tx.orgId,
    frozenAt: tx.timestamp,
    records,
    syncGeneration: previous?.syncGeneration ?? 0,
  });
  refreshSockets(tx, user);
}

/** Makes open sockets take up a change of the user's frozen view. A worker's carry nothing that is withheld. */
export function refreshSockets(tx: Transaction, { id, role }: Pick<User, 'id' | 'role'>): void {
  if (role !== 'worker') tx.markAccessChanged([id]);
}

/** Warns everyone who can see the subject or a fellow traveller, and freezes what the subject can see. */
export async function protectSubject(tx: Transaction, routing: Routing, emergency: Emergency): Promise<void> {
  const { teamManagers, admins } = routing.listCandidates(emergency);
  const involvedIds = listInvolvedUserIds(emergency);
  const overseerIds = routing.listTeams(emergency).flatMap((team) => team.overseerIds);
  const userIds = union(
    [...[...teamManagers, ...admins].map(({ id }) => id), ...overseerIds],
    listCurrentRecipients(emergency).map(({ userId }) => userId),
  );
  await tx.getMany('duressWarning', involvedIds);
  for (const id of involvedIds) {
    const previous = tx.getLoaded('duressWarning', id);
    // A fellow traveller keeps the warning of another duress emergency.
    if (id !== emergency.subjectId && previous && previous.emergencyId !== emergency.id) continue;
    // Someone under duress gets no new warning, but one that vanished would give their own PIN away.
    const mayBeWarned = (userId: string): boolean =>
      !routing.isUnderDuress(userId) || previous?.viewerIds.includes(userId) === true;
    tx.upsert('duressWarning', {
      id,
      orgId: tx.orgId,
      emergencyId: emergency.id,
      viewerIds: difference(userIds, involvedIds).filter(mayBeWarned),
    });
  }
  await freezeView(tx, routing.getUser(emergency.subjectId));
}

export async function releaseSubject(tx: Transaction, emergency: Emergency): Promise<void> {
  const { id, subjectId, travellerIds } = emergency;
  const [warnings, frozenView, fellowEmergencies] = await Promise.all([
    tx.getMany('duressWarning', listInvolvedUserIds(emergency)),
    tx.get('frozenView', subjectId),
    findTravellersEmergencies(tx, travellerIds),
  ]);
  for (const warning of warnings.filter(({ emergencyId }) => emergencyId === id))
    tx.remove('duressWarning', warning);
  // A fellow traveller's own duress restores the warnings before this job ends.
  for (const other of fellowEmergencies.filter((fellow) => fellow.id !== id))
    tx.update('emergency', { ...other, deadlineAt: tx.timestamp });
  if (!frozenView) return;
  const syncGeneration = frozenView.syncGeneration + 1;
  tx.update('frozenView', { ...frozenView, frozenAt: null, records: {}, syncGeneration });
  tx.markAccessChanged([subjectId]);
}

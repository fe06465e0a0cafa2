import type { User } from '@safety/core/accounts/records';
import { listInvolvedUserIds } from '@safety/core/emergencies/subjects';
import { isServerOnlyChange } from '@safety/core/records';
import { isEqual, pick } from 'es-toolkit';
import { observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { findTravellersEmergencies } from './fellow-travellers';
import { findOpenEmergencies } from './open-emergencies';

const ROUTING_FIELDS = [
  'active',
  'role',
  'teamIds',
  'offDuty',
  'pushId',
  'phone',
  'phoneLostAt',
  'isNumberLost',
  'displayName',
] as const;

/** Makes open emergencies due, so that they are planned anew before this job ends. */
async function rerouteEmergencies(tx: Transaction, subjectIds?: string[]): Promise<void> {
  const emergencies = subjectIds
    ? [...(await findOpenEmergencies(tx, subjectIds)), ...(await findTravellersEmergencies(tx, subjectIds))]
    : await tx.find('emergency', (query) => query.where('deadlineAt', 'is not', null));
  for (const emergency of emergencies) tx.update('emergency', { ...emergency, deadlineAt: tx.timestamp });
}

const isStaff = (user: User | undefined): boolean => user !== undefined && user.role !== 'worker';

export const reroutingObservers = [
  observeRecords('user', async (tx, changes) => {
    const routingChanges = changes.filter(({ previous, current }) =>
      previous && current
        ? !isEqual(pick(previous, ROUTING_FIELDS), pick(current, ROUTING_FIELDS))
        : isStaff(current),
    );
    if (routingChanges.some(({ previous, current }) => isStaff(previous) || isStaff(current)))
      await rerouteEmergencies(tx);
    else if (routingChanges.length > 0)
      await rerouteEmergencies(
        tx,
        routingChanges.map(({ id }) => id),
      );
  }),

  observeRecords('team', (tx) => rerouteEmergencies(tx)),

  // Whoever comes on duty is alerted at once to what is still unanswered.
  observeRecords('schedule', async (tx, changes) => {
    const hasChanged = changes.some(
      ({ previous, current }) => previous && (!current || !isServerOnlyChange('schedule', previous, current)),
    );
    if (hasChanged) await rerouteEmergencies(tx);
  }),

  // Staff in an emergency of their own hold up nobody else's, and under duress they pass on what they held.
  observeRecords('emergency', async (tx, changes) => {
    const subjectIds = changes.flatMap(({ previous, current }) =>
      current && (current.kind !== previous?.kind || current.closedAt !== previous.closedAt)
        ? listInvolvedUserIds(current)
        : [],
    );
    if ((await tx.getMany('user', subjectIds)).some(isStaff)) await rerouteEmergencies(tx);
  }),
];

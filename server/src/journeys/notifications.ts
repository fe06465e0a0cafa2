import type { User } from '@safety/core/accounts/records';
import type { AlertKind } from '@safety/core/alert-kinds';
import { awaitsApproval } from '@safety/core/journeys/access';
import type { Journey, LogEntry } from '@safety/core/journeys/records';
import { difference, uniq } from 'es-toolkit';
import { raiseAlert } from '../alerts/raise-alert';
import { observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';

/** Someone without an email has only a basic phone. */
export function isReachedByText({ textingUserIds }: Journey, { id, email }: User): boolean {
  return email === null || textingUserIds.includes(id);
}

async function alertTravellers(
  tx: Transaction,
  journey: Journey,
  kind: 'journey_approved' | 'journey_started' | 'journey_ended',
  actions: LogEntry['action'][],
): Promise<void> {
  const entry = journey.log.findLast(({ action }) => actions.includes(action));
  if (!entry) return;
  // Travellers whose watch staff have ended often have no data connection.
  const isEndedByStaff = kind === 'journey_ended' && !journey.userIds.includes(entry.by.userId);
  for (const user of await tx.getMany('user', journey.userIds)) {
    if (user.id === entry.by.userId || !user.active) continue;
    const isTexted = isEndedByStaff || isReachedByText(journey, user);
    const details = { subject: journey.title, personName: entry.by.name, isTexted };
    raiseAlert(tx, { recipientId: user.id, kind, refId: journey.id, occurredAt: entry.at, details });
  }
}

/** The managers of the teams that require approval or, if all of them are travelling, the overseers. */
async function alertApprovers(
  tx: Transaction,
  { id: refId, title, userIds, teamIds, departedAt }: Journey,
  kind: 'journey_approval' | 'journey_unapproved',
): Promise<void> {
  const teams = (await tx.getMany('team', teamIds)).filter((team) => team.requiresJourneyApproval);
  const listApprovers = async (field: 'managerIds' | 'overseerIds'): Promise<User[]> => {
    const users = await tx.getMany('user', difference(uniq(teams.flatMap((team) => team[field])), userIds));
    return users.filter(({ active }) => active);
  };
  const managers = await listApprovers('managerIds');
  for (const { id: recipientId } of managers.length > 0 ? managers : await listApprovers('overseerIds'))
    raiseAlert(tx, {
      recipientId,
      kind,
      refId,
      occurredAt: departedAt ?? tx.timestamp,
      details: { subject: title },
    });
}

/** For alerts that no longer call for action. */
async function acknowledgeAlerts(tx: Transaction, { id }: Journey, kind: AlertKind): Promise<void> {
  const alerts = await tx.find('alert', (query) =>
    query.where('refId', '=', id).where('kind', '=', kind).where('ackAt', 'is', null),
  );
  for (const alert of alerts) tx.update('alert', { ...alert, ackAt: tx.timestamp });
}

/** The revision of the plan that waits for approval. */
function getPendingRevision(journey: Journey | undefined): number | undefined {
  return journey?.state === 'planned' && awaitsApproval(journey) ? journey.revision : undefined;
}

export const notifyOfJourneys = observeRecords('journey', async (tx, changes) => {
  for (const { previous, current: journey } of changes) {
    if (!journey) continue;
    if (getPendingRevision(previous) !== getPendingRevision(journey)) {
      if (getPendingRevision(previous)) await acknowledgeAlerts(tx, journey, 'journey_approval');
      if (getPendingRevision(journey)) await alertApprovers(tx, journey, 'journey_approval');
    }
    if (journey.approvedBy && !previous?.approvedBy)
      await alertTravellers(tx, journey, 'journey_approved', ['approve']);
    if (journey.departedAt && !previous?.departedAt) {
      await alertTravellers(tx, journey, 'journey_started', ['depart']);
      if (journey.needsApproval && !journey.approvedBy)
        await alertApprovers(tx, journey, 'journey_unapproved');
    }
    // Nobody stops being watched without being told.
    if (journey.endedAt && !previous?.endedAt) {
      await acknowledgeAlerts(tx, journey, 'journey_started');
      await alertTravellers(tx, journey, 'journey_ended', ['finish', 'cancel']);
    }
    if (!journey.endedAt && previous?.endedAt) await acknowledgeAlerts(tx, journey, 'journey_ended');
  }
});

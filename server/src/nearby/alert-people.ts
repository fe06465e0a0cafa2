import type { User } from '@safety/core/accounts/records';
import type { AlertDetails } from '@safety/core/alert-kinds';
import { canRaiseAlerts } from '@safety/core/incidents/alerting';
import type { Incident } from '@safety/core/incidents/records';
import { getManagerRadiusKm } from '@safety/core/nearby/proximity';
import { isEqual, pick, round } from 'es-toolkit';
import { raiseAlert } from '../alerts/raise-alert';
import { observeRecords } from '../engine/writes/handlers';
import type { BatchCache, Transaction } from '../engine/writes/transaction';
import { findPeopleNear, type LocatedPerson } from './find-people';

/** A manager's alert names this many people, nearest first, and counts all of them. */
export const MAX_LISTED_PEOPLE = 50;

const HAZARD_EXTENT_FIELDS = ['lat', 'lng', 'area', 'inForceUntil'] as const;

type ManagersByTeamId = Map<string, User[]>;

const ACTIVE_MANAGERS_BY_TEAM_ID: BatchCache<ManagersByTeamId> = {
  dependsOn: ['team', 'user'],
  async load(tx) {
    const teams = await tx.find('team');
    const allManagerIds = teams.flatMap(({ managerIds }) => managerIds);
    await tx.getMany('user', allManagerIds);
    const managersByTeamId: ManagersByTeamId = new Map();
    for (const { id, managerIds } of teams) {
      const activeManagers = (await tx.getMany('user', managerIds)).filter(({ active }) => active);
      managersByTeamId.set(id, activeManagers);
    }
    return managersByTeamId;
  },
};

/** An incident alerts when it is verified, and an imported hazard also when its extent changes. */
function shouldAlert(previous: Incident | undefined, incident: Incident, now: number): boolean {
  if (incident.status !== 'verified' || !canRaiseAlerts(incident, now)) return false;
  if (previous?.status !== 'verified') return true;
  return (
    incident.source !== null &&
    !isEqual(pick(previous, HAZARD_EXTENT_FIELDS), pick(incident, HAZARD_EXTENT_FIELDS))
  );
}

/** Alert details by recipient id. A manager who is near the incident too gets both parts in one alert. */
function planAlerts(
  { title: subject, severity }: Incident,
  people: LocatedPerson[],
  managersByTeamId: ManagersByTeamId,
): Map<string, AlertDetails<'nearby_incident'>> {
  const plan = new Map<string, AlertDetails<'nearby_incident'>>();
  for (const person of people) {
    const { id: userId, displayName: name, positionAt } = person;
    const distanceKm = round(person.distanceKm, 2);
    if (person.distanceKm <= person.nearbyRadiusKm)
      plan.set(userId, { subject, severity, ...plan.get(userId), distanceKm });

    for (const manager of new Set(person.teamIds.flatMap((teamId) => managersByTeamId.get(teamId) ?? []))) {
      if (manager.id === userId || person.distanceKm > getManagerRadiusKm(manager, person)) continue;
      const details = { subject, severity, people: [], peopleCount: 0, ...plan.get(manager.id) };
      if (details.people.length < MAX_LISTED_PEOPLE)
        details.people.push({ userId, name, distanceKm, positionAt });
      plan.set(manager.id, { ...details, peopleCount: details.peopleCount + 1 });
    }
  }
  return plan;
}

async function alertPeopleNear(tx: Transaction, incident: Incident): Promise<void> {
  const managersByTeamId = await tx.getCached(ACTIVE_MANAGERS_BY_TEAM_ID);
  const managers = [...managersByTeamId.values()].flat();
  const maxManagerRadiusKm = managers.reduce((maxKm, manager) => Math.max(maxKm, manager.nearbyRadiusKm), 0);
  const plan = planAlerts(incident, await findPeopleNear(tx, incident, maxManagerRadiusKm), managersByTeamId);
  if (plan.size === 0) return;

  const refId = incident.id;
  const earlierAlerts = await tx.find('alert', (query) =>
    query.where('refId', '=', refId).where('kind', '=', 'nearby_incident'),
  );
  for (const { recipientId } of earlierAlerts) plan.delete(recipientId);
  for (const [recipientId, details] of plan)
    raiseAlert(tx, { recipientId, kind: 'nearby_incident', refId, details });
}

export const alertNearbyPeople = observeRecords('incident', async (tx, changes) => {
  for (const { previous, current } of changes) {
    if (current && shouldAlert(previous, current, tx.now)) await alertPeopleNear(tx, current);
  }
});

import type { User } from '@safety/core/accounts/records';
import type { AlertDetails } from '@safety/core/alert-kinds';
import { createCorridorTest } from '@safety/core/geography/corridor';
import type { Incident } from '@safety/core/incidents/records';
import type { Journey } from '@safety/core/journeys/records';
import { listPointsAhead } from '@safety/core/journeys/route';
import { getManagerRadiusKm, RECENT_POSITION_MS } from '@safety/core/nearby/proximity';
import { round, union } from 'es-toolkit';
import type { BatchCache, Transaction } from '../engine/writes/transaction';
import { summarizeIncident } from '../incidents/alerts';
import { findPeopleNear, type LocatedPerson } from './find-people';

/** A manager's alert names this many people, nearest first, and counts all of them. */
export const MAX_LISTED_PEOPLE = 50;

export type NearbyDetails = AlertDetails<'nearby_incident'>;
/** By recipient id. A manager who is near the incident too gets both parts in one alert. */
export type AlertPlan = Map<string, NearbyDetails>;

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

/** The alerts that `people`, who are sorted nearest first, give rise to. */
export async function planAlertsFor(
  tx: Transaction,
  incident: Incident,
  people: LocatedPerson[],
): Promise<AlertPlan> {
  const managersByTeamId = await tx.getCached(ACTIVE_MANAGERS_BY_TEAM_ID);
  const summary = summarizeIncident(incident);
  const plan: AlertPlan = new Map();
  for (const person of people) {
    const { id: userId, displayName: name, positionAt } = person;
    const distanceKm = round(person.distanceKm, 2);
    if (person.distanceKm <= person.nearbyRadiusKm) {
      const isPositionOld = tx.now - Date.parse(positionAt) > RECENT_POSITION_MS;
      plan.set(userId, { ...summary, ...plan.get(userId), distanceKm, isPositionOld });
    }

    for (const manager of new Set(person.teamIds.flatMap((teamId) => managersByTeamId.get(teamId) ?? []))) {
      if (manager.id === userId || person.distanceKm > getManagerRadiusKm(manager, person)) continue;
      const details = { ...summary, people: [], peopleCount: 0, ...plan.get(manager.id) };
      // The nearest person is usually the reporter.
      if (!incident.hideReporter && details.people.length < MAX_LISTED_PEOPLE)
        details.people.push({ userId, name, distanceKm, positionAt });
      plan.set(manager.id, { ...details, peopleCount: details.peopleCount + 1 });
    }
  }
  return plan;
}

const JOURNEYS_UNDER_WAY: BatchCache<Journey[]> = {
  dependsOn: ['journey'],
  load: (tx) =>
    tx.find('journey', (query) => query.where('endedAt', 'is', null).where('departedAt', 'is not', null)),
};

/** Adds to `plan` the travellers and managers of those `journeys` that have the incident ahead of them. */
export async function planJourneyAlerts(
  tx: Transaction,
  incident: Incident,
  journeys: Journey[],
  plan: AlertPlan = new Map(),
): Promise<AlertPlan> {
  const managersByTeamId = await tx.getCached(ACTIVE_MANAGERS_BY_TEAM_ID);
  for (const journey of journeys.filter((candidate) =>
    createCorridorTest(listPointsAhead(candidate))(incident),
  )) {
    const managerIds = journey.teamIds
      .flatMap((teamId) => managersByTeamId.get(teamId) ?? [])
      .map(({ id }) => id);
    for (const recipientId of union(journey.userIds, managerIds)) {
      const details = { ...summarizeIncident(incident), journeyTitles: [], ...plan.get(recipientId) };
      if (journey.userIds.includes(recipientId)) plan.set(recipientId, { ...details, isOnOwnRoute: true });
      else plan.set(recipientId, { ...details, journeyTitles: [...details.journeyTitles, journey.title] });
    }
  }
  return plan;
}

/** The alerts that everyone's present position, and every journey under way, give rise to. */
export async function planAlerts(tx: Transaction, incident: Incident): Promise<AlertPlan> {
  const managers = [...(await tx.getCached(ACTIVE_MANAGERS_BY_TEAM_ID)).values()].flat();
  const maxManagerRadiusKm = managers.reduce((maxKm, manager) => Math.max(maxKm, manager.nearbyRadiusKm), 0);
  const plan = await planAlertsFor(tx, incident, await findPeopleNear(tx, incident, maxManagerRadiusKm));
  return planJourneyAlerts(tx, incident, await tx.getCached(JOURNEYS_UNDER_WAY), plan);
}

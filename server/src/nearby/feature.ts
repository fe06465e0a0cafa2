import { getAlertDetails } from '@safety/core/alerts/records';
import { sql } from 'kysely';
import { observeRenames } from '../accounts/renames';
import { NO_DATA_RULES, type FeatureFactory } from '../engine/feature';
import { defineErasureStep } from '../engine/personal-data';
import { followVerifiedIncidents, followWithdrawnIncidents } from './follow-incidents';
import { followDepartures } from './follow-journeys';
import { createArrivalLoop } from './follow-positions';

const renameListedPeople = observeRenames(async (tx, names) => {
  const patterns = [...names.keys()].map((userId) => JSON.stringify({ people: [{ userId }] }));
  const alerts = await tx.find('alert', (query) =>
    query.where('kind', '=', 'nearby_incident').where(sql<boolean>`details @> ANY(${patterns}::jsonb[])`),
  );
  for (const alert of alerts) {
    const people = getAlertDetails(alert, 'nearby_incident')?.people?.map((person) => ({
      ...person,
      name: names.get(person.userId) ?? person.name,
    }));
    tx.update('alert', { ...alert, details: { ...alert.details, people } });
  }
});

/** A distance from an incident gives away a position. */
const eraseDistances = defineErasureStep({
  type: 'alert',
  buildCondition: (userId) =>
    sql`kind = 'nearby_incident' AND (recipient_id = ${userId} OR details @> ${JSON.stringify({ people: [{ userId }] })})`,
  erase(tx, alerts, userId) {
    for (const alert of alerts) {
      const people = getAlertDetails(alert, 'nearby_incident')?.people?.filter(
        (person) => person.userId !== userId,
      );
      if (alert.recipientId === userId) tx.remove('alert', alert);
      else tx.update('alert', { ...alert, details: { ...alert.details, people } });
    }
  },
});

export const createNearbyFeature: FeatureFactory = (engine) => ({
  ...NO_DATA_RULES,
  personalData: { erasureSteps: [eraseDistances], downloads: {} },
  observers: [followVerifiedIncidents, followWithdrawnIncidents, followDepartures, renameListedPeople],
  loops: [createArrivalLoop(engine)],
});

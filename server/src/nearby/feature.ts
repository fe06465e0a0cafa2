import { sql } from 'kysely';
import type { FeatureFactory } from '../engine/feature';
import { observeRenames } from '../accounts/renames';
import { alertNearbyPeople } from './alert-people';

const renameListedPeople = observeRenames(async (tx, names) => {
  const patterns = [...names.keys()].map((userId) => JSON.stringify({ people: [{ userId }] }));
  const alerts = await tx.find('alert', (query) =>
    query.where('kind', '=', 'nearby_incident').where(sql<boolean>`details @> ANY(${patterns}::jsonb[])`),
  );
  for (const alert of alerts) {
    const people = alert.details.people?.map((person) => ({
      ...person,
      name: names.get(person.userId) ?? person.name,
    }));
    tx.update('alert', { ...alert, details: { ...alert.details, people } });
  }
});

export const createNearbyFeature: FeatureFactory = () => ({
  observers: [alertNearbyPeople, renameListedPeople],
});

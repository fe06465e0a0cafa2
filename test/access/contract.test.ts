import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { POINT, POLYGON, startPopulatedScenario } from './fixture';

/** A collection, who writes to it, its smallest body, and the fields that integrators read in the answer. */
function listMinimalWrites({ admin, manager, teammate, otherManager, team, category, geofence }) {
  return [
    [
      'users',
      admin,
      { email: 'nia@example.org', displayName: 'Nia', role: 'worker', teamIds: [] },
      'orgId pushId nearbyRadiusKm',
    ],
    ['teams', admin, { name: 'New', managerIds: [], responderIds: [] }, 'orgId'],
    ['categories', admin, { name: 'Flood', definition: 'High water', active: true }, 'orgId'],
    [
      'incidents',
      teammate,
      { categoryId: category.id, severity: 1, title: 'Flood', ...POINT },
      'orgId notes parties countryCode occurredAt reportedAt reporterId photoUrls status',
    ],
    [
      'timers',
      otherManager,
      { task: 'Survey', minutes: 5 },
      'userId startedAt dueAt extensions state teamAlertedAt escalatedAt acknowledgedBy',
    ],
    ['sos', teammate, {}, 'userId lat lng accuracyM createdAt state ackBy resolvedAt'],
    [
      'requests',
      manager,
      { teamId: team.id, kind: 'checkin', message: 'All well?' },
      'assemblyPointIds createdBy createdAt closedAt',
    ],
    ['pois', manager, { type: 'office', name: 'Office', note: '', ...POINT }, 'orgId'],
    ['assembly-points', manager, { name: 'Gate', ...POINT }, 'orgId'],
    ['geofences', manager, { name: 'Yard', polygon: POLYGON, watchedUserIds: [] }, 'orgId createdBy'],
    ['geofence-events', teammate, { geofenceId: geofence.id, kind: 'enter' }, 'userId at'],
  ];
}

test('a PUT with only the required fields answers with the whole record', async () => {
  const fixture = await startPopulatedScenario();
  for (const [collection, actor, body, otherFields] of listMinimalWrites(fixture)) {
    const id = randomUUID();
    const record = await actor.put(`/${collection}/${id}`, body);
    expect.soft(record, collection).toMatchObject({ id, ...body });
    expect.soft(Object.keys(record), collection).toEqual(expect.arrayContaining(otherFields.split(' ')));
  }
  await fixture.scenario.expectAlertKindsAmong('geofence', 'request', 'sos');
});

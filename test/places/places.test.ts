import { MINUTE_MS, toTimestamp } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { formatQueuedHeader } from '../support/queued-header';
import { START_TIME, startStandardScenario } from '../support/scenario';
import { buildGeofence, createGeofence, SQUARE } from './fixtures';

const BODIES = [
  ['poi', 'pois', { type: 'hazard', name: 'Broken bridge', note: 'No trucks', lat: 1, lng: 2 }],
  ['assemblyPoint', 'assembly-points', { name: 'North gate', lat: 1, lng: 2 }],
  ['geofence', 'geofences', buildGeofence([])],
];

async function addOtherTeam(org) {
  const otherManager = await org.addUser('Omar Other', 'manager');
  const otherTeam = await org.addTeam('Other team', { managers: [otherManager] });
  const otherWorker = await org.addUser('Olga Other', 'worker', { teamIds: [otherTeam.id] });
  return { otherManager, otherWorker };
}

const reportExit = (actor, geofence, fields = {}, headers = {}) =>
  actor.request(
    'PUT',
    `/geofence-events/${randomUUID()}`,
    { geofenceId: geofence.id, kind: 'exit', ...fields },
    headers,
  );

describe('editing', () => {
  test('workers sync each type of place as it is created, replaced and deleted', async () => {
    const { worker, manager, admin } = await startStandardScenario();

    for (const [type, collection, body] of BODIES) {
      const path = `/${collection}/${randomUUID()}`;
      await manager.put(path, body);
      await admin.put(path, { ...body, name: 'Renamed' });
      const replica = await worker.sync();
      expect(replica.list(type)).toMatchObject([{ ...body, name: 'Renamed' }]);

      await manager.delete(path);
      expect((await worker.sync(replica)).list(type)).toEqual([]);
    }
  });

  test('an edit changes only the fields that it names', async () => {
    const { manager } = await startStandardScenario();

    for (const [, collection, body] of BODIES) {
      const path = `/${collection}/${randomUUID()}`;
      const place = await manager.put(path, body);
      expect(await manager.patch(path, { name: 'Renamed' })).toEqual({ ...place, name: 'Renamed' });
    }
  });

  test('an edit does not bring back a deleted place', async () => {
    const { manager } = await startStandardScenario();

    for (const [, collection, body] of BODIES) {
      const path = `/${collection}/${randomUUID()}`;
      await manager.put(path, body);
      await manager.delete(path);
      expect((await manager.request('PATCH', path, { name: 'Renamed' })).status).toBe(404);
    }
  });

  test('workers cannot save places and responders cannot delete them', async () => {
    const { worker, responder } = await startStandardScenario();

    for (const [, collection, body] of BODIES) {
      const path = `/${collection}/${randomUUID()}`;
      expect((await worker.request('PUT', path, body)).status).toBe(403);
      expect((await responder.request('DELETE', path)).status).toBe(403);
    }
  });

  test('a self-intersecting polygon is refused with the reason', async () => {
    const { manager } = await startStandardScenario();
    const polygon = [0, 2, 1, 3].map((index) => SQUARE[index]);

    const response = await manager.request(
      'PUT',
      `/geofences/${randomUUID()}`,
      buildGeofence([], { polygon }),
    );

    expect(response).toMatchObject({ status: 400, body: { detail: expect.stringContaining('crosses') } });
  });
});

describe('watched members', () => {
  test('only managers learn who else is watched', async () => {
    const { org, team, worker, manager, admin } = await startStandardScenario();
    const teammate = await org.addUser('Tia Teammate', 'worker', { teamIds: [team.id] });
    const { id } = await createGeofence(manager, [worker, teammate]);

    const replicas = await Promise.all([manager, worker, admin].map((actor) => actor.sync()));

    expect(replicas.map((replica) => replica.get('geofence', id).watchedUserIds)).toEqual([
      [worker.id, teammate.id],
      [worker.id],
      [],
    ]);
  });

  test("a manager cannot add another team's member", async () => {
    const { org, manager } = await startStandardScenario();
    const { otherWorker } = await addOtherTeam(org);

    const response = await manager.request('PUT', `/geofences/${randomUUID()}`, buildGeofence([otherWorker]));

    expect(response.status).toBe(403);
  });

  test("a manager's edit keeps another team's member", async () => {
    const { org, worker, manager } = await startStandardScenario();
    const { otherManager, otherWorker } = await addOtherTeam(org);
    const { id } = await createGeofence(otherManager, [otherWorker]);

    const geofence = await manager.put(`/geofences/${id}`, buildGeofence([worker]));

    expect(geofence).toMatchObject({
      watchedUserIds: [worker.id, otherWorker.id],
      createdBy: otherManager.id,
    });
  });

  test('a queued geofence is saved without a member who has changed team', async () => {
    const { org, worker, manager } = await startStandardScenario();
    const { otherWorker } = await addOtherTeam(org);

    const geofence = await manager.put(
      `/geofences/${randomUUID()}`,
      buildGeofence([worker, otherWorker]),
      formatQueuedHeader(MINUTE_MS),
    );

    expect(geofence).toMatchObject({ polygon: SQUARE, watchedUserIds: [worker.id] });
  });

  test('a manager cannot delete a geofence that watches another team', async () => {
    const { org, worker, manager } = await startStandardScenario();
    const { otherManager } = await addOtherTeam(org);
    const { id } = await createGeofence(manager, [worker]);

    expect((await otherManager.request('DELETE', `/geofences/${id}`)).status).toBe(403);
  });

  test("removing a member tells that member's other managers, and nobody else's", async () => {
    const { scenario, org, team, worker, manager, admin } = await startStandardScenario();
    const { otherManager, otherWorker } = await addOtherTeam(org);
    const deputy = await org.addUser('Dee Deputy', 'manager');
    await admin.patch(`/teams/${team.id}`, { managerIds: { added: [deputy.id], removed: [] } });
    const { id } = await createGeofence(manager, [worker]);
    await otherManager.put(`/geofences/${id}`, buildGeofence([otherWorker]));

    await manager.put(`/geofences/${id}`, buildGeofence([]));

    await scenario.expectAlerts([deputy, 'geofence_changed']);
    expect((await deputy.sync()).list('alert')[0].wording).toMatchObject({
      title: 'Mia Manager changed the geofence Compound',
      text: 'It no longer watches Wes Worker.',
    });
  });

  test.each([
    ['DELETE', undefined, 'Ada Admin deleted the geofence Compound'],
    ['PATCH', { polygon: SQUARE.slice(1) }, 'Ada Admin changed the geofence Compound'],
    ['PATCH', { alertOn: 'enter' }, 'Ada Admin changed the geofence Compound'],
  ])("a watched member's manager is told of someone else's %s %j", async (method, body, title) => {
    const { scenario, worker, manager, admin } = await startStandardScenario();
    const { id } = await createGeofence(manager, [worker]);

    await admin.requestOk(method, `/geofences/${id}`, body);

    await scenario.expectAlerts([manager, 'geofence_changed']);
    expect((await manager.sync()).list('alert')).toMatchObject([{ wording: { title } }]);
  });
});

describe('events', () => {
  test("an event alerts each of the member's managers once", async () => {
    const { scenario, org, team, worker, manager, admin } = await startStandardScenario();
    const secondManager = await org.addUser('Sam Second', 'manager');
    const secondTeam = await org.addTeam('Night shift', { managers: [manager, secondManager] });
    await admin.patch(`/users/${worker.id}`, { teamIds: [team.id, secondTeam.id] });

    const { body: event } = await reportExit(worker, await createGeofence(manager, [worker]));

    const [alert] = await scenario.expectAlerts([manager, 'geofence'], [secondManager, 'geofence']);
    expect(alert).toMatchObject({
      refId: event.id,
      details: { personName: worker.name, subject: 'Compound', geofenceEventKind: 'exit' },
    });
  });

  test('a queued event keeps the time at which it happened', async () => {
    const { scenario, worker, manager } = await startStandardScenario();
    const geofence = await createGeofence(manager, [worker]);

    const { body: event } = await reportExit(worker, geofence, {}, formatQueuedHeader(MINUTE_MS));

    expect(event.at).toBe(toTimestamp(START_TIME - MINUTE_MS));
    expect((await manager.sync()).list('alert')).toMatchObject([{ occurredAt: event.at }]);
    await scenario.expectAlerts([manager, 'geofence']);
  });

  test('an event that the geofence does not alert on is only recorded', async () => {
    const { scenario, worker, manager } = await startStandardScenario();

    await reportExit(worker, await createGeofence(manager, [worker], { alertOn: 'enter' }));

    expect((await manager.sync()).list('geofenceEvent')).toHaveLength(1);
    await scenario.expectAlerts();
  });

  test('only the member and their managers sync an event', async () => {
    const { scenario, org, worker, manager, responder, admin } = await startStandardScenario();
    const { otherManager } = await addOtherTeam(org);
    await reportExit(worker, await createGeofence(manager, [worker]));

    const replicas = await Promise.all(
      [worker, manager, otherManager, responder, admin].map((actor) => actor.sync()),
    );

    expect(replicas.map((replica) => replica.list('geofenceEvent').length)).toEqual([1, 1, 0, 0, 0]);
    await scenario.expectAlerts([manager, 'geofence']);
  });

  describe.each([
    ['is deleted', (manager, path) => manager.delete(path)],
    ['stops watching the member', (manager, path) => manager.put(path, buildGeofence([]))],
  ])('when the geofence %s', (_name, endWatch) => {
    test('an earlier crossing is kept and alerts', async () => {
      const { scenario, worker, manager } = await startStandardScenario();
      const geofence = await createGeofence(manager, [worker]);
      await scenario.advance(2 * MINUTE_MS);
      await endWatch(manager, `/geofences/${geofence.id}`);

      const { body: event } = await reportExit(worker, geofence, {}, formatQueuedHeader(MINUTE_MS));

      expect(event).toMatchObject({ geofenceName: 'Compound', kind: 'exit' });
      await scenario.expectAlerts([manager, 'geofence']);
    });

    test('a later crossing is not stored', async () => {
      const { scenario, worker, manager } = await startStandardScenario();
      const geofence = await createGeofence(manager, [worker]);
      await endWatch(manager, `/geofences/${geofence.id}`);
      await scenario.advance(2 * MINUTE_MS);

      await reportExit(worker, geofence, { ignoreIfUnwatched: true }, formatQueuedHeader(MINUTE_MS));

      expect((await manager.sync()).list('geofenceEvent')).toEqual([]);
    });
  });

  test('an event from someone who is not watched is refused', async () => {
    const { worker, manager } = await startStandardScenario();

    const response = await reportExit(worker, await createGeofence(manager, []));

    expect(response.status).toBe(403);
  });
});

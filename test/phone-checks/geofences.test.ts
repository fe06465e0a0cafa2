import { getGeofenceKey } from '@safety/core/phone-checks/geofence-key';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';

const createTriangle = (size) => [
  [0, 30],
  [0, 30 + size],
  [size, 30],
];

async function watchWorker() {
  const context = await startStandardScenario();
  const { scenario, worker, manager } = context;
  await worker.patch('/me', { pushId: 'worker-phone' });
  const geofence = await manager.put(`/geofences/${randomUUID()}`, {
    name: 'Yard',
    polygon: createTriangle(0.01),
    watchedUserIds: [worker.id],
  });
  await scenario.settle();
  return { ...context, geofence };
}

test.each([
  ['a new outline', { polygon: createTriangle(0.02) }, 1],
  ['the end of the watch', { watchedUserIds: [] }, 1],
  ['a new name', { name: 'Depot' }, 0],
])(
  'after the push for a new geofence, %s sends as many more as the phone needs',
  async (_name, changes, expected) => {
    const { scenario, manager, geofence } = await watchWorker();
    expect(scenario.pushes.splice(0)).toMatchObject([{ pushId: 'worker-phone', kind: 'geofences_changed' }]);

    await manager.put(`/geofences/${geofence.id}`, { ...geofence, ...changes });
    await scenario.settle();

    expect(scenario.pushes).toHaveLength(expected);
  },
);

test("only a member's own manager learns which geofences their phone holds", async () => {
  const { org, worker, manager, geofence } = await watchWorker();
  const otherManager = await org.addUser('Omar Other', 'manager');
  const geofenceKey = getGeofenceKey(geofence);

  await worker.put('/me/phone-check', { problems: [], geofenceKeys: [geofenceKey] });

  expect((await manager.get('/phone-checks/geofences')).items).toEqual([
    { geofenceKey, userIds: [worker.id] },
  ]);
  expect((await otherManager.get('/phone-checks/geofences')).items).toEqual([]);
});

test('an earlier outline has another key', () => {
  const id = randomUUID();
  expect(getGeofenceKey({ id, polygon: createTriangle(0.01) })).not.toBe(
    getGeofenceKey({ id, polygon: createTriangle(0.02) }),
  );
});

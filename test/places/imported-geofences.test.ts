import { expect, test } from 'vitest';
import { createFeature, createGeoJson, importFile } from '../imports/support';
import { startStandardScenario } from '../support/scenario';

function importCompound(admin, eastLng) {
  const ring = [
    [30, 0],
    [eastLng, 0],
    [30, 0.01],
    [30, 0],
  ];
  const content = createGeoJson(createFeature('Polygon', [ring], { name: 'Compound' }));
  return importFile(admin, 'places', content, { fileName: 'sites.geojson' });
}

/** An imported geofence watches the worker. */
async function startWatchScenario() {
  const context = await startStandardScenario();
  const { admin, manager, worker } = context;
  const { importId } = await importCompound(admin, 30.01);
  const [{ id }] = (await manager.sync()).list('geofence');
  await manager.patch(`/geofences/${id}`, { watchedUserIds: { added: [worker.id], removed: [] } });
  return { ...context, importId };
}

test("an import that redraws a geofence tells its members' managers once", async () => {
  const { scenario, admin, manager } = await startWatchScenario();

  await importCompound(admin, 30.02);
  await importCompound(admin, 30.02);

  await scenario.expectAlerts([manager, 'geofence_changed']);
  expect((await manager.sync()).list('alert')).toMatchObject([
    { wording: { title: 'An import changed the geofence Compound' } },
  ]);
});

test('undoing an import keeps a geofence that watches someone', async () => {
  const { admin, manager, worker, importId } = await startWatchScenario();

  await admin.post(`/imports/${importId}/undo`);

  expect((await manager.sync()).list('geofence')).toMatchObject([{ watchedUserIds: [worker.id] }]);
});

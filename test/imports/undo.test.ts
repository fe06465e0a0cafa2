import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { createCsv, importFile, listIncidents, startImportScenario } from './support';

const NAIROBI = { lat: -1.2864, lng: 36.8172 };
const ROW = { id: 1, date: '2025-03-25', title: 'Phone stolen', ...NAIROBI };
const SITES = 'Name,Lat,Lon\nClinic,1.5,30\nDepot,1.6,30';

const importRows = (actor, rows) => importFile(actor, 'incidents', createCsv(rows));
const undoImport = (admin, { importId }) => admin.post(`/imports/${importId}/undo`);

test('undoing removes what the import created, and not what it only updated', async () => {
  const { admin } = await startImportScenario();
  await importRows(admin, [ROW]);
  const report = await importRows(
    admin,
    range(1, 301).map((id) => ({ ...ROW, id, severity: 2 })),
  );
  expect(await undoImport(admin, report)).toEqual({ removedCount: 299, keptCount: 0 });
  expect(await listIncidents(admin)).toMatchObject([{ source: { externalId: '1' } }]);
});

test('a corrected incident stays', async () => {
  const { admin, manager } = await startStandardScenario();
  const report = await importRows(manager, [ROW]);
  const [{ id }] = await listIncidents(manager);
  await manager.patch(`/incidents/${id}/details`, { severity: 5 });
  expect(await undoImport(admin, report)).toEqual({ removedCount: 0, keptCount: 1 });
});

test('an incident with a check-in stays', async () => {
  const { scenario, admin, manager, worker } = await startStandardScenario();
  const report = await importRows(manager, [ROW]);
  const [{ id }] = await listIncidents(manager);
  await manager.put(`/incidents/${id}/check-ins/${randomUUID()}`, { message: 'Safe?', userIds: [worker.id] });
  await scenario.expectAlerts([worker, 'request']);
  expect(await undoImport(admin, report)).toEqual({ removedCount: 0, keptCount: 1 });
});

test('whoever was alerted about a removed incident is told', async () => {
  const { scenario, admin, manager, worker } = await startStandardScenario();
  await worker.put('/me/location', { ...NAIROBI, accuracyM: 10 });
  const report = await importRows(manager, [{ ...ROW, date: '2030-03-04 07:00' }]);
  await scenario.expectAlerts([worker, 'nearby_incident'], [manager, 'nearby_incident']);
  await undoImport(admin, report);
  await scenario.expectAlerts([worker, 'incident_retracted'], [manager, 'incident_retracted']);
});

test('an incident that is imported again is no longer announced as withdrawn', async () => {
  const { scenario, admin, worker } = await startStandardScenario();
  await worker.put('/me/location', { ...NAIROBI, accuracyM: 10 });
  const rows = [{ ...ROW, date: '2030-03-04 07:00' }];
  await undoImport(admin, await importRows(admin, rows));
  await scenario.expectAlertCounts({ incident_retracted: 2 });
  await importRows(admin, rows);
  await scenario.expectAlertCounts({ nearby_incident: 2 });
  expect((await worker.sync()).list('alert')).toMatchObject([{ kind: 'nearby_incident' }]);
});

test('an edited place stays, and a removed one can be imported again', async () => {
  const { admin, manager } = await startStandardScenario();
  const report = await importFile(manager, 'places', SITES);
  const [poi] = (await manager.sync()).list('poi');
  await manager.put(`/pois/${poi.id}`, { ...poi, note: 'Gate B' });
  expect(await undoImport(admin, report)).toEqual({ removedCount: 1, keptCount: 1 });
  expect(await importFile(manager, 'places', SITES)).toMatchObject({ created: 1, unchanged: 1 });
});

test('undoing again leaves a later import of the same rows alone', async () => {
  const { admin } = await startImportScenario();
  const report = await importRows(admin, [ROW]);
  await undoImport(admin, report);
  await importRows(admin, [ROW]);
  expect(await undoImport(admin, report)).toEqual({ removedCount: 1, keptCount: 0 });
  expect(await listIncidents(admin)).toHaveLength(1);
});

test('an import of people cannot be undone', async () => {
  const { admin } = await startImportScenario();
  const report = await importFile(admin, 'people', 'Email\nzoe@example.org');
  await expect(undoImport(admin, report)).rejects.toThrow('Remove them on the People page');
});

import { getDefaultCategoryId } from '@safety/server/incidents/categories';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { createCsv, importFile, listIncidents, listNoteTexts, startImportScenario } from './support';

const NAIROBI = { lat: -1.2864, lng: 36.8172 };
const ROW = { id: '1', date: '2025-03-25', title: 'Phone stolen', ...NAIROBI };

const importRows = (actor, rows, options = undefined) =>
  importFile(actor, 'incidents', createCsv(rows), options);

test('a row becomes a verified incident with its country and its source', async () => {
  const { admin, org } = await startImportScenario();
  await importRows(admin, [{ ...ROW, type: 'Carjacking', severity: 'High', parties: 'Police; bandits' }], {
    fileName: 'Kenya log.csv',
  });
  expect(await listIncidents(admin)).toMatchObject([
    {
      status: 'verified',
      title: 'Phone stolen',
      categoryId: getDefaultCategoryId(org.id, 'crime'),
      severity: 4,
      parties: ['security_forces', 'criminal_group'],
      countryCode: 'KE',
      locality: { town: 'Nairobi' },
      source: { name: 'Kenya log', externalId: '1' },
    },
  ]);
});

test('a missing title, category and severity get stated defaults', async () => {
  const { admin, org } = await startImportScenario();
  const report = await importRows(admin, [{ date: ROW.date, ...NAIROBI }]);
  expect(await listIncidents(admin)).toMatchObject([
    { title: 'Incident', categoryId: getDefaultCategoryId(org.id, 'other'), severity: 3 },
  ]);
  expect(listNoteTexts(report)).toEqual([
    expect.stringContaining('A missing title'),
    'A missing category becomes "Other".',
    'A missing severity becomes 3.',
  ]);
});

test('an overlong title is kept whole in the notes', async () => {
  const { admin } = await startImportScenario();
  const title = `${'Long '.repeat(40)}end`;
  await importRows(admin, [{ ...ROW, title, notes: 'More.' }]);
  const [incident] = await listIncidents(admin);
  expect(incident.title).toHaveLength(120);
  expect(incident.notes).toBe(`${title}\n\nMore.`);
});

test('importing several chunks again changes nothing', async () => {
  const { admin } = await startImportScenario();
  const rows = range(600).map((id) => ({ ...ROW, id }));
  expect(await importRows(admin, rows)).toMatchObject({ created: 600 });
  expect(await importRows(admin, rows)).toMatchObject({ created: 0, updated: 0, unchanged: 600 });
});

test('a dry run counts, and saves nothing', async () => {
  const { admin } = await startImportScenario();
  expect(await importRows(admin, [ROW], { dryRun: true })).toMatchObject({ created: 1 });
  expect(await listIncidents(admin)).toEqual([]);
});

test('a repeated id is a duplicate only if every cell is equal', async () => {
  const { admin } = await startImportScenario();
  const rows = [ROW, ROW, { ...ROW, title: 'Another' }];
  expect(await importRows(admin, rows)).toMatchObject({ created: 2, rejected: [{ row: 3 }] });
  expect(await importRows(admin, rows)).toMatchObject({ created: 0, unchanged: 2 });
});

test('a row goes to review unless each of its status columns affirms it', async () => {
  const { manager } = await startStandardScenario();
  const statuses = [
    ['YES', 'Verified'],
    ['NO', 'Verified'],
    ['YES', 'Hearsay'],
    ['', 'Verified'],
  ];
  await importRows(
    manager,
    statuses.map(([approved, status], id) => ({ ...ROW, id, date: `2025-03-1${id}`, approved, status })),
  );
  const incidents = await listIncidents(manager);
  expect(incidents.map(({ status }) => status)).toEqual(['verified', 'submitted', 'submitted', 'submitted']);
});

test('a renamed file updates the incidents that it created', async () => {
  const { admin } = await startImportScenario();
  await importRows(admin, [ROW]);
  expect(
    await importRows(admin, [{ ...ROW, title: 'Laptop stolen' }], { fileName: 'log v2.csv' }),
  ).toMatchObject({ created: 0, updated: 1 });
  expect(await listIncidents(admin)).toMatchObject([{ title: 'Laptop stolen' }]);
});

test('two logs that both start at id 1 do not overwrite each other', async () => {
  const { admin } = await startImportScenario();
  await importRows(admin, [ROW], { fileName: '2025.csv' });
  await importRows(admin, [{ ...ROW, date: '2026-01-02' }], { fileName: '2026.csv' });
  expect(await listIncidents(admin)).toHaveLength(2);
});

test("importing again keeps a manager's retraction", async () => {
  const { manager } = await startStandardScenario();
  await importRows(manager, [ROW]);
  const [{ id }] = await listIncidents(manager);
  await manager.patch(`/incidents/${id}`, { status: 'retracted', reason: 'A rumour' });
  await importRows(manager, [ROW]);
  expect(await manager.get(`/incidents/${id}`)).toMatchObject({ status: 'retracted', reason: 'A rumour' });
});

test('an update keeps the fields that a manager corrected', async () => {
  const { manager } = await startStandardScenario();
  await importRows(manager, [ROW]);
  const [{ id }] = await listIncidents(manager);
  await manager.patch(`/incidents/${id}/details`, { severity: 5 });
  await importRows(manager, [{ ...ROW, title: 'Laptop stolen' }]);
  expect(await manager.get(`/incidents/${id}`)).toMatchObject({ severity: 5, title: 'Laptop stolen' });
});

test('only an incident of the last 24 hours alerts the people nearby', async () => {
  const { scenario, worker, manager } = await startStandardScenario();
  await worker.put('/me/location', { ...NAIROBI, accuracyM: 10 });
  await importRows(manager, [
    { ...ROW, date: '2030-03-03 07:00' },
    { ...ROW, id: '2', date: '2030-03-04 07:00' },
  ]);
  await scenario.expectAlerts([worker, 'nearby_incident'], [manager, 'nearby_incident']);
});

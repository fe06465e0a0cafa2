import { expect, test } from 'vitest';
import { importFile } from '../imports/support';
import { startStandardScenario } from '../support/scenario';
import { readCsvExport } from './read-export';

test('the export lists everyone who has not been removed, in name order', async () => {
  const { admin, manager, responder } = await startStandardScenario();
  await admin.patch(`/users/${manager.id}`, { active: false });
  await admin.delete(`/users/${responder.id}`);
  expect(await readCsvExport(admin, 'people')).toMatchObject([
    { Name: 'Ada Admin', Role: 'admin' },
    { Name: 'Mia Manager', Active: 'No' },
    { Name: 'Wes Worker', Teams: 'Field team', Active: 'Yes' },
  ]);
});

test('importing the export changes nobody', async () => {
  const { admin } = await startStandardScenario();
  const report = await importFile(admin, 'people', await admin.get('/exports/people.csv'));
  expect(report).toMatchObject({ created: 0, updated: 0, unchanged: 4, rejected: [] });
});

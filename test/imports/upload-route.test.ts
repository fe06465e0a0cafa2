import { IMPORT_EVENTS_TYPE } from '@safety/core/imports/upload';
import { expect, test } from 'vitest';
import { holdOrgLock } from '../support/database';
import { startStandardScenario } from '../support/scenario';
import { formatImportPath, importFile, listIncidents, startImportScenario } from './support';

const CSV = 'Date,Lat,Lon\n2025-03-25,1.5,30';

function requestEvents(scenario, actor, content, signal = undefined) {
  const headers = { authorization: `Bearer ${actor.token}`, accept: IMPORT_EVENTS_TYPE };
  return fetch(scenario.url + formatImportPath('incidents'), {
    method: 'POST',
    headers,
    body: content,
    signal,
  });
}

test('workers and responders import nothing, and managers neither people nor hazards', async () => {
  const { worker, responder, manager } = await startStandardScenario();
  const attempts = [
    [worker, 'incidents'],
    [responder, 'places'],
    [manager, 'people'],
    [manager, 'hazards'],
  ];
  for (const [actor, kind] of attempts) await expect(importFile(actor, kind, CSV)).rejects.toThrow('403');
});

test('an import is audited, and a preview is not', async () => {
  const { scenario, admin } = await startImportScenario();
  await importFile(admin, 'incidents', CSV, { dryRun: true });
  await importFile(admin, 'incidents', CSV);
  expect(
    await scenario.querySql(`SELECT user_id, command FROM receipts WHERE command LIKE 'imports.%'`),
  ).toEqual([{ user_id: admin.id, command: 'imports.incidents' }]);
});

test('the event stream gives progress, then the report', async () => {
  const { scenario, admin } = await startImportScenario();
  const text = await (await requestEvents(scenario, admin, CSV)).text();
  expect(
    text
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { rowCount: 0, fraction: 0 },
    { report: { created: 1 }, refusal: null },
  ]);
});

test('a log that is imported twice at once, under two names, is stored once', async () => {
  const { admin } = await startImportScenario();
  const content = 'ID,Date,Lat,Lon\n1,2025-03-25,1.5,30';
  await Promise.all(
    ['log.csv', 'log (1).csv'].map((fileName) => importFile(admin, 'incidents', content, { fileName })),
  );
  expect(await listIncidents(admin)).toHaveLength(1);
});

test('an import finishes after its client has disconnected', async () => {
  const { scenario, admin } = await startImportScenario();
  const releaseLock = await holdOrgLock(scenario.databaseUrl, admin.orgId);
  const controller = new AbortController();
  await requestEvents(scenario, admin, CSV, controller.signal);
  controller.abort();
  await releaseLock();
  await expect.poll(() => listIncidents(admin)).toHaveLength(1);
});

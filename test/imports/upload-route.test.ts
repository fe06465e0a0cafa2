import { IMPORT_EVENTS_TYPE } from '@safety/core/imports/upload';
import { expect, onTestFinished, test } from 'vitest';
import { holdLock, holdOrgLock, listLockWaiters } from '../support/database';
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

test('a log that is imported through two servers at once, under two names, is stored once', async () => {
  const { scenario, admin } = await startImportScenario();
  const remoteAdmin = admin.withServer(await scenario.startServer());
  const content = 'ID,Date,Lat,Lon\n1,2025-03-25,1.5,30';
  await Promise.all([
    importFile(admin, 'incidents', content, { fileName: 'log.csv' }),
    importFile(remoteAdmin, 'incidents', content, { fileName: 'log (1).csv' }),
  ]);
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

test("stopping a server ends an abandoned import that waits for another process's", async () => {
  const { scenario, admin } = await startImportScenario();
  const lockSql = 'SELECT pg_advisory_lock(hashtextextended($1, 0))';
  onTestFinished(await holdLock(scenario.databaseUrl, lockSql, [`import:${admin.orgId}`]));
  const controller = new AbortController();
  await requestEvents(scenario, admin, CSV, controller.signal);
  await expect.poll(() => listLockWaiters(scenario.databaseUrl)).toHaveLength(1);
  controller.abort();

  await scenario.stopServers();

  expect(await scenario.querySql('SELECT FROM incidents')).toEqual([]);
});

import { incidentSchema } from '@safety/core/incidents/records';
import { DAY_MS, toTimestamp } from '@safety/core/time';
import { readMigrationScripts } from '@safety/server/database/migrations';
import { openDatabase } from '@safety/server/database/open-database';
import { createLogger } from '@safety/server/log';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { querySql } from '../support/database';
import { START_TIME, startStandardScenario } from '../support/scenario';
import { createRelease1Database, manifest, startUpgradedScenario } from '../upgrades/release-1';
import { addVerifiedIncident, GOMA, submitReport } from './fixtures';

async function startWithCorrection(fields = {}) {
  const context = await startStandardScenario();
  const { id } = await addVerifiedIncident(context, { notes: 'Jane was robbed', ...fields });
  const path = `/incidents/${id}`;
  await context.manager.patch(`${path}/details`, { notes: 'A colleague was robbed' });
  return { ...context, id, path };
}

test('a correction changes only the given fields', async () => {
  const context = await startStandardScenario();
  const report = await submitReport(context, { notes: 'Two vehicles', parties: ['armed_group'] });
  const correction = { severity: 5, countryCode: 'UG' };
  expect(await context.manager.patch(`/incidents/${report.id}/details`, correction)).toEqual({
    ...report,
    ...correction,
    versions: expect.any(Array),
  });
});

test('a corrected position gets its own country and town', async () => {
  const context = await startStandardScenario();
  const { id } = await submitReport(context);
  expect(await context.manager.patch(`/incidents/${id}/details`, GOMA)).toMatchObject({
    countryCode: 'CD',
    locality: { town: 'Goma' },
  });
});

test('a correction to a future time is refused', async () => {
  const { manager, path } = await startWithCorrection();
  const correction = { occurredAt: toTimestamp(START_TIME + DAY_MS) };
  expect(await manager.request('PATCH', `${path}/details`, correction)).toMatchObject({
    status: 400,
    body: { errors: [{ path: 'occurredAt' }] },
  });
});

test('the reporter and managers see the original and who changed what, and nobody else does', async () => {
  const { worker, manager, responder, path } = await startWithCorrection();
  for (const actor of [worker, manager]) {
    const [original, correction] = (await actor.get(path)).versions;
    expect(original.fields).toMatchObject({ notes: 'Jane was robbed', severity: 2 });
    expect([correction.author.name, correction.fields]).toEqual([
      'Mia Manager',
      { notes: 'A colleague was robbed' },
    ]);
  }
  const received = [
    await responder.get(path),
    await responder.get('/incidents'),
    (await responder.sync()).pages,
  ];
  expect(JSON.stringify(received)).not.toContain('Jane');
});

test("a manager cannot redact the reporter's original", async () => {
  const { manager, path } = await startWithCorrection();
  expect((await manager.request('DELETE', `${path}/versions/0`)).status).toBe(403);
});

test('a hidden reporter redacts the original without being named', async () => {
  const { worker, manager, admin, id, path } = await startWithCorrection({ hideReporter: true });
  await worker.delete(`${path}/versions/0`);
  const incident = await manager.get(path);
  expect(incident.versions[0].redaction).toEqual({ at: toTimestamp(START_TIME), author: null });
  const received = [incident, await admin.get(`/history/audit-log?recordId=${id}`)];
  expect(JSON.stringify(received)).not.toMatch(new RegExp(`Jane|${worker.name}|${worker.id}`));
});

test("an admin's redaction names them on the version and in the audit log", async () => {
  const { org, admin, worker, id, path } = await startWithCorrection();
  const teamAdmin = await org.addUser('Tam Admin', 'admin');
  await org.addTeam('Drivers', { managers: [teamAdmin] });
  await teamAdmin.delete(`${path}/versions/0`);
  expect((await worker.get(path)).versions[0].redaction.author.name).toBe('Tam Admin');
  expect((await admin.get(`/history/audit-log?recordId=${id}`)).items[0].userName).toBe('Tam Admin');
});

test("erasing a manager removes their name from an incident's versions, updates and decisions", async () => {
  const { admin, manager, worker, path } = await startWithCorrection();
  await manager.put(`${path}/updates/${randomUUID()}`, { text: 'Road open' });
  await manager.patch(path, { status: 'retracted' });
  await admin.delete(`/users/${manager.id}/personal-data`);
  expect(JSON.stringify(await worker.get(path))).not.toContain(manager.name);
});

test('an update from release 1 gets its author from the audit log', async () => {
  const { worker, manager } = await startUpgradedScenario();
  const { updates } = await worker.get(`/incidents/${manifest.incidentId}`);
  expect(updates).toMatchObject([{ author: { userId: manager.id } }]);
});

test('the text of an incident that release 1 corrected does not pass for the original', async () => {
  const databaseUrl = await createRelease1Database();
  await querySql(
    databaseUrl,
    `INSERT INTO receipts
     SELECT org_id, user_id, gen_random_uuid(), record_id, seq, issued_at, received_at, 'incidents.correct', action, record_type, outcome
     FROM receipts WHERE command = 'incidents.addUpdate'`,
  );

  await (await openDatabase(databaseUrl, createLogger('silent'), await readMigrationScripts())).close();

  const [{ versions }] = await querySql(databaseUrl, 'SELECT versions FROM incidents WHERE id = $1', [
    manifest.incidentId,
  ]);
  const [original, correction] = incidentSchema.shape.versions.parse(versions);
  expect(original.fields).toEqual({});
  expect(correction).toMatchObject({
    author: { name: 'Mia Manager' },
    fields: { notes: 'Three vehicles waiting' },
  });
});

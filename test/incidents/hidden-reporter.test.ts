import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { registerPushToken } from '../emergencies/support';
import { ALLOW_LOOPBACK, startHttpReceiver } from '../support/http-receiver';
import { startStandardScenario } from '../support/scenario';
import { launchUpgradedPhone, manifest, startUpgradedScenario } from '../upgrades/release-1';
import { createJpeg, submitReport, uploadPhoto } from './fixtures';

const HIDDEN = { hideReporter: true };
const NO_REPORTER = { reporterId: null, reporterName: null };

async function listAuditedCommands({ admin, worker }) {
  const { items } = await admin.get(`/history/audit-log?userId=${worker.id}`);
  return items.map(({ command }) => command);
}

test('nothing that a manager, a responder, an admin or a webhook gets about the report names its reporter', async () => {
  const context = await startStandardScenario({ environment: ALLOW_LOOPBACK });
  const { scenario, org, manager, responder, admin } = context;
  // In no team, so that the manager has no other record with this name.
  const reporter = await org.addUser('Hana Hidden', 'worker');
  const receiver = await startHttpReceiver();
  const webhook = { name: 'Desk', url: receiver.url, events: ['incident.verified'] };
  await admin.put(`/channels/webhooks/${randomUUID()}`, webhook);
  const live = await manager.openLive();

  const { id } = await submitReport(context, { ...HIDDEN, severity: 4 }, reporter);
  const path = `/incidents/${id}`;
  await uploadPhoto(reporter, id, await createJpeg());
  const received = [
    await manager.patch(`${path}/details`, { title: 'Checkpoint' }),
    await manager.patch(path, { status: 'verified' }),
    await admin.get(`/history/audit-log?recordId=${id}`),
    (await manager.sync()).pages,
    (await responder.sync()).pages,
  ];
  for (const actor of [manager, responder, admin]) {
    for (const route of [path, '/incidents', '/incidents?text=checkpoint'])
      received.push(await actor.get(route));
    received.push(String(await actor.get('/exports/incidents.csv')));
    received.push(await actor.get('/exports/incidents.geojson'));
  }
  await scenario.settle();
  await expect.poll(() => live.get('incident', id)?.status).toBe('verified');
  const alerts = await scenario.expectAlerts([manager, 'report_review']);

  for (const item of [...received, live.pages, alerts, receiver.requests.map(({ body }) => body)]) {
    expect(JSON.stringify(item)).toContain(id);
    expect(JSON.stringify(item)).not.toMatch(new RegExp(`${reporter.id}|${reporter.name}`));
  }
});

test('the reporter still sees their own name', async () => {
  const context = await startStandardScenario();
  expect(await submitReport(context, HIDDEN)).toMatchObject({
    reporterId: context.worker.id,
    reporterName: 'Wes Worker',
  });
});

test('renaming the reporter does not send the report to managers again', async () => {
  const context = await startStandardScenario();
  await submitReport(context, HIDDEN);
  const replica = await context.manager.sync();

  await context.admin.patch(`/users/${context.worker.id}`, { displayName: 'Wes Walker' });

  await context.manager.sync(replica);
  expect(replica.pages.at(-1).changes.map(({ type }) => type)).toEqual(['user']);
});

test('the push about a rejection leaves no delivery result for an admin to see', async () => {
  const context = await startStandardScenario();
  const { scenario, worker, manager, admin } = context;
  await registerPushToken(worker);

  await manager.patch(`/incidents/${(await submitReport(context, HIDDEN)).id}`, { status: 'rejected' });
  await scenario.settle();

  expect(scenario.pushes).toMatchObject([{ kind: 'report_rejected' }]);
  expect((await admin.get('/channels')).push).toEqual({ isConfigured: true, lastAttempt: null });
  await scenario.expectAlerts([worker, 'report_rejected']);
});

describe('the audit log', () => {
  test('does not name the reporter after the report is deleted and its id is reused', async () => {
    const context = await startStandardScenario();
    const path = `/incidents/${(await submitReport(context, HIDDEN)).id}`;
    await context.worker.delete(path);
    expect(await listAuditedCommands(context)).toEqual([]);

    await context.admin.put(path, context.org.buildReport());
    expect(await listAuditedCommands(context)).toEqual([]);
  });

  test('does not show who read of a rejection and then deleted the report', async () => {
    const context = await startStandardScenario();
    const path = `/incidents/${(await submitReport(context, HIDDEN)).id}`;
    await context.manager.patch(path, { status: 'rejected' });
    const [alert] = await context.scenario.expectAlerts([context.worker, 'report_rejected']);
    await context.worker.patch(`/alerts/${alert.id}`, { action: 'acknowledge' });
    await context.worker.delete(path);
    expect(await listAuditedCommands(context)).toEqual([]);
  });

  test('does not name the reporter of a refused report', async () => {
    const context = await startStandardScenario();
    await expect(submitReport(context, { ...HIDDEN, categoryId: randomUUID() })).rejects.toThrow('400');
    expect(await listAuditedCommands(context)).toEqual([]);
  });

  test('still names the reporter of a deleted report that was not hidden', async () => {
    const context = await startStandardScenario();
    await context.worker.delete(`/incidents/${(await submitReport(context)).id}`);
    expect(await listAuditedCommands(context)).toEqual(['incidents.delete', 'incidents.report']);
  });
});

describe('a hidden report from release 1', () => {
  test("loses its reporter on the manager's updated phone, even offline", async () => {
    const { scenario } = await startUpgradedScenario();
    const phone = await launchUpgradedPhone(scenario);
    await expect.poll(() => phone.view.get('incident', manifest.hiddenReportId)).toMatchObject(NO_REPORTER);
  });

  test('is sent again, without its reporter, to a phone that continues from its old cursor', async () => {
    const { scenario, manager } = await startUpgradedScenario();
    const phone = await launchUpgradedPhone(scenario);
    const [{ cursor }] = await phone.store.readCollection(`${manager.orgId}.${manager.id}.sync`);

    const { changes } = await manager.get(`/sync?limit=1000&cursor=${cursor}`);

    expect(changes.find(({ id }) => id === manifest.hiddenReportId)?.record).toMatchObject(NO_REPORTER);
  });
});

import { MINUTE_MS } from '@safety/core/time';
import { VERBATIM_KIND } from '@safety/server/channels/message-composer';
import { SEND_SLOTS_PER_URGENCY, SEND_TIMEOUT_MS } from '@safety/server/engine/deliveries/channel-worker';
import { PROBE_INTERVAL_MS } from '@safety/server/engine/write-monitor';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { holdOrgLock } from '../support/database';
import { ALLOW_LOOPBACK, startHttpReceiver } from '../support/http-receiver';
import { startStandardScenario } from '../support/scenario';

test('/health fails while HTTP answers but deadlines are stalled', async () => {
  const { scenario, org, worker, manager } = await startStandardScenario();
  const readStatus = async () => (await scenario.request('GET', '/health')).status;
  await worker.put(`/timers/${randomUUID()}`, { task: 'Survey', minutes: 5 });
  expect(await readStatus()).toBe(200);

  const releaseLock = await holdOrgLock(scenario.databaseUrl, org.id);
  scenario.clock.advance(8 * MINUTE_MS);
  await scenario.engine.deadlines.loop.runNow();
  const stalledStatus = await readStatus();
  await releaseLock();
  await scenario.settle();

  expect([stalledStatus, await readStatus()]).toEqual([503, 200]);
  await scenario.expectAlerts([manager, 'timer_missed']);
});

test("one organization's stalled deadlines do not delay another's", async () => {
  const { scenario, org, worker, manager } = await startStandardScenario();
  const other = await scenario.createStandardOrg('Other');
  for (const actor of [worker, other.worker])
    await actor.put(`/timers/${randomUUID()}`, { task: 'Survey', minutes: 5 });
  const live = await other.manager.openLive();

  const releaseLock = await holdOrgLock(scenario.databaseUrl, org.id);
  scenario.clock.advance(7 * MINUTE_MS);
  await expect.poll(() => live.list('alert')).toHaveLength(1);
  await releaseLock();

  await scenario.settle();
  await scenario.expectAlerts([manager, 'timer_missed'], [other.manager, 'timer_missed']);
});

test('the outside heartbeat stops while deadlines are stalled', async () => {
  const monitor = await startHttpReceiver();
  const { scenario, org, worker, manager } = await startStandardScenario({
    environment: { HEARTBEAT_URL: monitor.url },
  });
  await worker.put(`/timers/${randomUUID()}`, { task: 'Survey', minutes: 5 });
  expect(monitor.requests).toHaveLength(1);

  const releaseLock = await holdOrgLock(scenario.databaseUrl, org.id);
  scenario.clock.advance(8 * MINUTE_MS);
  await expect.poll(() => scenario.logEntries.map(({ msg }) => msg)).toContain('Heartbeat withheld');
  await releaseLock();
  expect(monitor.requests).toHaveLength(1);

  await scenario.advance(MINUTE_MS);
  expect(monitor.requests).toHaveLength(2);
  await scenario.expectAlerts([manager, 'timer_missed']);
});

const readChecks = async (scenario) => (await scenario.request('GET', '/health')).body.checks;

/** Makes every write to `table` fail as on a full disk, until the test ends. */
async function fillDisk(scenario, table) {
  await scenario.querySql(`
    CREATE FUNCTION report_full_disk() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE disk_full; END $$;
    CREATE TRIGGER full_disk BEFORE INSERT ON ${table} EXECUTE FUNCTION report_full_disk()`);
  onTestFinished(async () => {
    await scenario.stopServers();
    await scenario.querySql('DROP FUNCTION report_full_disk CASCADE');
    expect(scenario.takeLoggedErrors().map(({ err }) => err.code)).toContain('53100');
  });
}

test('/health fails on a full disk before anyone has tried to write', async () => {
  const { scenario } = await startStandardScenario();
  await fillDisk(scenario, 'write_availability');
  await scenario.advance(PROBE_INTERVAL_MS);
  expect(await readChecks(scenario)).toMatchObject({ database: true, writes: false });
});

test('/health fails once an SOS has met a full disk, even if the probe still finds room', async () => {
  const { scenario, worker } = await startStandardScenario();
  await fillDisk(scenario, 'sos');
  expect((await worker.request('PUT', `/sos/${randomUUID()}`, {})).status).toBe(500);
  await scenario.advance(PROBE_INTERVAL_MS);
  expect(await readChecks(scenario)).toMatchObject({ writes: false });
});

test('the outside heartbeat stops on a full disk', async () => {
  const monitor = await startHttpReceiver();
  const { scenario } = await startStandardScenario({ environment: { HEARTBEAT_URL: monitor.url } });
  await fillDisk(scenario, 'write_availability');
  await scenario.advance(MINUTE_MS);
  expect(monitor.requests).toHaveLength(1);
});

/** Queues more emergency messages than have slots, and moves the clock until those that wait are late. */
async function startLateBacklog(scenario, orgId, delivery, countAttempts) {
  await scenario.engine.writer.runTask(orgId, 'routine', {
    run(tx) {
      for (let count = 0; count < 4 * SEND_SLOTS_PER_URGENCY; count += 1)
        tx.enqueueDelivery({ kind: VERBATIM_KIND, urgency: 'emergency', ...delivery });
    },
  });
  await expect.poll(countAttempts).toBe(SEND_SLOTS_PER_URGENCY);
  scenario.clock.advance(MINUTE_MS);
  await expect.poll(countAttempts).toBe(2 * SEND_SLOTS_PER_URGENCY);
  await scenario.engine.probeAlarmLoops();
  onTestFinished(async () => {
    await scenario.querySql('DELETE FROM deliveries');
    scenario.clock.advance(SEND_TIMEOUT_MS);
  });
}

test('/health fails while emergency pushes are late', async () => {
  const send = vi.fn(() => new Promise(() => undefined));
  const { scenario, org, responder } = await startStandardScenario({ pushSender: { send } });
  const delivery = {
    channel: 'push',
    targetId: responder.id,
    payload: { pushId: 'token', payload: {}, hints: {} },
  };
  await startLateBacklog(scenario, org.id, delivery, () => send.mock.calls.length);
  expect(await readChecks(scenario)).toMatchObject({ deliveries: false });
});

test("one organization's hanging webhook does not fail /health", async () => {
  const { scenario, org, admin } = await startStandardScenario({ environment: ALLOW_LOOPBACK });
  const receiver = Object.assign(await startHttpReceiver(), { respond: () => undefined });
  const targetId = randomUUID();
  await admin.put(`/channels/webhooks/${targetId}`, {
    name: 'Chat',
    url: receiver.url,
    events: ['emergency.opened'],
  });
  await startLateBacklog(
    scenario,
    org.id,
    { channel: 'webhook', targetId, payload: {} },
    () => receiver.requests.length,
  );
  expect(await readChecks(scenario)).toMatchObject({ deliveries: true });
});

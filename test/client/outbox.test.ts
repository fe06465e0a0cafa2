import { incidentCommands } from '@safety/core/incidents/commands';
import { sosCommands } from '@safety/core/sos/commands';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { timerCommands } from '@safety/core/timers/commands';
import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { startHeadlessPhone } from '../support/headless-phone';
import { startStandardScenario } from '../support/scenario';

const TIMER = { task: 'Inspect the pump', minutes: 30 };

async function startWorkerPhone() {
  const context = await startStandardScenario();
  return { ...context, phone: await startHeadlessPhone(context.scenario, context.worker), id: randomUUID() };
}

function loseNextWriteReply(phone) {
  let isLost = false;
  phone.interceptRequest = async (request, forward) => {
    const response = await forward(request);
    if (isLost || request.method === 'GET') return response;
    isLost = true;
    throw new Error('Reply lost');
  };
}

/** The times, in seconds from now, at which the phone attempts a PUT during `durationMs`. */
async function listAttemptSeconds({ scenario, phone }, durationMs) {
  const attemptSeconds = [];
  for (let second = 0; second * SECOND_MS <= durationMs; second += 5) {
    await yieldToEventLoop();
    if (phone.requests.splice(0).some(({ method }) => method === 'PUT')) attemptSeconds.push(second);
    scenario.clock.advance(5 * SECOND_MS);
  }
  return attemptSeconds;
}

test('a report queued offline is pending_upload, then submitted once online', async () => {
  const { org, phone, id } = await startWorkerPhone();
  phone.cutNetwork();
  await phone.enqueue(incidentCommands.reportIncident, { id }, org.buildReport());
  expect(phone.view.get('incident', id).status).toBe('pending_upload');
  await phone.goOnline();
  expect(phone.view.get('incident', id).status).toBe('submitted');
});

test('routine writes back off 5 s, 30 s, 2 min, then every 10 min', async () => {
  const context = await startWorkerPhone();
  context.phone.cutNetwork();
  await context.phone.enqueue(incidentCommands.reportIncident, { id: context.id }, context.org.buildReport());
  expect(await listAttemptSeconds(context, 25 * MINUTE_MS)).toEqual([0, 5, 35, 155, 755, 1355]);
});

test('an SOS is retried every 5 s', async () => {
  const context = await startWorkerPhone();
  context.phone.cutNetwork();
  await context.phone.enqueue(sosCommands.raiseSos, { id: context.id }, {});
  expect(await listAttemptSeconds(context, 30 * SECOND_MS)).toEqual([0, 5, 10, 15, 20, 25, 30]);
});

test('when the signal returns early in a 10-minute backoff, the queue goes at once', async () => {
  const context = await startWorkerPhone();
  const { org, phone, id } = context;
  phone.cutNetwork();
  await phone.enqueue(incidentCommands.reportIncident, { id }, org.buildReport());
  await listAttemptSeconds(context, 3 * MINUTE_MS);
  await phone.goOnline();
  expect(phone.listEntries('pending')).toEqual([]);
});

test.each([
  [
    400,
    ({ org }) => [
      incidentCommands.reportIncident,
      { id: randomUUID() },
      org.buildReport({ categoryId: randomUUID() }),
    ],
  ],
  [403, () => [incidentCommands.reviewIncident, { id: randomUUID() }, { status: 'verified' }]],
  [404, () => [incidentCommands.deleteIncident, { id: randomUUID() }, undefined]],
])('a first write refused with %i is set aside, and the rest arrive', async (status, buildRefusedWrite) => {
  const context = await startWorkerPhone();
  const { org, phone, worker, id } = context;
  phone.cutNetwork();
  await phone.enqueue(...buildRefusedWrite(context));
  await phone.enqueue(incidentCommands.reportIncident, { id }, org.buildReport());
  await phone.goOnline();
  expect(phone.listEntries('refused')).toMatchObject([{ problem: { status } }]);
  expect((await worker.sync()).list('incident')).toMatchObject([{ id }]);
});

test('a first write refused with 409 is set aside, and the rest arrive', async () => {
  const { phone, worker, id } = await startWorkerPhone();
  const endedTimer = await worker.put(`/timers/${randomUUID()}`, TIMER);
  await worker.patch(`/timers/${endedTimer.id}`, { action: 'cancel' });
  phone.cutNetwork();
  await phone.enqueue(timerCommands.updateTimer, { id: endedTimer.id }, { action: 'extend' });
  await phone.enqueue(timerCommands.startTimer, { id }, TIMER);
  await phone.goOnline();
  expect(phone.listEntries('refused')).toMatchObject([{ problem: { status: 409 } }]);
  expect((await worker.sync()).get('safetyTimer', id).state).toBe('running');
});

test('an SOS whose reply is lost yields one record and one alert', async () => {
  const { scenario, phone, worker, responder, id } = await startWorkerPhone();
  loseNextWriteReply(phone);
  await phone.enqueue(sosCommands.raiseSos, { id }, {});
  await phone.waitUntilSynced();
  expect((await worker.sync()).list('sos')).toHaveLength(1);
  await scenario.expectAlerts([responder, 'sos']);
});

test('an Extend whose reply is lost adds 15 minutes once', async () => {
  const { phone, id } = await startWorkerPhone();
  await phone.enqueue(timerCommands.startTimer, { id }, TIMER);
  await phone.waitUntilSynced();
  loseNextWriteReply(phone);
  await phone.enqueue(timerCommands.updateTimer, { id }, { action: 'extend' });
  await phone.waitUntilSynced();
  expect(phone.view.get('safetyTimer', id)).toMatchObject({
    extensions: 1,
    dueAt: '2030-03-04T08:45:00.000Z',
  });
});

test.each([200, 403])('a Wi-Fi login page that answers %i ends no write', async (status) => {
  const { phone, id } = await startWorkerPhone();
  phone.interceptRequest = async () => ({ status, getHeader: () => null, body: '{}' });
  await phone.enqueue(sosCommands.raiseSos, { id }, {});
  await phone.session.refresh();
  expect(phone.listEntries('pending')).toHaveLength(1);
  expect(phone.session.state.getState().connection).toBe('offline');
});

test('a timer started and checked in offline alarms nobody', async () => {
  const { scenario, phone, worker, id } = await startWorkerPhone();
  phone.cutNetwork();
  await phone.enqueue(timerCommands.startTimer, { id }, TIMER);
  await scenario.advance(20 * MINUTE_MS);
  await phone.enqueue(timerCommands.updateTimer, { id }, { action: 'check_in' });
  await scenario.advance(2 * HOUR_MS);
  await phone.goOnline();
  expect((await worker.sync()).get('safetyTimer', id)).toMatchObject({
    state: 'checked_in',
    endedAt: '2030-03-04T08:20:00.000Z',
  });
  await scenario.expectAlerts();
});

test('a timer queued over a relaunch keeps its length on a phone whose clock is 3 hours out', async () => {
  const { scenario, phone, worker, id } = await startWorkerPhone();
  phone.wallClockErrorMs = 3 * HOUR_MS;
  await phone.waitUntilSynced();
  phone.cutNetwork();
  await phone.enqueue(timerCommands.startTimer, { id }, TIMER);
  await scenario.advance(10 * MINUTE_MS);
  await phone.launch();
  expect(phone.view.get('safetyTimer', id).dueAt).toBe('2030-03-04T08:30:00.000Z');
  await phone.goOnline();
  expect((await worker.sync()).get('safetyTimer', id).dueAt).toBe('2030-03-04T08:30:00.000Z');
});

test('an SOS is sent even if the local database fails', async () => {
  const { scenario, phone, responder, id } = await startWorkerPhone();
  phone.isStoreBroken = true;
  await phone.enqueue(sosCommands.raiseSos, { id }, {});
  await phone.session.outbox.flush();
  await scenario.expectAlerts([responder, 'sos']);
});

test('a report that cannot be stored is rejected instead of shown as queued', async () => {
  const { org, phone, id } = await startWorkerPhone();
  phone.isStoreBroken = true;
  await expect(phone.enqueue(incidentCommands.reportIncident, { id }, org.buildReport())).rejects.toThrow(
    'Disk full',
  );
  expect(phone.view.list('incident')).toEqual([]);
});

import { startConfirmingArrivals } from '@safety/client/emergencies/confirm-arrivals';
import { expect, onTestFinished, test } from 'vitest';
import { raiseSos } from '../emergencies/support';
import { Replica } from '../support/actor';
import { startHeadlessPhone } from '../support/headless-phone';
import { startStandardScenario } from '../support/scenario';
import { missTimers } from './support';

const TIMER_COUNT = 100;

/** The team has no manager, so its timers alert the responder at once. */
async function startStorm(context) {
  const team = await context.org.addTeam('Drivers', { responders: [context.responder] });
  await missTimers({ ...context, team }, TIMER_COUNT);
  await context.scenario.expectAlertCounts({ escalation: TIMER_COUNT });
}

async function raiseExpectedSos({ scenario, worker, responder }) {
  await raiseSos(worker);
  await scenario.expectAlerts([responder, 'sos']);
}

/** The responder's socket reads nothing during a storm and the SOS that follows it, and then catches up. */
async function startSlowSocketScenario() {
  const context = await startStandardScenario();
  const live = await context.responder.openLive();
  live.socket.pause();
  await startStorm(context);
  await raiseExpectedSos(context);
  live.socket.resume();
  await expect.poll(() => live.list('emergency').length > TIMER_COUNT && !live.pages.at(-1).more).toBe(true);
  return { ...context, live };
}

const hasSos = ({ changes }) =>
  changes.some(({ type, record }) => type === 'emergency' && record.kind === 'sos');

test("an SOS overtakes the missed timers that wait for a responder's slow socket", async () => {
  const { live } = await startSlowSocketScenario();
  expect(live.list('emergency').findIndex(({ kind }) => kind === 'sos')).toBeLessThan(TIMER_COUNT);
});

test('a socket that breaks just after an SOS has overtaken its backlog loses nothing', async () => {
  const { live, responder } = await startSlowSocketScenario();
  const replica = new Replica();
  for (const page of live.pages.slice(0, live.pages.findIndex(hasSos) + 1)) replica.applyPage(page);
  expect((await responder.sync(replica)).records).toEqual((await responder.sync()).records);
});

test('an app that opens during a storm gets the SOS in its first page', async () => {
  const context = await startStandardScenario();
  const { cursor } = await context.responder.sync();
  await startStorm(context);
  await raiseExpectedSos(context);
  expect(await context.responder.get(`/sync?limit=20&cursor=${cursor}`)).toSatisfy(hasSos);
});

test('a phone follows a storm over its compressed socket alone', async () => {
  const context = await startStandardScenario();
  const phone = await startHeadlessPhone(context.scenario, context.responder);
  await expect.poll(() => context.scenario.engine.hub.socketCount).toBe(1);
  phone.requests = [];
  await startStorm(context);
  await expect.poll(() => phone.view.list('alert')).toHaveLength(TIMER_COUNT);
  expect([phone.requests, phone.reportedErrors]).toEqual([[], []]);
});

const listArrivalRequests = (phone) => phone.requests.filter(({ url }) => url.includes('/arrival'));

async function startConfirmedStormScenario() {
  const context = await startStandardScenario();
  await startStorm(context);
  const phone = await startHeadlessPhone(context.scenario, context.responder);
  const stopConfirming = startConfirmingArrivals(phone.session);
  await expect
    .poll(() => phone.session.localValues.get({ key: 'confirmedCauseIds', defaultValue: [] }))
    .toHaveLength(TIMER_COUNT);
  stopConfirming();
  return { ...context, phone };
}

test('a phone confirms 100 emergencies with 2 requests', async () => {
  const { phone, responder } = await startConfirmedStormScenario();
  const timers = (await responder.sync()).list('safetyTimer');
  expect(timers.filter(({ progress }) => progress.hasReachedDevice)).toHaveLength(TIMER_COUNT);
  expect(listArrivalRequests(phone)).toHaveLength(2);
});

test('a relaunched phone confirms nothing again', async () => {
  const { phone } = await startConfirmedStormScenario();
  await phone.launch();
  phone.requests = [];
  onTestFinished(startConfirmingArrivals(phone.session));
  await phone.waitUntilSynced();
  expect(listArrivalRequests(phone)).toEqual([]);
});

test('someone who was not alerted cannot confirm an arrival', async () => {
  const { scenario, worker, manager, responder } = await startStandardScenario();
  const { sos } = await raiseSos(worker);
  await manager.post('/me/arrivals', { emergencyIds: [sos.progress.emergencyId] });
  expect((await worker.sync()).get('sos', sos.id).progress.hasReachedDevice).toBe(false);
  await scenario.expectAlerts([responder, 'sos']);
});

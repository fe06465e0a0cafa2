import { getTimerStatus } from '@safety/client/timers/timer-status';
import { MINUTE_MS } from '@safety/core/time';
import { expect, test } from 'vitest';
import { WORKER_NUMBER } from '../channels/sms-scenario';
import { setPins, startTimer, WRONG_PIN } from '../emergencies/support';
import { DRIVER_NUMBER, listRecords, startTextedMuster, startTextsScenario } from './support';

const ALARM_STAYS_OPEN = 'Your alarm stays open until someone has confirmed that you are safe.';

test('someone with an open SOS is not told that a muster counts them as safe', async () => {
  const context = await startTextsScenario();
  const { scenario, responder, sendText } = context;
  const { code } = await startTextedMuster(context);
  await sendText(WORKER_NUMBER, 'SOS');
  expect(await sendText(WORKER_NUMBER, `OK ${code}`)).toBe(`Your answer is received. ${ALARM_STAYS_OPEN}`);
  await scenario.expectAlerts([responder, 'sos']);
});

test('END after an SOS is told that the alarm stays open', async () => {
  const { scenario, responder, sendText } = await startTextsScenario();
  await sendText(DRIVER_NUMBER, 'SOS');
  expect(await sendText(DRIVER_NUMBER, 'END')).toContain(ALARM_STAYS_OPEN);
  await scenario.expectAlerts([responder, 'sos']);
});

test('OK with other words is told that it did not count', async () => {
  const { scenario, responder, sendText } = await startTextsScenario();
  expect(await sendText(DRIVER_NUMBER, 'OK arrived')).toMatch(/^Not counted/);
  await scenario.expectAlerts([responder, 'text']);
});

test('a deactivated member is told that no timer started, and a person reads their text', async () => {
  const { scenario, admin, driver, responder, sendText } = await startTextsScenario();
  await admin.patch(`/users/${driver.id}`, { active: false });
  expect(await sendText(DRIVER_NUMBER, 'START 30')).toContain('Not done. Your account is deactivated.');
  await scenario.expectAlerts([responder, 'text']);
});

test('a reply that a gateway outage delayed states its age', async () => {
  const { scenario, gateway, sendText, listTextsTo } = await startTextsScenario();
  const { respond } = gateway;
  gateway.respond = (response) => response.writeHead(500).end();
  await sendText(DRIVER_NUMBER, 'START 30');
  await scenario.advance(9 * MINUTE_MS);
  gateway.respond = respond;
  await scenario.advance(3 * MINUTE_MS);
  expect((await listTextsTo(DRIVER_NUMBER)).at(-1)).toMatch(
    /^Delayed reply, written \d+ min ago: Your timer is running/,
  );
});

async function startScenarioWithMissedTimer() {
  const context = await startTextsScenario();
  await startTimer(context.worker);
  await context.scenario.advance(7 * MINUTE_MS);
  await context.scenario.expectAlerts([context.manager, 'timer_missed']);
  return context;
}

test('a late OK with a wrong PIN does not show as "says OK"', async () => {
  const { worker, manager, sendText } = await startScenarioWithMissedTimer();
  await setPins(worker);
  await sendText(WORKER_NUMBER, `OK ${WRONG_PIN}`);
  expect(await listRecords(manager, 'text')).toMatchObject([{ kind: 'pin_refused' }]);
});

test.each([
  ['OK', 'runningWithAlarm'],
  ['END', 'endedWithAlarm'],
])('after a late %s, the app shows the timer as %s', async (text, expectedStatus) => {
  const { scenario, worker, sendText } = await startScenarioWithMissedTimer();
  await sendText(WORKER_NUMBER, text);
  const [timer] = await listRecords(worker, 'safetyTimer');
  expect(getTimerStatus(timer, [], scenario.clock.getTime())).toBe(expectedStatus);
});

test('a held-up reply is dropped once a later command has outdated it', async () => {
  const { scenario, gateway, sendText, listTextsTo } = await startTextsScenario();
  const { respond } = gateway;
  gateway.respond = (response) => response.writeHead(503).end();
  await sendText(DRIVER_NUMBER, 'START 30');
  await scenario.advance(MINUTE_MS);
  await sendText(DRIVER_NUMBER, 'END');
  gateway.respond = respond;
  gateway.requests.length = 0;

  await scenario.advance(3 * MINUTE_MS);

  expect(await listTextsTo(DRIVER_NUMBER)).toEqual([expect.stringContaining('Your timer has ended')]);
});

test('a deactivated member is texted when their SOS is closed', async () => {
  const { scenario, admin, driver, responder, sendText, listTextsTo } = await startTextsScenario();
  await admin.patch(`/users/${driver.id}`, { active: false });
  await sendText(DRIVER_NUMBER, 'SOS');
  const [{ emergencyId }] = await scenario.expectAlerts([responder, 'sos']);

  await responder.patch(`/emergencies/${emergencyId}`, { action: 'close', outcome: 'assisted' });

  expect((await listTextsTo(DRIVER_NUMBER)).at(-1)).toContain(responder.name);
});

test('a deactivated member is texted when staff end their timer', async () => {
  const { scenario, admin, driver, manager, sendText, listTextsTo } = await startTextsScenario();
  await sendText(DRIVER_NUMBER, 'START 5');
  await admin.patch(`/users/${driver.id}`, { active: false });
  await scenario.advance(7 * MINUTE_MS);
  const [{ emergencyId }] = await scenario.expectAlerts([manager, 'timer_missed']);

  await manager.patch(`/emergencies/${emergencyId}`, {
    action: 'close',
    outcome: 'assisted',
    endsTimer: true,
  });

  expect((await listTextsTo(DRIVER_NUMBER)).at(-1)).toContain(manager.name);
  await scenario.expectAlerts([driver, 'timer_ended']);
});

test('the reply to START warns when nobody can be reached', async () => {
  const { admin, manager, responder, sendText } = await startTextsScenario();
  for (const { id } of [manager, responder]) await admin.patch(`/users/${id}`, { active: false });
  expect(await sendText(DRIVER_NUMBER, 'START 30')).toContain('Nobody can be reached right now');
});

import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@safety/core/time';
import { expect, test } from 'vitest';
import { WORKER_NUMBER } from '../channels/sms-scenario';
import { findOpenEmergency, raiseSos, startTimer } from '../emergencies/support';
import { DRIVER_NUMBER, findCode, listRecords, startTextedMuster, startTextsScenario } from './support';

test('a basic phone runs a timer from START to END, with its reminders by text', async () => {
  const { scenario, manager, sendText, listTextsTo } = await startTextsScenario();
  await sendText(DRIVER_NUMBER, 'START 30 Water run');
  await scenario.advance(25 * MINUTE_MS);
  await sendText(DRIVER_NUMBER, 'ok');
  await sendText(DRIVER_NUMBER, 'END');
  expect(await listTextsTo(DRIVER_NUMBER)).toEqual([
    'Your timer is running. Check in within 30 min. Text OK to check in, or END to finish.',
    'Your safety timer is due soon. Text OK to check in, or END to finish.',
    'Your timer is running. Check in within 30 min.',
    'Your timer has ended. Nobody is watching it now.',
  ]);
  expect(await listRecords(manager, 'safetyTimer')).toMatchObject([
    { task: 'Water run', state: 'checked_in' },
  ]);
});

async function startScenarioWithLateOk() {
  const context = await startTextsScenario();
  const { scenario, worker, manager, sendText } = context;
  const { path } = await startTimer(worker);
  await scenario.advance(7 * MINUTE_MS);
  const [{ emergencyId }] = await scenario.expectAlerts([manager, 'timer_missed']);
  await sendText(WORKER_NUMBER, 'OK');
  return { ...context, timerPath: path, emergencyId };
}

test('a late OK starts the next interval, and leaves the emergency open as unconfirmed', async () => {
  const { manager } = await startScenarioWithLateOk();
  const replica = await manager.sync();
  expect(replica.list('safetyTimer')).toMatchObject([{ state: 'running', intervalNumber: 2 }]);
  expect(replica.list('emergency')).toMatchObject([{ state: 'open' }]);
  expect(replica.list('text')).toMatchObject([{ kind: 'says_ok' }]);
});

test('a check-in from the app confirms a late OK', async () => {
  const { scenario, worker, manager, timerPath } = await startScenarioWithLateOk();
  await worker.patch(timerPath, { action: 'check_in' });
  await scenario.expectAlerts([manager, 'all_clear']);
});

test('whoever closes an unconfirmed alarm can still end its timer', async () => {
  const { scenario, worker, manager, emergencyId } = await startScenarioWithLateOk();
  await manager.patch(`/emergencies/${emergencyId}`, { action: 'close', outcome: 'safe', endsTimer: true });
  await scenario.expectAlerts([worker, 'timer_ended']);
});

test('a basic phone gets a check-in request at once, and answers with its code', async () => {
  const { scenario, team, manager, worker, driver, sendText, listTextsTo } = await startTextsScenario();
  await manager.put(`/requests/${randomUUID()}`, { teamId: team.id, kind: 'checkin', message: 'All well?' });
  const [requestText] = await listTextsTo(DRIVER_NUMBER);
  expect(await sendText(DRIVER_NUMBER, `Okay ${findCode('OK', requestText)}`)).toBe(
    'You are counted as safe.',
  );
  expect(await listRecords(manager, 'response')).toMatchObject([{ userId: driver.id, answer: 'ok' }]);
  await scenario.expectAlerts([worker, 'request'], [driver, 'request']);
});

test('an OK without its code is not counted, and the sender is told why', async () => {
  const context = await startTextsScenario();
  const { code } = await startTextedMuster(context);
  expect(await context.sendText(WORKER_NUMBER, 'OK')).toContain(`that needs its code. Reply OK ${code}`);
  expect(await listRecords(context.manager, 'response')).toEqual([]);
});

test('NOT OK with the code is a call for help, which a later OK does not close', async () => {
  const context = await startTextsScenario();
  const { scenario, manager, responder, sendText } = context;
  const { code } = await startTextedMuster(context);
  await sendText(WORKER_NUMBER, `NOT OK ${code}`);
  expect(await sendText(WORKER_NUMBER, `OK ${code}`)).toContain('stays open');
  expect(await listRecords(manager, 'response')).toMatchObject([
    { answer: 'help', progress: { isOpen: true } },
  ]);
  await scenario.expectAlerts([responder, 'help'], [manager, 'help']);
});

test('a responder with only a basic phone counts as reachable, and acknowledges with the code', async () => {
  const { scenario, admin, driver, worker, responder, sendText, listTextsTo } = await startTextsScenario();
  await admin.patch(`/users/${driver.id}`, { role: 'responder' });
  expect((await worker.get('/me/cover')).sos[0].people).toContainEqual({
    userId: driver.id,
    name: driver.name,
    channels: ['sms'],
  });
  await raiseSos(worker);
  const code = findCode('ACK', (await listTextsTo(DRIVER_NUMBER))[0]);
  expect(await sendText(DRIVER_NUMBER, 'ACK')).toContain('Not acknowledged');
  await sendText(DRIVER_NUMBER, `ack ${code}`);
  expect((await findOpenEmergency(responder)).acknowledgement).toMatchObject({ userId: driver.id });
  await scenario.expectAlerts([responder, 'sos'], [driver, 'sos']);
});

test('a number that two people share starts no timer', async () => {
  const { admin, worker, manager, sendText } = await startTextsScenario();
  await admin.patch(`/users/${worker.id}`, { phone: DRIVER_NUMBER });
  expect(await sendText(DRIVER_NUMBER, 'START 30')).toContain('Several people have this number');
  expect(await listRecords(manager, 'safetyTimer')).toEqual([]);
});

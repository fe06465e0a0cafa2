import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@safety/core/time';
import { expect, test } from 'vitest';
import { WORKER_NUMBER } from '../channels/sms-scenario';
import { DURESS_PIN, setPins, startTimer } from '../emergencies/support';
import { DRIVER_NUMBER, startTextsScenario } from '../texts/support';
import { GILGIL, missWaypoint, planJourney, readJourney } from './support';

async function startTextedJourney() {
  const context = await startTextsScenario();
  const { scenario, worker, driver } = context;
  const planned = await planJourney(scenario, worker, [worker, driver]);
  await worker.patch(planned.path, { action: 'depart' });
  await scenario.expectAlerts([driver, 'journey_started']);
  return { ...context, ...planned };
}

test('a driver with a basic phone is told how to report, and makes the whole journey by text', async () => {
  const { scenario, worker, sendText, listTextsTo } = await startTextedJourney();
  expect((await listTextsTo(DRIVER_NUMBER))[0]).toContain('Text ARRIVED at each waypoint');
  expect(await sendText(DRIVER_NUMBER, 'Delay 30 min')).toBe(
    'Your journey is watched. Next: Naivasha, within 1 h 30 min.',
  );
  await scenario.advance(85 * MINUTE_MS);
  expect((await listTextsTo(DRIVER_NUMBER)).at(-1)).toContain('Your next waypoint is due soon.');
  expect(await sendText(DRIVER_NUMBER, 'ok')).toBe(
    'Checked in at Naivasha. Your journey is watched. Next: Nakuru, within 1 h 5 min.',
  );
  expect(await sendText(DRIVER_NUMBER, 'END')).toBe('Your journey has ended. Nobody is watching it now.');
  await scenario.expectAlerts([worker, 'journey_ended']);
});

test('two travellers who text at one waypoint check in once, and a mere OK never finishes', async () => {
  const { scenario, worker, journey, sendText } = await startTextedJourney();
  await sendText(DRIVER_NUMBER, 'ARRIVED');
  expect(await sendText(WORKER_NUMBER, 'ARRIVED')).toContain('Checked in at Naivasha.');
  await scenario.advance(30 * MINUTE_MS);
  expect(await sendText(DRIVER_NUMBER, 'OK')).toContain('No waypoint was checked in.');
  expect((await readJourney(worker, journey)).state).toBe('under_way');
});

test("a traveller's END ends their timer, and says that the journey is still watched", async () => {
  const { worker, journey, sendText } = await startTextedJourney();
  await startTimer(worker, { minutes: 60 });
  expect(await sendText(WORKER_NUMBER, 'END')).toMatch(/Your journey is watched.*Your timer has ended/s);
  expect((await readJourney(worker, journey)).state).toBe('under_way');
});

test('an unsigned text moves an overdue journey on, but only the app or staff end its alarm', async () => {
  const context = await startTextedJourney();
  const { scenario, worker, manager, path, sendText } = context;
  const emergencyPath = await missWaypoint(context);
  expect(await sendText(DRIVER_NUMBER, 'ARRIVED')).toMatch(/^Checked in at Naivasha.*alarm/);
  expect((await manager.get(emergencyPath)).state).toBe('open');
  await worker.patch(path, { action: 'check_in', waypointIndex: 1 });
  await scenario.expectAlerts([manager, 'all_clear']);
});

test("a text needs a fellow traveller's PIN, whose duress PIN gets the usual reply", async () => {
  const { scenario, worker, manager, responder, sendText } = await startTextedJourney();
  await setPins(worker);
  expect(await sendText(DRIVER_NUMBER, 'DELAY 30')).toContain('PIN');
  expect(await sendText(DRIVER_NUMBER, `DELAY 30 ${DURESS_PIN}`)).toBe(
    'Your journey is watched. Next: Naivasha, within 1 h 30 min.',
  );
  await scenario.expectAlerts([manager, 'duress'], [responder, 'duress']);
  expect(JSON.stringify(await scenario.querySql('SELECT text FROM texts'))).not.toContain(DURESS_PIN);
});

test('the text about an overdue journey names its travellers, vehicle and last waypoint', async () => {
  const context = await startTextedJourney();
  const { admin, manager, listTextsTo } = context;
  await admin.patch(`/users/${manager.id}`, { phone: '+254733000009' });
  await missWaypoint(context);
  expect((await listTextsTo('+254733000009')).at(-1)).toMatch(
    /Journey overdue: Clinic run.*KDA 123X.*Travelling: Wes Worker, Dee Driver\nLast check-in: Nairobi, 1 h ago\nHeading for Naivasha/s,
  );
});

test("a traveller's words and position reach the journey's emergency, whose staff can answer", async () => {
  const context = await startTextedJourney();
  const { manager, sendText, listTextsTo } = context;
  const emergencyPath = await missWaypoint(context);

  await sendText(DRIVER_NUMBER, 'Held at a checkpoint -0.49890,36.31760');
  const { id: emergencyId, position } = await manager.get(emergencyPath);
  await manager.put(`/texts/${randomUUID()}`, { emergencyId, text: 'Stay in the vehicle' });

  expect(position).toMatchObject(GILGIL);
  expect((await listTextsTo(DRIVER_NUMBER)).at(-1)).toContain('Stay in the vehicle');
});

test('staff who hold an overdue journey are told of a typed check-in', async () => {
  const context = await startTextedJourney();
  const { admin, manager, sendText, listTextsTo } = context;
  await admin.patch(`/users/${manager.id}`, { phone: '+254733000009' });
  await missWaypoint(context);

  await sendText(DRIVER_NUMBER, 'ARRIVED');

  expect((await listTextsTo('+254733000009')).at(-1)).toContain('Dee Driver: ARRIVED');
});

test("no text about a traveller's duress goes to a number that a fellow traveller shares", async () => {
  const { scenario, admin, worker, manager, responder, path, listTextsTo } = await startTextedJourney();
  await admin.patch(`/users/${responder.id}`, { phone: DRIVER_NUMBER });
  await setPins(worker);
  const earlierTexts = await listTextsTo(DRIVER_NUMBER);

  await worker.patch(path, { action: 'check_in', pin: DURESS_PIN });

  await scenario.expectAlerts([manager, 'duress'], [responder, 'duress']);
  expect(await listTextsTo(DRIVER_NUMBER)).toEqual(earlierTexts);
});

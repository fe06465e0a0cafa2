import { DAY_MS, MINUTE_MS } from '@safety/core/time';
import { expect, test } from 'vitest';
import {
  GILGIL,
  missWaypoint,
  NAIROBI,
  NAIVASHA,
  reportPosition,
  startDepartedScenario,
  startPlannedScenario,
} from './support';

const toLatitudes = (points) => points.map(({ lat }) => lat);

test('a trail is kept only from the departure to the end, even for a traveller who is off duty', async () => {
  const { scenario, worker, teammate, manager, path } = await startPlannedScenario();
  await teammate.patch('/me', { offDuty: true });
  await reportPosition(worker, NAIROBI);
  await worker.patch(path, { action: 'depart' });
  await scenario.advance(MINUTE_MS);
  await reportPosition(teammate, NAIVASHA);
  expect((await manager.get('/journey-positions')).items).toMatchObject([{ locality: { town: 'Naivasha' } }]);
  await worker.patch(path, { action: 'finish' });
  await scenario.advance(MINUTE_MS);
  await reportPosition(worker, GILGIL);

  await scenario.expectAlerts([teammate, 'journey_started'], [teammate, 'journey_ended']);
  expect(toLatitudes((await manager.get(`${path}/trail`)).items)).toEqual([NAIVASHA.lat]);
});

test("the emergency starts with the trail, and follows any traveller's later positions", async () => {
  const context = await startDepartedScenario();
  const { scenario, worker, teammate, manager } = context;
  await reportPosition(worker, NAIROBI);
  await scenario.advance(MINUTE_MS);
  await reportPosition(worker, NAIVASHA);
  const emergencyPath = await missWaypoint(context);
  await reportPosition(teammate, GILGIL);

  const { trail, position } = await manager.get(emergencyPath);
  expect(toLatitudes([...trail, position])).toEqual([NAIROBI.lat, NAIVASHA.lat, GILGIL.lat]);
});

test('whoever is alerted reads the trail only while the emergency is open, and each traveller is told who could', async () => {
  const context = await startDepartedScenario();
  const { scenario, worker, teammate, manager, responder, path } = context;
  await reportPosition(worker, NAIROBI);
  await missWaypoint(context);
  await scenario.advance(10 * MINUTE_MS);
  expect((await responder.get(`${path}/trail`)).items).toHaveLength(1);
  await responder.patch(path, { action: 'check_in' });
  await scenario.expectAlerts([responder, 'journey_overdue'], [manager, 'all_clear']);

  expect((await responder.request('GET', `${path}/trail`)).status).toBe(403);
  expect((await teammate.get('/me/journey-disclosures')).items).toMatchObject([
    { title: 'Clinic run', readerNames: [manager.name, responder.name] },
  ]);
});

test("a cancelled journey without a trail stays on its travellers' lists while its alarm is open", async () => {
  const context = await startDepartedScenario();
  const { scenario, worker, teammate, manager, path } = context;
  await missWaypoint(context);

  await manager.patch(path, { action: 'cancel' });

  await scenario.expectAlerts([worker, 'journey_ended'], [teammate, 'journey_ended']);
  expect((await teammate.get('/me/journey-disclosures')).items).toMatchObject([
    { readerNames: [manager.name] },
  ]);
});

test('a trail is erased when the retention period has passed', async () => {
  const { scenario, worker, teammate, path } = await startDepartedScenario();
  await reportPosition(worker, NAIROBI);
  await worker.patch(path, { action: 'finish' });
  await scenario.expectAlerts([teammate, 'journey_ended']);
  await scenario.advance(29 * DAY_MS);
  expect(await scenario.querySql('SELECT FROM journey_points')).toHaveLength(1);
  await scenario.advance(DAY_MS);
  expect(await scenario.querySql('SELECT FROM journey_points')).toHaveLength(0);
});

test('erasing a traveller removes their name and the trail from the journey and its emergency', async () => {
  const context = await startDepartedScenario();
  const { scenario, admin, worker, path } = context;
  await reportPosition(worker, GILGIL);
  await missWaypoint(context);
  await worker.patch(path, { action: 'finish' });
  await scenario.expectAlertKindsAmong('all_clear', 'journey_ended');
  await admin.delete(`/users/${worker.id}/personal-data`);

  for (const table of [
    'journeys',
    'journey_points',
    'emergencies',
    'trail_points',
    'timeline_entries',
    'alerts',
  ]) {
    const text = JSON.stringify(await scenario.querySql(`SELECT * FROM ${table}`));
    expect(text, table).not.toMatch(new RegExp(`${worker.name}|${GILGIL.lng}`));
  }
});

test('towns are found by the start of their name, without accents, nearest first', async () => {
  const { worker } = await startPlannedScenario();
  const search = async (text, near) => (await worker.post('/town-search', { text, near })).items[0];
  expect(await search('naiv', NAIROBI)).toMatchObject({ name: 'Naivasha', countryCode: 'KE' });
  expect(await search('segou', { lat: 13, lng: -6 })).toMatchObject({ name: 'Ségou', countryCode: 'ML' });
});

import { DAY_MS, MINUTE_MS, SECOND_MS, toTimestamp } from '@safety/core/time';
import { addPosition } from '@safety/server/emergencies/positions';
import { MAX_TRAIL_LENGTH } from '@safety/server/emergencies/read-details';
import { addTimelineEntry, MAX_TIMELINE_LENGTH } from '@safety/server/emergencies/timeline';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { formatQueuedHeader } from '../support/queued-header';
import { START_TIME } from '../support/scenario';
import { NAIROBI, raiseSos, startSosScenario } from './support';

test("a responder sees the subject's phone number, position, nearest town and battery", async () => {
  const { responder, emergencyPath } = await startSosScenario();
  expect(await responder.get(emergencyPath)).toMatchObject({
    subjectPhone: '+254 700 000001',
    position: { ...NAIROBI, accuracyM: 12, stale: false },
    locality: { town: 'Nairobi' },
    batteryLevel: 0.4,
  });
});

test('neither the subject nor an admin who was not alerted can read the emergency', async () => {
  const { worker, admin, emergencyPath } = await startSosScenario();
  for (const actor of [worker, admin]) expect((await actor.request('GET', emergencyPath)).status).toBe(404);
});

test('only the subject can report a position', async () => {
  const { responder, emergencyPath } = await startSosScenario();
  expect((await responder.request('PUT', `${emergencyPath}/position`, NAIROBI)).status).toBe(404);
});

test('a fix that arrives out of order joins the trail without replacing the position', async () => {
  const { scenario, worker, responder, path, emergencyPath } = await startSosScenario();
  await scenario.advance(30 * SECOND_MS);
  await worker.put(path, { lat: 3, lng: 36 });
  await worker.put(path, { lat: 2, lng: 36 }, formatQueuedHeader(10 * SECOND_MS));
  expect(await responder.get(emergencyPath)).toMatchObject({
    position: { lat: 3 },
    trail: [NAIROBI, { lat: 2 }],
  });
});

test("the sender learns that the SOS has reached a responder's device", async () => {
  const { worker, responder, sos, emergencyPath } = await startSosScenario();
  expect(sos.progress.hasReachedDevice).toBe(false);
  await responder.put(`${emergencyPath}/arrival`, {});
  expect((await worker.sync()).get('sos', sos.id).progress.hasReachedDevice).toBe(true);
});

test('a note keeps both when it was written and when the server heard of it', async () => {
  const { scenario, responder, emergencyPath } = await startSosScenario();
  await scenario.advance(MINUTE_MS);
  const { timeline } = await responder.patch(
    emergencyPath,
    { action: 'note', note: 'Driver is on the way' },
    formatQueuedHeader(40 * SECOND_MS),
  );
  expect(timeline.at(-1)).toEqual({
    event: 'note',
    note: 'Driver is on the way',
    people: [{ userId: responder.id, name: responder.name }],
    at: '2030-03-04T08:00:20.000Z',
    receivedAt: '2030-03-04T08:01:00.000Z',
  });
});

test('closing with an outcome resolves the SOS and tells the sender who did it', async () => {
  const { scenario, worker, responder, sos, emergencyPath } = await startSosScenario();
  await responder.patch(emergencyPath, { action: 'close', outcome: 'confirmed_by_phone' });
  const [allClear] = await scenario.expectAlerts([responder, 'all_clear']);
  expect(allClear.details.outcome).toBe('confirmed_by_phone');
  expect((await worker.sync()).get('sos', sos.id)).toMatchObject({
    state: 'resolved',
    progress: { isOpen: false, closedByName: responder.name },
  });
});

test('a responder loses the position once the emergency is closed', async () => {
  const { scenario, worker, responder, path } = await startSosScenario();
  await worker.patch(path, { action: 'resolve' });
  await scenario.takeAlerts();
  expect(JSON.stringify((await responder.sync()).pages)).not.toMatch(/36\.8172|Nairobi/);
});

test('positions are erased when the retention period ends, and not before', async () => {
  const { scenario, worker, path } = await startSosScenario();
  await worker.patch(path, { action: 'resolve' });
  await scenario.takeAlerts();
  const readRows = () =>
    scenario.querySql('SELECT position, locality, trail, lat, lng FROM emergencies, sos');
  await scenario.advance(29 * DAY_MS);
  expect(await readRows()).toMatchObject([NAIROBI]);
  await scenario.advance(DAY_MS);
  expect(await readRows()).toEqual([{ position: null, locality: null, trail: [], lat: null, lng: null }]);
});

test('a person can list the emergencies in which their position went to someone else', async () => {
  const { scenario, worker, responder, sos } = await startSosScenario();
  await raiseSos(worker, {});
  await scenario.takeAlerts();
  expect((await worker.get('/me/position-disclosures')).items).toMatchObject([
    { id: sos.progress.emergencyId, kind: 'sos', recipientNames: [responder.name] },
  ]);
});

test('a long trail stays bounded and keeps its first and latest positions', () => {
  const positions = range(1000).map((index) => ({
    ...NAIROBI,
    stale: false,
    at: toTimestamp(START_TIME + index),
  }));
  const { trail, position } = positions.reduce(addPosition, { position: null, trail: [] });
  expect(trail.length).toBeLessThanOrEqual(MAX_TRAIL_LENGTH);
  expect([trail[0], trail.at(-1), position]).toEqual([positions[0], ...positions.slice(-2)]);
});

test('a long timeline drops delivery attempts before anything that a person did', () => {
  const tx = { timestamp: toTimestamp(START_TIME) };
  const deliveries = Array(200).fill('delivery');
  const events = ['opened', ...deliveries, 'note', 'escalated', 'escalated', ...deliveries, 'closed'];
  const { timeline, omittedEntryCount } = events.reduce(
    (emergency, event) => addTimelineEntry(tx, emergency, { event }),
    { timeline: [], omittedEntryCount: 0 },
  );
  expect(timeline.filter(({ event }) => event !== 'note')).toHaveLength(MAX_TIMELINE_LENGTH);
  expect(timeline.length + omittedEntryCount).toBe(events.length);
  expect(timeline.map(({ event }) => event).filter((event) => event !== 'delivery')).toEqual([
    'opened',
    'note',
    'escalated',
    'escalated',
    'closed',
  ]);
});

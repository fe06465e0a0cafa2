import { DAY_MS, MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { MAX_LISTED_ATTEMPTS, MAX_TRAIL_LENGTH } from '@safety/server/emergencies/read-details';
import { countBy, range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { formatQueuedHeader } from '../support/queued-header';
import { NAIROBI, startSosScenario } from './support';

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
  const { worker, responder, sos, emergencyPath } = await startSosScenario();
  await responder.patch(emergencyPath, { action: 'close', outcome: 'confirmed_by_phone' });
  expect((await worker.sync()).get('sos', sos.id)).toMatchObject({
    state: 'resolved',
    progress: { isOpen: false, closedByName: responder.name },
  });
});

test('a responder loses the position once the emergency is closed', async () => {
  const { scenario, worker, responder, path } = await startSosScenario();
  await worker.patch(path, { action: 'resolve' });
  await scenario.expectAlertCounts({ all_clear: 1 });
  expect(JSON.stringify((await responder.sync()).pages)).not.toMatch(/36\.8172|Nairobi/);
});

test('positions are erased when the retention period ends, and not before', async () => {
  const { scenario, worker, path } = await startSosScenario();
  await worker.patch(path, { action: 'resolve' });
  await scenario.expectAlertCounts({ all_clear: 1 });
  const readRows = () =>
    scenario.querySql('SELECT position, locality, trail, lat, lng FROM emergencies, sos');
  await scenario.advance(29 * DAY_MS);
  expect(await readRows()).toMatchObject([NAIROBI]);
  await scenario.advance(DAY_MS);
  expect(await readRows()).toEqual([{ position: null, locality: null, trail: [], lat: null, lng: null }]);
});

test('a person can list the emergencies in which their position went to someone else', async () => {
  const { worker, responder, sos } = await startSosScenario();
  expect((await worker.get('/me/position-disclosures')).items).toMatchObject([
    { id: sos.progress.emergencyId, kind: 'sos', recipientNames: [responder.name] },
  ]);
});

test('a long trail is thinned, and keeps its first and latest positions', async () => {
  const { scenario, worker, responder, path, emergencyPath } = await startSosScenario();
  await scenario.advance(SECOND_MS);
  for (const index of range(100)) await worker.put(path, { lat: index / 10, lng: 36, fixAgeMs: 100 - index });
  const { trail, position } = await responder.get(emergencyPath);
  expect(trail.length).toBeLessThanOrEqual(MAX_TRAIL_LENGTH);
  expect([trail[0], trail.at(-1), position]).toMatchObject([NAIROBI, { lat: 9.8 }, { lat: 9.9 }]);
});

test('a long timeline leaves out only delivery attempts', async () => {
  const { scenario, responder, emergencyPath } = await startSosScenario();
  await scenario.settle();
  await scenario.querySql(
    'INSERT INTO delivery_attempts SELECT delivery_attempts.* FROM delivery_attempts, generate_series(1, 99)',
  );
  await responder.patch(emergencyPath, { action: 'acknowledge' });
  const { timeline, omittedEntryCount } = await responder.get(emergencyPath);
  expect(omittedEntryCount).toBe(100 - MAX_LISTED_ATTEMPTS);
  expect(countBy(timeline, ({ event }) => event)).toEqual({
    opened: 1,
    alerted: 1,
    acknowledged: 1,
    delivery: MAX_LISTED_ATTEMPTS,
  });
});

import { randomUUID } from 'node:crypto';
import { MINUTE_MS, SECOND_MS, toTimestamp } from '@safety/core/time';
import { expect, test } from 'vitest';
import { findOpenEmergency, listEmergencies, NAIROBI } from '../emergencies/support';
import { START_TIME } from '../support/scenario';
import { PERSONAL_IMEI, SHARED_IMEI, startTrackersScenario } from './support';

const NAKURU = { lat: -0.3031, lng: 36.08 };
const TRACKERS = [
  ['a personal tracker', PERSONAL_IMEI, 'Wes Worker'],
  ['shared equipment', SHARED_IMEI, 'Land Cruiser'],
];

async function listTrackerEvents(responder) {
  const { timeline } = await responder.get(`/emergencies/${(await findOpenEmergency(responder)).id}`);
  return timeline.map(({ event }) => event).filter((event) => event.startsWith('tracker'));
}

test.each(TRACKERS)('an SOS from %s and its repeats make one alarm', async (_name, imei, subjectName) => {
  const { scenario, responder, sendEvent } = await startTrackersScenario();

  await sendEvent(imei, 'sos');
  await scenario.advance(10 * SECOND_MS);
  await sendEvent(imei, 'confirm', { point: NAIROBI });

  await scenario.expectAlerts([responder, 'sos']);
  expect(await listEmergencies(responder)).toMatchObject([
    { subjectName, causes: [{ kind: 'sos' }], position: NAIROBI },
  ]);
  expect(await listTrackerEvents(responder)).toEqual(['tracker_sos']);
});

test.each(TRACKERS)(
  'the emergency of %s shows its newest position, in any order of arrival',
  async (_name, imei) => {
    const { scenario, responder, sendEvent } = await startTrackersScenario();
    await sendEvent(imei, 'sos');
    await scenario.advance(MINUTE_MS);

    await sendEvent(imei, 'position', { point: NAKURU });
    await sendEvent(imei, 'position', { point: NAIROBI, timeStamp: START_TIME });

    expect((await findOpenEmergency(responder)).position).toMatchObject(NAKURU);
    await scenario.expectAlerts([responder, 'sos']);
  },
);

test.each(TRACKERS)('an SOS without a fix from %s shows its last known position', async (_name, imei) => {
  const { scenario, responder, sendEvent } = await startTrackersScenario();
  await sendEvent(imei, 'position', { point: NAIROBI });
  await scenario.advance(20 * MINUTE_MS);

  await sendEvent(imei, 'sos');

  const { position } = await findOpenEmergency(responder);
  expect(position).toMatchObject({ ...NAIROBI, at: toTimestamp(START_TIME), stale: true });
  await scenario.expectAlerts([responder, 'sos']);
});

test('a cancellation is shown and closes nothing', async () => {
  const { scenario, responder, sendEvent } = await startTrackersScenario();
  await sendEvent(PERSONAL_IMEI, 'sos');
  await scenario.advance(10 * SECOND_MS);

  await sendEvent(PERSONAL_IMEI, 'cancel');

  expect((await findOpenEmergency(responder)).state).toBe('open');
  expect(await listTrackerEvents(responder)).toEqual(['tracker_sos', 'tracker_cancelled']);
  await scenario.expectAlerts([responder, 'sos']);
});

test.each(TRACKERS)('an SOS from %s after its cancellation sounds again, once', async (_name, imei) => {
  const { scenario, responder, sendEvent } = await startTrackersScenario();
  await sendEvent(imei, 'sos');
  const [{ emergencyId }] = await scenario.expectAlerts([responder, 'sos']);
  await responder.patch(`/emergencies/${emergencyId}`, { action: 'acknowledge' });

  for (const kind of ['cancel', 'sos', 'confirm']) {
    await scenario.advance(10 * SECOND_MS);
    await sendEvent(imei, kind);
  }

  await scenario.expectAlerts([responder, 'sos']);
  expect(await listEmergencies(responder)).toMatchObject([{ id: emergencyId, state: 'open' }]);
  expect(await listTrackerEvents(responder)).toEqual(['tracker_sos', 'tracker_cancelled', 'tracker_sos']);
});

test('after closing, a retry of the SOS raises nothing and a new SOS does', async () => {
  const { scenario, responder, sendEvent } = await startTrackersScenario();
  await sendEvent(SHARED_IMEI, 'sos');
  const [{ emergencyId }] = await scenario.expectAlerts([responder, 'sos']);
  await responder.patch(`/emergencies/${emergencyId}`, { action: 'close', outcome: 'safe' });
  await scenario.advance(MINUTE_MS);

  await sendEvent(SHARED_IMEI, 'sos', { timeStamp: START_TIME });
  await scenario.expectAlerts();
  await sendEvent(SHARED_IMEI, 'sos');

  await scenario.expectAlerts([responder, 'sos']);
});

test('a delayed SOS is dated when it was sent, and alerts every step that is due', async () => {
  const { scenario, manager, responder, sendEvent } = await startTrackersScenario();
  const timeStamp = START_TIME - 3 * MINUTE_MS;

  await sendEvent(PERSONAL_IMEI, 'sos', { timeStamp });

  expect((await findOpenEmergency(responder)).openedAt).toBe(toTimestamp(timeStamp));
  await scenario.expectAlerts([responder, 'sos'], [manager, 'sos']);
});

test("shared equipment's SOS on a journey opens the journey's emergency, which outlasts the journey", async () => {
  const { scenario, worker, responder, sharedTracker, sendEvent } = await startTrackersScenario();
  const journeyPath = `/journeys/${randomUUID()}`;
  const waypoints = ['Nairobi', 'Nakuru'].map((name, index) => ({
    name,
    dueAt: toTimestamp(START_TIME + (1 + 60 * index) * MINUTE_MS),
  }));
  await worker.put(journeyPath, {
    title: 'To Nakuru',
    userIds: [worker.id],
    trackerIds: [sharedTracker.id],
    waypoints,
  });
  await worker.patch(journeyPath, { action: 'depart' });

  await sendEvent(SHARED_IMEI, 'sos');
  await worker.patch(journeyPath, { action: 'finish' });
  await scenario.advance(10 * SECOND_MS);
  await sendEvent(SHARED_IMEI, 'position', { point: NAKURU });

  expect(await listEmergencies(responder)).toMatchObject([
    { subjectType: 'journey', travellerIds: [worker.id], state: 'open', position: NAKURU },
  ]);
  await scenario.expectAlerts([responder, 'sos']);
});

test('a tracker with an open SOS cannot be deleted', async () => {
  const { scenario, admin, responder, sharedTracker, sendEvent } = await startTrackersScenario();
  await sendEvent(SHARED_IMEI, 'sos');

  expect((await admin.request('DELETE', `/trackers/${sharedTracker.id}`)).status).toBe(409);

  await scenario.expectAlerts([responder, 'sos']);
});

import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@safety/core/time';
import { MAX_UNKNOWN_DEVICES } from '@safety/core/trackers/endpoints';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { findOpenEmergency, NAIROBI } from '../emergencies/support';
import { START_TIME } from '../support/scenario';
import { buildInreachEvent, PERSONAL_IMEI, SHARED_IMEI, startTrackersScenario } from './support';

const UNKNOWN_IMEI = '300434000000999';

async function readLastLocation(manager, { id }) {
  const { items } = await manager.get('/presence');
  return items.find(({ userId }) => userId === id)?.lastLocation;
}

test("each protocol's report becomes the position of the tracker's owner", async () => {
  const { scenario, manager, worker, path } = await startTrackersScenario();
  const url = scenario.url + path;
  const postJson = (protocol, body) => scenario.request('POST', `${path}/${protocol}`, body);
  const senders = [
    (lat) => fetch(`${url}/osmand?id=${PERSONAL_IMEI}&lat=${lat}&lon=30`),
    (lat) => fetch(`${url}/osmand/?id=${PERSONAL_IMEI}&lat=${lat}&lon=30`, { method: 'POST' }),
    (lat) =>
      fetch(`${url}/osmand`, {
        method: 'POST',
        body: new URLSearchParams({ id: PERSONAL_IMEI, lat, lon: 30 }),
      }),
    (lat) => fetch(`${url}/osmand`, { method: 'POST', body: `id=${PERSONAL_IMEI}&lat=${lat}&lon=30` }),
    (latitude) =>
      postJson('osmand', { device_id: PERSONAL_IMEI, location: { coords: { latitude, longitude: 30 } } }),
    (latitude) =>
      postJson('traccar', { device: { uniqueId: PERSONAL_IMEI }, position: { latitude, longitude: 30 } }),
    (lat) =>
      postJson('inreach', {
        Events: [buildInreachEvent(PERSONAL_IMEI, 'position', START_TIME, { point: { lat, lng: 30 } })],
      }),
  ];

  for (const [lat, sendReport] of senders.entries()) {
    expect((await sendReport(lat)).status).toBe(200);
    expect(await readLastLocation(manager, worker)).toMatchObject({ lat, lng: 30 });
  }
});

test("a tracker's position is stored nowhere while its owner is off duty", async () => {
  const { scenario, worker, sendEvent } = await startTrackersScenario();
  await worker.patch('/me', { offDuty: true });

  await sendEvent(PERSONAL_IMEI, 'position', { point: NAIROBI });

  expect(await scenario.querySql('SELECT lat, position FROM presence, tracker_contacts')).toEqual([
    { lat: null, position: null },
  ]);
});

test("a responder's tracker does not make them count as reachable in the app", async () => {
  const { admin, worker, responder, personalTracker, sendEvent } = await startTrackersScenario();
  await admin.patch(`/trackers/${personalTracker.id}`, { userId: responder.id });

  await sendEvent(PERSONAL_IMEI, 'position', { point: NAIROBI });

  expect((await worker.get('/me/cover')).sos[0].people).toMatchObject([
    { userId: responder.id, channels: [] },
  ]);
});

test('the last position of shared equipment is erased after the retention period', async () => {
  const { scenario, admin, responder, sendEvent } = await startTrackersScenario();
  await admin.patch('/org', { positionRetentionDays: 1 });
  await sendEvent(SHARED_IMEI, 'position', { point: NAIROBI });

  await scenario.advance(DAY_MS);
  await sendEvent(SHARED_IMEI, 'sos');

  expect((await findOpenEmergency(responder)).position).toBeNull();
  await scenario.expectAlerts([responder, 'sos']);
});

test('an unknown device is listed until it is registered', async () => {
  const { admin, sendEvent } = await startTrackersScenario();
  const readUnknownDevices = async () => (await admin.get('/channels/inbound-trackers')).unknownDevices;

  await sendEvent(UNKNOWN_IMEI, 'position', { point: NAIROBI });
  expect(await readUnknownDevices()).toMatchObject([{ identifier: UNKNOWN_IMEI, protocol: 'inreach' }]);
  await admin.put(`/trackers/${randomUUID()}`, { name: 'New', identifier: UNKNOWN_IMEI });

  expect(await readUnknownDevices()).toEqual([]);
});

test("an unknown device's SOS alerts a responder, and stays listed through a flood of other devices", async () => {
  const { scenario, admin, responder, path, sendEvent } = await startTrackersScenario();
  await sendEvent(UNKNOWN_IMEI, 'sos', { point: NAIROBI });
  const Events = range(3 * MAX_UNKNOWN_DEVICES).map((index) =>
    buildInreachEvent(`${index}`, 'position', START_TIME),
  );

  await scenario.request('POST', `${path}/inreach`, { Events });

  const [{ details }] = await scenario.expectAlerts([responder, 'text']);
  expect(details).toMatchObject({ isCallForHelp: true, excerpt: 'SOS -1.28640,36.81720' });
  const { unknownDevices } = await admin.get('/channels/inbound-trackers');
  expect(unknownDevices).toHaveLength(MAX_UNKNOWN_DEVICES);
  expect(unknownDevices.map(({ identifier }) => identifier)).toContain(UNKNOWN_IMEI);
});

test('an SOS is taken from a batch that has large media and a malformed event', async () => {
  const { scenario, responder, path } = await startTrackersScenario();
  const Events = [
    null,
    buildInreachEvent(SHARED_IMEI, 'sos', START_TIME, { mediaBytes: 'A'.repeat(500_000) }),
  ];

  expect((await scenario.request('POST', `${path}/inreach`, { Version: '4.0', Events })).status).toBe(200);

  await scenario.expectAlerts([responder, 'sos']);
});

test('once the secret is deleted, reports are refused and Readiness warns', async () => {
  const { scenario, admin, path } = await startTrackersScenario();

  await admin.delete('/channels/inbound-trackers');

  expect((await scenario.request('GET', `${path}/osmand?id=${SHARED_IMEI}&alarm=sos`)).status).toBe(401);
  expect((await admin.get('/readiness')).gaps.map(({ kind }) => kind)).toContain('trackers_not_listening');
});

test('two trackers cannot have one identifier', async () => {
  const { admin } = await startTrackersScenario();

  const { status } = await admin.request('PUT', `/trackers/${randomUUID()}`, {
    name: 'Copy',
    identifier: SHARED_IMEI,
  });

  expect(status).toBe(409);
});

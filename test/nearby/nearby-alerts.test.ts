import { createReport, reportInputSchema } from '@safety/core/incidents/reports';
import { DAY_MS, HOUR_MS, toTimestamp } from '@safety/core/time';
import { ARRIVAL_CHECK_INTERVAL_MS } from '@safety/server/nearby/follow-positions';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DURESS_PIN, enterPin, setPins } from '../emergencies/support';
import { START_TIME, startStandardScenario } from '../support/scenario';

const KM_PER_DEGREE = 111.195;
const ORIGIN = { lat: 0, lng: 30 };
const getPointNorth = (distanceKm) => ({ ...ORIGIN, lat: distanceKm / KM_PER_DEGREE });

async function readAlert(actor) {
  return (await actor.sync()).list('alert').find(({ kind }) => kind === 'nearby_incident');
}

/** The worker is at `ORIGIN`. Everyone has the default radius of 25 km. */
async function startNearbyScenario(workerPoint = ORIGIN) {
  const context = await startStandardScenario();
  const { scenario, org, worker, manager } = context;
  const moveTo = (actor, point) => actor.put('/me/location', { ...point, accuracyM: 10 });
  await moveTo(worker, workerPoint);

  async function verifyIncident(point) {
    const path = `/incidents/${randomUUID()}`;
    await manager.put(path, org.buildReport(point));
    return manager.patch(path, { status: 'verified' });
  }

  const importedId = randomUUID();
  const saveImportedIncident = (fields) =>
    scenario.engine.writer.runTask(org.id, 'routine', {
      async run(tx) {
        await tx.get('incident', importedId);
        const input = reportInputSchema.parse(org.buildReport(ORIGIN));
        const source = { name: 'Feed', externalId: '1', url: null };
        const report = createReport(importedId, manager.user, input, tx.timestamp);
        tx.upsert('incident', { ...report, status: 'verified', reporterId: null, source, ...fields });
      },
    });

  const expectAlerted = (...actors) =>
    scenario.expectAlerts(...actors.map((actor) => [actor, 'nearby_incident']));
  return { ...context, moveTo, verifyIncident, saveImportedIncident, expectAlerted };
}

test("an incident 10 km away alerts the member, and lists them in their manager's alert", async () => {
  const { worker, manager, verifyIncident, expectAlerted } = await startNearbyScenario();
  const incident = await verifyIncident(getPointNorth(10));
  const alerts = await expectAlerted(worker, manager);
  expect(alerts.find(({ recipientId }) => recipientId === manager.id)).toMatchObject({
    refId: incident.id,
    details: {
      peopleCount: 1,
      people: [{ name: 'Wes Worker', distanceKm: 10, positionAt: toTimestamp(START_TIME) }],
    },
  });
});

test('an incident just outside the radius alerts nobody', async () => {
  const { verifyIncident, expectAlerted } = await startNearbyScenario();
  await verifyIncident(getPointNorth(25.1));
  await expectAlerted();
});

test("a manager's larger radius alerts only the manager", async () => {
  const { manager, verifyIncident, expectAlerted } = await startNearbyScenario();
  await manager.patch('/me', { nearbyRadiusKm: 100 });
  await verifyIncident(getPointNorth(99));
  await expectAlerted(manager);
});

test("a member's larger radius alerts their manager too", async () => {
  const { worker, manager, verifyIncident, expectAlerted } = await startNearbyScenario();
  await worker.patch('/me', { nearbyRadiusKm: 100 });
  await verifyIncident(getPointNorth(99));
  await expectAlerted(worker, manager);
});

test('a manager who is near an incident with people from two teams gets one alert', async () => {
  const { org, team, worker, manager, moveTo, verifyIncident, expectAlerted } = await startNearbyScenario();
  const secondTeam = await org.addTeam('Drivers', { managers: [manager] });
  const driver = await org.addUser('Dee Driver', 'worker', { teamIds: [team.id, secondTeam.id] });
  await moveTo(driver, getPointNorth(8));
  await moveTo(manager, getPointNorth(7));
  await verifyIncident(getPointNorth(10));
  const alerts = await expectAlerted(worker, driver, manager);
  expect(alerts.find(({ recipientId }) => recipientId === manager.id).details).toMatchObject({
    distanceKm: 3,
    people: [{ name: 'Dee Driver' }, { name: 'Wes Worker' }],
  });
});

test('distance is measured across 180°', async () => {
  const { worker, manager, verifyIncident, expectAlerted } = await startNearbyScenario({
    lat: -17,
    lng: 179.95,
  });
  await verifyIncident({ lat: -17, lng: -179.95 });
  await expectAlerted(worker, manager);
});

test('someone off duty is neither alerted nor listed', async () => {
  const { worker, verifyIncident, expectAlerted } = await startNearbyScenario();
  await worker.patch('/me', { offDuty: true });
  await verifyIncident(ORIGIN);
  await expectAlerted();
});

test("another organization's people are not alerted", async () => {
  const { scenario, moveTo, verifyIncident, expectAlerted } = await startNearbyScenario(getPointNorth(500));
  const otherOrg = await scenario.createStandardOrg('Other Org');
  await moveTo(otherOrg.worker, ORIGIN);
  await verifyIncident(ORIGIN);
  await expectAlerted();
});

test('an imported incident from the last 24 hours alerts', async () => {
  const { worker, manager, saveImportedIncident, expectAlerted } = await startNearbyScenario();
  await saveImportedIncident({ occurredAt: toTimestamp(START_TIME - 23 * HOUR_MS) });
  await expectAlerted(worker, manager);
});

test('an older imported incident alerts only while it is in force', async () => {
  const { worker, manager, saveImportedIncident, expectAlerted } = await startNearbyScenario();
  const occurredAt = toTimestamp(START_TIME - 2 * DAY_MS);
  await saveImportedIncident({ occurredAt });
  await expectAlerted();
  await saveImportedIncident({ occurredAt, inForceUntil: toTimestamp(START_TIME + HOUR_MS) });
  await expectAlerted(worker, manager);
});

test('a hazard alerts the people inside its area, however far from its centre, and nobody outside', async () => {
  const { worker, manager, responder, moveTo, saveImportedIncident, expectAlerted } =
    await startNearbyScenario();
  await moveTo(responder, { lat: 4, lng: 33 });
  const ring = [
    [-1, 29],
    [-1, 31],
    [6, 30],
  ];
  await saveImportedIncident({ lat: 5, lng: 30, area: [ring] });
  await expectAlerted(worker, manager);
});

test('a hazard that moves alerts only the people who have no alert for it yet', async () => {
  const { worker, manager, responder, moveTo, saveImportedIncident, expectAlerted } =
    await startNearbyScenario();
  await moveTo(responder, getPointNorth(40));
  await saveImportedIncident(ORIGIN);
  await expectAlerted(worker, manager);
  await saveImportedIncident(getPointNorth(20));
  await expectAlerted(responder);
});

test('a report of 21 days ago alerts nobody', async () => {
  const { verifyIncident, expectAlerted } = await startNearbyScenario();
  await verifyIncident({ ...ORIGIN, occurredAt: toTimestamp(START_TIME - 21 * DAY_MS) });
  await expectAlerted();
});

test('an alert has the time of its incident, and says when the position is old', async () => {
  const { scenario, worker, manager, verifyIncident, expectAlerted } = await startNearbyScenario();
  await scenario.advance(2 * HOUR_MS);
  const { occurredAt } = await verifyIncident({ ...getPointNorth(1), occurredAt: toTimestamp(START_TIME) });
  await expectAlerted(worker, manager);
  expect(await readAlert(worker)).toMatchObject({
    occurredAt,
    wording: { text: 'Severity 2 · 1 km from your last known position' },
  });
});

describe('an alert that has been read', () => {
  async function startWithReadAlert() {
    const context = await startNearbyScenario();
    const { scenario, worker, manager } = context;
    const { id } = await context.verifyIncident(getPointNorth(10));
    await context.expectAlerted(worker, manager);
    for (const actor of [worker, manager])
      await actor.patch(`/alerts/${(await readAlert(actor)).id}`, { action: 'acknowledge' });
    await scenario.advance(ARRIVAL_CHECK_INTERVAL_MS);
    return { ...context, path: `/incidents/${id}` };
  }

  test('is reworded silently after a correction', async () => {
    const { worker, manager, path } = await startWithReadAlert();
    await manager.patch(`${path}/details`, { title: 'Ambush', severity: 3, ...getPointNorth(2) });
    expect(await readAlert(worker)).toMatchObject({
      wording: { title: 'Incident nearby: Ambush', text: 'Severity 3 · 2 km from you' },
      ackAt: toTimestamp(START_TIME),
    });
  });

  test('sounds again, unread, when the severity rises to 4', async () => {
    const { scenario, worker, manager, path } = await startWithReadAlert();
    await manager.patch(`${path}/details`, { severity: 4 });
    expect(await readAlert(worker)).toMatchObject({
      ackAt: null,
      notifiedAt: toTimestamp(scenario.clock.getTime()),
    });
  });

  test('loses its distance when the incident is corrected to far away', async () => {
    const { worker, manager, path } = await startWithReadAlert();
    await manager.patch(`${path}/details`, getPointNorth(300));
    expect((await readAlert(worker)).wording.text).toBe('Severity 2 · Its location has since changed');
  });

  test('says that its incident was retracted', async () => {
    const { scenario, manager, path } = await startWithReadAlert();
    await manager.patch(path, { status: 'retracted' });
    expect((await readAlert(manager)).wording.text).toBe('Withdrawn. This alert no longer applies.');
    await scenario.expectAlertCounts({ incident_retracted: 2 });
  });

  async function addArrivingMember({ scenario, org, team, moveTo, expectAlerted }) {
    const driver = await org.addUser('Dee Driver', 'worker', { teamIds: [team.id] });
    await moveTo(driver, getPointNorth(9));
    await scenario.advance(ARRIVAL_CHECK_INTERVAL_MS);
    await expectAlerted(driver);
  }

  test('becomes unread for a manager when another member comes near', async () => {
    const context = await startWithReadAlert();
    await addArrivingMember(context);
    expect(await readAlert(context.manager)).toMatchObject({ ackAt: null, details: { peopleCount: 2 } });
  });

  test('gives a manager under duress no new position', async () => {
    const context = await startWithReadAlert();
    await setPins(context.manager);
    await enterPin(context.manager, DURESS_PIN);
    await context.scenario.expectAlertKindsAmong('duress');
    await addArrivingMember(context);
    expect((await readAlert(context.manager)).details.people).toMatchObject([{ name: 'Wes Worker' }]);
  });
});

test("correcting an incident's position onto a worker alerts them", async () => {
  const { worker, manager, verifyIncident, expectAlerted } = await startNearbyScenario();
  const { id } = await verifyIncident(getPointNorth(300));
  await manager.patch(`/incidents/${id}/details`, ORIGIN);
  await expectAlerted(worker, manager);
});

test('a position that arrives after the verification alerts, but only while the incident is current', async () => {
  const { scenario, worker, manager, responder, moveTo, verifyIncident, expectAlerted } =
    await startNearbyScenario();
  await verifyIncident(getPointNorth(137));
  await moveTo(worker, getPointNorth(137));
  await scenario.advance(ARRIVAL_CHECK_INTERVAL_MS);
  await expectAlerted(worker, manager);

  await scenario.advance(DAY_MS);
  await moveTo(responder, getPointNorth(137));
  await scenario.advance(ARRIVAL_CHECK_INTERVAL_MS);
  await expectAlerted();
});

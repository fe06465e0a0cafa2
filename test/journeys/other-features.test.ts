import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@safety/core/time';
import { expect, test } from 'vitest';
import { openCase } from '../cases/support';
import { raiseSos } from '../emergencies/support';
import { markLost } from '../lost-phones/support';
import { SHARED_IMEI, startTrackersScenario } from '../trackers/support';
import { GILGIL, missWaypoint, planJourney, reportPosition, startDepartedScenario } from './support';

/** Resolves to a function that reads the worker's status in a case where they were marked safe. */
async function markSafeInCase({ manager, worker }) {
  const { path } = await openCase(manager);
  await manager.put(`${path}/people/${worker.id}`, { status: 'safe' });
  return async () => (await manager.get(path)).people[0].status;
}

test("a case does not show a traveller as safe during the journey's emergency, or after a death on it", async () => {
  const context = await startDepartedScenario();
  const readStatus = await markSafeInCase(context);
  const emergencyPath = await missWaypoint(context);
  expect(await readStatus()).toBe('alarm_open');

  await context.manager.patch(emergencyPath, { action: 'close', outcome: 'died' });

  expect(await readStatus()).toBe('unknown');
  await context.scenario.expectAlertCounts({ journey_ended: 2 });
});

test("a journey's unsafe outcome flags every traveller as the journey's, not as their own", async () => {
  const context = await startDepartedScenario();
  const emergencyPath = await missWaypoint(context);

  await context.manager.patch(emergencyPath, { action: 'close', outcome: 'injured' });

  const flag = { kind: 'journey', outcome: 'injured' };
  expect((await context.manager.sync()).list('welfareFlag')).toMatchObject([flag, flag]);
});

test("the report of a journey's closed emergency shows its position and travellers to their manager", async () => {
  const context = await startDepartedScenario();
  const { manager, worker } = context;
  await reportPosition(worker, GILGIL);
  const emergencyPath = await missWaypoint(context);

  await manager.patch(emergencyPath, { action: 'close', outcome: 'safe' });

  expect(await manager.get(`/history${emergencyPath}`)).toMatchObject({
    emergency: { position: GILGIL },
    travellerNames: ['Wes Worker', 'Tom Teammate'],
  });
});

test("whoever handles a traveller's own SOS gets the newest position of the journey's tracker", async () => {
  const { scenario, worker, responder, sharedTracker, sendEvent } = await startTrackersScenario();
  const { path } = await planJourney(scenario, worker, [worker], { trackerIds: [sharedTracker.id] });
  await worker.patch(path, { action: 'depart' });
  await sendEvent(SHARED_IMEI, 'position', { point: { lat: 1, lng: 2 } });
  await scenario.advance(MINUTE_MS);
  await sendEvent(SHARED_IMEI, 'position', { point: GILGIL });

  const { emergencyPath } = await raiseSos(worker, {});

  expect((await responder.get(`${emergencyPath}/journeys`)).trackerPositions).toMatchObject([
    { trackerId: sharedTracker.id, position: GILGIL },
  ]);
  await scenario.expectAlerts([responder, 'sos']);
});

test("a muster's report does not count the travellers of an overdue journey as safe", async () => {
  const context = await startDepartedScenario();
  const { scenario, team, manager, worker, teammate } = context;
  const requestPath = `/requests/${randomUUID()}`;
  const { id } = await manager.put(requestPath, { teamId: team.id, kind: 'muster', message: 'Gather' });
  await scenario.expectAlerts([worker, 'request'], [teammate, 'request']);
  await worker.put(`${requestPath}/responses/${worker.id}`, { answer: 'ok' });
  await missWaypoint(context);

  const { summary, members } = await manager.get(`/history/musters/${id}`);

  expect(summary.accountedCount).toBe(0);
  expect(members.map(({ alarm }) => alarm?.kind)).toEqual(['journey', 'journey']);
});

test("staff are not given a traveller's number that is on a colleague's lost phone", async () => {
  const { org, team, admin, manager, worker, path } = await startDepartedScenario();
  const phone = '+254700000042';
  await admin.patch(`/users/${worker.id}`, { phone });
  await markLost(manager, await org.addUser('Cal Colleague', 'worker', { teamIds: [team.id], phone }));
  expect((await manager.get(`${path}/phones`)).items).toEqual([]);
});

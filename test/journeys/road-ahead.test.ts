import { expect, test } from 'vitest';
import {
  GILGIL,
  reportPosition,
  startDepartedScenario,
  startPlannedScenario,
  verifyIncident,
} from './support';

/** On the first leg, and over 25 km from the second. */
const LIMURU = { lat: -1.1136, lng: 36.6423 };

test('an incident ahead alerts the travellers and their manager once each, however far off it is', async () => {
  const context = await startDepartedScenario();
  const { scenario, worker, teammate, manager } = context;
  await reportPosition(teammate, GILGIL);
  await verifyIncident(context, GILGIL);
  await scenario.expectAlerts(
    [worker, 'nearby_incident'],
    [teammate, 'nearby_incident'],
    [manager, 'nearby_incident'],
  );

  const readWording = async (actor) => (await actor.sync()).list('alert')[0].wording;
  expect(await readWording(worker)).toMatchObject({
    title: 'Incident ahead: Roadblock',
    text: 'Severity 2 · Within 10 km of the straight line between your waypoints',
  });
  expect((await readWording(manager)).text).toBe(
    'Severity 2 · Ahead of Clinic run · Near Tom Teammate (0 km)',
  );
});

test('an incident on a leg that is behind them alerts nobody', async () => {
  const context = await startDepartedScenario();
  await context.worker.patch(context.path, { action: 'check_in' });
  await verifyIncident(context, LIMURU);
  await context.scenario.expectAlerts();
});

test('a journey is warned of a current incident when it leaves, and not while it is only planned', async () => {
  const context = await startPlannedScenario();
  const { scenario, worker, path } = context;
  await verifyIncident(context, GILGIL);
  await scenario.expectAlerts();
  await worker.patch(path, { action: 'depart' });
  await scenario.expectAlertCounts({ journey_started: 1, nearby_incident: 3 });
});

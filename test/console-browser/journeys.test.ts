import { test } from 'vitest';
import { GILGIL, planJourney, readJourney, verifyIncident } from '../journeys/support';
import { startStandardScenario } from '../support/scenario';
import { clickButton, submitDialog } from './support/actions';
import { expect, expectAccessible } from './support/expect';
import { openConsole } from './support/open-console';

test('a manager reads what is on the route, approves the journey, and logs a radio check-in', async () => {
  const context = await startStandardScenario();
  const { scenario, admin, team, worker, manager } = context;
  await admin.patch(`/teams/${team.id}`, { requiresJourneyApproval: true });
  await verifyIncident(context, GILGIL);
  const { path, journey } = await planJourney(scenario, worker, [worker]);
  const page = await openConsole(scenario, manager, { path: '/operations' });
  const movements = page.getByRole('region', { name: 'Movements' });
  await expect(movements).toContainText('Needs approval');
  await movements.getByRole('link', { name: 'Clinic run' }).click();
  await expect(page.getByRole('region', { name: 'Incidents along the route', exact: true })).toContainText(
    'Roadblock',
  );
  await clickButton(page, 'Approve');
  await expect(page.getByRole('region', { name: 'Log' })).toContainText('Approved');

  await worker.patch(path, { action: 'depart' });
  await expect(page.getByText('Next: Naivasha')).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Log a report');
  await submitDialog(page, 'Log report');
  expect((await readJourney(worker, journey)).log.at(-1)).toMatchObject({
    action: 'check_in',
    by: { name: manager.name },
  });
  await scenario.expectAlertCounts({ journey_approval: 1, journey_approved: 1, nearby_incident: 2 });
});

import { MINUTE_MS } from '@safety/core/time';
import { test } from 'vitest';
import { registerPushToken, startTimer } from '../emergencies/support';
import { ALLOW_LOOPBACK } from '../support/http-receiver';
import { startStandardScenario } from '../support/scenario';
import { connectVoiceService } from '../voice/support';
import { clickButton, fillFields, pickOption, submitDialog } from './support/actions';
import { expect } from './support/expect';
import { openConsole } from './support/open-console';

const OFFICER_NAMES = ['Abe Day', 'Bea Evening', 'Cy Night', 'Di Morning'];
const MISSED_TIME = Date.parse('2030-03-05T02:00:00Z');
/** A timer of 5 minutes is missed once its grace period of 2 has passed too. */
const TIME_TO_MISS_MS = 7 * MINUTE_MS;

const getPanel = (page, name) => page.getByRole('region', { name, exact: true });

/** Eight-hour shifts from 08:00, which the team's missed check-ins go to first. */
async function setUpRota(scenario, admin, team) {
  const page = await openConsole(scenario, admin, { path: '/rotas' });
  await clickButton(page, 'Add rota');
  await fillFields(page, {
    Name: 'Duty officer',
    'First shift starts, in that zone': '2030-03-04T08:00',
    'Shift length': '8',
  });
  await page.getByLabel('Unit').selectOption('hour');
  for (const name of OFFICER_NAMES) await pickOption(page, 'Add a person', name);
  await submitDialog(page, 'Save');

  await page.getByRole('link', { name: 'Escalation policies' }).click();
  await clickButton(page, 'Add policy');
  await fillFields(page, { Name: 'Duty first' });
  await pickOption(page, 'Whoever is on duty on', 'Duty officer');
  await submitDialog(page, 'Save');
  await clickButton(page, `Choose policies for ${team.name}`);
  await page.getByLabel('Missed check-in', { exact: true }).selectOption('Duty first');
  await submitDialog(page, 'Save');
  await page.goto('about:blank');
}

test('at 02:00 only the person on duty is rung, follows the checklist and hands over, while the overseer watches', async () => {
  const { scenario, org, team, worker, admin } = await startStandardScenario({ environment: ALLOW_LOOPBACK });
  const { calls } = await connectVoiceService(admin);
  const officers = await Promise.all(
    OFFICER_NAMES.map((name, index) => org.addUser(name, 'responder', { phone: `+25470000020${index}` })),
  );
  const [, , nightOfficer, morningOfficer] = officers;
  const overseer = await org.addUser('Olu Overseer', 'manager', { phone: '+254700000300' });
  await admin.patch(`/users/${overseer.id}`, { oversees: 'all' });
  await Promise.all([...officers, overseer].map(registerPushToken));
  await setUpRota(scenario, admin, team);
  await scenario.advance(MISSED_TIME - TIME_TO_MISS_MS - scenario.clock.getTime());
  await scenario.expectAlertKindsAmong('duty_started', 'duty_ended');

  await startTimer(worker);
  await scenario.advance(TIME_TO_MISS_MS);
  const [{ emergencyId }] = await scenario.expectAlerts([nightOfficer, 'timer_missed']);
  await scenario.advance(MINUTE_MS);
  expect(calls.map(({ to }) => to)).toEqual([nightOfficer.user.phone]);
  expect(String(await calls[0].answer())).toContain('Wes Worker missed a check-in');
  await calls[0].press('1');

  const [nightPage, morningPage, overseerPage] = await Promise.all([
    openConsole(scenario, nightOfficer, { path: `/operations/emergencies/${emergencyId}` }),
    openConsole(scenario, morningOfficer),
    openConsole(scenario, overseer),
  ]);
  const watchedEmergencies = getPanel(overseerPage, 'Emergencies');
  await expect(watchedEmergencies).toContainText(/Wes Worker.*Cy Night/);
  const checklist = getPanel(nightPage, 'Checklist');
  await expect(checklist).toContainText('0 of 5 done');
  for (const step of await checklist.getByRole('checkbox').all()) await step.check();
  await expect(checklist).toContainText('5 of 5 done');
  await expect(getPanel(nightPage, 'Timeline').getByText(/^Ticked by Cy Night/)).toHaveCount(5);

  await clickButton(nightPage, 'Hand over');
  await pickOption(nightPage, 'Colleague', morningOfficer.name);
  await submitDialog(nightPage, 'Ask to take over');
  await scenario.expectAlerts([morningOfficer, 'handover']);
  await expect(nightPage.getByRole('main')).toContainText(
    'Acknowledged by Cy Night · Waiting for Di Morning to take over',
  );
  await clickButton(morningPage, 'Take over: Wes Worker');

  await expect(watchedEmergencies).toContainText(/Wes Worker.*Di Morning/);
  await scenario.expectAlerts([nightOfficer, 'handover_answered']);
  expect(calls).toHaveLength(1);
  expect(scenario.pushes.filter(({ pushId }) => pushId.endsWith(overseer.id))).toEqual([]);
});

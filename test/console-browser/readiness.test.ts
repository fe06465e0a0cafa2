import { test } from 'vitest';
import { raiseSos, registerPushToken, SAFE_PIN, setPins } from '../emergencies/support';
import { startScenario, startStandardScenario } from '../support/scenario';
import { clickButton, fillFields, pickOption, submitDialog } from './support/actions';
import { expect, expectAccessible } from './support/expect';
import { openConsole } from './support/open-console';

test("a new organization's admin starts with an empty checklist and the gaps", async () => {
  const scenario = await startScenario({ pushSender: null });
  const page = await openConsole(scenario, (await scenario.createOrg()).admin);
  await expect(page.getByRole('region', { name: 'Set-up checklist' })).toContainText('0 of 6');
  await expect(page.getByRole('table', { name: 'Gaps' })).toContainText('Relief Works has no responder');
  await expect(page.getByRole('region', { name: 'Delivery channels' })).toContainText('no push sender');
});

test('the checklist ends when a responder acknowledges the drill', async () => {
  const { scenario, admin, responder } = await startStandardScenario();
  await admin.patch('/org', { emergencyNumber: '+254 20 555 0100' });
  const page = await openConsole(scenario, admin);
  const checklist = page.getByRole('region', { name: 'Set-up checklist' });
  await expect(checklist).toContainText('5 of 6');
  await clickButton(page, 'Send a drill SOS');
  await submitDialog(page, 'Send drill');

  const [alert] = await scenario.expectAlerts([responder, 'sos']);
  expect(alert.details.drill).toBe(true);
  await responder.patch(`/sos/${alert.refId}`, { action: 'acknowledge' });
  await expect(page.getByText('Acknowledged by Ray Responder')).toBeVisible();
  await clickButton(page, 'End drill');
  await expect(page.getByText('Drill ended.')).toBeVisible();
  await expect(checklist).toBeHidden();
  await scenario.expectAlerts([responder, 'all_clear']);
});

test('readiness shows who would be woken for a person, in order', async () => {
  const { scenario, manager, responder, admin } = await startStandardScenario();
  await Promise.all([manager, responder].map(registerPushToken));
  const page = await openConsole(scenario, admin);
  await pickOption(page, 'Person', 'Wes Worker');
  await expect(page.getByRole('group', { name: 'Missed check-in' }).getByRole('listitem')).toHaveText([
    /At once.*Mia Manager/,
    /\+10.min.*Ray Responder/,
    /\+12.min.*Ada Admin/,
  ]);
  await expectAccessible(page);
});

test('an admin with PINs ends their drill with a PIN', async () => {
  const { scenario, admin, responder } = await startStandardScenario();
  await setPins(admin);
  await raiseSos(admin, { drill: true });
  const page = await openConsole(scenario, admin, { path: '/readiness' });
  await clickButton(page, 'End drill');
  await fillFields(page, { 'Your PIN': SAFE_PIN });
  await submitDialog(page, 'End drill');
  await scenario.expectAlerts([responder, 'sos'], [responder, 'all_clear']);
});

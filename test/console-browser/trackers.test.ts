import { test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { clickButton, fillFields, pickOption, submitDialog } from './support/actions';
import { expect, expectAccessible } from './support/expect';
import { openConsole } from './support/open-console';

test('an admin creates the address, and registers a device that has reported to it', async () => {
  const { scenario, admin, worker } = await startStandardScenario();
  const page = await openConsole(scenario, admin, { path: '/trackers' });
  await clickButton(page, 'Set up');
  const url = await page.getByLabel('OsmAnd or Traccar Client', { exact: true }).inputValue();
  await fetch(`${url}?id=48151623&lat=-1.2864&lon=36.8172`);
  await submitDialog(page, 'Done');
  await page.reload();

  await clickButton(page, 'Register 48151623');
  await fillFields(page, { Name: 'Belt tracker' });
  await pickOption(page, 'Carried by (optional)', worker.name);
  await submitDialog(page, 'Save');

  await expect(page.getByRole('row', { name: /Belt tracker/ })).toContainText(/48151623.*Wes Worker/);
  await expect(page.getByText('Unknown devices', { exact: true })).toBeHidden();
  await expectAccessible(page);
});

import { SECOND_MS } from '@safety/core/time';
import { range } from 'es-toolkit';
import { test } from 'vitest';
import { DURESS_PIN, setPins, startSosScenario } from '../emergencies/support';
import { addVerifiedIncident, submitReport } from '../incidents/fixtures';
import { startMusterScenario } from '../musters/muster-scenario';
import { startStandardScenario } from '../support/scenario';
import { clickButton, pickOption } from './support/actions';
import { expect, expectAccessible } from './support/expect';
import { openConsole } from './support/open-console';

test('a chart can be read as a table', async () => {
  const context = await startSosScenario();
  await addVerifiedIncident(context);
  await context.scenario.advance(100 * SECOND_MS);
  await context.responder.patch(context.emergencyPath, { action: 'acknowledge' });

  const page = await openConsole(context.scenario, context.admin, { path: '/reports' });

  const panel = page.getByRole('region', { name: 'Time to acknowledge' });
  await expect(panel.getByRole('img', { name: 'Bar chart' })).toContainText('2 min');
  await clickButton(panel, 'Show table');
  await expect(panel.getByRole('cell')).toHaveText(['Mar 2030', '1 min 40 s', '–']);
  await expectAccessible(page);
});

test('the report of an SOS that was resolved under duress says who was told of that', async () => {
  const { scenario, worker, responder, path } = await startSosScenario();
  await setPins(worker);
  await worker.patch(path, { action: 'resolve', pin: DURESS_PIN });
  await scenario.expectAlertCounts({ duress: 2 });
  const page = await openConsole(scenario, responder, { path: '/reports/emergencies?kind=duress' });
  await page.getByRole('table').getByRole('link', { name: worker.name }).click();

  await expect(page.getByRole('table', { name: 'Who was told' })).toContainText(/Ray Responder.*duress/i);
  await expectAccessible(page);
});

test('a muster report prints everyone with their answers, and no controls', async () => {
  const { scenario, manager, worker, sendAnswer } = await startMusterScenario();
  await sendAnswer(worker, 'ok');
  const page = await openConsole(scenario, manager, { path: '/reports/musters' });
  await page.getByRole('table').getByRole('link').click();
  const rows = page.getByRole('table', { name: 'Who was asked' }).locator('tbody tr');
  await rows.first().waitFor();
  await expectAccessible(page);

  await page.emulateMedia({ media: 'print' });
  await expect(rows).toHaveText([/Ana Colleague.*No response/, /Wes Worker.*Safe.*08:00:00/]);
  await expect(page.getByRole('button')).toHaveCount(0);
});

test("the audit log pages through one person's entries", async () => {
  const context = await startStandardScenario();
  await Promise.all(range(51).map(() => submitReport(context)));
  const page = await openConsole(context.scenario, context.admin, { path: '/audit' });
  await page.getByRole('table').waitFor();
  await pickOption(page, 'Person', 'Wes Worker');
  await expect(page).toHaveURL(/userId=/);
  await clickButton(page, 'Show older');
  await expect(page.getByText('51 results')).toBeVisible();

  await pickOption(page, 'Person', 'Ada Admin');
  await expect(page.getByRole('table')).toContainText('Saved a team');
  await expectAccessible(page);
});

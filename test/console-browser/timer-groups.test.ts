import { test } from 'vitest';
import { listUnansweredKinds, startGroupScenario } from '../storm/support';
import { expect, expectAccessible } from './support/expect';
import { openConsole } from './support/open-console';

test("a responder acknowledges a team's missed timers at once, which leaves the SOS unanswered", async () => {
  const { scenario, responder } = await startGroupScenario();
  const page = await openConsole(scenario, responder, { path: '/operations' });
  await expect(
    page.getByRole('region', { name: 'Emergencies', exact: true }).getByRole('listitem'),
  ).toContainText(['Wes Worker', /22 missed check-ins in Drivers.*The mobile network may be down/]);
  await page.getByRole('button', { name: 'Show people' }).click();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Acknowledge all 22' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Acknowledge all 22' }).click();

  await expect.poll(() => listUnansweredKinds(responder)).toEqual(['sos']);
});

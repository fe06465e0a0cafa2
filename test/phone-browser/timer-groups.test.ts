import { test } from 'vitest';
import { listUnansweredKinds, startGroupScenario } from '../storm/support';
import { openTab } from './alarm-steps';
import { expect } from './support/expect';

test("a responder acknowledges a team's missed timers at once, which leaves the SOS unanswered", async () => {
  const { scenario, responder } = await startGroupScenario();
  const phone = await openTab(scenario, responder, 'Alerts');
  const { page } = phone;
  await expect(page.getByText('The mobile network may be down')).toBeVisible();
  await phone.expectAccessible();

  await page.getByRole('button', { name: 'Acknowledge all 22' }).click();
  await page.getByRole('button', { name: 'Acknowledge all 22', exact: true }).click();

  await expect.poll(() => listUnansweredKinds(responder)).toEqual(['sos']);
  await expect(page.getByText('All acknowledged by Ray Responder')).toBeVisible();
});

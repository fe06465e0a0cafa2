import { test } from 'vitest';
import { startTimer } from '../emergencies/support';
import { startRotaScenario } from '../rotas/support';
import { openTab } from './alarm-steps';
import { expectText, getButton } from './support/locators';

test('taking duty fails offline, works online, and can be undone', async () => {
  const { scenario, first, second } = await startRotaScenario();
  const phone = await openTab(scenario, second, 'Safety', { width: 320 });
  const { page } = phone;
  await getButton(page, /^Fay First is on duty until/).click();
  await phone.expectAccessible();
  await getButton(page, 'Take duty now').click();
  await phone.goOffline();
  await getButton(page.getByRole('dialog'), /^Take duty$/).click();
  await page
    .getByRole('dialog')
    .getByText(/server/)
    .waitFor();
  await phone.goOnline();
  await scenario.expectAlerts();

  await getButton(page.getByRole('dialog'), /^Take duty$/).click();
  await page.getByRole('heading', { name: /^You are on duty until/ }).waitFor();
  await scenario.expectAlerts([first, 'duty_ended'], [second, 'duty_started']);

  await getButton(page, 'Hand duty back').click();
  await getButton(page.getByRole('dialog'), 'Hand duty back').click();
  await expectText(page, 'Take duty now');
  await scenario.expectAlerts([second, 'duty_ended'], [first, 'duty_started']);
});

test('a timer that falls due after a hand-off names the person who is on duty then', async () => {
  const { scenario, worker, second } = await startRotaScenario({ shiftUnit: 'hour' });
  await startTimer(worker, { minutes: 90 });
  const { page } = await openTab(scenario, worker, 'Safety');
  await getButton(page, /^Inspect the pump/).click();
  await expectText(page, second.name);
});

import { expectText, getButton } from './support/locators';
import { openPhone } from './support/open-phone';

export async function openTab(scenario, actor, name, options = {}) {
  const phone = await openPhone(scenario, actor, options);
  await phone.page.getByRole('tab', { name }).click();
  return phone;
}

export async function fillTimerForm(page) {
  await getButton(page, /^Start safety timer/).click();
  await page.getByLabel('Task').fill('Inspect the pump');
  await page.getByLabel('Duration in minutes').fill('5');
}

export async function startTimerOnScreen(page) {
  await fillTimerForm(page);
  await getButton(page, 'Start timer').click();
}

export async function pressSos(page) {
  await getButton(page, /^SOS (Tap once|Active)/).click();
  await expectText(page, 'Sending SOS in');
}

export const typePin = (page, pin) => page.getByLabel('PIN', { exact: true }).fill(pin);

import { expect } from './expect';

export function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export async function fillFields(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await scope.getByLabel(label, { exact: true }).fill(value);
}

/** Picks an option of a searchable `Select` or `MultiSelect`. */
export async function pickOption(page, label, optionName) {
  const input = page.getByLabel(label, { exact: true }).and(page.locator('input'));
  await input.click();
  await page.getByRole('listbox').getByRole('option', { name: optionName }).click();
  await input.blur();
}

/** Clicks the open dialog's button and waits until that dialog has closed. */
export async function submitDialog(page, buttonName) {
  const button = page.getByRole('dialog').getByRole('button', { name: buttonName, exact: true });
  await button.click();
  await expect(button).toBeHidden();
}

export async function openRailEntry(page, name) {
  await page.getByRole('navigation', { name: 'Main' }).getByRole('link', { name }).click();
  await expect(page.getByRole('heading', { level: 1, name })).toBeVisible();
}

export async function signIn(page, email, password) {
  await fillFields(page, { Email: email, Password: password });
  await clickButton(page, 'Sign in');
}

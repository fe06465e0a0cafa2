import { createJpeg } from '../incidents/fixtures';
import { expect } from './support/expect';
import { getButton } from './support/locators';
import { openPhone } from './support/open-phone';

export const getMyReports = (page) => page.getByRole('group', { name: 'My reports' });

/** Opens a phone on its Feed tab, and waits for its first sync. */
export async function openFeed({ scenario }, actor, options = {}) {
  const phone = await openPhone(scenario, actor, options);
  await phone.page.getByRole('tab', { name: 'Feed' }).click();
  await expect(phone.page.getByText('Last synced')).toBeVisible();
  return phone;
}

export async function relaunchOnFeed(phone) {
  await phone.relaunch();
  await phone.page.getByRole('tab', { name: 'Feed' }).click();
}

/** Opens the report form and fills in everything that it requires, except the location. */
export async function startReport({ page }, title) {
  await getButton(page, 'Report incident').click();
  await getButton(page, 'Category').click();
  await page.getByRole('radio', { name: 'Robbery or theft' }).click();
  await page.getByRole('radio', { name: 'Severity 3' }).click();
  await page.getByLabel('Title').fill(title);
}

export async function addPhotos(phone, count) {
  const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() };
  await phone.pickPhotos(getButton(phone.page, 'Choose photos'), Array(count).fill(file));
  await expect(getButton(phone.page, 'Remove photo')).toHaveCount(count);
}

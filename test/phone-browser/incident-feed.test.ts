import { DAY_MS, HOUR_MS, toTimestamp } from '@safety/core/time';
import { getDefaultCategoryId } from '@safety/server/incidents/categories';
import { test } from 'vitest';
import {
  addVerifiedIncident,
  createJpeg,
  GOMA,
  INDIAN_OCEAN,
  KAMPALA,
  uploadPhoto,
} from '../incidents/fixtures';
import { START_TIME, startStandardScenario } from '../support/scenario';
import { openFeed, relaunchOnFeed } from './incident-steps';
import { expect } from './support/expect';
import { getButton, getVisibleText } from './support/locators';
import { openPhone } from './support/open-phone';

function expectRows(page, titles) {
  const rows = page.getByRole('button', { name: /^Severity/ });
  const listTitles = async () => (await rows.allInnerTexts()).map((text) => text.split('\n')[1]).sort();
  return expect.poll(listTitles).toEqual(titles);
}

async function applyFilters(page, ...labels) {
  await getButton(page, /^Filters/).click();
  for (const name of labels)
    await page.getByRole('checkbox', { name }).or(page.getByRole('radio', { name })).click();
  await getButton(page, /^Show/).click();
}

test('acceptance 5: feed filters', async () => {
  const context = await startStandardScenario();
  await addVerifiedIncident(context, { title: 'Goma today', ...GOMA });
  await addVerifiedIncident(context, { title: 'Kampala today', ...KAMPALA });
  await addVerifiedIncident(context, {
    title: 'Kampala earlier',
    ...KAMPALA,
    occurredAt: toTimestamp(START_TIME - 2 * DAY_MS),
  });
  const { page } = await openFeed(context, context.responder);
  await expectRows(page, ['Goma today', 'Kampala earlier', 'Kampala today']);

  await applyFilters(page, 'Uganda', '24 h');
  await expectRows(page, ['Kampala today']);

  await applyFilters(page, 'Critical');
  await expect(getVisibleText(page, 'No incidents match these filters.').last()).toBeVisible();
});

test('acceptance 6: offline feed', async () => {
  const context = await startStandardScenario();
  await addVerifiedIncident(context, { title: 'Road blocked', ...GOMA });
  const phone = await openFeed(context, context.responder);
  await phone.goOffline();
  await context.scenario.advance(HOUR_MS);
  await relaunchOnFeed(phone);
  await expectRows(phone.page, ['Road blocked']);
  await expect(getVisibleText(phone.page, 'Offline – showing cached data')).toBeVisible();
  await expect(phone.page.getByText(/Last synced 0?8:00/)).toBeVisible();
});

test('search and the severity, category, party and "At sea" filters work offline', async () => {
  const context = await startStandardScenario();
  const categoryId = getDefaultCategoryId(context.org.id, 'crime');
  await addVerifiedIncident(context, {
    title: 'Piracy',
    ...INDIAN_OCEAN,
    severity: 3,
    categoryId,
    parties: ['armed_group'],
  });
  await addVerifiedIncident(context, { title: 'Checkpoint', notes: 'Contrôle des papiers' });
  const phone = await openFeed(context, context.responder);
  const { page } = phone;
  await phone.goOffline();

  await page.getByRole('searchbox').fill('controle');
  await expectRows(page, ['Checkpoint']);
  await getButton(page, 'Clear search').click();

  await applyFilters(page, 'At sea', 'Serious', 'Robbery or theft', 'Armed group');
  await expectRows(page, ['Piracy']);
});

test('a French phone shows and searches a built-in category in French', async () => {
  const context = await startStandardScenario();
  const { title } = await addVerifiedIncident(context);
  const { page } = await openPhone(context.scenario, context.responder, { languageTag: 'fr-FR' });
  await page.getByRole('tab', { name: 'Fil' }).click();
  await page.getByRole('searchbox').fill('barrage');
  await expect(getButton(page, title)).toContainText('Barrage ou route bloquée');
});

test('a photo opens in the full-screen viewer', async () => {
  const context = await startStandardScenario();
  const { id, title } = await addVerifiedIncident(context);
  for (const color of ['red', 'green']) await uploadPhoto(context.worker, id, await createJpeg(color));
  const { page } = await openFeed(context, context.responder);
  await getButton(page, title).click();
  await getButton(page, 'Photo 1 of 2').click();
  await getButton(page, 'Next photo').click();
  const image = page.getByRole('dialog').getByAltText('Photo 2 of 2');
  await expect.poll(async () => (await image.boundingBox())?.width).toBe(page.viewportSize().width);
});

import { test } from 'vitest';
import { startFeedScenario } from '../hazards/feed-scenario';
import { buildEarthquake, formatUsgs, listIncidents } from '../hazards/fixtures';
import { KAMPALA } from '../incidents/fixtures';
import { clickButton, fillFields, pickOption, submitDialog } from './support/actions';
import { expect, expectAccessible } from './support/expect';
import { openConsole } from './support/open-console';

test("an admin subscribes to a feed, and the chosen country's hazards go to review", async () => {
  const feed = formatUsgs(buildEarthquake(), buildEarthquake({ id: 'abroad', ...KAMPALA }));
  const { scenario, admin, manager, receiver } = await startFeedScenario({ '/feed': feed });
  const page = await openConsole(scenario, admin, { path: '/hazard-feeds' });
  await expect(page.getByText('No hazard feeds')).toBeVisible();
  await clickButton(page, 'Add feed');
  await fillFields(page, { Name: 'Earthquakes', Address: `${receiver.url}/feed` });
  await page.getByPlaceholder('Type to search').fill('Ken');
  await pickOption(page, 'Countries', 'Kenya');
  await page.getByLabel('Send to review').check();
  await expectAccessible(page);
  await submitDialog(page, 'Subscribe');

  await expect(page.getByRole('region', { name: 'Earthquakes' })).toContainText('Working');
  expect(await listIncidents(manager)).toMatchObject([{ countryCode: 'KE', status: 'submitted' }]);
});

test('a feed that starts to fail shows the cause, and can be removed', async () => {
  const { scenario, admin, documents, subscribeAndPoll } = await startFeedScenario({ '/feed': formatUsgs() });
  await subscribeAndPoll();
  documents['/feed'] = '<!DOCTYPE html><title>Moved</title>';
  const page = await openConsole(scenario, admin, { path: '/hazard-feeds' });
  await clickButton(page, 'Check now');
  await expect(page.getByRole('region', { name: 'Warnings' })).toContainText(/Failing.*This is a web page/);
  await expectAccessible(page);

  await clickButton(page, 'Unsubscribe from Warnings');
  await submitDialog(page, 'Unsubscribe');
  await expect(page.getByText('No hazard feeds')).toBeVisible();
});

test('editing a feed keeps a concurrent change to another field', async () => {
  const { scenario, admin, subscribeAndPoll, waitForPoll } = await startFeedScenario({
    '/feed': formatUsgs(),
  });
  await subscribeAndPoll();
  const page = await openConsole(scenario, admin, { path: '/hazard-feeds' });
  await clickButton(page, 'Edit Warnings');
  await fillFields(page, { Name: 'Earthquakes' });
  await subscribeAndPoll({ minSeverity: 4 });
  await submitDialog(page, 'Save');
  expect(await waitForPoll()).toMatchObject({ name: 'Earthquakes', minSeverity: 4 });
});

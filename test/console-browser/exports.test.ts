import { readFile } from 'node:fs/promises';
import { test } from 'vitest';
import { addVerifiedIncident, GOMA } from '../incidents/fixtures';
import { startStandardScenario } from '../support/scenario';
import { clickButton } from './support/actions';
import { expect, expectAccessible } from './support/expect';
import { openConsole } from './support/open-console';

test("the export menu downloads what the page's filters select", async () => {
  const context = await startStandardScenario();
  await addVerifiedIncident(context, { title: 'In Nairobi' });
  await addVerifiedIncident(context, { title: 'In Goma', ...GOMA });
  const page = await openConsole(context.scenario, context.manager, { path: '/incidents?country=CD' });
  await clickButton(page, 'Export');
  await expectAccessible(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('menuitem', { name: 'GeoJSON' }).click(),
  ]);
  const { features } = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(features).toMatchObject([{ properties: { title: 'In Goma' } }]);
});

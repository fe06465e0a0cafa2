import { test } from 'vitest';
import { startSosScenario } from '../emergencies/support';
import { expectText, getButton } from './support/locators';
import { openPhone } from './support/open-phone';

test("in Arabic, an emergency's coordinates are isolated, since Android ignores `writingDirection`", async () => {
  const { scenario, responder } = await startSosScenario();
  const { page } = await openPhone(scenario, responder, { languageTag: 'ar', showsOverlays: false });
  await getButton(page, 'Wes Worker').click();
  await expectText(page, '\u2066-1.28640, 36.81720\u2069');
});

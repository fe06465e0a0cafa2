import { expect, test } from 'vitest';
import { WORKER_NUMBER } from '../channels/sms-scenario';
import { DURESS_PIN, enterPin, raiseSos, setPins } from '../emergencies/support';
import { findCode, startTextedMuster, startTextsScenario } from './support';

test('duress is not texted to a manager who shares the subject’s number', async () => {
  const { scenario, admin, manager, worker, sendText, listTextsTo } = await startTextsScenario();
  await admin.patch(`/users/${manager.id}`, { phone: WORKER_NUMBER });
  await setPins(worker);
  await enterPin(worker, DURESS_PIN);
  await sendText(WORKER_NUMBER, 'All quiet');
  expect(await listTextsTo(WORKER_NUMBER)).toEqual([expect.stringContaining('Your text is received')]);
  await scenario.expectAlertKindsAmong('duress', 'text');
});

test('an ACK from a shared number does not reveal duress that followed the SOS', async () => {
  const { scenario, admin, worker, responder, sendText, listTextsTo } = await startTextsScenario();
  await admin.patch(`/users/${responder.id}`, { phone: WORKER_NUMBER });
  await setPins(worker);
  const { path } = await raiseSos(worker);
  const code = findCode('ACK', (await listTextsTo(WORKER_NUMBER))[0]);
  await worker.patch(path, { action: 'resolve', pin: DURESS_PIN });
  expect(await sendText(WORKER_NUMBER, `ACK ${code}`)).toContain('no open emergency');
  await scenario.expectAlertKindsAmong('sos', 'duress');
});

test('on a shared number, a muster’s code and its reply name their person', async () => {
  const context = await startTextsScenario();
  const { admin, driver, sendText, listTextsTo } = context;
  await admin.patch(`/users/${driver.id}`, { phone: WORKER_NUMBER });
  await startTextedMuster(context);
  const requestText = (await listTextsTo(WORKER_NUMBER)).find((text) => text.includes('Dee Driver'));
  expect(await sendText(WORKER_NUMBER, `OK ${findCode('OK', requestText)}`)).toBe(
    'Dee Driver\nYou are counted as safe.',
  );
});

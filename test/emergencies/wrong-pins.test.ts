import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { enterPin, findOpenEmergency, SAFE_PIN, setPins, startTimer, WRONG_PIN } from './support';

async function enterPins(pins) {
  const context = await startStandardScenario();
  await setPins(context.worker);
  for (const pin of pins) {
    await enterPin(context.worker, pin);
    await context.scenario.advance(1);
  }
  return context;
}

const FOUR_WRONG_PINS = Array(4).fill(WRONG_PIN);

async function startWrongPinsScenario() {
  const context = await enterPins([...FOUR_WRONG_PINS, WRONG_PIN]);
  const [{ emergencyId }] = await context.scenario.expectAlerts([context.responder, 'wrong_pins']);
  return { ...context, emergencyId };
}

test('five wrong PINs in a row raise an alarm that their owner cannot see', async () => {
  const { worker, emergencyId } = await startWrongPinsScenario();
  const answers = [(await worker.sync()).pages, await worker.get('/me/safety'), await worker.get('/me/data')];
  expect(JSON.stringify(answers)).not.toMatch(new RegExp(`wrong_pins|${emergencyId}`));
});

test('a right PIN restarts the count', async () => {
  const { scenario } = await enterPins([...FOUR_WRONG_PINS, SAFE_PIN, ...FOUR_WRONG_PINS]);
  await scenario.expectAlerts();
});

test('the safe PIN does not end the alarm', async () => {
  const { worker, responder } = await startWrongPinsScenario();
  await worker.patch((await startTimer(worker)).path, { action: 'check_in', pin: SAFE_PIN });
  expect(await findOpenEmergency(responder)).toMatchObject({ kind: 'wrong_pins' });
});

test('a manager who has not been alerted yet sees that there is an alarm', async () => {
  const { worker, manager } = await startWrongPinsScenario();
  expect((await manager.sync()).get('welfareFlag', worker.id)).toMatchObject({
    kind: 'wrong_pins',
    outcome: null,
  });
});

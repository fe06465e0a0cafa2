import { createSosId } from '@safety/core/channels/sos-text';
import { sealPin } from '@safety/core/emergencies/pins/cryptography';
import { musterCommands } from '@safety/core/musters/commands';
import { sosCommands } from '@safety/core/sos/commands';
import { formatSosText, formatTimerText, formatWritesText } from '@safety/core/texts/prefilled-texts';
import { MINUTE_MS } from '@safety/core/time';
import { timerCommands } from '@safety/core/timers/commands';
import { expect, test } from 'vitest';
import { RESPONDER_NUMBER, WORKER_NUMBER } from '../channels/sms-scenario';
import { DURESS_PIN, findOpenEmergency, NAIROBI, setPins, startTimer } from '../emergencies/support';
import { startHeadlessPhone } from '../support/headless-phone';
import { createPrefillContext } from './prefill-context';
import { listRecords, startTextedMuster, startTextsScenario, STRANGER_NUMBER } from './support';

async function startOfflinePhone({ scenario, worker }) {
  const phone = await startHeadlessPhone(scenario, worker);
  phone.cutNetwork();
  const prefillContext = createPrefillContext(phone.session.getTextSigner(), scenario.clock.getTime());
  return {
    phone,
    prefillContext,
    async prefillTimerText(id, body) {
      await phone.enqueue(timerCommands.updateTimer, { id }, body);
      return formatTimerText(id, phone.listEntries('pending'), prefillContext);
    },
    async prefillSosText(context = prefillContext) {
      const id = createSosId(worker.id);
      await phone.enqueue(sosCommands.raiseSos, { id }, NAIROBI);
      return formatSosText(phone.view.get('sos', id), context);
    },
    async reconnect() {
      await phone.goOnline();
      await phone.waitUntilSynced();
    },
  };
}

test('a signed SOS works from a borrowed phone, and counts once with its queued write', async () => {
  const context = await startTextsScenario();
  const { scenario, worker, responder, sendText } = context;
  const { prefillSosText, reconnect } = await startOfflinePhone(context);
  await sendText(STRANGER_NUMBER, await prefillSosText());
  expect(await findOpenEmergency(responder)).toMatchObject({ subjectId: worker.id, position: NAIROBI });
  await reconnect();
  await scenario.expectAlerts([responder, 'sos']);
});

test("an unsigned SOS from the member's own number counts once with its queued write", async () => {
  const context = await startTextsScenario();
  const { prefillContext, prefillSosText, reconnect } = await startOfflinePhone(context);
  await context.sendText(WORKER_NUMBER, await prefillSosText({ ...prefillContext, signer: undefined }));
  await context.scenario.expectAlerts([context.responder, 'sos']);
  await reconnect();
  await context.scenario.expectAlerts();
});

test('a prefilled SOS that is sent again after it was closed alerts again', async () => {
  const context = await startTextsScenario();
  const { scenario, responder, sendText } = context;
  const text = await (await startOfflinePhone(context)).prefillSosText();
  await sendText(WORKER_NUMBER, text);
  const [{ emergencyId }] = await scenario.expectAlerts([responder, 'sos']);
  await responder.patch(`/emergencies/${emergencyId}`, { action: 'close', outcome: 'false_alarm' });
  await sendText(WORKER_NUMBER, text);
  expect(await findOpenEmergency(responder)).toMatchObject({ position: NAIROBI });
  await scenario.expectAlerts([responder, 'sos']);
});

test("a made-up code raises nothing in a manager's name, and shows as unverified with its number", async () => {
  const { scenario, manager, responder, sendText, listTextsTo } = await startTextsScenario();
  await sendText(STRANGER_NUMBER, `-1.28640,36.81720 #00000001-${manager.id.slice(-6)}`);
  expect(await listTextsTo(RESPONDER_NUMBER)).toEqual([
    expect.stringContaining(`${STRANGER_NUMBER} · Unverified`),
  ]);
  await scenario.expectAlerts([responder, 'text']);
});

test('a signed code that was altered applies nothing', async () => {
  const context = await startTextsScenario();
  const { scenario, worker, responder, sendText } = context;
  const { timer } = await startTimer(worker);
  const text = await (await startOfflinePhone(context)).prefillTimerText(timer.id, { action: 'extend' });
  await sendText(WORKER_NUMBER, text.replace(',1;', ',3;'));
  expect(await listRecords(worker, 'safetyTimer')).toMatchObject([{ state: 'running', extensions: 0 }]);
  await scenario.expectAlerts([responder, 'text']);
});

test('a texted check-in that overtakes a queued one keeps its deadline when the queue arrives', async () => {
  const context = await startTextsScenario();
  const { scenario, worker, sendText } = context;
  const { timer } = await startTimer(worker, { minutes: 30, repeats: true });
  const { prefillTimerText, reconnect } = await startOfflinePhone(context);
  await prefillTimerText(timer.id, { action: 'check_in', intervalNumber: 1 });
  await prefillTimerText(timer.id, { action: 'check_in', intervalNumber: 2 });
  await scenario.advance(10 * MINUTE_MS);
  await sendText(WORKER_NUMBER, await prefillTimerText(timer.id, { action: 'check_in', intervalNumber: 3 }));
  await reconnect();
  expect(await listRecords(worker, 'safetyTimer')).toMatchObject([
    { intervalNumber: 4, dueAt: '2030-03-04T08:40:00.000Z' },
  ]);
});

test('a signed extension ends the alarm, and counts once', async () => {
  const context = await startTextsScenario();
  const { scenario, worker, manager, sendText } = context;
  const { timer } = await startTimer(worker);
  const { prefillTimerText, reconnect } = await startOfflinePhone(context);
  await scenario.advance(7 * MINUTE_MS);
  await sendText(WORKER_NUMBER, await prefillTimerText(timer.id, { action: 'extend' }));
  await scenario.expectAlerts([manager, 'timer_missed'], [manager, 'all_clear']);
  await reconnect();
  expect(await listRecords(worker, 'safetyTimer')).toMatchObject([{ extensions: 1 }]);
});

test('a signed check-in carries the sealed duress PIN', async () => {
  const context = await startTextsScenario();
  const { scenario, worker, manager, responder, sendText } = context;
  const pinSet = await setPins(worker);
  const { timer } = await startTimer(worker);
  const update = { action: 'check_in', sealedPin: sealPin(pinSet, timer.id, DURESS_PIN) };
  const text = await (await startOfflinePhone(context)).prefillTimerText(timer.id, update);
  expect(await sendText(WORKER_NUMBER, text)).toBe('Your timer has ended. Nobody is watching it now.');
  await scenario.expectAlerts([responder, 'duress'], [manager, 'duress']);
});

test('a signed answer counts, and words added to it alert a person', async () => {
  const context = await startTextsScenario();
  const { scenario, worker, manager, sendText } = context;
  const { request } = await startTextedMuster(context);
  const { phone, prefillContext } = await startOfflinePhone(context);
  const write = await phone.enqueue(
    musterCommands.answerRequest,
    { id: request.id, userId: worker.id },
    { answer: 'ok' },
  );
  const text = formatWritesText('Safe.', { targetId: request.id, writes: [write] }, prefillContext);
  await sendText(WORKER_NUMBER, `${text} but Amina is still inside`);
  expect(await listRecords(manager, 'response')).toMatchObject([{ answer: 'ok' }]);
  await scenario.expectAlerts([manager, 'text']);
});

test('one text ends a timer and starts the next', async () => {
  const context = await startTextsScenario();
  const { worker, sendText } = context;
  const { timer } = await startTimer(worker);
  const { phone, prefillContext, prefillTimerText, reconnect } = await startOfflinePhone(context);
  await prefillTimerText(timer.id, { action: 'finish' });
  const id = crypto.randomUUID();
  await phone.enqueue(timerCommands.startTimer, { id }, { task: 'Return trip', minutes: 30 });

  const reply = await sendText(
    WORKER_NUMBER,
    formatTimerText(id, phone.listEntries('pending'), prefillContext),
  );

  expect(reply).toContain('Your timer is running');
  await reconnect();
  expect(phone.listEntries('refused')).toEqual([]);
});

test("a prefilled call for help dates its position at the fix, not at the text's arrival", async () => {
  const context = await startTextsScenario();
  const { scenario, worker, manager, responder, sendText } = context;
  const { request } = await startTextedMuster(context);
  const { phone, prefillContext } = await startOfflinePhone(context);
  const write = await phone.enqueue(
    musterCommands.answerRequest,
    { id: request.id, userId: worker.id },
    { answer: 'help' },
  );
  const writes = [{ ...write, locatedAt: write.issuedAt }];
  await scenario.advance(MINUTE_MS);

  await sendText(
    WORKER_NUMBER,
    formatWritesText('Need help -1.28640,36.81720', { targetId: request.id, writes }, prefillContext),
  );

  expect((await findOpenEmergency(responder)).position).toMatchObject({ lat: -1.2864, at: write.issuedAt });
  await scenario.expectAlerts([responder, 'help'], [manager, 'help']);
});

import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@safety/core/time';
import { omit } from 'es-toolkit';
import { expect, test } from 'vitest';
import { WORKER_NUMBER } from '../channels/sms-scenario';
import { DURESS_PIN, enterPin, raiseSos, SAFE_PIN, setPins, startTimer } from '../emergencies/support';
import { listRecords, startTextsScenario } from './support';

test('someone with PINs cannot check in without one', async () => {
  const { worker, sendText } = await startTextsScenario();
  await setPins(worker);
  await startTimer(worker);
  expect(await sendText(WORKER_NUMBER, 'OK')).toBe('Not counted. Send it again, followed by your PIN.');
  expect(await listRecords(worker, 'safetyTimer')).toMatchObject([{ state: 'running' }]);
});

test('replies and the sender’s own texts are the same after the duress PIN as after the safe PIN', async () => {
  const { scenario, org, team, worker, manager, responder, sendText, listTextsTo } =
    await startTextsScenario();
  const colleague = await org.addUser('Cal Calm', 'worker', { teamIds: [team.id], phone: '+254700000005' });

  async function observeExchange(actor, number, pin) {
    await setPins(actor);
    for (const text of ['START 30', `OK ${pin}`, 'All quiet here', `END ${pin}`, 'OK'])
      await sendText(number, text);
    const { items } = await actor.get('/texts');
    return {
      replies: await listTextsTo(number),
      listed: new Set(
        items.map((item) => ({ ...omit(item, ['id', 'userId', 'userName']), from: item.from === number })),
      ),
      synced: await listRecords(actor, 'text'),
    };
  }

  const afterSafePin = await observeExchange(colleague, '+254700000005', SAFE_PIN);
  expect(await observeExchange(worker, WORKER_NUMBER, DURESS_PIN)).toEqual(afterSafePin);
  await scenario.expectAlerts([responder, 'text'], [responder, 'duress'], [manager, 'duress']);
});

test('the duress PIN among other words raises its alarm, and is not stored', async () => {
  const { scenario, worker, manager, responder, sendText } = await startTextsScenario();
  await setPins(worker);
  await sendText(WORKER_NUMBER, `all fine ${DURESS_PIN} see you`);
  expect(await scenario.querySql('SELECT text FROM texts')).toEqual([{ text: 'all fine **** see you' }]);
  await scenario.expectAlerts([responder, 'duress'], [manager, 'duress']);
});

test('no text from staff reaches someone under duress, even one that was already queued', async () => {
  const { scenario, worker, responder, gateway, listTextsTo } = await startTextsScenario();
  await setPins(worker);
  const body = { emergencyId: (await raiseSos(worker)).sos.progress.emergencyId, text: 'Police are coming' };
  gateway.respond = (response) => response.writeHead(503).end();
  await responder.put(`/texts/${randomUUID()}`, body);
  const attemptCount = (await listTextsTo(WORKER_NUMBER)).length;
  await enterPin(worker, DURESS_PIN);
  await scenario.advance(MINUTE_MS);
  expect((await responder.request('PUT', `/texts/${randomUUID()}`, body)).status).toBe(409);
  expect(await listTextsTo(WORKER_NUMBER)).toHaveLength(attemptCount);
  expect(await listRecords(responder, 'text')).toMatchObject([{ deliveryState: 'failed' }]);
  await scenario.expectAlertKindsAmong('sos', 'duress');
});

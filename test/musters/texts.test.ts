import { MUSTER_TEXT_DELAY_MS } from '@safety/core/musters/alert-kinds';
import { expect, test } from 'vitest';
import { WORKER_NUMBER } from '../channels/sms-scenario';
import { DRIVER_NUMBER, findCode, listRecords, startTextsScenario } from '../texts/support';
import { CURFEW, readNotice, sendNotice } from './notice-scenario';

/** Wes has the app, and Dee only a basic phone. */
async function startTextedRequest(fields) {
  const context = await startTextsScenario();
  const { scenario, worker, driver, listTextsTo } = context;
  const request = await sendNotice(context, fields);
  await scenario.expectAlerts([worker, 'request'], [driver, 'request']);
  const countTexts = async () => ({
    app: (await listTextsTo(WORKER_NUMBER)).length,
    basic: (await listTextsTo(DRIVER_NUMBER)).length,
  });
  return { ...context, request, countTexts };
}

test.each([
  ['a check-in', { kind: 'checkin' }, 1],
  ['an urgent notice', { urgent: true }, 1],
  ['an ordinary notice', {}, 0],
])(
  '%s is texted as often as its preview says: to a basic phone at once',
  async (_name, fields, appTextCount) => {
    const { scenario, team, manager, countTexts } = await startTextedRequest(fields);
    expect(await countTexts()).toEqual({ app: 0, basic: 1 });
    await scenario.advance(MUSTER_TEXT_DELAY_MS);
    expect(await countTexts()).toEqual({ app: appTextCount, basic: 1 });
    const reach = await manager.post('/request-previews', { kind: 'notice', teamId: team.id, ...fields });
    expect(reach.textCount).toBe(appTextCount + 1);
  },
);

test('someone who has read an urgent notice is not texted', async () => {
  const { scenario, worker, request, countTexts } = await startTextedRequest({ urgent: true });
  await readNotice(worker, request);
  await scenario.advance(MUSTER_TEXT_DELAY_MS);
  expect((await countTexts()).app).toBe(0);
});

test('the preview counts someone without a push token as unreachable unless they would be texted', async () => {
  const { scenario, team, manager } = await startTextsScenario();
  await scenario.advance(2 * MUSTER_TEXT_DELAY_MS);
  const previewNotice = (urgent) =>
    manager.post('/request-previews', { kind: 'notice', teamId: team.id, urgent });
  expect(await previewNotice(false)).toMatchObject({ recipientCount: 2, unreachableCount: 1 });
  expect(await previewNotice(true)).toMatchObject({ recipientCount: 2, unreachableCount: 0 });
});

test('a basic phone reads a notice with its code', async () => {
  const { manager, listTextsTo, sendText } = await startTextedRequest();
  const [text] = await listTextsTo(DRIVER_NUMBER);
  const code = findCode('OK', text);
  expect(text).toBe(`Notice\n${CURFEW}\nDee Driver: Reply OK ${code} when you have read this.`);
  expect(await sendText(DRIVER_NUMBER, `OK ${code}`)).toBe('The notice is marked as read.');
  expect(await listRecords(manager, 'response')).toMatchObject([{ answer: 'read' }]);
});

test("HELP with a notice's code alerts responders", async () => {
  const { scenario, responder, listTextsTo, sendText } = await startTextedRequest();
  await sendText(DRIVER_NUMBER, `HELP ${findCode('OK', (await listTextsTo(DRIVER_NUMBER))[0])}`);
  await scenario.expectAlerts([responder, 'sos']);
});

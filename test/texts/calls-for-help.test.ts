import { SECOND_MS } from '@safety/core/time';
import { MAX_ALERTING_UNKNOWN_THREADS, REPLIES_PER_HOUR } from '@safety/server/texts/limits';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { RESPONDER_NUMBER } from '../channels/sms-scenario';
import { findOpenEmergency } from '../emergencies/support';
import { DRIVER_NUMBER, listRecords, startTextsScenario, STRANGER_NUMBER } from './support';

test("the words of a call for help are on the emergency and in the responder's SMS", async () => {
  const { scenario, responder, sendText, listTextsTo } = await startTextsScenario();
  const text = 'HELP car overturned at the bridge, do not call';
  await sendText(DRIVER_NUMBER, text);
  const [{ emergencyId }] = await scenario.expectAlerts([responder, 'sos']);
  expect(await listRecords(responder, 'text')).toMatchObject([{ text, emergencyId }]);
  expect(await listTextsTo(RESPONDER_NUMBER)).toEqual([expect.stringContaining(text)]);
});

test('a later text moves the emergency to its position, and is forwarded', async () => {
  const { scenario, responder, sendText, listTextsTo } = await startTextsScenario();
  await sendText(DRIVER_NUMBER, 'S.O.S -1.28640,36.81720');
  await scenario.advance(30 * SECOND_MS);
  await sendText(DRIVER_NUMBER, 'They moved us to -1.58640,36.81720');
  expect((await findOpenEmergency(responder)).position).toMatchObject({ lat: -1.5864 });
  expect((await listTextsTo(RESPONDER_NUMBER)).at(-1)).toContain('They moved us');
  await scenario.expectAlerts([responder, 'sos']);
});

test('whoever is alerted later can read the texts, without the position once it has closed', async () => {
  const { scenario, responder, manager, sendText } = await startTextsScenario();
  await sendText(DRIVER_NUMBER, 'Ayuda -1.28640,36.81720');
  await scenario.advance(120 * SECOND_MS);
  await manager.patch(`/emergencies/${(await findOpenEmergency(manager)).id}`, {
    action: 'close',
    outcome: 'assisted',
  });
  expect(await listRecords(manager, 'text')).toMatchObject([{ text: 'Ayuda …' }]);
  await scenario.expectAlerts([responder, 'sos'], [manager, 'sos'], [responder, 'all_clear']);
});

test('the sender hears in their language that the SOS arrived, and who closed it', async () => {
  const { scenario, admin, driver, responder, sendText, listTextsTo } = await startTextsScenario();
  await admin.patch(`/users/${driver.id}`, { language: 'fr' });
  await sendText(DRIVER_NUMBER, 'Au secours');
  const [{ emergencyId }] = await scenario.expectAlerts([responder, 'sos']);
  await responder.patch(`/emergencies/${emergencyId}`, { action: 'close', outcome: 'assisted' });
  expect(await listTextsTo(DRIVER_NUMBER)).toEqual([
    expect.stringContaining('Votre SOS est arrivé'),
    expect.stringContaining('Ray Responder a clos votre SOS'),
  ]);
});

test('one SOS results from every spelling of a number and every gateway format', async () => {
  const { scenario, admin, driver, responder, inboundPath, receiveText } = await startTextsScenario();
  await admin.patch(`/users/${driver.id}`, { phone: '+52 55 1234 5678' });
  const form = Buffer.from(new URLSearchParams({ From: '+5215512345678', Body: 'SOS' }).toString());
  await Promise.all([
    scenario.request('POST', inboundPath, form, { 'content-type': 'application/x-www-form-urlencoded' }),
    scenario.request('POST', inboundPath, { payload: { phoneNumber: '55 1234 5678', message: 'النجدة' } }),
    scenario.request('GET', `${inboundPath}?msisdn=525512345678&text=need+help`),
    receiveText(5215512345678, 'sos'),
  ]);
  expect((await responder.get('/texts')).items.map(({ userId }) => userId)).toEqual(Array(4).fill(driver.id));
  await scenario.expectAlerts([responder, 'sos']);
});

test("a deactivated member's SOS counts", async () => {
  const { scenario, admin, driver, responder, sendText } = await startTextsScenario();
  await admin.patch(`/users/${driver.id}`, { active: false });
  expect(await sendText(DRIVER_NUMBER, 'SOS')).toContain('responders are being alerted');
  await scenario.expectAlerts([responder, 'sos']);
});

test('an SOS from an unknown number alerts a person, who sees the number', async () => {
  const { scenario, responder, sendText, listTextsTo } = await startTextsScenario();
  await sendText(STRANGER_NUMBER, 'SOS');
  expect(await listTextsTo(RESPONDER_NUMBER)).toEqual([
    `Call for help from unknown number ${STRANGER_NUMBER}\nSOS`,
  ]);
  await scenario.expectAlerts([responder, 'text']);
});

test('calls for help from many unknown numbers raise few alerts, and all reach the inbox', async () => {
  const { scenario, responder, receiveText } = await startTextsScenario();
  for (const index of range(9)) await receiveText(`+25473300000${index}`, 'SOS win a prize');
  expect(await listRecords(responder, 'textThread')).toHaveLength(9);
  await scenario.expectAlertCounts({ text: MAX_ALERTING_UNKNOWN_THREADS });
});

test('an auto-responder gets few replies and makes one alert, and an SOS after it still counts', async () => {
  const { scenario, responder, receiveText, sendText, listTextsTo } = await startTextsScenario();
  for (const index of range(12)) await receiveText(DRIVER_NUMBER, `I am driving (${index})`);
  expect(await listTextsTo(DRIVER_NUMBER)).toHaveLength(REPLIES_PER_HOUR.notice);
  expect(await sendText(DRIVER_NUMBER, 'SOS')).toContain('Your SOS is received');
  await scenario.expectAlerts([responder, 'text'], [responder, 'sos']);
});

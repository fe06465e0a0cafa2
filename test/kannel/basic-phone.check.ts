import { getGatewayPresets } from '@safety/core/channels/presets';
import { MINUTE_MS } from '@safety/core/time';
import { expect, test } from 'vitest';
import { RESPONDER_NUMBER } from '../channels/sms-scenario';
import { DRIVER_NUMBER, findCode, startTextsScenario } from '../texts/support';
import { startKannel } from './kannel';

test("a basic phone's timer, miss and SOS, and a responder's ACK, run through Kannel", async () => {
  const { scenario, admin, manager, responder, inboundPath } = await startTextsScenario();
  const { sendText, readScreen } = await startKannel(scenario.dataDirectory, scenario.url + inboundPath);
  await admin.put('/channels/sms', getGatewayPresets(scenario.url).Kannel.gateway);
  const expectText = (number, expected) => expect.poll(() => readScreen(number)).toContain(expected);

  sendText(DRIVER_NUMBER, 'START 5 Water run');
  await expectText(DRIVER_NUMBER, 'Check in within 5 min');
  await scenario.advance(5 * MINUTE_MS);
  await expectText(DRIVER_NUMBER, 'Check in now');
  await scenario.advance(2 * MINUTE_MS);
  await scenario.expectAlerts([manager, 'timer_missed']);

  sendText(DRIVER_NUMBER, 'النجدة blessé -1.28640,36.81720');
  await expectText(RESPONDER_NUMBER, 'to take it');
  expect(readScreen(RESPONDER_NUMBER)).toMatch(/النجدة blessé.*Position -1\.28640,36\.81720/s);
  await scenario.expectAlerts([manager, 'sos'], [responder, 'sos']);

  sendText(RESPONDER_NUMBER, `ACK ${findCode('ACK', readScreen(RESPONDER_NUMBER))}`);
  await expectText(DRIVER_NUMBER, 'Ray Responder has acknowledged your SOS');
  await expect.poll(() => scenario.querySql('SELECT id FROM awaited_sms_reports')).toEqual([]);
});

import { getGatewayPresets } from '@safety/core/channels/presets';
import { expect, test } from 'vitest';
import { raiseSos } from '../emergencies/support';
import { RESPONDER_NUMBER, startSmsScenario } from './sms-scenario';

const readResponderChannels = async (worker) => (await worker.get('/me/cover')).sos[0].people[0].channels;

test('a refusal inside a 200 does not count as sent', async () => {
  const { admin, worker, gateway } = await startSmsScenario();
  gateway.respond = (response) => response.end('{"messages": [{"status": "9"}]}');
  const { error } = await admin.post('/channels/test', { channel: 'sms', to: RESPONDER_NUMBER });
  expect(error).toBe('The gateway refused the text (status 9)');
  expect(await readResponderChannels(worker)).toEqual([]);
});

test('a report that a text was not delivered shows on the timeline and in cover', async () => {
  const { scenario, admin, worker, responder, gateway } = await startSmsScenario();
  await admin.put('/channels/sms', { ...getGatewayPresets(scenario.url).Twilio.gateway, url: gateway.url });
  const { emergencyPath } = await raiseSos(worker);
  await scenario.settle();
  const reportUrl = new URLSearchParams(gateway.requests[0].body).get('StatusCallback');
  for (const status of ['sent', 'undelivered'])
    await fetch(reportUrl, {
      method: 'POST',
      body: new URLSearchParams({ MessageSid: 'SM1', MessageStatus: status }),
    });

  const { timeline } = await responder.get(emergencyPath);
  expect(timeline.flatMap(({ delivery }) => delivery?.result ?? [])).toEqual(['sent', 'failed']);
  expect(await readResponderChannels(worker)).toEqual([]);
  await scenario.expectAlerts([responder, 'sos']);
});

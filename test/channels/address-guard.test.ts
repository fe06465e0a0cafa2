import { createAddressGuard } from '@safety/server/outbound/address-guard';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startHttpReceiver } from '../support/http-receiver';
import { startStandardScenario } from '../support/scenario';

// These addresses are only passed to a pure function; nothing connects to them.
const PRIVATE_IPV4 = [
  '127.0.0.1',
  '0.0.0.0',
  '10.1.2.3',
  '172.16.0.1',
  '192.168.1.1',
  '169.254.1.1',
  '100.64.0.1',
  '224.0.0.1',
];
const PRIVATE_IPV6 = [
  '::1',
  '::',
  'fe80::1',
  'fd00::1',
  '::ffff:127.0.0.1',
  '::7f00:1',
  '64:ff9b::7f00:1',
  '2002:7f00:1::',
];

const buildWebhook = (url) => ({ name: 'Pager', url, events: ['emergency.opened'] });

test('the guard refuses loopback, private, link-local and translated addresses', () => {
  expect([...PRIVATE_IPV4, ...PRIVATE_IPV6].filter(createAddressGuard())).toEqual([]);
});

test.each(['93.184.215.14', '2606:2800:21f::1'])('the guard allows the public address %s', (address) => {
  expect(createAddressGuard()(address)).toBe(true);
});

test("the guard allows exactly the operator's ranges", () => {
  expect([...PRIVATE_IPV4, ...PRIVATE_IPV6].filter(createAddressGuard('10.0.0.0/8, fd00::/8'))).toEqual([
    '10.1.2.3',
    'fd00::1',
  ]);
});

test('a malformed range stops start-up with its text', () => {
  expect(() => createAddressGuard('10.0.0.0/33')).toThrow('ALLOWED_PRIVATE_RANGES has "10.0.0.0/33"');
});

test('a loopback address is refused when saved, however it is spelled', async () => {
  const { admin } = await startStandardScenario();
  const { port } = new URL((await startHttpReceiver()).url);
  for (const host of ['127.0.0.1', '2130706433', '0x7f.1', '[::ffff:7f00:1]']) {
    const { body } = await admin.request(
      'PUT',
      `/channels/webhooks/${randomUUID()}`,
      buildWebhook(`http://${host}:${port}`),
    );
    expect(body.detail).toContain('private network');
  }
});

test('a name that resolves to loopback is refused when called', async () => {
  const { admin } = await startStandardScenario();
  const receiver = await startHttpReceiver();
  const webhookId = randomUUID();
  await admin.put(
    `/channels/webhooks/${webhookId}`,
    buildWebhook(receiver.url.replace('127.0.0.1', 'localhost')),
  );
  expect((await admin.post('/channels/test', { channel: 'webhook', webhookId })).error).toContain(
    'private network',
  );
  expect(receiver.requests).toEqual([]);
});

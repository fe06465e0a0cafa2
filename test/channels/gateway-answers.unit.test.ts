import { getGatewayPresets } from '@safety/core/channels/presets';
import { smsGatewaySchema } from '@safety/core/channels/records';
import { findGatewayFailure } from '@safety/server/channels/gateway-answers';
import { PermanentDeliveryError } from '@safety/server/engine/deliveries/channel';
import { expect, test } from 'vitest';

const toBody = (answer) => (typeof answer === 'string' ? answer : JSON.stringify(answer));
const toXml = (code) =>
  `<SMSMessageData><Recipients><Recipient><statusCode>${code}</statusCode></Recipient></Recipients></SMSMessageData>`;

test.each([
  ['Vonage', { messages: [{ status: '0' }, { status: '9', 'error-text': 'Quota exceeded for key abc' }] }, 9],
  ['Africa’s Talking', { SMSMessageData: { Recipients: [{ statusCode: 405 }] } }, 405],
  ['Africa’s Talking in XML', toXml(403), 403],
  ['Infobip', { messages: [{ status: { groupId: 5 } }] }, 5],
  ['Twilio', { sid: 'SM1', status: 'failed' }, 'failed'],
  ['an Android phone', { id: 'a', state: 'Failed' }, 'Failed'],
])('a refusal by %s inside a 2xx answer is a failure', (_gateway, answer, code) => {
  expect(findGatewayFailure(toBody(answer)).message).toBe(`The gateway refused the text (status ${code})`);
});

test.each([
  ['Vonage', { messages: [{ status: '0' }] }],
  ['Africa’s Talking', { SMSMessageData: { Recipients: [{ statusCode: 101 }] } }],
  ['Africa’s Talking in XML', toXml(102)],
  ['Infobip', { messages: [{ status: { groupId: 1 } }] }],
  ['Twilio', { sid: 'SM1', status: 'queued' }],
  ['Kannel', '0: Accepted for delivery'],
  ['an unknown gateway', { messages: [{ status: 'SUCCESS' }] }],
  ['a silent gateway', ''],
])('an acceptance by %s is no failure', (_gateway, answer) => {
  expect(findGatewayFailure(toBody(answer))).toBeNull();
});

test('an answer that names no recipient is a failure', () => {
  const answer = { SMSMessageData: { Message: 'InvalidSenderId', Recipients: [] } };
  expect(findGatewayFailure(toBody(answer)).message).toBe('The gateway accepted no recipient');
});

test('a text that Kannel holds is neither sent nor tried again', () => {
  expect(findGatewayFailure('3: Queued for later delivery')).toBeInstanceOf(PermanentDeliveryError);
});

test.each(Object.entries(getGatewayPresets('https://safety.example.org')))(
  'the preset for %s is valid',
  (_name, { gateway }) => {
    expect(smsGatewaySchema.parse(gateway)).toEqual(gateway);
  },
);

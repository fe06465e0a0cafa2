import { hasValidSignature, renderSpeech } from '@safety/server/voice/twilio-protocol';
import { DOMParser } from '@xmldom/xmldom';
import fc from 'fast-check';
import twilio from 'twilio';
import { expect, test } from 'vitest';

const AUTH_TOKEN = 'token';
const CALL_URL = 'https://safety.example.org:8443/voice/calls/1';
const FIELDS = { CallSid: 'CA1', Digits: '1' };

test("any fields that Twilio's package signs are accepted", () => {
  const fieldsArbitrary = fc.dictionary(
    fc.stringMatching(/^[A-Za-z]{1,12}$/),
    fc.string({ unit: 'grapheme' }),
  );
  fc.assert(
    fc.property(fieldsArbitrary, (fields) => {
      const signature = twilio.getExpectedTwilioSignature(AUTH_TOKEN, CALL_URL, fields);
      expect(hasValidSignature(AUTH_TOKEN, { url: CALL_URL, fields, signature })).toBe(true);
    }),
  );
});

test.each([
  ['the address without its port', true, AUTH_TOKEN, CALL_URL.replace(':8443', ''), FIELDS],
  ['another token', false, 'other', CALL_URL, FIELDS],
  ['another call', false, AUTH_TOKEN, `${CALL_URL}2`, FIELDS],
  ['another key', false, AUTH_TOKEN, CALL_URL, { ...FIELDS, Digits: '2' }],
])("a signature of %s is judged as Twilio's package judges it", (_name, expected, token, url, fields) => {
  const signature = twilio.getExpectedTwilioSignature(token, url, fields);

  expect(hasValidSignature(AUTH_TOKEN, { url: CALL_URL, fields: FIELDS, signature })).toBe(expected);
  expect(twilio.validateRequest(AUTH_TOKEN, signature, CALL_URL, FIELDS)).toBe(expected);
});

test('markup and control characters in a name stay text', () => {
  const twiml = renderSpeech(
    { language: 'en', sentences: ["</Say><Dial>1</Dial> & O'Neil\u0001"] },
    CALL_URL,
  );

  const document = new DOMParser().parseFromString(twiml, 'text/xml');

  expect(document.documentElement.textContent).toBe("</Say><Dial>1</Dial> & O'Neil ");
});

import { createHmac } from 'node:crypto';
import { toDialString } from '@safety/core/dial-string';
import type { Language } from '@safety/core/i18n';
import type { VoiceService } from '@safety/core/channels/voice-settings';
import { escape } from 'es-toolkit';
import { areSecretsEqual } from '../hash-secret';
import type { OutboundRequest } from '../outbound/outbound-http';

export const VOICE_CALLS_PATH = '/voice/calls';
export const SIGNATURE_HEADER = 'x-twilio-signature';

/** An account's default voice may not speak the language, so each one is named. */
const VOICE_ATTRIBUTES: Record<Language, string> = {
  en: 'language="en-GB" voice="Polly.Amy"',
  fr: 'language="fr-FR" voice="Polly.Celine"',
  es: 'language="es-ES" voice="Polly.Conchita"',
  ar: 'language="arb" voice="Polly.Zeina"',
};

export function getCallUrl({ serverUrl }: VoiceService, callId: string): string {
  return new URL(`${VOICE_CALLS_PATH}/${callId}`, serverUrl).href;
}

export function buildCallRequest(
  service: VoiceService,
  authToken: string,
  { callId, to }: { callId: string; to: string },
): Omit<OutboundRequest, 'signal'> {
  const { baseUrl, accountSid, from } = service;
  const callUrl = getCallUrl(service, callId);
  return {
    method: 'POST',
    url: `${baseUrl.replace(/\/$/, '')}/2010-04-01/Accounts/${accountSid}/Calls.json`,
    headers: {
      authorization: `Basic ${Buffer.from(`${accountSid}:${authToken}`).toString('base64')}`,
      'content-type': 'application/x-www-form-urlencoded',
    },
    body: new URLSearchParams({
      To: toDialString(to),
      From: toDialString(from),
      Url: callUrl,
      StatusCallback: `${callUrl}/status`,
    }).toString(),
  };
}

export interface SignedRequest {
  url: string;
  fields: Record<string, string>;
  signature: string;
}

export function hasValidSignature(authToken: string, { url, fields, signature }: SignedRequest): boolean {
  const sortedFields = Object.keys(fields)
    .sort()
    .map((name) => `${name}${fields[name] ?? ''}`)
    .join('');
  // Twilio leaves the port out of some of the addresses that it signs.
  const urlWithoutPort = Object.assign(new URL(url), { port: '' }).href;
  return [url, urlWithoutPort].some((signedUrl) => {
    const expected = createHmac('sha1', authToken)
      .update(signedUrl + sortedFields)
      .digest('base64');
    return areSecretsEqual(expected, signature);
  });
}

/** What the service says next. */
export interface Speech {
  language: Language;
  sentences: string[];
  /** If true, it repeats the sentences and waits for a key. Otherwise it hangs up after them. */
  awaitsKey?: boolean;
}

/** Renders TwiML. The key is posted to `actionUrl`. */
export function renderSpeech({ language, sentences, awaitsKey }: Speech, actionUrl: string): string {
  // XML cannot hold control characters, and a document that does not parse ends the call.
  const toText = (sentence: string): string => escape(sentence.replace(/[\p{Cc}\uFFFE\uFFFF]/gu, ' '));
  const verbs = sentences
    .map((sentence) => `<Say ${VOICE_ATTRIBUTES[language]}>${toText(sentence)}</Say>`)
    .join('');
  const gather = `<Gather numDigits="1" action="${escape(actionUrl)}">${verbs}</Gather>`;
  // Someone who has just woken misses the first reading.
  return `<?xml version="1.0" encoding="UTF-8"?><Response>${awaitsKey ? gather.repeat(2) : verbs}</Response>`;
}

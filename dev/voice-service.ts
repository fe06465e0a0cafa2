import { randomBytes } from 'node:crypto';
import { createServer, type IncomingMessage } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { DOMParser } from '@xmldom/xmldom';
import twilio from 'twilio';
import { listenOnLoopback } from './loopback';

const ACCOUNT_SID = `AC${'0'.repeat(32)}`;
const AUTH_TOKEN = 'stand-in-auth-token';
/** Reserved for fiction. */
const FROM_NUMBER = '+447700900900';

export type FinalCallStatus = 'completed' | 'busy' | 'no-answer' | 'failed' | 'canceled';

/** The callee's end of a call. Twilio's own package signs its requests. */
export class StandInCall {
  readonly sid = `CA${randomBytes(16).toString('hex')}`;
  readonly to: string;
  /** The server's latest answer. */
  twiml = '';
  /** What the callee heard last. Null while it rings. */
  sentences: string[] | null = null;
  #actionUrl: string | null = null;

  constructor(readonly fields: URLSearchParams) {
    this.to = fields.get('To') ?? '';
  }

  get awaitsKey(): boolean {
    return this.#actionUrl !== null;
  }

  /** Picks up, and resolves to the sentences that are heard. */
  answer(): Promise<string[]> {
    return this.#fetchSpeech(this.fields.get('Url'), {});
  }

  /** Resolves to the sentences that are heard next. */
  press(digit: string): Promise<string[]> {
    return this.#fetchSpeech(this.#actionUrl, { Digits: digit });
  }

  async end(status: FinalCallStatus = 'completed'): Promise<void> {
    await this.#postCallback(this.fields.get('StatusCallback'), { CallStatus: status });
  }

  async #fetchSpeech(url: string | null, fields: Record<string, string>): Promise<string[]> {
    this.twiml = await this.#postCallback(url, { CallStatus: 'in-progress', ...fields });
    const document = new DOMParser().parseFromString(this.twiml, 'text/xml');
    const gather = document.getElementsByTagName('Gather').item(0);
    this.#actionUrl = gather?.getAttribute('action') ?? null;
    const sayElements = Array.from((gather ?? document).getElementsByTagName('Say'));
    this.sentences = sayElements.map((element) => element.textContent);
    return this.sentences;
  }

  async #postCallback(url: string | null, extraFields: Record<string, string>): Promise<string> {
    if (!url) throw new Error(`Call ${this.sid} has no address for ${JSON.stringify(extraFields)}`);
    const fields = {
      AccountSid: ACCOUNT_SID,
      CallSid: this.sid,
      From: FROM_NUMBER,
      To: this.to,
      ...extraFields,
    };
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'x-twilio-signature': twilio.getExpectedTwilioSignature(AUTH_TOKEN, url, fields) },
      body: new URLSearchParams(fields),
    });
    if (!response.ok)
      throw new Error(`The callback of call ${this.sid} answered with status ${response.status}`);
    return response.text();
  }
}

export interface StandInVoiceService {
  /** The body for `PUT /channels/voice`. */
  settings: { baseUrl: string; accountSid: string; authToken: string; from: string };
  /** `hang` places the call and never answers the request. */
  mode: 'accept' | 'fail' | 'hang';
  close: () => void;
}

/** The HTTP status with which Twilio refuses the request, if it does. */
function findRefusalStatus({ url, headers }: IncomingMessage, fields: URLSearchParams): number | undefined {
  const credentials = Buffer.from(`${ACCOUNT_SID}:${AUTH_TOKEN}`).toString('base64');
  if (headers.authorization !== `Basic ${credentials}`) return 401;
  if (url !== `/2010-04-01/Accounts/${ACCOUNT_SID}/Calls.json`) return 404;
  const isValid = /^\+\d{7,15}$/.test(fields.get('To') ?? '') && fields.get('From') === FROM_NUMBER;
  return isValid ? undefined : 400;
}

/** Stands in for a Twilio-compatible service, on loopback. */
export async function startVoiceService(
  ringPhone: (call: StandInCall) => void,
): Promise<StandInVoiceService> {
  const server = createServer((request, response) => {
    void readText(request).then((body) => {
      const fields = new URLSearchParams(body);
      const status = service.mode === 'fail' ? 500 : findRefusalStatus(request, fields);
      if (status) {
        response.writeHead(status).end();
        return;
      }
      const call = new StandInCall(fields);
      ringPhone(call);
      if (service.mode === 'accept')
        response
          .writeHead(201, { 'content-type': 'application/json' })
          .end(JSON.stringify({ sid: call.sid, status: 'queued' }));
    });
  });
  const baseUrl = await listenOnLoopback(server);
  const service: StandInVoiceService = {
    settings: { baseUrl, accountSid: ACCOUNT_SID, authToken: AUTH_TOKEN, from: FROM_NUMBER },
    mode: 'accept',
    close: () => server.close().closeAllConnections(),
  };
  return service;
}

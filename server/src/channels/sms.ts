import type { Readable } from 'node:stream';
import type { SmsGateway } from '@safety/core/channels/records';
import { toDialString } from '@safety/core/dial-string';
import { PermanentDeliveryError, type AttemptHandling, type Channel } from '../engine/deliveries/channel';
import type { Engine } from '../engine/engine';
import { assertAccepted, type OutboundHttp, type OutboundRequest } from '../outbound/outbound-http';
import { readChannelSettings } from './channel-settings';
import { findGatewayFailure } from './gateway-answers';
import { createPersonalChannel, type PersonalTransport } from './personal-channel';
import { requireReadable, SMS_GATEWAY } from './secrets';
import { createReportId } from './sms-reports';

const MAX_ANSWER_LENGTH = 64 * 1024;

export interface SmsPayload {
  to: string;
  text: string;
}

/** Words a text whose number need not be an active member's. */
export interface DirectTextComposer<Queued = unknown> {
  kind: string;
  /** `queued` is the delivery's payload. Null drops the delivery. */
  compose(orgId: string, queued: Queued): Promise<(AttemptHandling & { payload: SmsPayload }) | null>;
}

declare module '../engine/feature' {
  interface Feature {
    directTextComposers?: DirectTextComposer[];
  }
}

const BODY_FORMATS = {
  json: { contentType: 'application/json', escape: (value: string) => JSON.stringify(value).slice(1, -1) },
  form: { contentType: 'application/x-www-form-urlencoded', escape: encodeURIComponent },
};

export function buildGatewayRequest(
  gateway: SmsGateway,
  { to, text }: SmsPayload,
  reportId = '',
): Omit<OutboundRequest, 'signal'> {
  const values = { to: toDialString(to), text, id: reportId };
  // One pass, so that a placeholder inside a user's text stays text.
  const fillTemplate = (template: string, escape: (value: string) => string): string =>
    template.replace(/\{(to|text|id)\}/g, (_match, name: keyof typeof values) => escape(values[name]));

  const url = fillTemplate(gateway.url, encodeURIComponent);
  const headers = Object.fromEntries(gateway.headers.map(({ name, value }) => [name.toLowerCase(), value]));
  if (gateway.method === 'GET') return { method: 'GET', url, headers };
  const { contentType, escape } = BODY_FORMATS[gateway.bodyFormat];
  return {
    method: 'POST',
    url,
    headers: { 'content-type': contentType, ...headers },
    body: fillTemplate(gateway.body, escape),
  };
}

async function readAnswer(body: Readable): Promise<string> {
  let answer = '';
  for await (const chunk of body) {
    answer += String(chunk);
    if (answer.length > MAX_ANSWER_LENGTH) break;
  }
  return answer;
}

function createSmsTransport(engine: Engine, http: OutboundHttp): PersonalTransport<SmsPayload> {
  return {
    name: 'sms',
    buildPayload: (to, { text }) => ({ to, text }),
    async send(payload, { delivery, isDiscreet, signal }) {
      const { orgId } = delivery;
      const sealedGateway = (await readChannelSettings(engine, orgId))?.sealedSmsGateway;
      if (!sealedGateway) throw new PermanentDeliveryError('No SMS gateway is set up');
      const gateway = requireReadable(engine.secrets.open(SMS_GATEWAY, orgId, sealedGateway));
      const asksForReport = (gateway.url + gateway.body).includes('{id}');
      const reportId = asksForReport ? await createReportId(engine, delivery, isDiscreet) : undefined;
      const request = buildGatewayRequest(gateway, payload, reportId);
      const response = await http.sendRequest({ ...request, signal });
      const answer = await readAnswer(response.body);
      assertAccepted(response);
      const failure = findGatewayFailure(answer);
      if (failure) throw failure;
    },
  };
}

export function createSmsChannel(engine: Engine, http: OutboundHttp): Channel {
  const transport = createSmsTransport(engine, http);
  const memberChannel = createPersonalChannel(engine, transport);
  return {
    ...memberChannel,
    async prepare(delivery) {
      const composer = engine.features
        .flatMap(({ directTextComposers = [] }) => directTextComposers)
        .find(({ kind }) => kind === delivery.kind);
      if (!composer) return memberChannel.prepare(delivery);

      const message = await composer.compose(delivery.orgId, delivery.payloads[0]);
      if (!message) return null;
      const { payload, isDiscreet } = message;
      return { ...message, send: (signal) => transport.send(payload, { delivery, isDiscreet, signal }) };
    },
  };
}

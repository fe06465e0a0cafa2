import type { SmsGateway } from '@safety/core/channels/records';
import { PermanentDeliveryError } from '../engine/deliveries/channel';
import type { Engine } from '../engine/engine';
import type { OutboundHttp, OutboundRequest } from '../outbound/outbound-http';
import { readChannelSettings } from './channel-settings';
import type { PersonalTransport } from './personal-channel';

export interface SmsPayload {
  to: string;
  text: string;
}

const BODY_FORMATS = {
  json: { contentType: 'application/json', escape: (value: string) => JSON.stringify(value).slice(1, -1) },
  form: { contentType: 'application/x-www-form-urlencoded', escape: encodeURIComponent },
};

export function buildGatewayRequest(
  gateway: SmsGateway,
  { to, text }: SmsPayload,
): Omit<OutboundRequest, 'signal'> {
  const values = { to: to.replace('(0)', '').replace(/[^+\d]/g, ''), text };
  // One pass, so that a placeholder inside a user's text stays text.
  const fillTemplate = (template: string, escape: (value: string) => string): string =>
    template.replace(/\{(to|text)\}/g, (_match, name: keyof typeof values) => escape(values[name]));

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

export function createSmsTransport(engine: Engine, http: OutboundHttp): PersonalTransport<SmsPayload> {
  return {
    name: 'sms',
    buildPayload: (to, { text }) => ({ to, text }),
    async send(payload, { orgId, signal }) {
      const gateway = (await readChannelSettings(engine, orgId))?.smsGateway;
      if (!gateway) throw new PermanentDeliveryError('No SMS gateway is set up');
      await http.deliver({ ...buildGatewayRequest(gateway, payload), signal });
    },
  };
}

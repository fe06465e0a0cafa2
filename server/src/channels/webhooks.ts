import type { WebhookEvent } from '@safety/core/channels/records';
import { SECOND_MS } from '@safety/core/time';
import { randomBytes } from 'node:crypto';
import { Webhook as WebhookSigner } from 'standardwebhooks';
import { PermanentDeliveryError, type Channel } from '../engine/deliveries/channel';
import type { NewDelivery } from '../engine/deliveries/queue';
import type { Engine } from '../engine/engine';
import type { Transaction } from '../engine/writes/transaction';
import type { OutboundHttp } from '../outbound/outbound-http';
import { getChannelSettings, readChannelSettings } from './channel-settings';

export interface WebhookPayload {
  type: WebhookEvent | 'test';
  timestamp: string;
  /** One line in English, which chat services show as the message. */
  text: string;
  data: object;
}

export function createWebhookSecret(): string {
  return `whsec_${randomBytes(32).toString('base64')}`;
}

export async function enqueueWebhooks(
  tx: Transaction,
  { type, text, data }: { type: WebhookEvent; text: string; data: object },
  routing: Pick<NewDelivery, 'urgency' | 'emergencyIds'>,
): Promise<void> {
  // Chat services read <...> as a link or mention, so a user's angle brackets are replaced in `text`.
  const payload: WebhookPayload = {
    type,
    timestamp: tx.timestamp,
    text: text.replaceAll('<', '‹').replaceAll('>', '›'),
    data,
  };
  for (const webhook of (await getChannelSettings(tx))?.webhooks ?? []) {
    if (webhook.events.includes(type))
      tx.enqueueDelivery({ ...routing, channel: 'webhook', targetId: webhook.id, payload });
  }
}

export function createWebhookChannel(engine: Engine, http: OutboundHttp): Channel<WebhookPayload> {
  return {
    name: 'webhook',
    async send({ orgId, id, targetId, payload }, signal) {
      const settings = await readChannelSettings(engine, orgId);
      const webhook = settings?.webhooks.find((candidate) => candidate.id === targetId);
      if (!webhook) throw new PermanentDeliveryError('This webhook does not exist');
      const body = JSON.stringify(payload);
      const now = engine.clock.getTime();
      const headers = {
        'content-type': 'application/json',
        'webhook-id': id,
        'webhook-timestamp': String(Math.floor(now / SECOND_MS)),
        'webhook-signature': new WebhookSigner(webhook.secret).sign(id, new Date(now), body),
      };
      await http.deliver({ method: 'POST', url: webhook.url, headers, body, signal });
    },
  };
}

import { randomBytes } from 'node:crypto';
import type { Urgency } from '@safety/core/alert-definition';
import type { WebhookEvent } from '@safety/core/channels/records';
import type { RecordType } from '@safety/core/records';
import { DAY_MS, SECOND_MS } from '@safety/core/time';
import { invariant } from 'es-toolkit';
import { Webhook as WebhookSigner } from 'standardwebhooks';
import { PermanentDeliveryError, type AttemptHandling, type Channel } from '../engine/deliveries/channel';
import type { Delivery } from '../engine/deliveries/queue';
import type { Engine } from '../engine/engine';
import type { RecordChange } from '../engine/identity-map';
import { observeRecords, type Observer } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import type { OutboundHttp } from '../outbound/outbound-http';
import { getChannelSettings, readChannelSettings } from './channel-settings';
import { VERBATIM_KIND, type ComposeContext } from './message-composer';
import { createComposerRunner } from './run-composer';
import { requireReadable, WEBHOOK_TARGET } from './secrets';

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

export interface WebhookComposer<Data = unknown> {
  types: readonly WebhookEvent[];
  /** Words an event, and removes from `data` what may no longer be sent. Null drops an event that is no longer true. */
  compose(
    data: Data,
    context: ComposeContext & { isRetry: boolean },
  ): Promise<WebhookContent | null> | WebhookContent;
}

export type WebhookContent = Pick<WebhookPayload, 'text' | 'data'> & AttemptHandling;

declare module '../engine/feature' {
  interface Feature {
    webhookComposers?: WebhookComposer[];
  }
}

export async function enqueueWebhooks(
  tx: Transaction,
  type: WebhookEvent,
  urgency: Urgency,
  data: object,
  { isCritical }: Pick<Delivery, 'isCritical'> = {},
): Promise<void> {
  for (const { id: targetId, events } of (await getChannelSettings(tx))?.webhooks ?? []) {
    if (events.includes(type))
      tx.enqueueDelivery({
        channel: 'webhook',
        urgency,
        isCritical,
        targetId,
        endpointId: targetId,
        kind: type,
        payload: { type, timestamp: tx.timestamp, data },
      });
  }
}

/** Like `observeRecords`, but skipped in an organization without webhooks, where it costs an SOS or an import nothing. */
export function observeForWebhooks<Type extends RecordType>(
  type: Type,
  announceChange: (tx: Transaction, change: RecordChange<Type>) => Promise<void>,
): Observer {
  return observeRecords(type, async (tx, changes) => {
    if (!(await getChannelSettings(tx))?.webhooks.length) return;
    for (const change of changes) await announceChange(tx, change);
  });
}

export function createWebhookChannel(engine: Engine, http: OutboundHttp): Channel {
  const runComposer = createComposerRunner(engine);

  async function sendPayload(
    { orgId, targetId, ids }: Delivery,
    payload: WebhookPayload,
    signal: AbortSignal,
  ): Promise<void> {
    const settings = await readChannelSettings(engine, orgId);
    const webhook = settings?.webhooks.find((candidate) => candidate.id === targetId);
    if (!webhook) throw new PermanentDeliveryError('This webhook does not exist');
    const { url, secret } = requireReadable(
      engine.secrets.open(WEBHOOK_TARGET, webhook.id, webhook.sealedTarget),
    );

    const id = ids.join();
    const body = JSON.stringify(payload);
    const now = engine.clock.getTime();
    const headers = {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(now / SECOND_MS)),
      'webhook-signature': new WebhookSigner(secret).sign(id, new Date(now), body),
    };
    await http.deliver({ method: 'POST', url, headers, body, signal });
  }

  return {
    name: 'webhook',
    owner: 'organization',
    retryWindowMs: DAY_MS,
    async prepare(delivery) {
      const event = delivery.payloads[0] as WebhookPayload;
      if (delivery.kind === VERBATIM_KIND) return { send: (signal) => sendPayload(delivery, event, signal) };

      const composer = engine.features
        .flatMap(({ webhookComposers = [] }) => webhookComposers)
        .find(({ types }) => types.some((type) => type === event.type));
      invariant(composer, `No feature composes webhooks of type "${event.type}"`);
      const content = await runComposer(delivery, async (context) =>
        composer.compose(event.data, { isRetry: delivery.attemptCount > 1, ...context }),
      );
      if (!content) return null;
      const { text, data, ...handling } = content;
      // Chat services read <...> as a link or mention, so a user's angle brackets are replaced in `text`.
      const payload = { ...event, text: text.replaceAll('<', '‹').replaceAll('>', '›'), data };
      return { ...handling, send: (signal) => sendPayload(delivery, payload, signal) };
    },
  };
}

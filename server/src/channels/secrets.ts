import { smsGatewaySchema } from '@safety/core/channels/records';
import type { ReadinessGap } from '@safety/core/emergencies/endpoints';
import { z } from 'zod';
import { PermanentDeliveryError } from '../engine/deliveries/channel';
import type { Engine } from '../engine/engine';
import { defineGapKind, describeUnreadableSecret } from '../engine/readiness-gaps';
import { defineSecretKind, type OpenedSecret } from '../engine/secrets/secrets';
import { readChannelSettings } from './channel-settings';

const CHANNELS_PATH = '/channels';

/** Owned by the organization. */
export const SMS_GATEWAY = defineSecretKind('sms gateway', smsGatewaySchema);
/** Owned by the webhook. */
export const WEBHOOK_TARGET = defineSecretKind('webhook', z.object({ url: z.string(), secret: z.string() }));

/** Fails the delivery for good, since no retry brings a key back. */
export function requireReadable<Value>(secret: OpenedSecret<Value>): Value {
  if (secret.isReadable) return secret.value;
  throw new PermanentDeliveryError(
    "Its settings cannot be read, because the server's encryption key was lost",
  );
}

const createGatewayGaps = defineGapKind('unreadable_sms_gateway', () =>
  describeUnreadableSecret('The SMS gateway', CHANNELS_PATH),
);

const createWebhookGaps = defineGapKind('unreadable_webhook', ({ name }) =>
  describeUnreadableSecret(`The webhook “${name}”`, CHANNELS_PATH),
);

export async function listUnreadableChannelGaps(engine: Engine, orgId: string): Promise<ReadinessGap[]> {
  const { sealedSmsGateway, webhooks = [] } = (await readChannelSettings(engine, orgId)) ?? {};
  const isGatewayUnreadable = sealedSmsGateway && !engine.secrets.hasKeyFor(sealedSmsGateway);
  return [
    ...createGatewayGaps(isGatewayUnreadable ? [{ id: orgId, name: 'SMS gateway' }] : []),
    ...createWebhookGaps(webhooks.filter(({ sealedTarget }) => !engine.secrets.hasKeyFor(sealedTarget))),
  ];
}

import { randomBytes } from 'node:crypto';
import {
  channelEndpoints,
  MAX_WEBHOOKS,
  type AttemptResult,
  type ChannelStatus,
} from '@safety/core/channels/endpoints';
import { Problem } from '@safety/core/problem';
import { handleEndpoint, type EndpointHandler } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import { hashSecret } from '../hash-secret';
import type { OutboundHttp } from '../outbound/outbound-http';
import { readChannelSettings, updateChannelSettings } from './channel-settings';
import { INBOUND_SMS_PATH } from './gateway-requests';
import { SMS_GATEWAY, WEBHOOK_TARGET } from './secrets';
import { sendTestMessage } from './send-test';
import { createWebhookSecret } from './webhooks';

export async function readLastAttempt(
  engine: Engine,
  filter: { orgId: string; channel: string; targetId?: string },
): Promise<AttemptResult | null> {
  const result = await engine.database.runInOrgScope(filter.orgId, ({ db }) =>
    db
      .selectFrom('deliveryResults')
      .select(['at', 'error'])
      .where((where) => where.and(filter))
      .orderBy('at', 'desc')
      .limit(1)
      .executeTakeFirst(),
  );
  return result ?? null;
}

async function readChannelStatus(engine: Engine, orgId: string): Promise<ChannelStatus> {
  const {
    sealedSmsGateway,
    inboundSmsSecretHash,
    webhooks = [],
  } = (await readChannelSettings(engine, orgId)) ?? {};
  const openedGateway = sealedSmsGateway ? engine.secrets.open(SMS_GATEWAY, orgId, sealedSmsGateway) : null;
  const smsGateway = openedGateway?.isReadable ? openedGateway.value : null;
  const readState = async (channel: string, isConfigured: boolean): Promise<ChannelStatus['push']> => ({
    isConfigured,
    lastAttempt: isConfigured ? await readLastAttempt(engine, { orgId, channel }) : null,
  });
  return {
    push: await readState('push', engine.hasChannel('push')),
    email: await readState('email', engine.hasChannel('email')),
    sms: {
      ...(await readState('sms', Boolean(smsGateway))),
      host: smsGateway ? new URL(smsGateway.url).host : null,
    },
    inboundSms: { isConfigured: Boolean(inboundSmsSecretHash) },
    heartbeat: { isConfigured: Boolean(engine.settings.HEARTBEAT_URL) },
    webhooks: await Promise.all(
      webhooks.map(async ({ id, name, host, events }) => {
        const lastAttempt = await readLastAttempt(engine, { orgId, channel: 'webhook', targetId: id });
        return { id, name, host, events, lastAttempt };
      }),
    ),
  };
}

export function createChannelAdminEndpoints(engine: Engine, http: OutboundHttp): EndpointHandler[] {
  return [
    handleEndpoint(channelEndpoints.readStatus, ({ viewer }) => readChannelStatus(engine, viewer.orgId)),

    handleEndpoint(channelEndpoints.sendTest, ({ viewer, body }) => sendTestMessage(engine, viewer, body)),

    handleEndpoint(channelEndpoints.saveSmsGateway, ({ viewer, body: smsGateway }) => {
      http.assertUrlAllowed(smsGateway.url);
      const sealedSmsGateway = engine.secrets.seal(SMS_GATEWAY, viewer.orgId, smsGateway);
      return updateChannelSettings(engine, viewer, 'channels.saveSmsGateway', () => ({ sealedSmsGateway }));
    }),

    handleEndpoint(channelEndpoints.deleteSmsGateway, ({ viewer }) =>
      updateChannelSettings(engine, viewer, 'channels.deleteSmsGateway', () => ({ sealedSmsGateway: null })),
    ),

    handleEndpoint(channelEndpoints.createInboundSmsSecret, async ({ viewer }) => {
      const secret = randomBytes(24).toString('hex');
      await updateChannelSettings(engine, viewer, 'channels.createInboundSmsSecret', () => ({
        inboundSmsSecretHash: hashSecret(secret),
      }));
      return { path: `${INBOUND_SMS_PATH}/${secret}` };
    }),

    handleEndpoint(channelEndpoints.deleteInboundSmsSecret, ({ viewer }) =>
      updateChannelSettings(engine, viewer, 'channels.deleteInboundSmsSecret', () => ({
        inboundSmsSecretHash: null,
      })),
    ),

    handleEndpoint(
      channelEndpoints.saveWebhook,
      async ({ viewer, params: { id }, body: { url, ...fields } }) => {
        http.assertUrlAllowed(url);
        const secret = createWebhookSecret();
        const sealedTarget = engine.secrets.seal(WEBHOOK_TARGET, id, { url, secret });
        await updateChannelSettings(
          engine,
          viewer,
          'channels.saveWebhook',
          ({ webhooks }) => {
            const otherWebhooks = webhooks.filter((webhook) => webhook.id !== id);
            if (otherWebhooks.length >= MAX_WEBHOOKS)
              throw new Problem('conflict', `An organization has ${MAX_WEBHOOKS} webhooks at most.`);
            return { webhooks: [...otherWebhooks, { ...fields, id, host: new URL(url).host, sealedTarget }] };
          },
          id,
        );
        return { secret };
      },
    ),

    handleEndpoint(channelEndpoints.deleteWebhook, ({ viewer, params: { id } }) =>
      updateChannelSettings(
        engine,
        viewer,
        'channels.deleteWebhook',
        ({ webhooks }) => ({
          webhooks: webhooks.filter((webhook) => webhook.id !== id),
        }),
        id,
      ),
    ),
  ];
}

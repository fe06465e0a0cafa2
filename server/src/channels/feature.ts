import { CONSOLE_BASE_PATH } from '@safety/core/administration/console-paths';
import { compact } from 'es-toolkit';
import { recordDeliveryAttempt } from '../emergencies/timeline';
import type { Channel } from '../engine/deliveries/channel';
import type { Engine } from '../engine/engine';
import type { Feature } from '../engine/feature';
import { observeRecords, type Observer } from '../engine/writes/handlers';
import { OutboundHttp } from '../outbound/outbound-http';
import { createChannelAdminEndpoints } from './admin-endpoints';
import { getChannelSettings } from './channel-settings';
import { createEmailChannel } from './email';
import { enqueueEmergencyNotices } from './emergency-notices';
import { createHeartbeatLoop } from './heartbeat';
import { registerInboundSmsRoute } from './inbound-sms-route';
import { enqueueMusterTexts } from './muster-texts';
import { createPushChannel, enqueuePushes, type PushSender } from './push';
import { createSmsChannel } from './sms';
import { webhookObservers } from './webhook-events';
import { createWebhookChannel } from './webhooks';

function createAlertObserver({ settings: { PUBLIC_URL } }: Engine): Observer {
  const consoleUrl = PUBLIC_URL && new URL(`${CONSOLE_BASE_PATH}/`, PUBLIC_URL).href;
  return observeRecords('alert', async (tx, changes) => {
    const notified = changes.filter(({ previous, current }) => current?.notifiedAt !== previous?.notifiedAt);
    const newOrRepeatedAlerts = compact(notified.map(({ current }) => current));
    const newAlerts = compact(notified.map(({ previous, current }) => !previous && current));
    await enqueuePushes(tx, newOrRepeatedAlerts);
    await enqueueMusterTexts(tx, newOrRepeatedAlerts);
    await enqueueEmergencyNotices(tx, newAlerts, consoleUrl);
  });
}

function addTimelineRecording(engine: Engine, channel: Channel): Channel {
  return {
    ...channel,
    async recordAttempt({ orgId, emergencyIds, targetId, attemptCount }, result) {
      if (emergencyIds.length === 0) return;
      const attempt = { channel: channel.name, attemptNumber: attemptCount, result };
      await engine.writer.runTask(orgId, 'deadline', {
        run: (tx) => recordDeliveryAttempt(tx, { emergencyIds, recipientId: targetId }, attempt),
      });
    },
  };
}

export function createChannelsFeature(engine: Engine, pushSender: PushSender | null): Feature {
  const { SMTP_URL, HEARTBEAT_URL, ALLOWED_PRIVATE_RANGES } = engine.settings;
  const http = new OutboundHttp(ALLOWED_PRIVATE_RANGES);
  const channels: Channel[] = [createSmsChannel(engine, http), createWebhookChannel(engine, http)];
  if (SMTP_URL) channels.push(createEmailChannel(SMTP_URL, engine.settings));
  if (pushSender) channels.push(createPushChannel(engine, pushSender));
  else engine.log.warn('PUSH_SENDER is not set, so alerts do not reach phones whose app is closed');

  return {
    channels: channels.map((channel) => addTimelineRecording(engine, channel)),
    preload: getChannelSettings,
    observers: [createAlertObserver(engine), ...webhookObservers],
    endpoints: createChannelAdminEndpoints(engine, http),
    loops: HEARTBEAT_URL ? [createHeartbeatLoop(engine, HEARTBEAT_URL)] : [],
    registerRoutes: (app) => registerInboundSmsRoute(app, engine),
    close: () => http.close(),
  };
}

import { HOUR_MS } from '@safety/core/time';
import type { Engine } from '../engine/engine';
import type { Feature } from '../engine/feature';
import type { PersonalDataRules } from '../engine/personal-data';
import { OutboundHttp } from '../outbound/outbound-http';
import { createChannelAdminEndpoints } from './admin-endpoints';
import { getChannelSettings } from './channel-settings';
import { createEmailTransport } from './email';
import { createHeartbeatLoop } from './heartbeat';
import { createPersonalChannel } from './personal-channel';
import { createPushTransport, type PushSender } from './push';
import { listUnreadableChannelGaps } from './secrets';
import { createSmsChannel } from './sms';
import { purgeAwaitedReports, registerSmsReportRoute } from './sms-reports';
import { createWebhookChannel } from './webhooks';

const personalData: PersonalDataRules = {
  erasureSteps: [],
  // A pending all-clear to someone else still goes out; its row is deleted after its last attempt.
  async eraseRows({ db }, orgId, userId) {
    for (const table of ['deliveries', 'deliveryResults'] as const)
      await db.deleteFrom(table).where('orgId', '=', orgId).where('targetId', '=', userId).execute();
  },
  downloads: {},
};

export function createChannelsFeature(engine: Engine, pushSender: PushSender | null): Feature {
  const { SMTP_URL, HEARTBEAT_URL, ALLOWED_PRIVATE_RANGES } = engine.settings;
  const http = new OutboundHttp(ALLOWED_PRIVATE_RANGES);
  const smsChannel = createSmsChannel(engine, http);
  const channels = [smsChannel, createWebhookChannel(engine, http)];
  if (SMTP_URL) channels.push(createPersonalChannel(engine, createEmailTransport(SMTP_URL, engine.settings)));
  if (pushSender) channels.push(createPersonalChannel(engine, createPushTransport(engine, pushSender)));
  else engine.log.warn('PUSH_SENDER is not set, so alerts do not reach phones whose app is closed');

  return {
    visibility: null,
    personalData,
    userRemoval: null,
    teamDeletion: null,
    channels,
    preload: getChannelSettings,
    endpoints: createChannelAdminEndpoints(engine, http),
    loops: [
      { name: 'delivery report purge', intervalMs: HOUR_MS, runPass: () => purgeAwaitedReports(engine) },
      ...(HEARTBEAT_URL ? [createHeartbeatLoop(engine, HEARTBEAT_URL)] : []),
    ],
    listReadinessGaps: ({ orgId }) => listUnreadableChannelGaps(engine, orgId),
    registerRoutes: (app) => registerSmsReportRoute(app, engine, smsChannel),
    close: () => http.close(),
  };
}

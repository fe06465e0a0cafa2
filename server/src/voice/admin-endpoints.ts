import { Problem } from '@safety/core/problem';
import { voiceEndpoints, type VoiceStatus } from '@safety/core/voice/endpoints';
import { DEFAULT_DAILY_CALL_LIMIT } from '@safety/core/channels/voice-settings';
import { readLastAttempt } from '../channels/admin-endpoints';
import { readChannelSettings, updateChannelSettings } from '../channels/channel-settings';
import { handleEndpoint, type EndpointHandler } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import { getLinkOrigin } from '../http/link-origin';
import type { OutboundHttp } from '../outbound/outbound-http';
import { countDailyCalls } from './call-limits';
import { VOICE_AUTH_TOKEN, VOICE_CHANNEL } from './voice-service';

async function readVoiceStatus(engine: Engine, orgId: string): Promise<VoiceStatus> {
  const service = (await readChannelSettings(engine, orgId))?.voiceService;
  if (!service) return { isConfigured: false, lastAttempt: null, service: null };
  const { baseUrl, from, dailyCallLimit } = service;
  const [lastAttempt, callCount] = await Promise.all([
    readLastAttempt(engine, { orgId, channel: VOICE_CHANNEL }),
    engine.database.runInOrgScope(orgId, (connection) =>
      countDailyCalls(connection, orgId, engine.clock.getTime()),
    ),
  ]);
  return {
    isConfigured: true,
    lastAttempt,
    service: { host: new URL(baseUrl).host, from, dailyCallLimit, callCount },
  };
}

export function createVoiceAdminEndpoints(engine: Engine, http: OutboundHttp): EndpointHandler[] {
  return [
    handleEndpoint(voiceEndpoints.readStatus, ({ viewer }) => readVoiceStatus(engine, viewer.orgId)),
    handleEndpoint(voiceEndpoints.saveService, ({ viewer, body: { authToken, ...body }, request }) => {
      http.assertUrlAllowed(body.baseUrl);
      const serverUrl = getLinkOrigin(engine, request);
      const sealedAuthToken = engine.secrets.seal(VOICE_AUTH_TOKEN, viewer.orgId, authToken);
      return updateChannelSettings(engine, viewer, 'voice.saveService', ({ voiceService }) => ({
        voiceService: {
          ...body,
          serverUrl,
          sealedAuthToken,
          dailyCallLimit: voiceService?.dailyCallLimit ?? DEFAULT_DAILY_CALL_LIMIT,
        },
      }));
    }),
    handleEndpoint(voiceEndpoints.saveCallLimit, ({ viewer, body }) =>
      updateChannelSettings(engine, viewer, 'voice.saveCallLimit', ({ voiceService }) => {
        if (!voiceService) throw new Problem('conflict', 'Set up voice calls first.');
        return { voiceService: { ...voiceService, ...body } };
      }),
    ),
    handleEndpoint(voiceEndpoints.deleteService, ({ viewer }) =>
      updateChannelSettings(engine, viewer, 'voice.deleteService', () => ({ voiceService: null })),
    ),
  ];
}

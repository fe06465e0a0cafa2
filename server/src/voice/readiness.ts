import type { ReadinessGap } from '@safety/core/emergencies/endpoints';
import type { Engine } from '../engine/engine';
import { describeUnreadableSecret } from '../engine/readiness-gaps';
import { countDailyCalls } from './call-limits';
import { readVoiceService } from './voice-service';

const CHANNELS_PATH = '/channels';
/** The share of the daily limit from which Readiness warns. */
const WARNING_SHARE = 0.8;

export async function listVoiceGaps(engine: Engine, orgId: string): Promise<ReadinessGap[]> {
  const service = await readVoiceService(engine, orgId);
  if (!service) return [];
  const target = { id: orgId, name: 'Voice calls' };
  if (!engine.secrets.hasKeyFor(service.sealedAuthToken))
    return [
      {
        kind: 'unreadable_voice_service',
        ...target,
        ...describeUnreadableSecret('The voice service', CHANNELS_PATH),
      },
    ];

  const { dailyCallLimit } = service;
  const callCount = await engine.database.runInOrgScope(orgId, (connection) =>
    countDailyCalls(connection, orgId, engine.clock.getTime()),
  );
  if (callCount < dailyCallLimit * WARNING_SHARE) return [];
  const usage = `${callCount} of ${dailyCallLimit} voice calls were used in the last 24 hours`;
  const description = callCount < dailyCallLimit ? usage : `${usage}, so nobody is being called`;
  return [
    { kind: 'call_limit', ...target, description, remedy: { label: 'Raise the limit', path: CHANNELS_PATH } },
  ];
}

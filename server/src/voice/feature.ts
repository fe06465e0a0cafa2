import { DAY_MS, HOUR_MS, toTimestamp } from '@safety/core/time';
import { sql } from 'kysely';
import type { Engine } from '../engine/engine';
import { NO_DATA_RULES, type FeatureFactory } from '../engine/feature';
import { OutboundHttp } from '../outbound/outbound-http';
import { createVoiceAdminEndpoints } from './admin-endpoints';
import { registerCallbackRoutes } from './callback-routes';
import { listVoiceGaps } from './readiness';
import { scheduleCalls } from './schedule-calls';
import { createVoiceChannel } from './voice-channel';

/** A row holds only ids and times, and is kept for as long as a limit counts it. */
async function purgeCalls({ database, clock }: Engine): Promise<void> {
  await database.runInSystemScope(({ db }) =>
    db
      .deleteFrom('voiceCalls')
      .where('placedAt', '<', toTimestamp(clock.getTime() - DAY_MS))
      .where(
        sql<boolean>`NOT EXISTS (
          SELECT FROM emergencies WHERE org_id = voice_calls.org_id AND id = ANY(emergency_ids) AND closed_at IS NULL)`,
      )
      .execute(),
  );
}

export const createVoiceFeature: FeatureFactory = (engine) => {
  const http = new OutboundHttp(engine.settings.ALLOWED_PRIVATE_RANGES);
  return {
    ...NO_DATA_RULES,
    channels: [createVoiceChannel(engine, http)],
    observers: [scheduleCalls],
    endpoints: createVoiceAdminEndpoints(engine, http),
    loops: [{ name: 'voice call purge', intervalMs: HOUR_MS, runPass: () => purgeCalls(engine) }],
    listReadinessGaps: ({ orgId }) => listVoiceGaps(engine, orgId),
    registerRoutes: (app) => registerCallbackRoutes(app, engine),
    close: () => http.close(),
  };
};

import { DAY_MS, HOUR_MS, toTimestamp } from '@safety/core/time';
import type { Engine } from '@safety/server/engine/engine';
import { createLogger } from '@safety/server/log';
import { openEngine, startServer } from '@safety/server/server';
import type { Settings } from '@safety/server/settings';
import { createFrozenClock, MovableClock } from '../movable-clock';
import { registerSimulatedPhones } from './simulated-phones';
import { DemoApi } from './demo-api';
import type { EpisodeContext } from './episode';
import { listIncidentEpisodes } from './incident-episodes';
import { JOURNEY_EPISODES } from './journey-episodes';
import { MANAGEMENT_EPISODES } from './management-episodes';
import { SAFETY_EPISODES } from './safety-episodes';
import { addBasicPhoneOwner, seedOrganization } from './seed-organization';

/** Longer than sync's 30 days, so that no phone is notified of the organization's set-up. */
const HISTORY_MS = 32 * DAY_MS;
const MAX_UNREAD_ALERT_AGE_MS = 3.5 * HOUR_MS;

async function findLatestEmergencyId(engine: Engine, orgId: string): Promise<string> {
  const { id } = await engine.database.runInOrgScope(orgId, ({ db }) =>
    db.selectFrom('emergencies').select('id').orderBy('openedAt', 'desc').executeTakeFirstOrThrow(),
  );
  return id;
}

async function acknowledgeAlertsBefore(engine: Engine, orgId: string, time: number): Promise<void> {
  await engine.database.runInOrgScope(orgId, ({ db }) =>
    db
      .updateTable('alerts')
      .set((builder) => ({ ackAt: builder.ref('createdAt') }))
      .where('ackAt', 'is', null)
      .where('createdAt', '<', toTimestamp(time))
      .execute(),
  );
}

/** Fills an empty database by running a server through the past month. */
export async function seedDemoData(settings: Settings): Promise<void> {
  const now = Date.now();
  const clock = new MovableClock(createFrozenClock(now - HISTORY_MS));
  const engine = await openEngine({
    settings: { ...settings, PORT: 0 },
    log: createLogger('error'),
    clock,
    pushSender: { send: () => Promise.resolve() },
  });
  const server = await startServer(engine);
  try {
    const api = new DemoApi(server);
    const orgId = await seedOrganization(engine, api);
    await registerSimulatedPhones(api);

    const context: Omit<EpisodeContext, 'api'> = {
      getTime: () => clock.getTime(),
      findLatestEmergencyId: () => findLatestEmergencyId(engine, orgId),
      async advanceClock(durationMs) {
        await engine.settle();
        clock.advance(durationMs);
        await engine.settle();
      },
    };
    const episodes = [
      ...listIncidentEpisodes(orgId),
      ...SAFETY_EPISODES,
      ...JOURNEY_EPISODES,
      ...MANAGEMENT_EPISODES,
    ];
    for (const { hoursAgo, replay } of episodes.sort((first, second) => second.hoursAgo - first.hoursAgo)) {
      await context.advanceClock(Math.max(0, now - hoursAgo * HOUR_MS - clock.getTime()));
      // A DemoApi keeps its tokens, which would expire within HISTORY_MS.
      await replay({ ...context, api: new DemoApi(server) });
    }
    await addBasicPhoneOwner(new DemoApi(server));
    await acknowledgeAlertsBefore(engine, orgId, now - MAX_UNREAD_ALERT_AGE_MS);
  } finally {
    await server.stop();
  }
}

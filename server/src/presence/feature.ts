import { presenceEndpoints } from '@safety/core/presence/endpoints';
import { HEADERS } from '@safety/core/headers';
import { DAY_MS, toTimestamp } from '@safety/core/time';
import { clamp } from 'es-toolkit';
import { handleEndpoint } from '../engine/endpoint-handler';
import type { FeatureFactory } from '../engine/feature';
import { parseQueuedForMs } from '../http/queued-for';
import { startRecordingContacts } from './contacts';
import { presenceDataRules } from './data-rules';
import { createErasureObserver, createPurgeLoop } from './erase-positions';
import { readVisiblePresence } from './read-presence';
import { createSignalLoop, renewSubscription } from './signals';
import { createPresenceWriter } from './write-presence';

const MAX_FIX_AGE_MS = 3650 * DAY_MS;

export const createPresenceFeature: FeatureFactory = (engine) => {
  const { clock, database } = engine;
  const writePresence = createPresenceWriter(engine);

  const reportLocation = handleEndpoint(presenceEndpoints.reportLocation, ({ viewer, body, request }) => {
    const { lat, lng, accuracyM, fixAgeMs, ...status } = body;
    // Both ages are clamped at zero, so no fix is dated in the future, where it would beat every true one.
    const ageMs = parseQueuedForMs(request.headers[HEADERS.queuedForMs]) + clamp(fixAgeMs, 0, MAX_FIX_AGE_MS);
    const location = { lat, lng, accuracyM, at: toTimestamp(clock.getTime() - ageMs) };
    return writePresence(viewer.orgId, { ...status, userId: viewer.userId, location });
  });

  const reportDeviceStatus = handleEndpoint(presenceEndpoints.reportDeviceStatus, ({ viewer, body }) =>
    writePresence(viewer.orgId, { ...body, userId: viewer.userId }),
  );

  const listPresence = handleEndpoint(presenceEndpoints.listPresence, ({ viewer }) =>
    database.runInOrgScope(viewer.orgId, async (connection) => {
      // Subscribing before reading leaves no gap between the answer and the first signal.
      await renewSubscription(connection, viewer, clock.getTime());
      return { items: await readVisiblePresence(connection, viewer) };
    }),
  );

  return {
    ...presenceDataRules,
    endpoints: [reportLocation, reportDeviceStatus, listPresence],
    observers: [createErasureObserver(engine)],
    loops: [createSignalLoop(engine), createPurgeLoop(engine)],
    close: startRecordingContacts(engine, writePresence),
  };
};

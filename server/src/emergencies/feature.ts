import { emergencyEndpoints } from '@safety/core/emergencies/endpoints';
import { ownSafetyEndpoint } from '@safety/core/protocol/sync';
import { HOUR_MS } from '@safety/core/time';
import { handleEndpoint } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import type { Feature } from '../engine/feature';
import { observeRecords } from '../engine/writes/handlers';
import { confirmArrival, reportPosition, updateEmergency } from './commands';
import { createEmergencyComposers } from './compose-messages';
import { readCover } from './cover';
import { emergencyDataRules } from './data-rules';
import { emergencyDeadlines, resumeLadder } from './escalation';
import { acknowledgeEmergency } from './lifecycle';
import { readOwnSafetyRecords } from './own-safety';
import { resetPins, setPins } from './pins/commands';
import { listPositionDisclosures, purgeExpiredPositions } from './privacy';
import { readReadiness } from './readiness';
import { addTimelineEntry } from './timeline';
import { announceEmergencies, createEmergencyWebhookComposer } from './webhooks';

const acknowledgeThroughAlert = observeRecords('alert', async (tx, changes) => {
  for (const { previous, current: alert } of changes) {
    if (!alert?.emergencyId || !alert.ackAt || previous?.ackAt) continue;
    const emergency = await tx.require('emergency', alert.emergencyId);
    const { id, displayName } = await tx.require('user', alert.recipientId);
    await acknowledgeEmergency(tx, emergency, { userId: id, name: displayName }, alert.ackAt);
  }
});

const rerouteOnDeactivation = observeRecords('user', async (tx, changes) => {
  const deactivatedIds = changes
    .filter(({ previous, current }) => previous?.active && !current?.active)
    .map(({ id }) => id);
  if (deactivatedIds.length === 0) return;
  for (const emergency of await tx.find('emergency', (query) => query.where('deadlineAt', 'is not', null))) {
    const { acknowledgement, recipients } = emergency;
    if (acknowledgement && deactivatedIds.includes(acknowledgement.userId)) {
      await resumeLadder(tx, addTimelineEntry(tx, emergency, { event: 'resumed' }));
    } else if (!acknowledgement && recipients.some(({ userId }) => deactivatedIds.includes(userId))) {
      // Their step may now be empty, which makes the next one due at once.
      tx.update('emergency', { ...emergency, deadlineAt: tx.timestamp });
    }
  }
});

export function createEmergenciesFeature(engine: Engine): Feature {
  return {
    ...emergencyDataRules,
    messageComposers: createEmergencyComposers(engine),
    webhookComposers: [createEmergencyWebhookComposer(engine)],
    commands: [updateEmergency, confirmArrival, reportPosition, setPins, resetPins],
    endpoints: [
      handleEndpoint(ownSafetyEndpoint, ({ viewer }) => readOwnSafetyRecords(engine, viewer)),
      handleEndpoint(emergencyEndpoints.getEmergency, ({ viewer, params }) =>
        engine.readRecord(viewer, 'emergency', params.id),
      ),
      handleEndpoint(emergencyEndpoints.getOwnCover, ({ viewer }) =>
        readCover(engine, { ...viewer, id: viewer.userId }),
      ),
      handleEndpoint(emergencyEndpoints.getUserCover, async ({ viewer, params }) =>
        readCover(engine, await engine.readRecord(viewer, 'user', params.id)),
      ),
      handleEndpoint(emergencyEndpoints.getReadiness, ({ viewer }) => readReadiness(engine, viewer)),
      handleEndpoint(emergencyEndpoints.listPositionDisclosures, ({ viewer }) =>
        listPositionDisclosures(engine, viewer),
      ),
    ],
    loops: [
      { name: 'emergency position purge', intervalMs: HOUR_MS, runPass: () => purgeExpiredPositions(engine) },
    ],
    observers: [acknowledgeThroughAlert, rerouteOnDeactivation, announceEmergencies],
    deadlines: [emergencyDeadlines],
  };
}

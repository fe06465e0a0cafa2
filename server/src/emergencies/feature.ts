import { emergencyEndpoints } from '@safety/core/emergencies/endpoints';
import { findCurrentRecipient } from '@safety/core/emergencies/records';
import { ownSafetyEndpoint } from '@safety/core/protocol/sync';
import { HOUR_MS } from '@safety/core/time';
import { pick } from 'es-toolkit';
import { handleEndpoint } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import type { Feature } from '../engine/feature';
import { observeRecords } from '../engine/writes/handlers';
import { emergencyDeadlines } from './advance-emergency';
import { confirmArrival, createConfirmArrivalsHandler } from './arrivals';
import { createUpdateEmergencyHandler, openEmergency, reportPosition } from './commands';
import { createEmergencyComposers } from './compose-messages';
import { readCover } from './cover';
import { emergencyDataRules } from './data-rules';
import { findSubjects } from './find-subjects';
import { acknowledgeEmergency } from './handling';
import { readHandoverCandidates } from './handover';
import { readOwnSafetyRecords } from './own-safety';
import { followPresence } from './positions';
import { listPositionDisclosures } from './privacy';
import { purgeExpiredPositions } from './purge-positions';
import { readHeldEmergency } from './read-details';
import { readReadiness } from './readiness';
import { reroutingObservers } from './rerouting';
import { readWatchedEmergencies } from './watched';
import { announceEmergencies, createEmergencyWebhookComposer } from './webhooks';
import { updateWelfareFlags } from './welfare-flags';

const acknowledgeThroughAlert = observeRecords('alert', async (tx, changes) => {
  for (const { previous, current: alert } of changes) {
    if (!alert?.emergencyId || !alert.ackAt || previous?.ackAt) continue;
    const emergency = await tx.require('emergency', alert.emergencyId);
    const recipient = findCurrentRecipient(emergency, alert.recipientId);
    if (recipient && emergency.state !== 'closed')
      await acknowledgeEmergency(tx, emergency, { by: pick(recipient, ['userId', 'name']), at: alert.ackAt });
  }
});

export function createEmergenciesFeature(engine: Engine): Feature {
  return {
    ...emergencyDataRules,
    messageComposers: createEmergencyComposers(engine),
    webhookComposers: [createEmergencyWebhookComposer(engine)],
    commands: [openEmergency, createUpdateEmergencyHandler(engine), confirmArrival, reportPosition],
    endpoints: [
      createConfirmArrivalsHandler(engine),
      handleEndpoint(ownSafetyEndpoint, ({ viewer }) => readOwnSafetyRecords(engine, viewer)),
      handleEndpoint(emergencyEndpoints.getEmergency, ({ viewer, params, query }) =>
        readHeldEmergency(engine, viewer, params.id, query.attempts === 'folded'),
      ),
      handleEndpoint(emergencyEndpoints.listHandoverCandidates, ({ viewer, params }) =>
        readHandoverCandidates(engine, viewer, params.id),
      ),
      handleEndpoint(emergencyEndpoints.findSubjects, async ({ viewer, query }) => ({
        items: await engine.database.runInOrgScope(viewer.orgId, (connection) =>
          findSubjects(connection, viewer, query.search),
        ),
      })),
      handleEndpoint(emergencyEndpoints.listWatchedEmergencies, async ({ viewer }) => ({
        items: await engine.database.runInOrgScope(viewer.orgId, (connection) =>
          readWatchedEmergencies(connection, viewer),
        ),
      })),
      handleEndpoint(emergencyEndpoints.getOwnCover, ({ viewer, query }) =>
        readCover(engine, viewer, { ...viewer, id: viewer.userId }, query.at),
      ),
      handleEndpoint(emergencyEndpoints.getUserCover, async ({ viewer, params, query }) =>
        readCover(engine, viewer, await engine.readRecord(viewer, 'user', params.id), query.at),
      ),
      handleEndpoint(emergencyEndpoints.getReadiness, ({ viewer, query }) =>
        readReadiness(engine, viewer, query.at),
      ),
      handleEndpoint(emergencyEndpoints.listPositionDisclosures, ({ viewer }) =>
        listPositionDisclosures(engine, viewer),
      ),
    ],
    loops: [
      { name: 'emergency position purge', intervalMs: HOUR_MS, runPass: () => purgeExpiredPositions(engine) },
    ],
    observers: [acknowledgeThroughAlert, ...reroutingObservers, updateWelfareFlags, announceEmergencies],
    followPresence: (orgId, update) => followPresence(engine, orgId, update),
    deadlines: [emergencyDeadlines],
  };
}

import { emergencyCommands } from '@safety/core/emergencies/commands';
import { Problem } from '@safety/core/problem';
import { ownSafetyEndpoint } from '@safety/core/protocol/sync';
import type { Engine } from '../engine/engine';
import type { Feature } from '../engine/feature';
import { handleCommand, observeRecords } from '../engine/writes/handlers';
import { handleEndpoint } from '../http/endpoints';
import { emergencyDeadlines, resumeLadder } from './escalation';
import { acknowledgeEmergency, closeEmergency } from './lifecycle';
import { readOwnSafetyRecords } from './own-safety';
import { addTimelineEntry, toPerson } from './timeline';

const updateEmergency = handleCommand(emergencyCommands.updateEmergency, {
  async run(tx, { viewer, params, body, issuedAt }) {
    const emergency = await tx.requireVisible(viewer, 'emergency', params.id);
    const person = toPerson(viewer);
    switch (body.action) {
      case 'acknowledge':
        await acknowledgeEmergency(tx, emergency, person, issuedAt);
        break;
      case 'close':
        closeEmergency(tx, emergency, { by: person, at: issuedAt, outcome: body.outcome });
        break;
      case 'escalate':
        if (emergency.state === 'closed') throw new Problem('conflict', 'This emergency is already closed.');
        await resumeLadder(tx, addTimelineEntry(tx, emergency, 'escalated', [person], issuedAt));
    }
  },
});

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
      await resumeLadder(tx, addTimelineEntry(tx, emergency, 'resumed', []));
    } else if (!acknowledgement && recipients.some(({ userId }) => deactivatedIds.includes(userId))) {
      // Their step may now be empty, which makes the next one due at once.
      tx.save('emergency', { ...emergency, deadlineAt: tx.timestamp });
    }
  }
});

export function createEmergenciesFeature(engine: Engine): Feature {
  return {
    commands: [updateEmergency],
    endpoints: [handleEndpoint(ownSafetyEndpoint, ({ viewer }) => readOwnSafetyRecords(engine, viewer))],
    observers: [acknowledgeThroughAlert, rerouteOnDeactivation],
    deadlines: [emergencyDeadlines],
  };
}

import type { EmergencyProgress } from '@safety/core/emergencies/sources';
import { Problem } from '@safety/core/problem';
import { canSeeRecord } from '@safety/core/records';
import { sosCommands } from '@safety/core/sos/commands';
import type { Sos } from '@safety/core/sos/records';
import type { Viewer } from '@safety/core/viewer';
import { invariant } from 'es-toolkit';
import { acknowledgeEmergency, endCause } from '../emergencies/handling';
import { findOpenEmergencies } from '../emergencies/open-emergencies';
import { readPinEntry, recordPinEntry, requirePin } from '../emergencies/pins/verification';
import { toPerson } from '../emergencies/timeline';
import type { Engine } from '../engine/engine';
import { handleCommand, type CommandHandler } from '../engine/writes/handlers';
import { createNotFoundProblem, type ReadTransaction } from '../engine/writes/transaction';

/** Someone whom another cause alerted holds the emergency, and not always the SOS. */
async function requireSos(
  tx: ReadTransaction,
  viewer: Viewer,
  id: string,
): Promise<Sos & { progress: EmergencyProgress }> {
  const sos = await tx.require('sos', id);
  const { progress } = sos;
  invariant(progress, `SOS ${id} has no emergency`);
  if (
    !canSeeRecord(viewer, 'sos', sos) &&
    !canSeeRecord(viewer, 'emergency', await tx.require('emergency', progress.emergencyId))
  )
    throw createNotFoundProblem('sos');
  return { ...sos, progress };
}

export function createUpdateSosHandler(engine: Engine): CommandHandler {
  return handleCommand(sosCommands.updateSos, {
    prepare: (input) => readPinEntry(engine, input),
    // Most often a person resolves their own.
    preload(tx, inputs) {
      const userIds = inputs.map(({ viewer }) => viewer.userId);
      return Promise.all([
        tx.getMany('user', userIds),
        tx.getMany('pinSet', userIds),
        findOpenEmergencies(tx, userIds),
      ]);
    },
    async run(tx, { viewer, params, body, prepared: pinEntry, issuedAt: at }) {
      const {
        id,
        userId,
        drill,
        progress: { emergencyId, causeId },
      } = await requireSos(tx, viewer, params.id).catch(async (error: unknown) => {
        // The duress PIN raises its alarm even if the write is refused.
        if (error instanceof Problem) await recordPinEntry(tx, viewer, pinEntry, { at });
        throw error;
      });
      const by = toPerson(viewer);
      const isOwn = userId === viewer.userId;
      if (body.action === 'acknowledge') {
        if (isOwn) throw new Problem('forbidden', 'You cannot acknowledge your own SOS.');
        return acknowledgeEmergency(tx, await tx.require('emergency', emergencyId), { by, at });
      }

      await requirePin(tx, viewer, pinEntry, isOwn ? { at, refId: id } : { at });
      const realOutcome = isOwn ? 'safe' : 'assisted';
      await endCause(tx, await tx.require('emergency', emergencyId), causeId, {
        by,
        at,
        outcome: drill ? 'drill' : realOutcome,
      });
    },
  });
}

import { getEmergencyProgress, type Emergency } from '@safety/core/emergencies/records';
import { Problem } from '@safety/core/problem';
import { createSos, getSosPosition, sosCommands, toSosPositionFields } from '@safety/core/sos/commands';
import type { Sos } from '@safety/core/sos/records';
import { followOwner } from '../accounts/personal-records';
import {
  acknowledgeEmergency,
  closeEmergency,
  openEmergency,
  updateEmergencyPosition,
} from '../emergencies/lifecycle';
import { preloadRouting } from '../emergencies/routing';
import { toPerson } from '../emergencies/timeline';
import type { FeatureFactory } from '../engine/feature';
import { handleCommand, observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';

const SOS_STATES: Record<Emergency['state'], Sos['state']> = {
  open: 'active',
  acknowledged: 'acknowledged',
  closed: 'resolved',
};

function getEmergency(tx: Transaction, sos: Sos): Promise<Emergency> {
  if (!sos.progress) throw new Error(`SOS ${sos.id} has no emergency`);
  return tx.require('emergency', sos.progress.emergencyId);
}

const raiseSos = handleCommand(sosCommands.raiseSos, {
  preload: (tx, inputs) =>
    preloadRouting(
      tx,
      inputs.map(({ viewer }) => viewer.userId),
    ),
  async run(tx, { viewer, params, body, issuedAt }) {
    const position = getSosPosition(body, issuedAt);
    const existing = await tx.get('sos', params.id);
    if (existing) {
      if (existing.userId !== viewer.userId)
        throw new Problem('forbidden', 'This SOS belongs to someone else.');
      if (position) updateEmergencyPosition(tx, await getEmergency(tx, existing), position);
      return;
    }
    const sos = createSos(params.id, await tx.require('user', viewer.userId), body, issuedAt);
    const { id: refId, userId: subjectId, drill } = sos;
    const emergency = await openEmergency(tx, {
      kind: 'sos',
      refId,
      subjectId,
      openedAt: issuedAt,
      position,
      drill,
    });
    tx.save('sos', { ...sos, progress: getEmergencyProgress(emergency) });
  },
});

const updateSos = handleCommand(sosCommands.updateSos, {
  async run(tx, { viewer, params, body, issuedAt }) {
    const sos = await tx.requireVisible(viewer, 'sos', params.id);
    const emergency = await getEmergency(tx, sos);
    const isOwn = sos.userId === viewer.userId;
    if (body.action === 'resolve') {
      const realOutcome = isOwn ? 'safe' : 'assisted';
      closeEmergency(tx, emergency, {
        by: toPerson(viewer),
        at: issuedAt,
        outcome: sos.drill ? 'drill' : realOutcome,
      });
    } else if (isOwn) {
      throw new Problem('forbidden', 'You cannot acknowledge your own SOS.');
    } else {
      await acknowledgeEmergency(tx, emergency, toPerson(viewer), issuedAt);
    }
  },
});

const followEmergency = observeRecords('emergency', async (tx, changes) => {
  const emergencies = changes.flatMap(({ current }) => (current?.kind === 'sos' ? [current] : []));
  await tx.getMany(
    'sos',
    emergencies.map(({ refId }) => refId),
  );
  for (const emergency of emergencies) {
    const sos = await tx.get('sos', emergency.refId);
    if (sos?.progress?.emergencyId !== emergency.id) continue;
    tx.save('sos', {
      ...sos,
      ...toSosPositionFields(emergency.position),
      state: SOS_STATES[emergency.state],
      progress: getEmergencyProgress(emergency),
      ackBy: emergency.acknowledgement?.userId ?? null,
      resolvedAt: emergency.closedAt,
    });
  }
});

export const createSosFeature: FeatureFactory = () => ({
  commands: [raiseSos, updateSos],
  observers: [followEmergency, followOwner('sos')],
});

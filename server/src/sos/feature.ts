import type { Cause } from '@safety/core/emergencies/causes';
import type { Emergency } from '@safety/core/emergencies/records';
import { sosCommands, toSosPositionFields } from '@safety/core/sos/commands';
import { applySosEvent, type SosEvent } from '@safety/core/sos/machine';
import type { Sos } from '@safety/core/sos/records';
import { followOwner } from '../accounts/personal-records';
import { followCauses } from '../emergencies/follow-causes';
import type { FeatureFactory } from '../engine/feature';
import { handleCommand } from '../engine/writes/handlers';
import { sosDataRules } from './data-rules';
import { raiseSos } from './raise-sos';
import { sosProgressComposer, textSosProgress } from './texts';
import { createUpdateSosHandler } from './update-sos';

const raiseSosHandler = handleCommand(sosCommands.raiseSos, {
  preload: (tx, inputs) =>
    tx.getMany(
      'user',
      inputs.map(({ viewer }) => viewer.userId),
    ),
  run: (tx, { viewer, params, body, issuedAt }) =>
    raiseSos(tx, {
      id: params.id,
      userId: viewer.userId,
      input: body,
      issuedAt,
      isFromLostPhone: Boolean(viewer.lostPhone),
    }),
});

function toSosEvent({ endedAt, acknowledgedBy }: Cause): SosEvent {
  if (endedAt) return { type: 'resolve', at: endedAt };
  return acknowledgedBy ? { type: 'acknowledge', userId: acknowledgedBy.userId } : { type: 'resume' };
}

/** A resolved SOS takes no further position, which would show that the emergency goes on, but is erased with it. */
function applyCause(sos: Sos, cause: Cause, { position }: Emergency): Sos {
  return {
    ...applySosEvent(sos, toSosEvent(cause)),
    ...((!sos.resolvedAt || !position) && toSosPositionFields(position)),
  };
}

export const createSosFeature: FeatureFactory = (engine) => ({
  ...sosDataRules,
  messageComposers: [sosProgressComposer],
  commands: [raiseSosHandler, createUpdateSosHandler(engine)],
  observers: [...followCauses({ kind: 'sos', type: 'sos', applyCause }), followOwner('sos'), textSosProgress],
});

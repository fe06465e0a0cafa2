import { getEmergencyProgress, type Emergency } from '@safety/core/emergencies/records';
import { Problem } from '@safety/core/problem';
import { sosCommands, toSosPositionFields } from '@safety/core/sos/commands';
import { applySosEvent, type SosEvent } from '@safety/core/sos/machine';
import { followOwner } from '../accounts/personal-records';
import { followEmergency } from '../emergencies/follow-emergency';
import { acknowledgeEmergency, closeEmergency } from '../emergencies/lifecycle';
import { raiseDuress } from '../emergencies/pins/duress';
import { readEnteredPin, verifyPin } from '../emergencies/pins/verification';
import { preloadRouting } from '../emergencies/routing';
import { toPerson } from '../emergencies/timeline';
import type { Engine } from '../engine/engine';
import type { FeatureFactory } from '../engine/feature';
import { handleCommand, type CommandHandler } from '../engine/writes/handlers';
import { sosDataRules } from './data-rules';
import { getSosEmergency, raiseSos } from './raise-sos';
import { createSosTextCommand } from './text-command';

const raiseSosHandler = handleCommand(sosCommands.raiseSos, {
  preload: (tx, inputs) =>
    preloadRouting(
      tx,
      inputs.map(({ viewer }) => viewer.userId),
    ),
  run: (tx, { viewer, params, body, issuedAt }) =>
    raiseSos(tx, { id: params.id, userId: viewer.userId, input: body, issuedAt }),
});

const createUpdateSosHandler = (engine: Engine): CommandHandler =>
  handleCommand(sosCommands.updateSos, {
    prepare: (input) => readEnteredPin(engine, input),
    async run(tx, { viewer, params, body, prepared: pin, issuedAt: at }) {
      const sos = await tx.requireVisible(viewer, 'sos', params.id);
      const emergency = await getSosEmergency(tx, sos);
      const person = toPerson(viewer);
      const isOwn = sos.userId === viewer.userId;
      if (body.action === 'acknowledge') {
        if (isOwn) throw new Problem('forbidden', 'You cannot acknowledge your own SOS.');
        await acknowledgeEmergency(tx, emergency, person, at);
      } else if (isOwn && (await verifyPin(tx, viewer.userId, pin)).isDuress) {
        await raiseDuress(tx, { subject: person, at, refId: sos.id, endedEmergency: emergency });
      } else {
        const realOutcome = isOwn ? 'safe' : 'assisted';
        closeEmergency(tx, emergency, { by: person, at, outcome: sos.drill ? 'drill' : realOutcome });
      }
    },
  });

function toSosEvent({ closedAt, acknowledgement }: Emergency): SosEvent {
  if (closedAt) return { type: 'resolve', at: closedAt };
  return acknowledgement ? { type: 'acknowledge', userId: acknowledgement.userId } : { type: 'resume' };
}

const followSosEmergency = followEmergency('sos', 'sos', (tx, sos, emergency) => {
  tx.update('sos', {
    ...applySosEvent(sos, toSosEvent(emergency)),
    ...toSosPositionFields(emergency.position),
    progress: getEmergencyProgress(emergency),
  });
});

export const createSosFeature: FeatureFactory = (engine) => ({
  ...sosDataRules,
  textCommands: [createSosTextCommand(engine)],
  commands: [raiseSosHandler, createUpdateSosHandler(engine)],
  observers: [followSosEmergency, followOwner('sos')],
});

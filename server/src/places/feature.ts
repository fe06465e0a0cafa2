import type { Command } from '@safety/core/command-definition';
import type { idParamsSchema } from '@safety/core/fields';
import { placeCommands } from '@safety/core/places/commands';
import { followOwner } from '../accounts/personal-records';
import type { FeatureFactory } from '../engine/feature';
import { handleCommand, type CommandHandler } from '../engine/writes/handlers';
import { findLocality } from '../geography/geography';
import { placeDataRules } from './data-rules';
import { reportGeofenceEvent } from './geofence-events';
import { saveGeofence } from './geofences';

const savePoi = handleCommand(placeCommands.savePoi, {
  run(tx, { params, body }) {
    tx.upsert('poi', { ...body, id: params.id, orgId: tx.orgId, locality: findLocality(body) });
  },
});

const saveAssemblyPoint = handleCommand(placeCommands.saveAssemblyPoint, {
  run(tx, { params, body }) {
    tx.upsert('assemblyPoint', { ...body, id: params.id, orgId: tx.orgId, locality: findLocality(body) });
  },
});

/** Deleting a missing place succeeds: another manager may have deleted it while this write was queued. */
function handleDeletion(command: Command<typeof idParamsSchema>): CommandHandler {
  return handleCommand(command, {
    async run(tx, { params }) {
      const place = await tx.get(command.recordType, params.id);
      if (place) tx.remove(command.recordType, place);
    },
  });
}

export const createPlacesFeature: FeatureFactory = () => ({
  ...placeDataRules,
  commands: [
    savePoi,
    saveAssemblyPoint,
    saveGeofence,
    reportGeofenceEvent,
    handleDeletion(placeCommands.deletePoi),
    handleDeletion(placeCommands.deleteAssemblyPoint),
    handleDeletion(placeCommands.deleteGeofence),
  ],
  observers: [followOwner('geofenceEvent')],
});

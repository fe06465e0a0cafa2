import type { Command } from '@safety/core/command-definition';
import type { idParamsSchema } from '@safety/core/fields';
import { placeCommands } from '@safety/core/places/commands';
import { followOwner } from '../accounts/personal-records';
import type { FeatureFactory } from '../engine/feature';
import { handleCommand, type CommandHandler } from '../engine/writes/handlers';
import { findLocality } from '../geography/geography';
import { placeDataRules } from './data-rules';
import { recordEndedWatches } from './ended-watches';
import { reportGeofenceEvent } from './geofence-events';
import { deleteGeofence, saveGeofence, updateGeofence } from './geofences';
import { requirePlace } from './require-place';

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

const updatePoi = handleCommand(placeCommands.updatePoi, {
  async run(tx, { params, body }) {
    const poi = { ...(await requirePlace(tx, 'poi', params.id)), ...body };
    tx.update('poi', { ...poi, locality: findLocality(poi) });
  },
});

const updateAssemblyPoint = handleCommand(placeCommands.updateAssemblyPoint, {
  async run(tx, { params, body }) {
    const point = { ...(await requirePlace(tx, 'assemblyPoint', params.id)), ...body };
    tx.update('assemblyPoint', { ...point, locality: findLocality(point) });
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
    updatePoi,
    updateAssemblyPoint,
    updateGeofence,
    reportGeofenceEvent,
    handleDeletion(placeCommands.deletePoi),
    handleDeletion(placeCommands.deleteAssemblyPoint),
    deleteGeofence,
  ],
  observers: [followOwner('geofenceEvent'), recordEndedWatches],
});

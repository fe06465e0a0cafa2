import type { OutboxEntry } from '@safety/client/outbox/outbox-entry';
import { placeCommands } from '@safety/core/places/commands';
import { placeTypeNames } from '@safety/core/places/messages';
import { z } from 'zod';
import type { FeatureContext } from '../shell/feature';
import { messages } from './messages';
import { PLACE_TYPE_DETAILS, PLACE_TYPES } from './place-types';

const namedBodySchema = z.object({ name: z.string() });

export function describePlaceWrite(entry: OutboxEntry, { session, t }: FeatureContext): string | undefined {
  const { reportGeofenceEvent } = placeCommands;
  if (entry.command === reportGeofenceEvent.name) {
    const { geofenceId, kind } = reportGeofenceEvent.body.parse(entry.body);
    const name = session.view.get('geofence', geofenceId)?.name ?? t(placeTypeNames.geofence);
    return t(kind === 'enter' ? messages.enterWrite : messages.exitWrite, { name });
  }

  const placeType = PLACE_TYPES.find((type) => type === entry.recordType);
  if (!placeType) return undefined;
  const type = t(placeTypeNames[placeType]);
  return entry.command === PLACE_TYPE_DETAILS[placeType].deleteCommand.name
    ? t(messages.deleteWrite, { type })
    : t(messages.saveWrite, { type, name: namedBodySchema.parse(entry.body).name });
}

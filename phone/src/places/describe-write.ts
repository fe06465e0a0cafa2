import type { OutboxEntry } from '@safety/client/outbox/outbox-entry';
import { joinParts } from '@safety/core/formatting';
import { placeCommands } from '@safety/core/places/commands';
import { placeTypeNames } from '@safety/core/places/messages';
import { z } from 'zod';
import type { FeatureContext } from '../shell/feature';
import { messages } from './messages';
import { PLACE_TYPE_DETAILS, PLACE_TYPES } from './place-types';

const placeTextsSchema = z.object({ name: z.string(), note: z.string() }).partial();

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
  if (entry.command === PLACE_TYPE_DETAILS[placeType].deleteCommand.name)
    return t(messages.deleteWrite, { type });
  const { name = session.view.get(placeType, entry.recordId)?.name, note } = placeTextsSchema.parse(
    entry.body,
  );
  // After a refusal, the note can be read nowhere else.
  return joinParts([name ? t(messages.saveWrite, { type, name }) : type, entry.state === 'refused' && note]);
}

import type { OutboxEntry } from '@safety/client/outbox/outbox-entry';
import { emergencyCommands, type EmergencyUpdate } from '@safety/core/emergencies/commands';
import type { Translate } from '@safety/core/i18n';
import { messages, UPDATE_NAMES } from './messages';

const { openEmergency, updateEmergency, reportPosition } = emergencyCommands;

export function parseEmergencyUpdate({ command, body }: OutboxEntry): EmergencyUpdate | undefined {
  return command === updateEmergency.name ? updateEmergency.body.parse(body) : undefined;
}

export function describeEmergencyWrite(entry: OutboxEntry, { t }: { t: Translate }): string | undefined {
  if (entry.command === reportPosition.name) return t(messages.positionWrite);
  if (entry.command === openEmergency.name)
    return `${t(messages.openForSomeone)} (${openEmergency.body.parse(entry.body).note})`;
  const update = parseEmergencyUpdate(entry);
  if (!update) return undefined;
  const name = t(UPDATE_NAMES[update.action]);
  // A refusal quotes the note, which is stored nowhere else.
  return entry.state === 'refused' && 'note' in update && update.note ? `${name} (${update.note})` : name;
}

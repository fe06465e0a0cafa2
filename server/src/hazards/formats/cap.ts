import { createTextSchema } from '@safety/core/fields';
import { Problem } from '@safety/core/problem';
import { z } from 'zod';
import type { XmlElement } from '../../formats/files/xml';
import { getImportedIncidentId } from '../../incidents/imported/plan-incident';
import { isAllClear, type HazardEntry, type HazardMessage } from '../hazard';
import { readAlertContent } from './cap-info';
import { createCodeSchema, isoTimeSchema, parseFields } from './fields';
import { readChildTexts } from './xml-selectors';

/** "sender,identifier,sent". Some senders have spaces in their name, so the list is not split at spaces. */
const REFERENCE = /([^,]+),([^,]+),\s*\S+/gy;
/** GDACS sends each episode of an event as a new alert without references. */
const GDACS_EPISODE = /^(GDACS_[A-Z]{2}_\d+)_\d+$/;

const headerSchema = z.object({
  identifier: createTextSchema(1, 200),
  sender: createTextSchema(1, 500),
  sent: isoTimeSchema,
  status: createCodeSchema(['actual', 'exercise', 'system', 'test', 'draft']),
  msgType: createCodeSchema(['alert', 'update', 'cancel', 'ack', 'error']),
  references: z.string().max(100_000).default(''),
});

function getMessageId(sender: string, identifier: string): string {
  const externalId = identifier.trim().replace(GDACS_EPISODE, '$1');
  return getImportedIncidentId({ name: `CAP ${sender.trim()}`, externalId });
}

function readDescription(
  alert: XmlElement,
  header: z.output<typeof headerSchema>,
  envelope: Omit<HazardMessage, 'hazard'>,
): HazardEntry {
  const { hazard, seriesKey, notes } = readAlertContent(alert, header);
  const message = { ...envelope, hazard };
  // Only an update or an all-clear replaces the alerts that it references.
  const referencedIds = header.msgType === 'update' || isAllClear(message) ? envelope.referencedIds : [];
  if (!seriesKey && referencedIds.length === 0)
    return {
      reason: 'The alert has no geometry (polygon or circle) and names no area, so it cannot be placed.',
    };
  const seriesId = getImportedIncidentId({ name: `CAP series ${header.sender}`, externalId: seriesKey });
  return { message: { ...message, referencedIds, ...(seriesKey && { seriesId }) }, notes };
}

export function readCapAlert(alert: XmlElement): HazardEntry {
  const header = parseFields(headerSchema, readChildTexts(alert));
  const { status, msgType } = header;
  if (status !== 'actual') return { note: `Left out: its status is "${status}", so it is not a real alert.` };
  if (msgType === 'ack' || msgType === 'error')
    return { note: `Left out: its type is "${msgType}", so it is only a reply to an alert.` };

  const references = [...header.references.matchAll(REFERENCE)];
  const envelope = {
    id: getMessageId(header.sender, header.identifier),
    referencedIds: references.map(([, sender = '', identifier = '']) => getMessageId(sender, identifier)),
    sentAt: header.sent,
  };
  try {
    if (msgType !== 'cancel') return readDescription(alert, header, envelope);
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    return { reason: error.message, messageIds: [envelope.id, ...envelope.referencedIds] };
  }
  if (references.length === 0)
    return { reason: 'The cancellation has no "references" to say which alert it cancels.' };
  return {
    message: { ...envelope, hazard: null },
    notes: [
      'A cancellation adds no incident. It retracts the alert that it names, now or when that arrives.',
    ],
  };
}

import type { OutboxEntry } from '@safety/client/outbox/outbox-entry';
import { joinParts } from '@safety/core/formatting';
import type { Message } from '@safety/core/i18n';
import { incidentCommands } from '@safety/core/incidents/commands';
import type { FeatureContext } from '../shell/feature';
import { messages } from './messages';

const LABELS_BY_COMMAND: Record<string, Message | undefined> = {
  [incidentCommands.reportIncident.name]: messages.reportWrite,
  [incidentCommands.addPhoto.name]: messages.photoWrite,
  [incidentCommands.reviewIncident.name]: messages.decisionWrite,
  [incidentCommands.correctIncident.name]: messages.correctionWrite,
  [incidentCommands.addUpdate.name]: messages.updateWrite,
  [incidentCommands.redactVersion.name]: messages.redactVersion,
  [incidentCommands.deleteIncident.name]: messages.deleteReport,
};

/** The outbox holds the only copy of what was typed into a refused decision, update or correction. */
function listRefusedTexts({ state, body }: OutboxEntry): (string | undefined)[] {
  const { reason, text, title, notes } = (body ?? {}) as Record<string, string | undefined>;
  return state === 'refused' ? [reason, text, title, notes] : [];
}

export function describeIncidentWrite(
  entry: OutboxEntry,
  { session, t }: FeatureContext,
): string | undefined {
  const label = LABELS_BY_COMMAND[entry.command];
  if (!label) return undefined;
  const incident = session.view.get('incident', entry.recordId);
  return joinParts([t(label), incident?.title, ...listRefusedTexts(entry)]);
}

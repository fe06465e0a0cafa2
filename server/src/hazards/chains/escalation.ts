import type { Incident } from '@safety/core/incidents/records';
import { without } from 'es-toolkit';
import { MIN_URGENT_SEVERITY } from '../../incidents/alerts';
import { isAllClear, type HazardMessage } from '../hazard';

/** 0 if `messages` warn of nothing. */
function getSourceSeverity(messages: HazardMessage[]): number {
  const warnings = messages.filter((message) => !isAllClear(message));
  return Math.max(0, ...warnings.map(({ hazard }) => hazard?.severity ?? 0));
}

/** Whether the source has raised the hazard to an urgent severity, which no manager has judged yet. */
export function isEscalation(previousMessages: HazardMessage[], messages: HazardMessage[]): boolean {
  const severity = getSourceSeverity(messages);
  return severity >= MIN_URGENT_SEVERITY && severity > getSourceSeverity(previousMessages);
}

/** A corrected severity stops outranking the source once that escalates beyond it. */
export function dropOutdatedSeverityCorrection(
  incident: Incident,
  previousMessages: HazardMessage[],
  messages: HazardMessage[],
): Incident {
  const { source, severity } = incident;
  const isOutdated = isEscalation(previousMessages, messages) && getSourceSeverity(messages) > severity;
  if (!isOutdated || !source?.correctedFields) return incident;
  return { ...incident, source: { ...source, correctedFields: without(source.correctedFields, 'severity') } };
}

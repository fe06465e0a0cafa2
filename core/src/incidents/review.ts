import { compact, isUndefined, omitBy, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { createTextSchema } from '../fields';
import { countryCodeSchema } from '../geography/position';
import type { Incident, IncidentStatus, IncidentUpdate } from './records';
import { clampOccurredAt, injuriesMatchImpact, reportFields } from './reports';

export const MAX_REASON_LENGTH = 500;
export const MAX_UPDATE_LENGTH = 1000;
export const MAX_UPDATE_COUNT = 100;
export const MAX_DECISION_COUNT = 20;

export const decisionSchema = z.object({
  status: z.enum(['verified', 'rejected', 'retracted']),
  reason: createTextSchema(0, MAX_REASON_LENGTH).optional(),
});
export type Decision = z.infer<typeof decisionSchema>;

const STATUS_BEFORE_DECISION: Record<Decision['status'], IncidentStatus> = {
  verified: 'submitted',
  rejected: 'submitted',
  retracted: 'verified',
};

/** False once another decision has been made, so the first decision wins. */
export function canApplyDecision(incident: Incident, status: Decision['status']): boolean {
  return incident.status === STATUS_BEFORE_DECISION[status];
}

export function applyDecision(incident: Incident, { status, reason }: Decision, decidedAt: string): Incident {
  // A verified incident is visible to everyone, and a reason is meant for the reporter.
  return { ...incident, status, decidedAt, reason: status !== 'verified' && reason ? reason : null };
}

/** One line for each rejection or retraction: "Duplicate · Mia Manager". An import's reason has no author. */
export function listDecisionLines({ reason, decisions }: Incident): string[] {
  const lines = decisions.map((decision) => compact([decision.reason, decision.author.name]).join(' · '));
  return reason === null || reason === decisions[0]?.reason ? lines : [reason, ...lines];
}

export const correctionSchema = z
  .object({ ...reportFields, countryCode: countryCodeSchema.nullable() })
  .partial()
  .check(injuriesMatchImpact)
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), 'Give both lat and lng, or neither');
export type Correction = z.infer<typeof correctionSchema>;

export function applyCorrection(incident: Incident, correction: Correction, correctedAt: string): Incident {
  const { impact = correction.injuredCount ? 'affected' : incident.impact } = correction;
  return {
    ...incident,
    ...omitBy(correction, isUndefined),
    impact,
    injuredCount: impact === 'affected' ? (correction.injuredCount ?? incident.injuredCount) : 0,
    occurredAt: correction.occurredAt
      ? clampOccurredAt(correction.occurredAt, correctedAt)
      : incident.occurredAt,
  };
}

export const updateInputSchema = z.object({ text: createTextSchema(1, MAX_UPDATE_LENGTH) });

/** Idempotent: an update whose id is already present changes nothing. */
export function appendUpdate(incident: Incident, update: IncidentUpdate): Incident {
  if (incident.updates.some(({ id }) => id === update.id)) return incident;
  return { ...incident, updates: sortBy([...incident.updates, update], ['at']) };
}

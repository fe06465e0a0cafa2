import { isUndefined, omitBy, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { createTextSchema } from '../fields';
import { countryCodeSchema } from '../geography/position';
import type { Incident, IncidentStatus, IncidentUpdate } from './records';
import { clampOccurredAt, reportFields } from './reports';

export const MAX_REASON_LENGTH = 500;
export const MAX_UPDATE_LENGTH = 1000;
export const MAX_UPDATE_COUNT = 100;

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

export function applyDecision(incident: Incident, { status, reason }: Decision): Incident {
  // A verified incident is visible to everyone, and a reason is meant for the reporter.
  return { ...incident, status, reason: status !== 'verified' && reason ? reason : null };
}

export const correctionSchema = z
  .object({ ...reportFields, countryCode: countryCodeSchema.nullable() })
  .partial()
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), 'Give both lat and lng, or neither');
export type Correction = z.infer<typeof correctionSchema>;

export function applyCorrection(incident: Incident, correction: Correction, correctedAt: string): Incident {
  return {
    ...incident,
    ...omitBy(correction, isUndefined),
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

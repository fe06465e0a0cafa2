import { uniq } from 'es-toolkit';
import { z } from 'zod';
import type { User } from '../accounts/records';
import { createTextSchema, idSchema, timestampInputSchema } from '../fields';
import { pointSchema } from '../geography/position';
import { MINUTE_MS } from '../time';
import { IMPACTS, INVOLVED_PARTIES, SEVERITIES, type Incident } from './records';

export const MIN_TITLE_LENGTH = 3;
export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTES_LENGTH = 4000;
export const MAX_INJURED_COUNT = 999;

/** The fields that a reporter enters and a manager can correct. */
export const reportFields = {
  categoryId: idSchema,
  severity: z.literal(SEVERITIES),
  title: createTextSchema(MIN_TITLE_LENGTH, MAX_TITLE_LENGTH),
  notes: createTextSchema(0, MAX_NOTES_LENGTH),
  parties: z.array(z.enum(INVOLVED_PARTIES)).overwrite(uniq),
  impact: z.enum(IMPACTS).nullable(),
  injuredCount: z.int().min(0).max(MAX_INJURED_COUNT),
  ...pointSchema.shape,
  occurredAt: timestampInputSchema,
};

export const injuriesMatchImpact = z.refine<Partial<Pick<Incident, 'impact' | 'injuredCount'>>>(
  ({ impact = 'affected', injuredCount = 0 }) => injuredCount === 0 || impact === 'affected',
  { path: ['injuredCount'], error: 'Only an incident whose impact is "affected" can have injuries' },
);

export const reportInputSchema = z
  .object({
    ...reportFields,
    notes: reportFields.notes.default(''),
    parties: reportFields.parties.default([]),
    impact: reportFields.impact.default(null),
    injuredCount: reportFields.injuredCount.default(0),
    occurredAt: reportFields.occurredAt.optional(),
    hideReporter: z.boolean().default(false),
  })
  .check(injuriesMatchImpact);
export type ReportInput = z.infer<typeof reportInputSchema>;

/** Allows for the error in a client's estimate of the server's time. */
export function isFutureTime(timestamp: string, now: number): boolean {
  return Date.parse(timestamp) > now + MINUTE_MS;
}

/** A time after `reportedAt` comes from a wrong clock and would pin the report to the top of the feed. */
export function clampOccurredAt(occurredAt: string | undefined, reportedAt: string): string {
  return occurredAt && occurredAt < reportedAt ? occurredAt : reportedAt;
}

export function createReport(
  id: string,
  reporter: Pick<User, 'id' | 'orgId' | 'displayName'>,
  input: ReportInput,
  reportedAt: string,
): Incident {
  return {
    id,
    orgId: reporter.orgId,
    ...input,
    countryCode: null,
    locality: null,
    occurredAt: clampOccurredAt(input.occurredAt, reportedAt),
    reportedAt,
    reporterId: reporter.id,
    reporterName: reporter.displayName,
    photoUrls: [],
    status: 'pending_upload',
    decidedAt: null,
    reason: null,
    decisions: [],
    versions: [],
    updates: [],
    source: null,
    area: null,
    inForceUntil: null,
  };
}

/** A retracted report was verified once, so it stays on record too. */
export function canDeleteReport({ reporterId, status }: Incident, userId: string): boolean {
  return reporterId === userId && status !== 'verified' && status !== 'retracted';
}

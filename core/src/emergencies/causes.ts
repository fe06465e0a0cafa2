import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { idSchema, timestampSchema } from '../fields';
import { policyStepSchema } from './ladder';

/** Most serious first. */
export const EMERGENCY_KINDS = ['duress', 'wrong_pins', 'sos', 'staff', 'help', 'journey', 'timer'] as const;
export type EmergencyKind = (typeof EMERGENCY_KINDS)[number];

/** Only these send an all-clear. */
export const SAFE_OUTCOMES = ['safe', 'confirmed_by_phone', 'false_alarm', 'assisted', 'drill'] as const;
export const EMERGENCY_OUTCOMES = [...SAFE_OUTCOMES, 'injured', 'died', 'handed_over'] as const;
export type EmergencyOutcome = (typeof EMERGENCY_OUTCOMES)[number];

export function isSafeOutcome(outcome: string | null): boolean {
  return SAFE_OUTCOMES.some((safeOutcome) => safeOutcome === outcome);
}

/** Higher is graver. Every safe outcome has the lowest rank. */
export function getOutcomeRank(outcome: EmergencyOutcome | null | undefined): number {
  return ['handed_over', 'injured', 'died'].indexOf(outcome ?? '');
}

/** Nobody may call a person under duress, so a call cannot have confirmed anything. */
export function listOutcomes(kind: EmergencyKind): EmergencyOutcome[] {
  return EMERGENCY_OUTCOMES.filter((outcome) => kind !== 'duress' || outcome !== 'confirmed_by_phone');
}

export const personSchema = z.object({ userId: idSchema, name: z.string() });
export type Person = z.infer<typeof personSchema>;

/** One reason for alarm about a person, and how far it has got. */
export const causeSchema = z.object({
  id: idSchema,
  kind: z.enum(EMERGENCY_KINDS),
  /** The id of the SOS, timer, journey or request; the subject's id if there is none. */
  refId: idSchema,
  /** The timer's task, the request's message, or the note of whoever opened it. */
  task: z.string().nullable(),
  /** The sender of the request that a call for help answers, or whoever opened it for its subject. */
  requesterId: idSchema.nullable(),
  /** It came from a phone that was marked as lost or seized. */
  isFromLostPhone: z.boolean().optional(),
  /** When it happened. */
  openedAt: timestampSchema,
  receivedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  endedBy: personSchema.nullable(),
  /** Set only to one that is no all-clear, which then outranks a safe outcome of the other causes. */
  finding: z.object({ outcome: z.enum(EMERGENCY_OUTCOMES), by: personSchema }).optional(),
  /**
   * The emergency's id as its subject knows it. It is a new one if only hidden causes were keeping the
   * emergency open, because the old id would give them away.
   */
  episodeId: idSchema,
  policy: z.array(policyStepSchema),
  /** The origin of the policy's times. It moves when escalation resumes or is brought forward. */
  ladderStartedAt: timestampSchema,
  /** The furthest step of `policy` that has been alerted; -1 before the first. */
  stepIndex: z.number(),
  alertedUserIds: z.array(idSchema),
  hasReachedDevice: z.boolean(),
  acknowledgedBy: personSchema.nullable(),
  /** Set once an acknowledgement of it has lapsed or been dropped. */
  hasLostAcknowledgement: z.boolean().optional(),
});
export type Cause = z.infer<typeof causeSchema>;

/** Whoever has the subject's phone must not learn of it. */
export function isHiddenKind(kind: EmergencyKind): boolean {
  return kind === 'duress' || kind === 'wrong_pins';
}

export function sortBySeriousness(causes: readonly Cause[]): Cause[] {
  return sortBy(causes, [({ kind }) => EMERGENCY_KINDS.indexOf(kind)]);
}

/** Most serious first. */
export function listOpenCauses({ causes }: { causes: readonly Cause[] }): Cause[] {
  return sortBySeriousness(causes.filter(({ endedAt }) => !endedAt));
}

export function findOpenTimerCause(emergency: { causes: readonly Cause[] }): Cause | undefined {
  return listOpenCauses(emergency).find(({ kind }) => kind === 'timer');
}

/** False too for a `causeId` that `causes` does not hold. */
export function hasCauseEnded({ causes }: { causes: readonly Cause[] }, causeId: unknown): boolean {
  return causes.some(({ id, endedAt }) => id === causeId && endedAt);
}

import { z } from 'zod';
import { idSchema, recordKeyFields, timestampSchema } from '../fields';
import { defineMessages, getMessage, type Translate } from '../i18n';
import { defineRecord } from '../record-definition';
import { getUserTopic } from '../topics';
import { EMERGENCY_KINDS, EMERGENCY_OUTCOMES, type EmergencyKind } from './causes';
import { KIND_NAMES, OUTCOME_NAMES } from './messages';
import type { Emergency } from './records';

const messages = defineMessages({
  journeyOutcome: {
    en: 'Outcome on their journey: {outcome}',
    fr: 'Issue sur son trajet : {outcome}',
    es: 'Desenlace en su viaje: {outcome}',
    ar: 'النتيجة في رحلته: {outcome}',
  },
});

/** Tells a person's managers of what the person's own records do not show. Its id is the person's. */
const welfareFlagSchema = z.object({
  ...recordKeyFields,
  /** `journey` means that the outcome is a journey's, which does not say which traveller it befell. */
  kind: z.enum(EMERGENCY_KINDS),
  /** Null while the emergency is open; afterwards one that is no all-clear. */
  outcome: z.enum(EMERGENCY_OUTCOMES).nullable(),
  at: timestampSchema,
  viewerIds: z.array(idSchema),
});
export type WelfareFlag = z.infer<typeof welfareFlagSchema>;

export const welfareRecords = {
  welfareFlag: defineRecord({
    table: 'welfareFlags',
    schema: welfareFlagSchema,
    getTopics: ({ viewerIds }) => viewerIds.map(getUserTopic),
    redact: (flag) => ({ ...flag, viewerIds: [] }),
    isWithheld: ({ at }, { frozenAt }) => at >= frozenAt,
    getCacheWindowStart: ({ outcome, at }) => outcome && at,
  }),
};

export function getFlagKind({
  kind,
  subjectType,
  closedAt,
}: Pick<Emergency, 'kind' | 'subjectType' | 'closedAt'>): EmergencyKind {
  return closedAt && subjectType === 'journey' ? 'journey' : kind;
}

/** `lastSafeAt` is when the person last checked in or answered OK. */
export function isFlagCurrent(
  { kind, outcome, at }: Pick<WelfareFlag, 'kind' | 'outcome' | 'at'>,
  lastSafeAt: string | undefined,
): boolean {
  return outcome === null || (outcome === 'died' && kind !== 'journey') || at >= (lastSafeAt ?? '');
}

export function formatWelfareFlag(
  { kind, outcome }: Pick<WelfareFlag, 'kind' | 'outcome'>,
  t: Translate,
): string {
  if (!outcome) return t(getMessage(KIND_NAMES, kind));
  const outcomeName = t(getMessage(OUTCOME_NAMES, outcome));
  return kind === 'journey' ? t(messages.journeyOutcome, { outcome: outcomeName }) : outcomeName;
}

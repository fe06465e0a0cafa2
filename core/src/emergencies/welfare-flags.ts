import { z } from 'zod';
import { idSchema, recordKeyFields, timestampSchema } from '../fields';
import { getMessage, type Translate } from '../i18n';
import { defineRecord } from '../record-definition';
import { getUserTopic } from '../topics';
import { EMERGENCY_KINDS, EMERGENCY_OUTCOMES } from './causes';
import { KIND_NAMES, OUTCOME_NAMES } from './messages';

/** Tells a person's managers of what the person's own records do not show. Its id is the person's. */
const welfareFlagSchema = z.object({
  ...recordKeyFields,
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

/** `lastSafeAt` is when the person last checked in or answered OK. */
export function isFlagCurrent(
  { outcome, at }: Pick<WelfareFlag, 'outcome' | 'at'>,
  lastSafeAt: string | undefined,
): boolean {
  return outcome === null || outcome === 'died' || at >= (lastSafeAt ?? '');
}

export function formatWelfareFlag(
  { kind, outcome }: Pick<WelfareFlag, 'kind' | 'outcome'>,
  t: Translate,
): string {
  return t(outcome ? getMessage(OUTCOME_NAMES, outcome) : getMessage(KIND_NAMES, kind));
}

import { z } from 'zod';
import { URGENCIES } from '../alert-definition';
import { ALERT_KINDS, findAlertDefinition, type AlertDetails, type AlertKind } from '../alert-kinds';
import { idSchema, recordKeyFields, timestampSchema } from '../fields';
import { getTranslator } from '../i18n';
import { defineRecord } from '../record-definition';
import { getUserTopic } from '../topics';
import { formatAlert } from './wording';

const alertWordingSchema = z.object({
  title: z.string(),
  text: z.string(),
  lockScreenText: z.string(),
  urgency: z.enum(URGENCIES),
});
export type AlertWording = z.infer<typeof alertWordingSchema>;

export const alertSchema = z.object({
  ...recordKeyFields,
  recipientId: idSchema,
  kind: z.string().describe(`${ALERT_KINDS.join(', ')}. Later versions add more`),
  refId: idSchema,
  emergencyId: idSchema.nullable(),
  /** Its shape depends on `kind`. Read it through `getAlertDetails`. */
  details: z.record(z.string(), z.unknown()),
  wording: alertWordingSchema
    .optional()
    .describe("In the recipient's language, for a client that does not know `kind`"),
  /** When the thing happened, which is earlier than `createdAt` if the news was delayed. */
  occurredAt: timestampSchema,
  createdAt: timestampSchema,
  /** Moves forward when the alert sounds again, as for a muster's reminder. */
  notifiedAt: timestampSchema,
  ackAt: timestampSchema.nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

/** Undefined for an alert of another kind. */
export function getAlertDetails<Kind extends AlertKind>(
  alert: Alert,
  kind: Kind,
): AlertDetails<Kind> | undefined {
  return alert.kind === kind ? (alert.details as AlertDetails<Kind>) : undefined;
}

export const alertRecords = {
  alert: defineRecord({
    table: 'alerts',
    schema: alertSchema,
    computedFields: ['wording'],
    getTopics: (alert) => [getUserTopic(alert.recipientId)],
    redact: (alert, { language }) => ({ wording: formatAlert(alert, getTranslator(language)), ...alert }),
    isWithheld: ({ kind, details, notifiedAt }, { frozenAt }) =>
      notifiedAt >= frozenAt && findAlertDefinition(kind)?.locatesColleague?.(details) === true,
    isCritical: ({ kind, ackAt }) => !ackAt && findAlertDefinition(kind)?.isCritical === true,
    getCacheWindowStart: ({ kind, details, notifiedAt }) =>
      findAlertDefinition(kind)?.isStanding?.(details) ? null : notifiedAt,
  }),
};

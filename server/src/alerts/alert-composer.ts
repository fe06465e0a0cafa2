import type { PersonalChannel } from '@safety/core/alert-definition';
import { ALERT_KINDS } from '@safety/core/alert-kinds';
import type { Alert } from '@safety/core/alerts/records';
import { formatAlert, formatLockScreenText } from '@safety/core/alerts/wording';
import { isRecordWithheld } from '@safety/core/records';
import { compact } from 'es-toolkit';
import type { MessageComposer, MessageContext, PersonalMessage } from '../channels/message-composer';
import { messages } from './messages';

/** A message describes this many alerts and counts the rest. */
export const MAX_DESCRIBED_COUNTS: Record<PersonalChannel, number> = { push: 0, sms: 1, email: 20 };

export interface CurrentAlert {
  alert: Pick<Alert, 'kind' | 'refId' | 'details'>;
  /** The lines below the alert's own wording, in an email or SMS. */
  formatExtraLines?: () => string[];
}

/** One message for `items`, the most pressing first. Null if there are none. */
export function composeAlertMessage(
  { channel, t }: MessageContext,
  items: CurrentAlert[],
  maxDescribedCount = MAX_DESCRIBED_COUNTS[channel],
): PersonalMessage | null {
  const alerts = items.map(({ alert }) => alert);
  const [first] = alerts;
  if (!first) return null;

  const paragraphs = items.slice(0, maxDescribedCount).map(({ alert, formatExtraLines }) => {
    const { title, text } = formatAlert(alert, t);
    return compact([title, text, ...(formatExtraLines?.() ?? [])]).join('\n');
  });
  if (items.length > maxDescribedCount)
    paragraphs.push(t(messages.moreAlerts, { count: items.length - maxDescribedCount }));
  const { title, urgency } = formatAlert(first, t);
  return {
    title,
    text: paragraphs.join('\n\n'),
    push: {
      kind: first.kind,
      refId: first.refId,
      urgency,
      count: alerts.filter(({ kind }) => kind === first.kind).length,
      text: formatLockScreenText(alerts, t),
    },
  };
}

/** For the kinds whose feature has no composer of its own. */
export const defaultAlertComposer: MessageComposer = {
  kinds: ALERT_KINDS,
  async compose(context, alertIds) {
    const userId = context.recipient.id;
    const [alerts, [frozenView]] = await Promise.all([
      context.loadRecords('alert', alertIds),
      context.loadRecords('frozenView', [userId]),
    ]);
    const frozenAt = frozenView?.frozenAt;
    const needsMessage = (alert: Alert): boolean =>
      !alert.ackAt && !(frozenAt && isRecordWithheld({ userId, frozenAt }, 'alert', alert));
    return composeAlertMessage(
      context,
      alerts.filter(needsMessage).map((alert) => ({ alert })),
    );
  },
};

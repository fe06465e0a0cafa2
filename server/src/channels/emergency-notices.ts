import type { User } from '@safety/core/accounts/records';
import { URGENCY_BY_KIND } from '@safety/core/alerts/push';
import type { Alert } from '@safety/core/alerts/records';
import { formatAlertText, formatAlertTitle } from '@safety/core/alerts/wording';
import type { Emergency } from '@safety/core/emergencies/records';
import { createFormatter } from '@safety/core/formatting';
import { formatLocality } from '@safety/core/geography/locality';
import { getTranslator, type Language } from '@safety/core/i18n';
import { compact, groupBy } from 'es-toolkit';
import type { Transaction } from '../engine/writes/transaction';
import { getChannelSettings } from './channel-settings';
import { enqueueEmail } from './email';
import { messages } from './messages';
import type { SmsPayload } from './sms';

/** After an outage a recipient gets one message, which describes this many emergencies and counts the rest. */
const MAX_EMERGENCIES_PER_EMAIL = 20;
const MAX_EMERGENCIES_PER_SMS = 1;

function formatPosition({ position, locality }: Emergency, language: Language, now: number): string {
  const t = getTranslator(language);
  if (!position) return t(messages.noPosition);
  // Plain decimal degrees, which every map app accepts when pasted.
  const coordinates = `${position.lat.toFixed(5)},${position.lng.toFixed(5)}`;
  const age = createFormatter(language).formatAge(position.at, now);
  const text = t(position.stale ? messages.stalePosition : messages.position, { coordinates, age });
  return locality ? `${text}\n${formatLocality(locality, language)}` : text;
}

async function formatNotice(tx: Transaction, alert: Alert, language: Language): Promise<string> {
  const t = getTranslator(language);
  const lines = [formatAlertTitle(alert, t), formatAlertText(alert, t)];
  const emergency = alert.emergencyId ? await tx.get('emergency', alert.emergencyId) : undefined;
  if (emergency && emergency.state !== 'closed') {
    const { emergencyNumber } = await tx.require('org', tx.orgId);
    lines.push(formatPosition(emergency, language, tx.now));
    if (emergency.subjectPhone) lines.push(t(messages.callSubject, { number: emergency.subjectPhone }));
    else if (emergencyNumber) lines.push(t(messages.callEmergencyLine, { number: emergencyNumber }));
  }
  return compact(lines).join('\n');
}

async function formatDigest(
  tx: Transaction,
  alerts: Alert[],
  { language }: User,
  maxCount: number,
): Promise<string> {
  const paragraphs: string[] = [];
  for (const alert of alerts.slice(0, maxCount)) paragraphs.push(await formatNotice(tx, alert, language));
  if (alerts.length > maxCount)
    paragraphs.push(getTranslator(language)(messages.moreAlerts, { count: alerts.length - maxCount }));
  return paragraphs.join('\n\n');
}

/** Emails and texts new alerts about emergencies, the all-clear included. */
export async function enqueueEmergencyNotices(
  tx: Transaction,
  newAlerts: Alert[],
  consoleUrl: string | undefined,
): Promise<void> {
  const hasSms = Boolean((await getChannelSettings(tx))?.smsGateway);
  const hasEmail = tx.hasChannel('email');
  if (!hasSms && !hasEmail) return;
  const alertsByRecipientId = groupBy(
    newAlerts.filter(({ emergencyId }) => emergencyId),
    ({ recipientId }) => recipientId,
  );

  for (const user of await tx.getMany('user', Object.keys(alertsByRecipientId))) {
    const alerts = alertsByRecipientId[user.id] ?? [];
    const [firstAlert] = alerts;
    if (!firstAlert || !user.active) continue;
    const routing = {
      urgency: URGENCY_BY_KIND[firstAlert.kind],
      emergencyIds: compact(alerts.map(({ emergencyId }) => emergencyId)),
    };
    if (hasSms && user.phone) {
      const payload: SmsPayload = {
        to: user.phone,
        text: await formatDigest(tx, alerts, user, MAX_EMERGENCIES_PER_SMS),
      };
      tx.enqueueDelivery({ ...routing, channel: 'sms', targetId: user.id, payload });
    }
    if (hasEmail) {
      const text = compact([
        await formatDigest(tx, alerts, user, MAX_EMERGENCIES_PER_EMAIL),
        consoleUrl,
      ]).join('\n\n');
      enqueueEmail(tx, {
        ...routing,
        user,
        subject: formatAlertTitle(firstAlert, getTranslator(user.language)),
        text,
      });
    }
  }
}

import { attempt, groupBy } from 'es-toolkit';
import { getNotificationStyle } from '../alert-definition';
import { findAlertDefinition } from '../alert-kinds';
import { markDrill } from '../emergencies/wording';
import type { Translate } from '../i18n';
import type { Alert, AlertWording } from './records';

type AlertContent = Pick<Alert, 'kind' | 'details' | 'wording'>;

function formatKnownAlert({ kind, details }: AlertContent, t: Translate): AlertWording | undefined {
  const definition = findAlertDefinition(kind);
  if (!definition) return undefined;
  const { urgency, lockScreenText } = getNotificationStyle(definition, details);
  return {
    title: definition.formatTitle(details, t),
    text: definition.formatText?.(details, t) ?? '',
    lockScreenText: markDrill(t(lockScreenText), details.drill === true, t),
    urgency,
  };
}

/** Never throws: for a kind or a detail that this version does not know, it returns the server's wording. */
export function formatAlert(alert: AlertContent, t: Translate): AlertWording {
  const [, wording] = attempt(() => formatKnownAlert(alert, t));
  return (
    wording ?? alert.wording ?? { title: alert.kind, text: '', lockScreenText: alert.kind, urgency: 'high' }
  );
}

/**
 * The text of a notification that stands for several alerts: a line for each distinct lock-screen text,
 * with its own count. A kind's line says "drill" only if all of its alerts are drills.
 */
export function formatLockScreenText(alerts: readonly AlertContent[], t: Translate): string {
  const countsByText = new Map<string, number>();
  for (const group of Object.values(groupBy(alerts, ({ kind }) => kind))) {
    const alert = group.find(({ details }) => !details.drill) ?? group[0];
    if (!alert) continue;
    const { lockScreenText } = formatAlert(alert, t);
    countsByText.set(lockScreenText, (countsByText.get(lockScreenText) ?? 0) + group.length);
  }
  return [...countsByText].map(([text, count]) => (count > 1 ? `${text} (${count})` : text)).join('\n');
}

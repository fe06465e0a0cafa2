import { attempt } from 'es-toolkit';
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

/** The text of a notification that stands for several alerts of one kind. It says "drill" only if all are. */
export function formatLockScreenText(
  alerts: readonly [AlertContent, ...AlertContent[]],
  t: Translate,
): string {
  const { lockScreenText } = formatAlert(alerts.find(({ details }) => !details.drill) ?? alerts[0], t);
  return alerts.length > 1 ? `${lockScreenText} (${alerts.length})` : lockScreenText;
}

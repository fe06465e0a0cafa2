import type { DutyStatus } from '@safety/client/rotas/duty-status';
import type { Translate } from '@safety/core/i18n';
import { messages } from './messages';

export function formatDutyStatus(
  status: DutyStatus,
  t: Translate,
  formatTime: (at: string) => string,
): string {
  if (status.kind === 'nobody') return t(messages.nobodyOnDuty);
  if (status.kind === 'unknown') return t(messages.unknown);
  const time = status.endsAt && formatTime(status.endsAt);
  if (status.kind === 'own') return time ? t(messages.onDutyUntil, { time }) : t(messages.onDuty);
  const { name } = status;
  return time ? t(messages.otherOnDutyUntil, { name, time }) : t(messages.otherOnDuty, { name });
}

import type { Message } from '@safety/core/i18n';
import { t } from '../../ui/format';

export interface Option {
  value: string;
  label: string;
}

export const DRILL_OPTIONS: Option[] = [
  { value: 'false', label: 'Real only' },
  { value: 'true', label: 'Drills only' },
];

export function listMessageOptions(messagesByValue: Record<string, Message>): Option[] {
  return Object.entries(messagesByValue).map(([value, message]) => ({ value, label: t(message) }));
}

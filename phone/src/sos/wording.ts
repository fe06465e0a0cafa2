import type { OutboxEntry } from '@safety/client/outbox/outbox-entry';
import { getSosStatus } from '@safety/client/sos/sos-status';
import { markDrill } from '@safety/core/emergencies/wording';
import type { Translate } from '@safety/core/i18n';
import type { Tone } from '@safety/core/palette';
import { sosCommands } from '@safety/core/sos/commands';
import type { Sos } from '@safety/core/sos/records';
import { formatAlarmStatus } from '../emergencies/own-alarm-status';
import { messages } from './messages';

export function describeSos(
  sos: Sos,
  t: Translate,
): { tone: Tone | 'alarm'; title: string; message: string } {
  const name = sos.progress?.closedByName;
  switch (getSosStatus(sos)) {
    case 'open':
      return {
        tone: 'alarm',
        title: markDrill(t(sos.progress ? messages.active : messages.sending), sos.drill, t),
        message: formatAlarmStatus(sos.progress, t),
      };
    case 'resolving':
      return { tone: 'caution', title: t(messages.resolveUnsent), message: t(messages.resolveUnsentHint) };
    case 'resolved':
      return {
        tone: name ? 'caution' : 'safe',
        title: name ? t(messages.closedBy, { name }) : t(messages.resolved),
        message: t(messages.resolvedHint),
      };
  }
}

export function describeSosWrite({ command }: OutboxEntry, { t }: { t: Translate }): string | undefined {
  if (command === sosCommands.raiseSos.name) return t(messages.raiseWrite);
  return command === sosCommands.updateSos.name ? t(messages.resolveWrite) : undefined;
}

import { selectWrites } from '@safety/client/cases/queued-writes';
import type { OutboxEntry } from '@safety/client/outbox/outbox-entry';
import { isOverdue } from '@safety/core/cases/actions';
import { caseCommands } from '@safety/core/cases/commands';
import { caseMessages } from '@safety/core/cases/messages';
import type { OwnAction } from '@safety/core/cases/views';
import { joinParts } from '@safety/core/formatting';
import type { ReactNode } from 'react';
import { UnsentAnnunciator } from '../outbox/unsent-annunciator';
import { useSend } from '../shell/requests';
import { Annunciator } from '../ui/annunciator';
import { CheckboxRow } from '../ui/choice-rows';
import { useFormatter, useTranslate } from '../ui/locale';

interface ActionRowProps {
  action: OwnAction;
  ownerName?: string;
  writes: OutboxEntry[];
  now: number;
}

export function ActionRow({ action, ownerName, writes, now }: ActionRowProps): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const { formatDateTime } = useFormatter();
  const params = { id: action.caseId, actionId: action.id };
  const queuedWrite = selectWrites(writes, caseCommands.setCompletion)
    .filter((write) => write.params.actionId === action.id && write.entry.state !== 'refused')
    .at(-1);
  const isChecked = queuedWrite?.body.isDone ?? action.doneAt !== null;

  return (
    <CheckboxRow
      title={action.title}
      subtitle={joinParts([ownerName, t(caseMessages.due, { time: formatDateTime(action.dueAt) })])}
      isChecked={isChecked}
      onChange={(isDone) => void send(caseCommands.setCompletion, { params, body: { isDone } })}
    >
      {!isChecked && isOverdue(action, now) && <Annunciator tone="caution" label={t(caseMessages.overdue)} />}
      {queuedWrite?.entry.state === 'pending' && <UnsentAnnunciator />}
    </CheckboxRow>
  );
}

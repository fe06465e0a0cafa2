import { Checkbox, Group } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { isOverdue } from '@safety/core/cases/actions';
import { caseCommands } from '@safety/core/cases/commands';
import type { OwnAction } from '@safety/core/cases/views';
import { joinParts } from '@safety/core/formatting';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import { ChecklistRow } from '../ui/checklist';
import { notifyError } from '../ui/feedback';
import { formatDateTime } from '../ui/format';

interface ActionRowProps {
  action: OwnAction;
  ownerName?: string;
  now: number;
  children?: ReactNode;
}

export function ActionRow({ action, ownerName, now, children }: ActionRowProps): ReactNode {
  const { id: actionId, caseId, title, dueAt, doneAt } = action;
  const session = useSession();
  const completion = useMutation({
    mutationFn: (isDone: boolean) =>
      session.executeCommand(caseCommands.setCompletion, {
        params: { id: caseId, actionId },
        body: { isDone },
      }),
    onError: notifyError,
  });
  const checkbox = (
    <Checkbox
      aria-label={`Done: ${title}`}
      className="screen-only"
      checked={doneAt !== null}
      onChange={({ currentTarget }) => completion.mutate(currentTarget.checked)}
    />
  );
  return (
    <ChecklistRow
      marker={checkbox}
      label={title}
      description={joinParts([
        ownerName,
        `Due ${formatDateTime(dueAt)}`,
        doneAt && `Done ${formatDateTime(doneAt)}`,
      ])}
    >
      <Group gap="xs">
        {isOverdue(action, now) && <Annunciator tone="caution" label="Overdue" />}
        {children}
      </Group>
    </ChecklistRow>
  );
}

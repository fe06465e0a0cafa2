import { Button } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { musterCommands } from '@safety/core/musters/commands';
import { boardMessages } from '@safety/core/musters/messages';
import type { TeamResponse } from '@safety/core/musters/records';
import { formatUndoConsequence } from '@safety/core/musters/wording';
import type { ReactNode } from 'react';
import { confirmAction } from '../../ui/confirm';
import { t } from '../../ui/format';

export function UndoMarkButton({ response, name }: { response: TeamResponse; name: string }): ReactNode {
  const session = useSession();

  function confirmUndo(): void {
    const params = { id: response.requestId, userId: response.userId };
    confirmAction({
      title: `${t(boardMessages.undoMark)}?`,
      message: formatUndoConsequence(response, name, t),
      confirmLabel: 'Undo',
      successMessage: 'Mark undone.',
      onConfirm: () => session.executeCommand(musterCommands.undoMark, { params, body: undefined }),
    });
  }

  return (
    <Button variant="default" aria-label={`Undo: ${name}`} onClick={confirmUndo}>
      Undo
    </Button>
  );
}

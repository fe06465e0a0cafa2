import { Button, Text } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { listMissingMembers } from '@safety/core/musters/board';
import { musterCommands } from '@safety/core/musters/commands';
import { boardMessages } from '@safety/core/musters/messages';
import { formatBoardStatus, formatMemberNames } from '@safety/core/musters/wording';
import type { ReactNode } from 'react';
import { confirmAction } from '../../ui/confirm';
import { formatter, t } from '../../ui/format';
import type { BoardProps } from './board-props';
import { RemindButton } from './remind-button';

export function BoardActions({ request, board }: BoardProps): ReactNode {
  const session = useSession();
  const closeLabel = t(boardMessages.close, { kind: request.kind });
  const isComplete = board.accountedCount === board.totalCount;

  function confirmClosing(): void {
    const missingMembers = listMissingMembers(board);
    confirmAction({
      title: isComplete
        ? `${closeLabel}?`
        : t(boardMessages.closeWithMissing, { count: missingMembers.length }),
      message: (
        <>
          <Text span display="block" fw={700} mb="xs">
            {isComplete ? formatBoardStatus(board, t) : formatMemberNames(missingMembers, t, formatter)}
          </Text>
          {t(boardMessages.closeConsequence)}
        </>
      ),
      confirmLabel: closeLabel,
      tone: isComplete ? 'accent' : 'danger',
      onConfirm: () =>
        session.executeCommand(musterCommands.updateRequest, {
          params: { id: request.id },
          body: { action: 'close' },
        }),
    });
  }

  return (
    <>
      {board.groups.noResponse.length > 0 && <RemindButton request={request} />}
      <Button variant={isComplete ? 'filled' : 'default'} onClick={confirmClosing}>
        {closeLabel}
      </Button>
    </>
  );
}

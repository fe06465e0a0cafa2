import { Button, Text } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { listMissingMembers } from '@safety/core/musters/board';
import { musterCommands } from '@safety/core/musters/commands';
import { boardMessages } from '@safety/core/musters/messages';
import { canRemind } from '@safety/core/musters/requests';
import { formatBoardStatus, formatMemberNames } from '@safety/core/musters/wording';
import { useMutation } from '@tanstack/react-query';
import { BellRing } from 'lucide-react';
import type { ReactNode } from 'react';
import { confirmAction } from '../../ui/confirm';
import { notifyError, notifySuccess } from '../../ui/feedback';
import { formatter, t } from '../../ui/format';
import type { BoardProps } from './board-props';

export function BoardActions({ request, board }: BoardProps): ReactNode {
  const session = useSession();
  const now = useServerTime();
  const updateRequest = (action: 'close' | 'remind'): Promise<unknown> =>
    session.executeCommand(musterCommands.updateRequest, { params: { id: request.id }, body: { action } });
  const reminder = useMutation({
    mutationFn: () => updateRequest('remind'),
    onSuccess: () => notifySuccess('Reminder sent.'),
    onError: notifyError,
  });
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
      onConfirm: () => updateRequest('close'),
    });
  }

  return (
    <>
      {board.groups.noResponse.length > 0 && (
        <Button
          variant="outline"
          title={t(boardMessages.remind)}
          leftSection={<BellRing size={18} aria-hidden />}
          disabled={!canRemind(request, now)}
          loading={reminder.isPending}
          onClick={() => reminder.mutate()}
        >
          Remind
        </Button>
      )}
      <Button variant={isComplete ? 'filled' : 'default'} onClick={confirmClosing}>
        {closeLabel}
      </Button>
    </>
  );
}

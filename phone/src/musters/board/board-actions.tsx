import { useServerTime } from '@safety/client/react/use-server-time';
import { listMissingMembers, type Board } from '@safety/core/musters/board';
import { musterCommands } from '@safety/core/musters/commands';
import { boardMessages } from '@safety/core/musters/messages';
import type { TeamRequest } from '@safety/core/musters/records';
import { canRemind } from '@safety/core/musters/requests';
import { noticeMessages } from '@safety/core/musters/send-messages';
import { formatMemberNames } from '@safety/core/musters/wording';
import { SECOND_MS } from '@safety/core/time';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useSend } from '../../shell/requests';
import { Button } from '../../ui/button';
import { requestConfirmation } from '../../ui/confirmation';
import { useFormatter, useTranslate } from '../../ui/locale';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

export function RemindButton({ request }: { request: TeamRequest }): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const { formatRecentTime } = useFormatter();
  const now = useServerTime(5 * SECOND_MS);
  const { id, remindedAt } = request;
  return (
    <Stack gap="xs">
      <Button
        label={t(request.kind === 'notice' ? noticeMessages.remind : boardMessages.remind)}
        icon={BellRing}
        variant="outline"
        isDisabled={!canRemind(request, now)}
        onPress={() =>
          void send(musterCommands.updateRequest, { params: { id }, body: { action: 'remind' } })
        }
      />
      {remindedAt && (
        <Text variant="small" color="secondary" isCentered>
          {t(boardMessages.remindedAt, { time: formatRecentTime(remindedAt, now) })}
        </Text>
      )}
    </Stack>
  );
}

export function CloseButton({ request, board }: { request: TeamRequest; board: Board }): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const formatter = useFormatter();
  const label = t(boardMessages.close, { kind: request.kind });

  async function closeRequest(): Promise<void> {
    const missingMembers = listMissingMembers(board);
    const isConfirmed =
      missingMembers.length === 0 ||
      (await requestConfirmation({
        title: t(boardMessages.closeWithMissing, { count: missingMembers.length }),
        warnings: [formatMemberNames(missingMembers, t, formatter)],
        message: t(boardMessages.closeConsequence),
        confirmLabel: label,
        tone: 'danger',
      }));
    if (isConfirmed)
      await send(musterCommands.updateRequest, { params: { id: request.id }, body: { action: 'close' } });
  }

  const isComplete = board.accountedCount === board.totalCount;
  return (
    <Button label={label} variant={isComplete ? 'solid' : 'outline'} onPress={() => void closeRequest()} />
  );
}

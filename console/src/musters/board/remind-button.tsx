import { Button } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { musterCommands } from '@safety/core/musters/commands';
import { boardMessages } from '@safety/core/musters/messages';
import type { TeamRequest } from '@safety/core/musters/records';
import { canRemind } from '@safety/core/musters/requests';
import { noticeMessages } from '@safety/core/musters/send-messages';
import { useMutation } from '@tanstack/react-query';
import { BellRing } from 'lucide-react';
import type { ReactNode } from 'react';
import { notifyError, notifySuccess } from '../../ui/feedback';
import { t } from '../../ui/format';

export function RemindButton({ request }: { request: TeamRequest }): ReactNode {
  const session = useSession();
  const now = useServerTime();
  const reminder = useMutation({
    mutationFn: () =>
      session.executeCommand(musterCommands.updateRequest, {
        params: { id: request.id },
        body: { action: 'remind' },
      }),
    onSuccess: () => notifySuccess('Reminder sent.'),
    onError: notifyError,
  });
  return (
    <Button
      variant="outline"
      title={t(request.kind === 'notice' ? noticeMessages.remind : boardMessages.remind)}
      leftSection={<BellRing size={18} aria-hidden />}
      disabled={!canRemind(request, now)}
      loading={reminder.isPending}
      onClick={() => reminder.mutate()}
    >
      Remind
    </Button>
  );
}

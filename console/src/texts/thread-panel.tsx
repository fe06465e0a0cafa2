import { Button } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { useThreadConversation } from '@safety/client/texts/hooks';
import { KIND_NAMES } from '@safety/core/emergencies/messages';
import { joinParts } from '@safety/core/formatting';
import { inboxCommands } from '@safety/core/texts/commands';
import { formatThreadTitle } from '@safety/core/texts/conversations';
import { textMessages } from '@safety/core/texts/messages';
import type { TextThread } from '@safety/core/texts/records';
import { useMutation } from '@tanstack/react-query';
import { PhoneOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import { notifyError } from '../ui/feedback';
import { t } from '../ui/format';
import { Panel } from '../ui/panel';
import { SendTextButton, TextRows } from './conversation';

export function ThreadPanel({ thread }: { thread: TextThread }): ReactNode {
  const session = useSession();
  const { id, userId, number, readBy, textCount, isCallForHelp } = thread;
  const { texts, canText, isUnderDuress } = useThreadConversation(thread);
  const reading = useMutation({
    mutationFn: () =>
      session.executeCommand(inboxCommands.readThread, {
        params: { id },
        body: { action: 'read', textCount },
      }),
    onError: notifyError,
  });

  const status = (
    <>
      {isUnderDuress && <Annunciator tone="danger" icon={PhoneOff} label={t(KIND_NAMES.duress)} isSolid />}
      {!readBy && (
        <Annunciator
          tone={isCallForHelp ? 'danger' : 'caution'}
          label={t(textMessages.unread)}
          isSolid={isCallForHelp}
        />
      )}
    </>
  );
  const actions = (
    <>
      {canText && <SendTextButton target={{ threadId: id }} />}
      {!readBy && (
        <Button loading={reading.isPending} onClick={() => reading.mutate()}>
          {t(textMessages.markRead)}
        </Button>
      )}
    </>
  );
  return (
    <Panel
      title={formatThreadTitle(thread, t)}
      description={joinParts([
        userId && !isUnderDuress && number,
        readBy && t(textMessages.readBy, { name: readBy.name }),
      ])}
      status={status}
      actions={actions}
      isFlush
    >
      <TextRows texts={texts} />
    </Panel>
  );
}

import { Button } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { lostPhoneCommands } from '@safety/core/lost-phones/commands';
import { lostPhoneMessages as messages } from '@safety/core/lost-phones/messages';
import { PhoneOff, Undo2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import { IconButton } from '../ui/buttons';
import { Checklist, ChecklistRow } from '../ui/checklist';
import { confirmAction } from '../ui/confirm';
import { t } from '../ui/format';
import { Panel } from '../ui/panel';

interface PhoneOwner {
  userId: string;
  name: string;
  isLost: boolean;
}

/** Returns a function that asks, then marks the phone as lost or clears the mark. */
function useToggleMark({ userId, name, isLost }: PhoneOwner): () => void {
  const session = useSession();
  const command = isLost ? lostPhoneCommands.clearMark : lostPhoneCommands.markLost;
  return () =>
    confirmAction({
      title: isLost ? `${t(messages.clearMark)}: ${name}` : t(messages.markTitle, { name }),
      message: isLost ? t(messages.clearConsequences, { name }) : t(messages.markConsequences),
      confirmLabel: t(isLost ? messages.clearMark : messages.confirmMark),
      successMessage: isLost ? 'Mark cleared.' : `${t(messages.marked)}.`,
      onConfirm: () => session.executeCommand(command, { params: { id: userId }, body: undefined }),
    });
}

export function LostPhonePanel(owner: PhoneOwner): ReactNode {
  const toggleMark = useToggleMark(owner);
  const { isLost } = owner;
  return (
    <Panel
      title={t(messages.markLost)}
      actions={isLost && <Annunciator tone="danger" icon={PhoneOff} label="Phone lost" />}
      isFlush
    >
      <Checklist>
        <ChecklistRow
          label={isLost ? t(messages.marked) : 'Cut off their phone'}
          description={
            isLost ? t(messages.markedHint) : 'Wipes the app, and stops texts, calls and emails to it.'
          }
        >
          <Button variant="default" miw={128} onClick={toggleMark}>
            {t(isLost ? messages.clearMark : messages.confirmMark)}
          </Button>
        </ChecklistRow>
      </Checklist>
    </Panel>
  );
}

/** For a row that names a person. */
export function LostPhoneButton(owner: PhoneOwner): ReactNode {
  const toggleMark = useToggleMark(owner);
  const { isLost, name } = owner;
  return (
    <IconButton
      icon={isLost ? Undo2 : PhoneOff}
      label={`${t(isLost ? messages.clearMark : messages.markLost)}: ${name}`}
      onClick={toggleMark}
    />
  );
}

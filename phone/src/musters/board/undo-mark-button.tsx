import { musterCommands } from '@safety/core/musters/commands';
import { boardMessages } from '@safety/core/musters/messages';
import type { TeamRequest, TeamResponse } from '@safety/core/musters/records';
import { formatUndoConsequence } from '@safety/core/musters/wording';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useSend } from '../../shell/requests';
import { Button } from '../../ui/button';
import { requestConfirmation } from '../../ui/confirmation';
import { useTranslate } from '../../ui/locale';
import { commonMessages } from '../../ui/messages';

interface UndoMarkButtonProps {
  request: TeamRequest;
  response: TeamResponse;
  name: string;
  onUndo: () => void;
}

export function UndoMarkButton({ request, response, name, onUndo }: UndoMarkButtonProps): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const label = t(boardMessages.undoMark);

  async function undoMark(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: label,
      message: formatUndoConsequence(response, name, t),
      confirmLabel: label,
      // French has one word for "undo" and "cancel".
      cancelLabel: t(commonMessages.back),
      tone: 'danger',
    });
    const params = { id: request.id, userId: response.userId };
    if (isConfirmed && (await send(musterCommands.undoMark, { params, body: undefined }))) onUndo();
  }

  return <Button label={label} icon={Undo2} variant="outline" onPress={() => void undoMark()} />;
}

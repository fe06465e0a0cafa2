import { caseCommands } from '@safety/core/cases/commands';
import { MAX_ENTRY_LENGTH } from '@safety/core/cases/limits';
import { eventNames } from '@safety/core/cases/messages';
import { useState, type ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { useSend } from '../shell/requests';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { TextPrompt } from '../ui/text-prompt';
import { messages } from './messages';

const FIELD_WORDING = {
  note: { label: eventNames.note, hint: messages.noteHint },
  message: { label: messages.message, hint: messages.messageHint },
};

interface EntryButtonProps {
  caseId: string;
  type: keyof typeof FIELD_WORDING;
  label: string;
  variant?: 'solid' | 'outline';
}

/** The entry's id is fixed when the prompt opens, so a double tap writes it once. */
export function EntryButton({ caseId, type, label, variant }: EntryButtonProps): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const [entryId, setEntryId] = useState<string | null>(null);
  return (
    <>
      <Button label={label} variant={variant} onPress={() => setEntryId(createUuid())} />
      {entryId !== null && (
        <TextPrompt
          action={label}
          label={t(FIELD_WORDING[type].label)}
          hint={t(FIELD_WORDING[type].hint)}
          maxLength={MAX_ENTRY_LENGTH}
          isRequired
          onSubmit={(text) =>
            send(caseCommands.addEntry, { params: { id: caseId, entryId }, body: { type, text } })
          }
          onClose={() => setEntryId(null)}
        />
      )}
    </>
  );
}

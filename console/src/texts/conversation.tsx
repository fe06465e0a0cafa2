import { Button, Textarea } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { joinParts } from '@safety/core/formatting';
import { inboxCommands, MAX_OUTGOING_TEXT_LENGTH, type TextTarget } from '@safety/core/texts/commands';
import { describeTextStatus } from '@safety/core/texts/conversations';
import { textMessages } from '@safety/core/texts/messages';
import type { TextMessage } from '@safety/core/texts/records';
import { MessageSquareText, Reply } from 'lucide-react';
import type { ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import { Checklist, ChecklistRow } from '../ui/checklist';
import { FormDialog } from '../ui/form';
import { formatter, t } from '../ui/format';
import { useEditor, type EditorProps } from '../ui/use-editor';
import { useSchemaForm } from '../ui/use-schema-form';
import classes from './conversation.module.css';

export function TextRows({ texts }: { texts: TextMessage[] }): ReactNode {
  const now = useServerTime();
  return (
    <Checklist>
      {texts.map((text) => {
        const status = describeTextStatus(text, t);
        const Icon = text.author ? Reply : MessageSquareText;
        return (
          <ChecklistRow
            key={text.id}
            marker={<Icon size={18} aria-hidden />}
            label={<bdi className={classes.words}>{text.text}</bdi>}
            description={joinParts([text.author?.name ?? text.userName, formatter.formatAge(text.at, now)])}
          >
            {status && <Annunciator {...status} />}
          </ChecklistRow>
        );
      })}
    </Checklist>
  );
}

function SendTextDialog({ id, target, onClose }: EditorProps & { target: TextTarget }): ReactNode {
  const session = useSession();
  const form = useSchemaForm({
    schema: inboxCommands.sendText.body,
    initialValues: { text: '' },
    toInput: (values) => ({ ...values, ...target }),
    submit: (body) => session.executeCommand(inboxCommands.sendText, { params: { id }, body }),
    onSuccess: onClose,
  });
  return (
    <FormDialog title={t(textMessages.sendText)} form={form} submitLabel="Send" onClose={onClose}>
      <Textarea
        label={t(textMessages.message)}
        description={t(textMessages.sendHint)}
        rows={4}
        dir="auto"
        maxLength={MAX_OUTGOING_TEXT_LENGTH}
        data-autofocus
        {...form.fields.getInputProps('text')}
      />
    </FormDialog>
  );
}

export function SendTextButton({ target }: { target: TextTarget }): ReactNode {
  const editor = useEditor();
  return (
    <>
      <Button variant="default" onClick={editor.openNew}>
        {t(textMessages.sendText)}
      </Button>
      {editor.props && <SendTextDialog target={target} {...editor.props} />}
    </>
  );
}

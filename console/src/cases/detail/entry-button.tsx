import { Button, Textarea } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { caseCommands, entryInputSchema } from '@safety/core/cases/commands';
import type { ReactNode } from 'react';
import { FormDialog } from '../../ui/form';
import { useEditor, type EditorProps } from '../../ui/use-editor';
import { useSchemaForm } from '../../ui/use-schema-form';

const WORDING = {
  note: {
    title: 'Add a note',
    label: 'Note',
    description: 'Only the members of this case see it. It cannot be edited later.',
    submitLabel: 'Add',
  },
  message: {
    title: 'Message the reporter',
    label: 'Message',
    description: 'The reporter reads it in the app, with your name.',
    submitLabel: 'Send',
  },
};

interface EntryProps {
  caseId: string;
  type: keyof typeof WORDING;
}

function EntryDialog({ caseId, type, id: entryId, onClose }: EntryProps & EditorProps): ReactNode {
  const session = useSession();
  const { title, submitLabel, ...fieldWording } = WORDING[type];
  const form = useSchemaForm({
    schema: entryInputSchema,
    initialValues: { type, text: '' },
    submit: (body) =>
      session.executeCommand(caseCommands.addEntry, { params: { id: caseId, entryId }, body }),
    onSuccess: onClose,
  });
  return (
    <FormDialog title={title} form={form} submitLabel={submitLabel} onClose={onClose}>
      <Textarea {...fieldWording} rows={6} data-autofocus {...form.fields.getInputProps('text')} />
    </FormDialog>
  );
}

export function EntryButton(props: EntryProps): ReactNode {
  const editor = useEditor();
  return (
    <>
      <Button variant="default" onClick={editor.openNew}>
        {WORDING[props.type].title}
      </Button>
      {editor.props && <EntryDialog {...props} {...editor.props} />}
    </>
  );
}

import { TextInput } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { caseCommands, renameSchema } from '@safety/core/cases/commands';
import type { ReactNode } from 'react';
import { FormDialog } from '../../ui/form';
import { useSchemaForm } from '../../ui/use-schema-form';
import type { CaseDialogProps } from './props';

export function RenameDialog({ details: { id, title }, onClose }: CaseDialogProps): ReactNode {
  const session = useSession();
  const form = useSchemaForm({
    schema: renameSchema,
    initialValues: { action: 'rename', title },
    submit: (body) => session.executeCommand(caseCommands.updateCase, { params: { id }, body }),
    onSuccess: onClose,
  });
  return (
    <FormDialog title="Rename the case" form={form} submitLabel="Save" onClose={onClose}>
      <TextInput label="Title" data-autofocus {...form.fields.getInputProps('title')} />
    </FormDialog>
  );
}

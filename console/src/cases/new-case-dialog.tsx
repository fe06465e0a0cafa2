import { Group, Radio, TextInput } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { caseCommands, caseInputSchema } from '@safety/core/cases/commands';
import { getCasePath } from '@safety/core/cases/console-paths';
import { caseKindNames } from '@safety/core/cases/messages';
import { OPENABLE_CASE_KINDS } from '@safety/core/cases/records';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { FormDialog } from '../ui/form';
import { t } from '../ui/format';
import type { EditorProps } from '../ui/use-editor';
import { useSchemaForm } from '../ui/use-schema-form';

export function NewCaseDialog({ id, onClose }: EditorProps): ReactNode {
  const session = useSession();
  const navigate = useNavigate();
  const form = useSchemaForm({
    schema: caseInputSchema,
    initialValues: { title: '', kind: 'crisis' },
    submit: (body) => session.executeCommand(caseCommands.openCase, { params: { id }, body }),
    onSuccess: () => void navigate(getCasePath(id)),
  });
  return (
    <FormDialog title="Open a case" form={form} submitLabel="Open" onClose={onClose}>
      <TextInput
        label="Title"
        description="Only you see the case until you invite someone."
        data-autofocus
        {...form.fields.getInputProps('title')}
      />
      <Radio.Group label="Kind" {...form.fields.getInputProps('kind')}>
        <Group my="xs">
          {OPENABLE_CASE_KINDS.map((kind) => (
            <Radio key={kind} value={kind} label={t(caseKindNames[kind])} />
          ))}
        </Group>
      </Radio.Group>
    </FormDialog>
  );
}

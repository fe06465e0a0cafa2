import { Textarea } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { caseClosureSchema, caseCommands } from '@safety/core/cases/commands';
import type { PersonView } from '@safety/core/cases/views';
import type { ReactNode } from 'react';
import { FormDialog } from '../../ui/form';
import { formatCount, formatNames } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { useSchemaForm } from '../../ui/use-schema-form';
import type { CaseDialogProps } from './props';

const UNRESOLVED_STATUSES: PersonView['status'][] = ['missing', 'detained', 'unknown', 'alarm_open'];

export function CloseDialog({ details, onClose }: CaseDialogProps): ReactNode {
  const { id, people, openActionCount, reporter } = details;
  const session = useSession();
  const unresolvedNames = people
    .filter(({ status }) => UNRESOLVED_STATUSES.includes(status))
    .map(({ name }) => name);
  const form = useSchemaForm({
    schema: caseClosureSchema,
    initialValues: { action: 'close', cause: '', lessons: '' },
    submit: (body) => session.executeCommand(caseCommands.updateCase, { params: { id }, body }),
    onSuccess: onClose,
  });
  return (
    <FormDialog title="Close the case" form={form} submitLabel="Close the case" onClose={onClose}>
      {unresolvedNames.length > 0 && (
        <Notice tone="danger">
          Not accounted for: {formatNames(unresolvedNames)}. Closing a case ends no alarm.
        </Notice>
      )}
      {openActionCount > 0 && (
        <Notice tone="accent">Reminders continue for {formatCount(openActionCount, 'open action')}.</Notice>
      )}
      {reporter && (
        <Notice tone="accent">
          The reporter is told that it is closed, but not the cause or the lessons.
        </Notice>
      )}
      <Textarea
        label="Cause"
        description="Why it happened."
        rows={3}
        data-autofocus
        {...form.fields.getInputProps('cause')}
      />
      <Textarea
        label="Lessons"
        description="What should be done differently."
        rows={3}
        {...form.fields.getInputProps('lessons')}
      />
    </FormDialog>
  );
}

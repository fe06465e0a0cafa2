import { Select, TextInput } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { actionInputSchema, caseCommands } from '@safety/core/cases/commands';
import { DAY_MS } from '@safety/core/time';
import { pickBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { FormDialog } from '../../ui/form';
import { formatLocalInput } from '../../ui/format';
import { chosenPersonSchema } from '../../ui/picker-props';
import type { EditorProps } from '../../ui/use-editor';
import { useSchemaForm } from '../../ui/use-schema-form';
import { PersonSelect } from './person-select';
import type { CaseProps } from './props';

const DEFAULT_DUE_HOUR = 17;

const schema = actionInputSchema.extend({
  ownerId: chosenPersonSchema,
  dueAt: z.string('Enter a date and time').pipe(actionInputSchema.shape.dueAt),
});

export function ActionDialog({ details, id: actionId, onClose }: CaseProps & EditorProps): ReactNode {
  const session = useSession();
  const [action] = useState(() => details.actions.find(({ id }) => id === actionId));
  const params = { id: details.id, actionId };
  const dueTime = action
    ? Date.parse(action.dueAt)
    : new Date(session.getServerTime() + DAY_MS).setHours(DEFAULT_DUE_HOUR, 0);

  /** An edit sends only its own changes, so it undoes nothing that another member changed meanwhile. */
  function saveAction(input: z.output<typeof schema>): Promise<unknown> {
    if (!action) return session.executeCommand(caseCommands.addAction, { params, body: input });
    const changes = pickBy(input, (_value, field) => form.fields.isDirty(field));
    return session.executeCommand(caseCommands.changeAction, { params, body: changes });
  }

  const form = useSchemaForm({
    schema,
    initialValues: {
      title: action?.title ?? '',
      ownerId: action?.owner?.userId ?? null,
      dueAt: formatLocalInput(dueTime),
    },
    toInput: (values) => ({ ...values, dueAt: new Date(values.dueAt).toJSON() }),
    submit: saveAction,
    onSuccess: onClose,
  });
  const { getInputProps } = form.fields;

  return (
    <FormDialog
      title={action ? 'Change the action' : 'Add an action'}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextInput label="What must be done" data-autofocus {...getInputProps('title')} />
      {details.kind === 'confidential' ? (
        <Select
          label="Owner"
          description="One of this report’s handlers."
          data={details.members.map(({ userId, name }) => ({ value: userId, label: name }))}
          {...getInputProps('ownerId')}
        />
      ) : (
        <PersonSelect
          label="Owner"
          description="An owner who is not a member sees this action, and nothing else of the case."
          caseId={details.id}
          initialPerson={action?.owner}
          {...getInputProps('ownerId')}
        />
      )}
      <TextInput
        type="datetime-local"
        label="Due"
        description="The owner is reminded a day before, when it is due, and weekly after that."
        {...getInputProps('dueAt')}
      />
    </FormDialog>
  );
}

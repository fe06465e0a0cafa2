import { Checkbox, Group, Radio, TextInput } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { caseCommands, personInputSchema } from '@safety/core/cases/commands';
import { PERSON_STATUSES } from '@safety/core/cases/events';
import { personStatusNames } from '@safety/core/cases/messages';
import { useState, type ReactNode } from 'react';
import { FormDialog } from '../../ui/form';
import { t } from '../../ui/format';
import { chosenPersonSchema } from '../../ui/picker-props';
import type { EditorProps } from '../../ui/use-editor';
import { useSchemaForm } from '../../ui/use-schema-form';
import { PersonSelect } from './person-select';
import type { CaseProps } from './props';

const schema = personInputSchema.extend({ personId: chosenPersonSchema });

/** Sets the status of the person `id`, or adds someone. A new `id` goes to someone who has no account. */
export function PersonDialog({ details, id, onClose }: CaseProps & EditorProps): ReactNode {
  const session = useSession();
  const [person] = useState(() => details.people.find((candidate) => candidate.id === id));
  const initialStatus = PERSON_STATUSES.find((status) => status === person?.status) ?? null;
  const form = useSchemaForm({
    schema,
    initialValues: { personId: person?.id ?? null, hasNoAccount: false, name: '', status: initialStatus },
    toInput: ({ personId, hasNoAccount, name, status }) => ({
      ...(hasNoAccount ? { personId: id, name } : { personId }),
      status: status === initialStatus ? undefined : status,
    }),
    submit: ({ personId, ...body }) =>
      session.executeCommand(caseCommands.savePerson, { params: { id: details.id, personId }, body }),
    onSuccess: onClose,
  });
  const { getInputProps, values } = form.fields;

  return (
    <FormDialog
      title={person?.name ?? 'Add a person affected'}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      {!person && (
        <>
          {values.hasNoAccount ? (
            <TextInput label="Name" {...getInputProps('name')} />
          ) : (
            <PersonSelect label="Person" caseId={details.id} {...getInputProps('personId')} />
          )}
          <Checkbox
            label="They have no account here"
            {...getInputProps('hasNoAccount', { type: 'checkbox' })}
          />
        </>
      )}
      <Radio.Group label={person ? 'Status' : 'Status, if known'} {...getInputProps('status')}>
        <Group my="xs">
          {PERSON_STATUSES.map((status) => (
            <Radio key={status} value={status} label={t(personStatusNames[status])} />
          ))}
        </Group>
      </Radio.Group>
    </FormDialog>
  );
}

import { Select } from '@mantine/core';
import { useOtherHandlers } from '@safety/client/cases/hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { caseCommands } from '@safety/core/cases/commands';
import type { ReactNode } from 'react';
import { FormDialog } from '../../ui/form';
import { chosenPersonSchema, getPickerProps } from '../../ui/picker-props';
import { useSchemaForm } from '../../ui/use-schema-form';
import { PersonSelect } from './person-select';
import type { CaseDialogProps } from './props';

export function InviteDialog({ details, onClose }: CaseDialogProps): ReactNode {
  const { id, kind, members, excluded, reporter } = details;
  const session = useSession();
  const ineligibleIds = [...members, ...excluded, reporter].map((person) => person?.userId);
  const handlers = useOtherHandlers().filter((handler) => !ineligibleIds.includes(handler.id));
  const form = useSchemaForm({
    schema: caseCommands.addMember.params.extend({ memberId: chosenPersonSchema }),
    initialValues: { id, memberId: null },
    submit: (params) => session.executeCommand(caseCommands.addMember, { params, body: {} }),
    onSuccess: onClose,
  });
  const inputProps = form.fields.getInputProps('memberId');

  return (
    <FormDialog title="Invite a member" form={form} submitLabel="Invite" onClose={onClose}>
      {kind === 'confidential' ? (
        <Select
          label="Person"
          description="Only a named handler whom the reporter has not excluded. They can read everything, and the reporter sees their name."
          {...getPickerProps(handlers, ({ name }) => name)}
          {...inputProps}
        />
      ) : (
        <PersonSelect
          label="Person"
          description="They can read and change everything in this case, and invite others."
          caseId={id}
          {...inputProps}
        />
      )}
    </FormDialog>
  );
}

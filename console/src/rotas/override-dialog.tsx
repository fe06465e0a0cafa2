import { Select, SimpleGrid, Text, TextInput } from '@mantine/core';
import { useUser } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { overrideInputSchema, rotaCommands } from '@safety/core/rotas/commands';
import type { Shift } from '@safety/core/rotas/records';
import { useState, type ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { FormDialog } from '../ui/form';
import { formatLocalInput } from '../ui/format';
import { useSchemaForm } from '../ui/use-schema-form';
import { useStaffPicker } from './use-staff-picker';
import { getBrowserTimeZone } from './wording';

export type Period = Omit<Shift, 'userId'>;

interface OverrideDialogProps {
  scheduleId: string;
  initialPeriod: Period;
  onClose: () => void;
}

export function OverrideDialog({ scheduleId, initialPeriod, onClose }: OverrideDialogProps): ReactNode {
  const session = useSession();
  const user = useUser();
  const isAdmin = user.role === 'admin';
  const pickerProps = useStaffPicker();
  const [overrideId] = useState(() => createUuid());
  const form = useSchemaForm({
    schema: overrideInputSchema,
    initialValues: {
      userId: isAdmin ? null : user.id,
      startsAt: formatLocalInput(Date.parse(initialPeriod.startsAt)),
      endsAt: formatLocalInput(Date.parse(initialPeriod.endsAt)),
    },
    toInput: ({ userId, startsAt, endsAt }) => ({
      userId,
      startsAt: new Date(startsAt).toJSON(),
      endsAt: new Date(endsAt).toJSON(),
    }),
    submit: (body) =>
      session.executeCommand(rotaCommands.saveOverride, { params: { id: scheduleId, overrideId }, body }),
    successMessage: 'Override added.',
    onSuccess: onClose,
  });
  const { getInputProps } = form.fields;
  return (
    <FormDialog
      title={isAdmin ? 'Add override' : 'Take duty'}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      {isAdmin && <Select label="Who is on duty" {...pickerProps} {...getInputProps('userId')} />}
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput label="From" type="datetime-local" {...getInputProps('startsAt')} />
        <TextInput label="Until" type="datetime-local" {...getInputProps('endsAt')} />
      </SimpleGrid>
      <Text size="sm" c="dimmed">
        In your time zone, {getBrowserTimeZone()}. It covers this whole time, also outside the rota’s hours.
      </Text>
    </FormDialog>
  );
}

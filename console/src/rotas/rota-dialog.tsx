import { NativeSelect, NumberInput, Select, SimpleGrid, TextInput } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { pickEditedFields } from '@safety/core/edits';
import { rotaCommands, scheduleInputSchema } from '@safety/core/rotas/commands';
import { SHIFT_UNITS } from '@safety/core/rotas/records';
import { union } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { FormDialog } from '../ui/form';
import { formatLocalInput } from '../ui/format';
import { Notice } from '../ui/notice';
import type { EditorProps } from '../ui/use-editor';
import { useSchemaForm } from '../ui/use-schema-form';
import { HoursField } from './hours-field';
import { TurnsField } from './turns-field';
import { getBrowserTimeZone } from './wording';

const UNIT_OPTIONS = SHIFT_UNITS.map((unit) => ({ value: unit, label: `${unit}s` }));
const TURN_FIELDS = ['userIds', 'shiftLength', 'shiftUnit', 'startsAtLocal', 'timeZone'];

export function RotaDialog({ id, onClose }: EditorProps): ReactNode {
  const session = useSession();
  const [schedule] = useState(() => session.view.get('schedule', id));
  const form = useSchemaForm({
    schema: scheduleInputSchema,
    initialValues: {
      name: schedule?.name ?? '',
      timeZone: schedule?.timeZone ?? getBrowserTimeZone(),
      startsAtLocal:
        schedule?.startsAtLocal ?? formatLocalInput(session.getServerTime()).replace(/..$/, '00'),
      shiftLength: schedule?.shiftLength ?? 1,
      shiftUnit: schedule?.shiftUnit ?? 'week',
      userIds: schedule?.userIds ?? [],
      hours: schedule?.hours ?? [],
    },
    submit(input) {
      // Another admin's change to a field that was not edited here survives.
      const latest = schedule && session.view.get('schedule', id);
      const body = latest
        ? scheduleInputSchema.parse({ ...latest, ...pickEditedFields(schedule, input) })
        : input;
      return session.executeCommand(rotaCommands.saveSchedule, { params: { id }, body });
    },
    successMessage: 'Rota saved.',
    onSuccess: onClose,
  });
  const { getInputProps, setFieldValue, isDirty, values, errors } = form.fields;
  const [timeZones] = useState(() => union([values.timeZone, 'UTC'], Intl.supportedValuesOf('timeZone')));

  return (
    <FormDialog
      title={schedule ? `Edit ${schedule.name}` : 'Add rota'}
      width={620}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextInput label="Name" autoComplete="off" data-autofocus {...getInputProps('name')} />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <Select
          label="Time zone"
          data={timeZones}
          limit={50}
          searchable
          allowDeselect={false}
          {...getInputProps('timeZone')}
        />
        <TextInput
          label="First shift starts, in that zone"
          type="datetime-local"
          {...getInputProps('startsAtLocal')}
        />
        <NumberInput
          label="Shift length"
          allowDecimal={false}
          hideControls
          {...getInputProps('shiftLength')}
        />
        <NativeSelect label="Unit" data={UNIT_OPTIONS} {...getInputProps('shiftUnit')} />
      </SimpleGrid>
      <TurnsField
        userIds={values.userIds}
        error={errors.userIds}
        onChange={(userIds) => setFieldValue('userIds', userIds)}
      />
      <HoursField
        hours={values.hours}
        error={errors.hours}
        onChange={(hours) => setFieldValue('hours', hours)}
      />
      {schedule && TURN_FIELDS.some((name) => isDirty(name)) && (
        <Notice tone="caution">
          Turns count from the first shift, so this can change who is on duty now. For a single swap, add an
          override instead.
        </Notice>
      )}
    </FormDialog>
  );
}

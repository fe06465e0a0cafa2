import { Select, TextInput } from '@mantine/core';
import { useRecords } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { pickEditedFields } from '@safety/core/edits';
import { trackerCommands, trackerInputSchema } from '@safety/core/trackers/commands';
import { useState, type ReactNode } from 'react';
import { FormDialog } from '../ui/form';
import { getPickerProps } from '../ui/picker-props';
import type { EditorProps } from '../ui/use-editor';
import { useSchemaForm } from '../ui/use-schema-form';

interface TrackerDialogProps extends EditorProps {
  /** Of an unknown device that is being registered. */
  identifier?: string;
}

export function TrackerDialog({ id, identifier = '', onClose }: TrackerDialogProps): ReactNode {
  const session = useSession();
  const people = useRecords('user').filter(({ departure }) => !departure);
  const [tracker] = useState(() => session.view.get('tracker', id));
  const form = useSchemaForm({
    schema: trackerInputSchema,
    initialValues: {
      name: tracker?.name ?? '',
      identifier: tracker?.identifier ?? identifier,
      userId: tracker?.userId ?? null,
    },
    submit: (input) =>
      tracker
        ? session.executeCommand(trackerCommands.updateTracker, {
            params: { id },
            body: pickEditedFields(tracker, input),
          })
        : session.executeCommand(trackerCommands.saveTracker, { params: { id }, body: input }),
    successMessage: 'Tracker saved.',
    onSuccess: onClose,
  });
  const { getInputProps } = form.fields;

  return (
    <FormDialog
      title={tracker ? `Edit ${tracker.name}` : 'Add tracker'}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextInput
        label="Name"
        description="Responders see it in an alarm, so use what is written on the device or vehicle."
        autoComplete="off"
        data-autofocus
        {...getInputProps('name')}
      />
      <TextInput
        label="Identifier"
        description="The IMEI of an inReach, or the device identifier in Traccar or the app."
        autoComplete="off"
        spellCheck={false}
        {...getInputProps('identifier')}
      />
      <Select
        label="Carried by (optional)"
        description="Its position then counts as theirs. Leave it empty for shared equipment that a journey takes along."
        clearable
        clearButtonProps={{ 'aria-label': 'Make it shared equipment' }}
        {...getPickerProps(people, ({ displayName }) => displayName)}
        {...getInputProps('userId')}
      />
    </FormDialog>
  );
}

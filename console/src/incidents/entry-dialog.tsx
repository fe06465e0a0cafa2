import { Text } from '@mantine/core';
import { useRecords } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { incidentCommands } from '@safety/core/incidents/commands';
import { useState, type ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { EDITOR_DIALOG_WIDTH } from '../places/editor-map';
import { getIncidentPath } from '../shell/paths';
import { FormDialog } from '../ui/form';
import { listOptions } from '../ui/picker-props';
import type { EditorProps } from '../ui/use-editor';
import { useSchemaForm } from '../ui/use-schema-form';
import { IncidentFields } from './incident-fields';
import { createEntrySchema, createEntryValues } from './incident-form';

/** For an incident that was phoned in. It becomes the user's own report, and is reviewed like any other. */
export function EntryDialog({ id, onClose }: EditorProps): ReactNode {
  const session = useSession();
  const navigate = useNavigate();
  const activeCategories = useRecords('category').filter(({ active }) => active);
  const [initialValues] = useState(() => createEntryValues(session.getServerTime()));
  const form = useSchemaForm({
    schema: createEntrySchema(() => session.getServerTime()),
    initialValues,
    submit: (body) => session.executeCommand(incidentCommands.reportIncident, { params: { id }, body }),
    successMessage: 'Report submitted for review.',
    onSuccess: () => void navigate(getIncidentPath(id)),
  });

  return (
    <FormDialog
      title="Enter incident"
      width={EDITOR_DIALOG_WIDTH}
      form={form}
      submitLabel="Submit report"
      onClose={onClose}
    >
      <Text size="sm" c="dimmed">
        Managers see it under your name, and everyone does once a manager verifies it. Name the caller in the
        notes only if they agree.
      </Text>
      <IncidentFields
        incidentId={id}
        fields={form.fields}
        categoryOptions={listOptions(activeCategories, ({ name }) => name)}
      />
    </FormDialog>
  );
}

import { NativeSelect } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { pickEditedFields } from '@safety/core/edits';
import { incidentCommands } from '@safety/core/incidents/commands';
import type { Incident } from '@safety/core/incidents/records';
import { useState, type ReactNode } from 'react';
import { EDITOR_DIALOG_WIDTH } from '../places/editor-map';
import { FormDialog } from '../ui/form';
import { useSchemaForm } from '../ui/use-schema-form';
import { IncidentFields } from './incident-fields';
import { changedValuesSchema, createCorrectionValues } from './incident-form';
import { COUNTRY_OPTIONS, useCategoryOptions } from './incident-options';

export function CorrectionDialog({
  incident,
  onClose,
}: {
  incident: Incident;
  onClose: () => void;
}): ReactNode {
  const session = useSession();
  const categoryOptions = useCategoryOptions();
  const [initialValues] = useState(() => createCorrectionValues(incident));
  const form = useSchemaForm({
    schema: changedValuesSchema,
    initialValues,
    toInput: (values) => pickEditedFields(initialValues, values),
    submit: (body) =>
      session.executeCommand(incidentCommands.correctIncident, { params: { id: incident.id }, body }),
    successMessage: 'Incident corrected.',
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title="Correct incident"
      width={EDITOR_DIALOG_WIDTH}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <IncidentFields incidentId={incident.id} fields={form.fields} categoryOptions={categoryOptions}>
        <NativeSelect
          label="Country"
          description="Leave it to follow the coordinates"
          data={COUNTRY_OPTIONS}
          {...form.fields.getInputProps('countryCode')}
        />
      </IncidentFields>
    </FormDialog>
  );
}

import { MultiSelect, NativeSelect, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { formatCoordinates } from '@safety/core/formatting';
import { MAX_COORDINATES_LENGTH, parseCoordinates } from '@safety/core/geography/coordinates';
import { incidentCommands } from '@safety/core/incidents/commands';
import type { Incident } from '@safety/core/incidents/records';
import { isEqual, pickBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { FormDialog } from '../ui/form';
import { useSchemaForm } from '../ui/use-schema-form';
import { changedValuesSchema, createCorrectionValues } from './correction-form';
import { COUNTRY_OPTIONS, PARTY_OPTIONS, SEVERITY_OPTIONS, useCategoryOptions } from './incident-options';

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
    toInput: (values) => pickBy(values, (value, field) => !isEqual(value, initialValues[field])),
    submit: (body) =>
      session.executeCommand(incidentCommands.correctIncident, { params: { id: incident.id }, body }),
    successMessage: 'Incident corrected.',
    onSuccess: onClose,
  });
  const { getInputProps, values } = form.fields;
  const point = parseCoordinates(values.coordinates);

  return (
    <FormDialog title="Correct incident" form={form} submitLabel="Save" onClose={onClose}>
      <TextInput label="Title" autoComplete="off" data-autofocus {...getInputProps('title')} />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <NativeSelect label="Category" data={categoryOptions} {...getInputProps('categoryId')} />
        <NativeSelect label="Severity" data={SEVERITY_OPTIONS} {...getInputProps('severity')} />
        <TextInput label="Occurred" type="datetime-local" {...getInputProps('occurredAt')} />
        <MultiSelect label="Involved parties" data={PARTY_OPTIONS} {...getInputProps('parties')} />
        <TextInput
          label="Coordinates"
          description={point ? `Read as ${formatCoordinates(point)}` : 'Degrees, or a map link'}
          autoComplete="off"
          maxLength={MAX_COORDINATES_LENGTH}
          {...getInputProps('coordinates')}
        />
        <NativeSelect
          label="Country"
          description="Leave it to follow the coordinates"
          data={COUNTRY_OPTIONS}
          {...getInputProps('countryCode')}
        />
      </SimpleGrid>
      <Textarea label="Notes" rows={5} {...getInputProps('notes')} />
    </FormDialog>
  );
}

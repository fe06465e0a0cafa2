import { MultiSelect, NativeSelect, SimpleGrid, Stack, Textarea, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { formatCoordinates } from '@safety/core/formatting';
import { MAX_COORDINATES_LENGTH, parseCoordinates } from '@safety/core/geography/coordinates';
import type { Point } from '@safety/core/geography/position';
import { useState, type ReactNode } from 'react';
import type { Option } from '../lists/filters/options';
import { EditorMap } from '../places/editor-map';
import type { IncidentValues } from './incident-form';
import { IMPACT_OPTIONS, PARTY_OPTIONS, SEVERITY_OPTIONS } from './incident-options';

const PROMPT_OPTION = { value: '', label: 'Choose…', disabled: true };

interface IncidentFieldsProps {
  incidentId: string;
  fields: UseFormReturnType<IncidentValues>;
  categoryOptions: Option[];
  /** Shown beside the coordinates. */
  children?: ReactNode;
}

/** The fields that entering and correcting share. */
export function IncidentFields({
  incidentId,
  fields,
  categoryOptions,
  children,
}: IncidentFieldsProps): ReactNode {
  const { getInputProps, values } = fields;
  const [typedCoordinates, setTypedCoordinates] = useState('');
  const point = parseCoordinates(values.coordinates);
  const pickPoint = (picked: Point): void => fields.setFieldValue('coordinates', formatCoordinates(picked));

  function typeCoordinates(text: string): void {
    fields.setFieldValue('coordinates', text);
    setTypedCoordinates(text);
  }

  function selectImpact(impact: string): void {
    fields.setFieldValue('impact', impact);
    if (impact !== 'affected') fields.setFieldValue('injuredCount', '0');
  }

  return (
    <SimpleGrid cols={{ base: 1, md: 2 }}>
      <Stack>
        <TextInput label="Title" autoComplete="off" data-autofocus {...getInputProps('title')} />
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <NativeSelect
            label="Category"
            data={[PROMPT_OPTION, ...categoryOptions]}
            {...getInputProps('categoryId')}
          />
          <NativeSelect
            label="Severity"
            data={[PROMPT_OPTION, ...SEVERITY_OPTIONS]}
            {...getInputProps('severity')}
          />
          <TextInput label="Occurred" type="datetime-local" {...getInputProps('occurredAt')} />
          <MultiSelect label="Involved parties" data={PARTY_OPTIONS} {...getInputProps('parties')} />
          <NativeSelect
            label="Did it affect us?"
            data={IMPACT_OPTIONS}
            {...getInputProps('impact')}
            onChange={({ currentTarget }) => selectImpact(currentTarget.value)}
          />
          <TextInput
            label="Our people injured"
            type="number"
            min={0}
            disabled={values.impact !== 'affected'}
            {...getInputProps('injuredCount')}
          />
        </SimpleGrid>
        <SimpleGrid cols={{ base: 1, xs: children ? 2 : 1 }}>
          <TextInput
            label="Coordinates"
            description={
              point ? `Read as ${formatCoordinates(point)}` : 'Click the map, or enter degrees or a map link'
            }
            autoComplete="off"
            maxLength={MAX_COORDINATES_LENGTH}
            {...getInputProps('coordinates')}
            onChange={({ currentTarget }) => typeCoordinates(currentTarget.value)}
          />
          {children}
        </SimpleGrid>
        <Textarea label="Notes" rows={4} {...getInputProps('notes')} />
      </Stack>
      <EditorMap
        placeId={incidentId}
        typedText={typedCoordinates}
        handles={point ? [point] : []}
        onPress={pickPoint}
        onHandleMove={(_index, moved) => pickPoint(moved)}
      />
    </SimpleGrid>
  );
}

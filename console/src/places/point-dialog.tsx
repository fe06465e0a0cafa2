import { MultiSelect, NativeSelect, Stack, Textarea, TextInput } from '@mantine/core';
import { useDefaultPointTeamIds } from '@safety/client/team/hooks';
import { useRecords } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { pickEditedFields } from '@safety/core/edits';
import { formatCoordinates } from '@safety/core/formatting';
import { MAX_COORDINATES_LENGTH, parseCoordinates } from '@safety/core/geography/coordinates';
import type { Point } from '@safety/core/geography/position';
import { MAX_POI_NOTE_LENGTH, placeCommands, poiInputSchema } from '@safety/core/places/commands';
import { placeTypeNames, pointTeamMessages, poiTypeNames } from '@safety/core/places/messages';
import { getPointEdit } from '@safety/core/places/point-edit';
import { canLimitToTeams, POI_TYPES, type AssemblyPoint } from '@safety/core/places/records';
import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import type { z } from 'zod';
import { Columns } from '../ui/columns';
import { FormDialog } from '../ui/form';
import { t } from '../ui/format';
import { getPickerProps } from '../ui/picker-props';
import type { EditorProps } from '../ui/use-editor';
import { useSchemaForm } from '../ui/use-schema-form';
import { pointTextSchema } from './coordinates-text';
import { EDITOR_DIALOG_WIDTH, EditorMap } from './editor-map';

const POI_TYPE_OPTIONS = POI_TYPES.map((type) => ({ value: type, label: t(poiTypeNames[type]) }));

const formSchema = poiInputSchema.omit({ lat: true, lng: true }).extend({ point: pointTextSchema });
type FormInput = z.output<typeof formSchema>;

/** An assembly point is edited like a point of interest without a type and a note. */
export function PointDialog({
  id,
  type,
  onClose,
}: EditorProps & { type: 'poi' | 'assemblyPoint' }): ReactNode {
  const session = useSession();
  const [place] = useState(() => session.view.get(type, id));
  const [typedText, setTypedText] = useState('');
  const teams = useRecords('team');
  const defaultTeamIds = useDefaultPointTeamIds();
  const deletedTeams = (place?.teamIds ?? [])
    .filter((teamId) => !teams.some((team) => team.id === teamId))
    .map((teamId) => ({ id: teamId, name: t(pointTeamMessages.deletedTeam) }));
  const poi = place && 'note' in place ? place : undefined;

  function createPlace({ name, teamIds, point, ...poiFields }: FormInput): Promise<unknown> {
    const body = { name, teamIds, ...point };
    return type === 'poi'
      ? session.executeCommand(placeCommands.savePoi, { params: { id }, body: { ...body, ...poiFields } })
      : session.executeCommand(placeCommands.saveAssemblyPoint, { params: { id }, body });
  }

  function updatePlace(
    original: AssemblyPoint,
    { name, teamIds, point, ...poiFields }: FormInput,
  ): Promise<unknown> {
    const body = { ...pickEditedFields(original, { name, teamIds }), ...getPointEdit(original, point) };
    return type === 'poi'
      ? session.executeCommand(placeCommands.updatePoi, {
          params: { id },
          body: { ...body, ...pickEditedFields(original, poiFields) },
        })
      : session.executeCommand(placeCommands.updateAssemblyPoint, { params: { id }, body });
  }

  const form = useSchemaForm({
    schema: formSchema,
    initialValues: {
      name: place?.name ?? '',
      point: place ? formatCoordinates(place) : '',
      teamIds: place?.teamIds ?? defaultTeamIds,
      type: poi?.type ?? 'site',
      note: poi?.note ?? '',
    },
    submit: (input) => (place ? updatePlace(place, input) : createPlace(input)),
    successMessage: `${t(placeTypeNames[type])} saved.`,
    onSuccess: onClose,
  });
  const { getInputProps, setFieldValue, values } = form.fields;
  const setPoint = (point: Point): void => setFieldValue('point', formatCoordinates(point));

  return (
    <FormDialog
      title={place ? `Edit ${place.name}` : `Add ${t(placeTypeNames[type]).toLowerCase()}`}
      width={EDITOR_DIALOG_WIDTH}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <Columns minWidth={300}>
        <Stack>
          <TextInput label="Name" autoComplete="off" data-autofocus {...getInputProps('name')} />
          <TextInput
            label="Coordinates"
            description="Click the map, type latitude and longitude, or paste a map link."
            maxLength={MAX_COORDINATES_LENGTH}
            autoComplete="off"
            onInput={(event) => setTypedText(event.currentTarget.value)}
            {...getInputProps('point')}
          />
          {type === 'poi' && (
            <>
              <NativeSelect label="Type" data={POI_TYPE_OPTIONS} {...getInputProps('type')} />
              <Textarea
                label="Note (optional)"
                rows={4}
                maxLength={MAX_POI_NOTE_LENGTH}
                {...getInputProps('note')}
              />
            </>
          )}
          {canLimitToTeams(values.type) && (
            <MultiSelect
              label={t(pointTeamMessages.label)}
              description={t(pointTeamMessages.hint)}
              {...getPickerProps([...teams, ...deletedTeams], ({ name }) => name)}
              placeholder={values.teamIds.length === 0 ? t(pointTeamMessages.everyone) : 'Add a team'}
              {...getInputProps('teamIds')}
            />
          )}
        </Stack>
        <EditorMap
          placeId={id}
          typedText={typedText}
          handles={compact([parseCoordinates(values.point)])}
          onPress={setPoint}
          onHandleMove={(_index, point) => setPoint(point)}
        />
      </Columns>
    </FormDialog>
  );
}

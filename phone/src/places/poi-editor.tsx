import { useDefaultPointTeamIds } from '@safety/client/team/hooks';
import { pickEditedFields } from '@safety/core/edits';
import type { Point } from '@safety/core/geography/position';
import { MAX_POI_NOTE_LENGTH, placeCommands } from '@safety/core/places/commands';
import { poiTypeNames } from '@safety/core/places/messages';
import { getPointEdit } from '@safety/core/places/point-edit';
import { canLimitToTeams, POI_TYPES, type PoiType } from '@safety/core/places/records';
import type { ReactNode } from 'react';
import { useSend } from '../shell/requests';
import type { ScreenProps } from '../shell/routes';
import { Field } from '../ui/field';
import { useTranslate } from '../ui/locale';
import { SegmentedControl } from '../ui/segmented-control';
import { TextField } from '../ui/text-field';
import { messages } from './messages';
import { PlaceEditor } from './place-editor';
import { PointField } from './point-field';
import { TeamsField } from './teams-field';
import { usePlaceForm } from './use-place-form';

interface PoiValues {
  name: string;
  type: PoiType;
  note: string;
  teamIds: string[];
  point: Point | null;
}

const EMPTY_VALUES: Omit<PoiValues, 'teamIds'> = { name: '', type: 'site', note: '', point: null };

export function PoiEditor({ route }: ScreenProps<'PoiEditor'>): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const defaultTeamIds = useDefaultPointTeamIds();
  const form = usePlaceForm<'poi', PoiValues>({
    type: 'poi',
    id: route.params?.id,
    getInitialValues: (poi) =>
      poi
        ? { name: poi.name, type: poi.type, note: poi.note, teamIds: poi.teamIds, point: poi }
        : { ...EMPTY_VALUES, teamIds: defaultTeamIds },
    validate: ({ point }) => (point ? {} : { point: t(messages.locationMissing) }),
    createPlace: async (id, { point, ...fields }) =>
      point !== null &&
      (await send(placeCommands.savePoi, { params: { id }, body: { ...point, ...fields } })),
    updatePlace: async (original, { point, ...fields }) =>
      point !== null &&
      (await send(placeCommands.updatePoi, {
        params: { id: original.id },
        body: { ...pickEditedFields(original, fields), ...getPointEdit(original, point) },
      })),
  });
  const { values, errors, updateValues } = form;
  return (
    <PlaceEditor form={form}>
      <Field label={t(messages.type)}>
        <SegmentedControl
          label={t(messages.type)}
          options={POI_TYPES.map((type) => ({ value: type, label: t(poiTypeNames[type]) }))}
          value={values.type}
          onChange={(type) => updateValues({ type })}
        />
      </Field>
      <PointField value={values.point} error={errors.point} onChange={(point) => updateValues({ point })} />
      {canLimitToTeams(values.type) && (
        <TeamsField teamIds={values.teamIds} onChange={(teamIds) => updateValues({ teamIds })} />
      )}
      <TextField
        multiline
        label={t(messages.note)}
        hint={t(messages.noteHint)}
        value={values.note}
        onChangeText={(note) => updateValues({ note })}
        maxLength={MAX_POI_NOTE_LENGTH}
      />
    </PlaceEditor>
  );
}

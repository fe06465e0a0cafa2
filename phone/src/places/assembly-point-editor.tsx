import { useDefaultPointTeamIds } from '@safety/client/team/hooks';
import { pickEditedFields } from '@safety/core/edits';
import type { Point } from '@safety/core/geography/position';
import { placeCommands } from '@safety/core/places/commands';
import { getPointEdit } from '@safety/core/places/point-edit';
import type { ReactNode } from 'react';
import { useSend } from '../shell/requests';
import type { ScreenProps } from '../shell/routes';
import { useTranslate } from '../ui/locale';
import { messages } from './messages';
import { PlaceEditor } from './place-editor';
import { PointField } from './point-field';
import { TeamsField } from './teams-field';
import { usePlaceForm } from './use-place-form';

interface AssemblyPointValues {
  name: string;
  teamIds: string[];
  point: Point | null;
}

export function AssemblyPointEditor({ route }: ScreenProps<'AssemblyPointEditor'>): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const defaultTeamIds = useDefaultPointTeamIds();
  const form = usePlaceForm<'assemblyPoint', AssemblyPointValues>({
    type: 'assemblyPoint',
    id: route.params?.id,
    getInitialValues: (assemblyPoint) => ({
      name: assemblyPoint?.name ?? '',
      teamIds: assemblyPoint?.teamIds ?? defaultTeamIds,
      point: assemblyPoint ?? null,
    }),
    validate: ({ point }) => (point ? {} : { point: t(messages.locationMissing) }),
    createPlace: async (id, { point, ...fields }) =>
      point !== null &&
      (await send(placeCommands.saveAssemblyPoint, { params: { id }, body: { ...point, ...fields } })),
    updatePlace: async (original, { point, ...fields }) =>
      point !== null &&
      (await send(placeCommands.updateAssemblyPoint, {
        params: { id: original.id },
        body: { ...pickEditedFields(original, fields), ...getPointEdit(original, point) },
      })),
  });
  return (
    <PlaceEditor form={form}>
      <PointField
        value={form.values.point}
        error={form.errors.point}
        onChange={(point) => form.updateValues({ point })}
      />
      <TeamsField teamIds={form.values.teamIds} onChange={(teamIds) => form.updateValues({ teamIds })} />
    </PlaceEditor>
  );
}

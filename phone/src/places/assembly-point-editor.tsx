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
import { usePlaceForm } from './use-place-form';

interface AssemblyPointValues {
  name: string;
  point: Point | null;
}

export function AssemblyPointEditor({ route }: ScreenProps<'AssemblyPointEditor'>): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const form = usePlaceForm<'assemblyPoint', AssemblyPointValues>({
    type: 'assemblyPoint',
    id: route.params?.id,
    getInitialValues: (assemblyPoint) => ({ name: assemblyPoint?.name ?? '', point: assemblyPoint ?? null }),
    validate: ({ point }) => (point ? {} : { point: t(messages.locationMissing) }),
    createPlace: async (id, { name, point }) =>
      point !== null &&
      (await send(placeCommands.saveAssemblyPoint, { params: { id }, body: { ...point, name } })),
    updatePlace: async (original, { name, point }) =>
      point !== null &&
      (await send(placeCommands.updateAssemblyPoint, {
        params: { id: original.id },
        body: { ...pickEditedFields(original, { name }), ...getPointEdit(original, point) },
      })),
  });
  return (
    <PlaceEditor form={form}>
      <PointField
        value={form.values.point}
        error={form.errors.point}
        onChange={(point) => form.updateValues({ point })}
      />
    </PlaceEditor>
  );
}

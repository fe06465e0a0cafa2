import { Button, Group, NativeSelect, Stack, Textarea, TextInput } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { useGeofenceMembers } from '@safety/client/team/hooks';
import { getListEdit, pickEditedFields } from '@safety/core/edits';
import type { Ring } from '@safety/core/geography/position';
import { createRingEditingProps } from '@safety/core/maps/ring-editing';
import { geofenceInputSchema, placeCommands } from '@safety/core/places/commands';
import { alertChoiceNames, editorMessages } from '@safety/core/places/messages';
import { MAX_POLYGON_VERTICES, MIN_POLYGON_VERTICES } from '@safety/core/places/polygon';
import { GEOFENCE_ALERT_CHOICES, GEOFENCE_DEFAULTS } from '@safety/core/places/records';
import { compact } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';
import { Columns } from '../ui/columns';
import { FormDialog } from '../ui/form';
import { t } from '../ui/format';
import type { EditorProps } from '../ui/use-editor';
import { useSchemaForm } from '../ui/use-schema-form';
import { formatOutline, outlineTextSchema, parseOutline } from './coordinates-text';
import { EDITOR_DIALOG_WIDTH, EditorMap } from './editor-map';
import { WatchedMembersField } from './watched-members-field';

const MAX_OUTLINE_TEXT_LENGTH = 10_000;

const ALERT_OPTIONS = GEOFENCE_ALERT_CHOICES.map((value) => ({ value, label: t(alertChoiceNames[value]) }));

const formSchema = geofenceInputSchema.extend({ polygon: outlineTextSchema });

/** Mount it after the first sync: until then, the team's members would appear unwatched. */
export function GeofenceDialog({ id, onClose }: EditorProps): ReactNode {
  const session = useSession();
  const [geofence] = useState(() => session.view.get('geofence', id));
  const [typedText, setTypedText] = useState('');
  const savedOutline = formatOutline(geofence?.polygon ?? []);
  const { members, watchedIds, otherTeamsWatchedCount } = useGeofenceMembers(geofence);
  const [initialWatchedIds] = useState(watchedIds);
  const form = useSchemaForm({
    schema: formSchema,
    initialValues: {
      name: geofence?.name ?? '',
      polygon: savedOutline,
      watchedUserIds: initialWatchedIds,
      alertOn: (geofence ?? GEOFENCE_DEFAULTS).alertOn,
    },
    submit(input) {
      if (!geofence)
        return session.executeCommand(placeCommands.saveGeofence, { params: { id }, body: input });
      // The text rounds coordinates, and any change to an outline resets each phone's inside or outside state.
      const polygon = formatOutline(input.polygon) === savedOutline ? geofence.polygon : input.polygon;
      const body = {
        ...pickEditedFields(geofence, { ...input, polygon }),
        watchedUserIds: getListEdit(initialWatchedIds, input.watchedUserIds),
      };
      return session.executeCommand(placeCommands.updateGeofence, { params: { id }, body });
    },
    successMessage: 'Geofence saved.',
    onSuccess: onClose,
  });
  const { getInputProps, setFieldValue, values, errors } = form.fields;
  const { ring, unreadableLines } = useMemo(() => parseOutline(values.polygon), [values.polygon]);

  function setRing(nextRing: Ring): void {
    const lines = [formatOutline(nextRing), ...unreadableLines.map(({ text }) => text)];
    setFieldValue('polygon', compact(lines).join('\n'));
  }

  return (
    <FormDialog
      title={geofence ? `Edit ${geofence.name}` : 'Add geofence'}
      width={EDITOR_DIALOG_WIDTH}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <Columns minWidth={300}>
        <Stack>
          <TextInput label="Name" autoComplete="off" data-autofocus {...getInputProps('name')} />
          <Textarea
            label="Corners"
            description={`Click the map to add ${MIN_POLYGON_VERTICES} to ${MAX_POLYGON_VERTICES} corners and drag to move them, or type one latitude and longitude on each line.`}
            rows={5}
            maxLength={MAX_OUTLINE_TEXT_LENGTH}
            spellCheck={false}
            onInput={(event) => setTypedText(event.currentTarget.value)}
            {...getInputProps('polygon')}
          />
          <WatchedMembersField
            members={members}
            otherTeamsWatchedCount={otherTeamsWatchedCount}
            value={values.watchedUserIds}
            error={errors.watchedUserIds}
            onChange={(userIds) => setFieldValue('watchedUserIds', userIds)}
          />
          <NativeSelect
            label={t(editorMessages.alertOn)}
            description={t(editorMessages.alertOnHint)}
            data={ALERT_OPTIONS}
            {...getInputProps('alertOn')}
          />
        </Stack>
        <Stack gap="xs">
          <EditorMap
            placeId={id}
            typedText={typedText}
            draftRing={ring}
            {...createRingEditingProps(ring, setRing)}
          />
          <Group gap="xs">
            <Button variant="default" disabled={ring.length === 0} onClick={() => setRing(ring.slice(0, -1))}>
              Remove last corner
            </Button>
          </Group>
        </Stack>
      </Columns>
    </FormDialog>
  );
}

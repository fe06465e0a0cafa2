import { useRecord } from '@safety/client/react/record-hooks';
import { useSessionState } from '@safety/client/react/session-hooks';
import { useGeofenceMembers } from '@safety/client/team/hooks';
import { getListEdit, pickEditedFields } from '@safety/core/edits';
import { placeCommands } from '@safety/core/places/commands';
import { alertChoiceNames } from '@safety/core/places/messages';
import { findPolygonError, polygonErrorMessages } from '@safety/core/places/polygon';
import { GEOFENCE_ALERT_CHOICES, GEOFENCE_DEFAULTS, type Geofence } from '@safety/core/places/records';
import type { ReactNode } from 'react';
import { useSend } from '../shell/requests';
import type { ScreenProps } from '../shell/routes';
import { Field } from '../ui/field';
import { useTranslate } from '../ui/locale';
import { SegmentedControl } from '../ui/segmented-control';
import { LoadingState } from '../ui/states';
import { messages } from './messages';
import { OutlineField } from './outline-field';
import { PlaceEditor } from './place-editor';
import { usePlaceForm } from './use-place-form';
import { WatchedMembersField } from './watched-members-field';

type GeofenceValues = Pick<Geofence, 'name' | 'polygon' | 'watchedUserIds' | 'alertOn'>;

export function GeofenceEditor({ route }: ScreenProps<'GeofenceEditor'>): ReactNode {
  const hasSynced = useSessionState(({ lastSyncTime }) => lastSyncTime !== null);
  // A first sync delivers geofences before team members, who would all appear unwatched.
  return hasSynced ? <GeofenceForm geofenceId={route.params?.id} /> : <LoadingState />;
}

function GeofenceForm({ geofenceId }: { geofenceId: string | undefined }): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const { members, watchedIds, otherTeamsWatchedCount } = useGeofenceMembers(
    useRecord('geofence', geofenceId),
  );

  const form = usePlaceForm<'geofence', GeofenceValues>({
    type: 'geofence',
    id: geofenceId,
    getInitialValues: (geofence) => ({
      name: geofence?.name ?? '',
      polygon: geofence?.polygon ?? [],
      watchedUserIds: watchedIds,
      alertOn: (geofence ?? GEOFENCE_DEFAULTS).alertOn,
    }),
    validate({ polygon }) {
      const error = findPolygonError(polygon);
      return error ? { polygon: t(polygonErrorMessages[error]) } : {};
    },
    createPlace: (id, body) => send(placeCommands.saveGeofence, { params: { id }, body }),
    updatePlace: (original, { watchedUserIds, ...fields }, initialValues) =>
      send(placeCommands.updateGeofence, {
        params: { id: original.id },
        body: {
          ...pickEditedFields(original, fields),
          watchedUserIds: getListEdit(initialValues.watchedUserIds, watchedUserIds),
        },
      }),
  });
  const { values, errors, updateValues } = form;
  return (
    <PlaceEditor form={form}>
      <OutlineField
        value={values.polygon}
        error={errors.polygon}
        onChange={(polygon) => updateValues({ polygon })}
      />
      <WatchedMembersField
        members={members}
        otherTeamsWatchedCount={otherTeamsWatchedCount}
        value={values.watchedUserIds}
        onChange={(watchedUserIds) => updateValues({ watchedUserIds })}
      />
      <Field label={t(messages.alertOn)} hint={t(messages.alertOnHint)}>
        <SegmentedControl
          label={t(messages.alertOn)}
          options={GEOFENCE_ALERT_CHOICES.map((value) => ({ value, label: t(alertChoiceNames[value]) }))}
          value={values.alertOn}
          onChange={(alertOn) => updateValues({ alertOn })}
        />
      </Field>
    </PlaceEditor>
  );
}

import { Button, Text } from '@mantine/core';
import { usePlaces } from '@safety/client/places/hooks';
import { useHasSynced, useSession } from '@safety/client/react/session-hooks';
import { joinParts } from '@safety/core/formatting';
import { createOverviewCamera, type MapCamera } from '@safety/core/maps/camera';
import type { MapSelection } from '@safety/core/maps/selection';
import { placeCommands, type PlaceType } from '@safety/core/places/commands';
import { editorMessages, placeTypeNames } from '@safety/core/places/messages';
import { Flag, LocateFixed, MapPin, Pencil, Pentagon, Trash2 } from 'lucide-react';
import { useMemo, useState, type ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { LazySafetyMap } from '../maps/lazy-safety-map';
import { useCamera } from '../maps/use-camera';
import { GeofenceDelivery } from '../phone-checks/geofence-delivery';
import { IconButton } from '../ui/buttons';
import { Columns } from '../ui/columns';
import { confirmAction } from '../ui/confirm';
import { t } from '../ui/format';
import { Page } from '../ui/page';
import { Panel } from '../ui/panel';
import { EmptyState } from '../ui/states';
import { DataTable } from '../ui/table/data-table';
import type { Column } from '../ui/table/row-table';
import { createPlaceCamera } from './editor-map';
import { GeofenceDialog } from './geofence-dialog';
import { describePlace, type PlaceSummary } from './place-summary';
import { PointDialog } from './point-dialog';

const PLACE_TYPES: PlaceType[] = ['poi', 'assemblyPoint', 'geofence'];

const PLACE_TYPE_DETAILS = {
  poi: {
    icon: MapPin,
    deleteCommand: placeCommands.deletePoi,
    deletionEffect: 'It disappears from everyone’s map.',
  },
  assemblyPoint: {
    icon: Flag,
    deleteCommand: placeCommands.deleteAssemblyPoint,
    deletionEffect: 'New musters cannot use it. Running and past musters keep it.',
  },
  geofence: {
    icon: Pentagon,
    deleteCommand: placeCommands.deleteGeofence,
    deletionEffect:
      'It stops watching everyone, and their other managers are told. Only an admin can delete a geofence that watches other teams.',
  },
};

type PlaceKey = Pick<PlaceSummary, 'type' | 'id'>;

const getSearchText = ({ name, typeName }: PlaceSummary): string => `${name} ${typeName}`;

function PlaceDialog({ type, ...editorProps }: PlaceKey & { onClose: () => void }): ReactNode {
  const hasSynced = useHasSynced('people');
  if (type === 'geofence') return hasSynced && <GeofenceDialog {...editorProps} />;
  return <PointDialog type={type} {...editorProps} />;
}

export function PlacesPage(): ReactNode {
  const session = useSession();
  const hasSynced = useHasSynced('essentials');
  const places = usePlaces();
  const rows = useMemo(
    () => [...places.geofences, ...places.assemblyPoints, ...places.pois].map(describePlace),
    [places],
  );
  const [editedPlace, setEditedPlace] = useState<PlaceKey | null>(null);
  const createCamera = (): MapCamera => createOverviewCamera([], places);
  const [camera, setCamera] = useCamera(createCamera, String(rows.length));

  function editSelection(selection: MapSelection | null): void {
    setEditedPlace(rows.find(({ id }) => id === selection?.ids[0]) ?? null);
  }

  function confirmDeletion({ id, type, name }: PlaceSummary): void {
    const { deleteCommand, deletionEffect } = PLACE_TYPE_DETAILS[type];
    confirmAction({
      title: `Delete ${name}?`,
      message: deletionEffect,
      confirmLabel: 'Delete',
      successMessage: `${t(placeTypeNames[type])} deleted.`,
      onConfirm: () => session.executeCommand(deleteCommand, { params: { id }, body: undefined }),
    });
  }

  const columns: Column<PlaceSummary>[] = [
    {
      header: 'Place',
      getSortKey: ({ name }) => name,
      renderCell: ({ id, type, name, typeName, detail }) => (
        <>
          <b>{name}</b>
          <Text size="sm" c="dimmed" lineClamp={2}>
            {joinParts([typeName, detail])}
          </Text>
          {type === 'geofence' && <GeofenceDelivery geofenceId={id} />}
        </>
      ),
    },
    {
      header: 'Actions',
      isActions: true,
      renderCell: (place) => (
        <>
          <IconButton
            icon={LocateFixed}
            label={`Show ${place.name} on the map`}
            onClick={() => setCamera(createPlaceCamera(place.points))}
          />
          <IconButton icon={Pencil} label={`Edit ${place.name}`} onClick={() => setEditedPlace(place)} />
          <IconButton icon={Trash2} label={`Delete ${place.name}`} onClick={() => confirmDeletion(place)} />
        </>
      ),
    },
  ];

  const addButtons = PLACE_TYPES.map((type) => {
    const { icon: Icon } = PLACE_TYPE_DETAILS[type];
    return (
      <Button
        key={type}
        variant="outline"
        title={t(editorMessages[`${type}Purpose`])}
        leftSection={<Icon size={18} aria-hidden />}
        onClick={() => setEditedPlace({ type, id: createUuid() })}
      >
        Add {t(placeTypeNames[type]).toLowerCase()}
      </Button>
    );
  });

  return (
    <Page
      title="Places"
      description="Everyone sees these on their map, unless a place is limited to some teams."
      actions={addButtons}
      width="full"
    >
      <Columns>
        <Panel isFlush>
          <DataTable
            label="Places"
            columns={columns}
            rows={rows}
            getRowKey={({ id }) => id}
            getSearchText={getSearchText}
            initialSort={{ header: 'Place', direction: 'ascending' }}
            pageSize={8}
            isLoading={!hasSynced}
            emptyState={
              <EmptyState icon={MapPin} title="No places yet">
                Start with an assembly point, so that a muster can tell people where to gather.
              </EmptyState>
            }
          />
        </Panel>
        <Panel isFlush>
          <LazySafetyMap
            accessibilityLabel="Map of places"
            height={720}
            camera={camera}
            annotations={places}
            onSelect={editSelection}
            onRecenter={() => setCamera(createCamera())}
          />
        </Panel>
      </Columns>
      {editedPlace && (
        <PlaceDialog type={editedPlace.type} id={editedPlace.id} onClose={() => setEditedPlace(null)} />
      )}
    </Page>
  );
}

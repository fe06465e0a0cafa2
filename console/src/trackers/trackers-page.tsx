import { useRecords } from '@safety/client/react/record-hooks';
import { useHasSynced, useSession } from '@safety/client/react/session-hooks';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import { SECOND_MS } from '@safety/core/time';
import { trackerCommands } from '@safety/core/trackers/commands';
import { trackerEndpoints, type TrackerStatus } from '@safety/core/trackers/endpoints';
import type { Tracker } from '@safety/core/trackers/records';
import { isNotNil } from 'es-toolkit';
import { Pencil, SatelliteDish, Trash2 } from 'lucide-react';
import { useMemo, type ReactNode } from 'react';
import { formatPercentage, NO_VALUE } from '../lists/format';
import { Annunciator } from '../ui/annunciator';
import { AddButton, IconButton } from '../ui/buttons';
import { confirmAction } from '../ui/confirm';
import { formatDateTime } from '../ui/format';
import { Page } from '../ui/page';
import { Panel } from '../ui/panel';
import { EmptyState, QueryResult } from '../ui/states';
import { DataTable } from '../ui/table/data-table';
import type { Column } from '../ui/table/row-table';
import { useEditor } from '../ui/use-editor';
import { AddressPanel } from './address-panel';
import { TrackerDialog } from './tracker-dialog';
import { UnknownDevicesPanel } from './unknown-devices-panel';

type Contact = TrackerStatus['contacts'][number];

interface TrackerRow extends Tracker {
  carrier: string;
  contact: Contact | undefined;
}

function useTrackerRows(contacts: Contact[] | undefined): TrackerRow[] {
  const trackers = useRecords('tracker');
  const users = useRecords('user');
  return useMemo(() => {
    const names = new Map(users.map(({ id, displayName }) => [id, displayName]));
    const contactsById = new Map(contacts?.map((contact) => [contact.trackerId, contact]));
    return trackers.map((tracker) => ({
      carrier: tracker.userId ? (names.get(tracker.userId) ?? NO_VALUE) : 'Shared equipment',
      contact: contactsById.get(tracker.id),
      ...tracker,
    }));
  }, [trackers, users, contacts]);
}

export function TrackersPage(): ReactNode {
  const session = useSession();
  const editor = useEditor();
  const hasSynced = useHasSynced('people');
  const status = useEndpoint(trackerEndpoints.readStatus, {}, { refetchInterval: 15 * SECOND_MS });
  const rows = useTrackerRows(status.data?.contacts);

  function confirmDeletion({ id, name }: Tracker): void {
    confirmAction({
      title: `Delete ${name}?`,
      message: 'Its positions will be dropped, and its SOS will no longer open an emergency.',
      confirmLabel: 'Delete tracker',
      successMessage: 'Tracker deleted.',
      onConfirm: () =>
        session.executeCommand(trackerCommands.deleteTracker, { params: { id }, body: undefined }),
    });
  }

  const columns: Column<TrackerRow>[] = [
    { header: 'Tracker', getSortKey: ({ name }) => name, renderCell: ({ name }) => <b>{name}</b> },
    { header: 'Identifier', renderCell: ({ identifier }) => identifier },
    { header: 'Carried by', getSortKey: ({ carrier }) => carrier, renderCell: ({ carrier }) => carrier },
    {
      header: 'Last heard',
      getSortKey: ({ contact }) => contact?.lastHeardAt ?? '',
      renderCell: ({ contact }) =>
        contact
          ? formatDateTime(contact.lastHeardAt)
          : status.data && <Annunciator tone="caution" label="Never" />,
    },
    {
      header: 'Battery',
      renderCell: ({ contact }) =>
        isNotNil(contact?.batteryLevel) ? formatPercentage(contact.batteryLevel, 1) : NO_VALUE,
    },
    {
      header: 'Actions',
      isActions: true,
      renderCell: (row) => (
        <>
          <IconButton icon={Pencil} label={`Edit ${row.name}`} onClick={() => editor.openExisting(row.id)} />
          <IconButton icon={Trash2} label={`Delete ${row.name}`} onClick={() => confirmDeletion(row)} />
        </>
      ),
    },
  ];

  return (
    <Page
      title="Trackers"
      description="GPS trackers and satellite messengers report where phones have no signal."
      actions={<AddButton onClick={editor.openNew}>Add tracker</AddButton>}
    >
      <QueryResult query={status}>
        {({ isListening, unknownDevices }) => (
          <>
            <AddressPanel isListening={isListening} />
            <UnknownDevicesPanel devices={unknownDevices} />
          </>
        )}
      </QueryResult>
      <Panel isFlush>
        <DataTable
          label="Trackers"
          columns={columns}
          rows={rows}
          getRowKey={({ id }) => id}
          getSearchText={({ name, identifier, carrier }) => `${name} ${identifier} ${carrier}`}
          initialSort={{ header: 'Tracker', direction: 'ascending' }}
          isLoading={!hasSynced}
          emptyState={
            <EmptyState icon={SatelliteDish} title="No trackers yet">
              Add one, or let it report first and register it from the unknown devices.
            </EmptyState>
          }
        />
      </Panel>
      {editor.props && <TrackerDialog {...editor.props} />}
    </Page>
  );
}

import { useEndpoint } from '@safety/client/react/use-endpoint';
import { phoneCheckEndpoints, type StaffPhone } from '@safety/core/phone-checks/endpoints';
import { listRingingFaults } from '@safety/core/phone-checks/ringing-faults';
import { SECOND_MS } from '@safety/core/time';
import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import { formatDateTime } from '../ui/format';
import { Panel } from '../ui/panel';
import { QueryResult } from '../ui/states';
import { DataTable } from '../ui/table/data-table';
import type { Column } from '../ui/table/row-table';

const POLLING_OPTIONS = { refetchInterval: 30 * SECOND_MS };

const COLUMNS: Column<StaffPhone>[] = [
  {
    header: 'Person',
    renderCell: ({ userName }) => <b>{userName}</b>,
    getSortKey: ({ userName }) => userName,
  },
  {
    header: 'Phone',
    renderCell: ({ deviceId, deviceName }) => (deviceId ? (deviceName ?? 'Unnamed') : 'None has reported'),
  },
  {
    header: 'Last passed',
    renderCell: ({ testPassedAt }) =>
      testPassedAt ? formatDateTime(testPassedAt) : <Annunciator tone="caution" label="Never" />,
    getSortKey: ({ testPassedAt }) => testPassedAt ?? '',
  },
  {
    header: 'Problems',
    renderCell: (phone) =>
      upperFirst(listRingingFaults(phone).join(', ')) || (phone.deviceId ? 'None' : 'Unknown'),
  },
];

export function PhoneTestsPanel(): ReactNode {
  const phones = useEndpoint(phoneCheckEndpoints.listStaffPhones, {}, POLLING_OPTIONS);
  return (
    <Panel
      title="Phone tests"
      description="Each person proves that their locked phone rings with Settings › Test this phone in the app."
      isFlush
    >
      <QueryResult query={phones}>
        {({ items }) => (
          <DataTable
            label="Phone tests"
            columns={COLUMNS}
            rows={items}
            getRowKey={({ deviceId, userId }) => deviceId ?? userId}
            pageSize={10}
            emptyState={null}
          />
        )}
      </QueryResult>
    </Panel>
  );
}

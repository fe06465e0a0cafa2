import { Text } from '@mantine/core';
import { useManagedRequests } from '@safety/client/musters/hooks';
import { useHasSynced } from '@safety/client/react/session-hooks';
import { useManagedTeams } from '@safety/client/team/hooks';
import type { TeamRequest } from '@safety/core/musters/records';
import { Megaphone } from 'lucide-react';
import type { ReactNode } from 'react';
import { formatDateTime } from '../ui/format';
import { Page } from '../ui/page';
import { Panel } from '../ui/panel';
import { EmptyState } from '../ui/states';
import { DataTable } from '../ui/table/data-table';
import type { Column } from '../ui/table/row-table';
import { RequestButtons } from './request-buttons';
import { Headcount, RequestAnnunciator, RequestLink } from './request-labels';

/** Small, because each row builds a whole board for its headcount. */
const PAGE_SIZE = 10;

const COLUMNS: Column<TeamRequest>[] = [
  {
    header: 'Request',
    renderCell: (request) => (
      <>
        <RequestLink request={request} />
        <Text size="sm" c="dimmed" lineClamp={2}>
          {request.message}
        </Text>
      </>
    ),
  },
  { header: 'Status', renderCell: (request) => <RequestAnnunciator request={request} /> },
  {
    header: 'Sent',
    renderCell: ({ createdAt, createdByName }) => `${formatDateTime(createdAt)}, by ${createdByName}`,
  },
  { header: 'Accounted for, or read', width: 200, renderCell: (request) => <Headcount request={request} /> },
];

export function MustersPage(): ReactNode {
  const requests = useManagedRequests();
  const managesTeams = useManagedTeams().length > 0;
  const hasSynced = useHasSynced('people');
  const emptyState = managesTeams ? (
    <EmptyState icon={Megaphone} title="Nothing sent in the last 30 days">
      Run a drill to learn how long it takes to account for everyone.
    </EmptyState>
  ) : (
    <EmptyState icon={Megaphone} title="You manage no team">
      Only a team’s managers can run its check-ins and musters. An admin names them under Teams.
    </EmptyState>
  );
  return (
    <Page
      title="Musters"
      description="A notice asks to be read. A check-in asks whether people are OK. A muster also calls them to an assembly point."
      actions={<RequestButtons />}
    >
      <Panel isFlush>
        <DataTable
          label="Notices, check-ins and musters"
          columns={COLUMNS}
          rows={requests}
          getRowKey={({ id }) => id}
          pageSize={PAGE_SIZE}
          isLoading={!hasSynced}
          emptyState={emptyState}
        />
      </Panel>
    </Page>
  );
}

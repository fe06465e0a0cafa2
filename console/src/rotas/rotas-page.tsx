import { Anchor } from '@mantine/core';
import { useRecords, useUser } from '@safety/client/react/record-hooks';
import { useHasSynced } from '@safety/client/react/session-hooks';
import { getRotaPath } from '@safety/core/rotas/console-paths';
import type { Schedule } from '@safety/core/rotas/records';
import { CalendarClock } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { AddButton } from '../ui/buttons';
import { Page } from '../ui/page';
import { Panel } from '../ui/panel';
import { EmptyState } from '../ui/states';
import { DataTable } from '../ui/table/data-table';
import type { Column } from '../ui/table/row-table';
import { useEditor } from '../ui/use-editor';
import { OnDutyStatus } from './on-duty-status';
import { RotaDialog } from './rota-dialog';
import { RotaTabs } from './rota-tabs';
import { formatPattern } from './wording';

const COLUMNS: Column<Schedule>[] = [
  {
    header: 'Rota',
    getSortKey: ({ name }) => name,
    renderCell: ({ id, name }) => (
      <Anchor component={Link} to={getRotaPath(id)} fw={700}>
        {name}
      </Anchor>
    ),
  },
  { header: 'On duty now', renderCell: (schedule) => <OnDutyStatus schedule={schedule} /> },
  { header: 'People', renderCell: ({ userIds }) => new Set(userIds).size },
  { header: 'Pattern', renderCell: formatPattern },
];

export function RotasPage(): ReactNode {
  const isAdmin = useUser().role === 'admin';
  const schedules = useRecords('schedule');
  const hasSynced = useHasSynced('people');
  const editor = useEditor();
  return (
    <Page
      title="Rotas"
      description="People take turns to be on duty. An escalation policy sends a team’s alarms to them."
      actions={isAdmin && <AddButton onClick={editor.openNew}>Add rota</AddButton>}
    >
      {isAdmin && <RotaTabs />}
      <Panel isFlush>
        <DataTable
          label="Rotas"
          columns={COLUMNS}
          rows={schedules}
          getRowKey={({ id }) => id}
          initialSort={{ header: 'Rota', direction: 'ascending' }}
          isLoading={!hasSynced}
          emptyState={
            <EmptyState icon={CalendarClock} title={isAdmin ? 'No rotas yet' : 'You are on no rota'}>
              {isAdmin
                ? 'Add a rota and name it in a policy, so that an SOS wakes the person on duty first.'
                : 'An admin puts people on rotas.'}
            </EmptyState>
          }
        />
      </Panel>
      {editor.props && <RotaDialog {...editor.props} />}
    </Page>
  );
}

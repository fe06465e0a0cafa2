import { Anchor } from '@mantine/core';
import type { ReadinessGap } from '@safety/core/emergencies/endpoints';
import { ShieldCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Panel } from '../../ui/panel';
import { EmptyState } from '../../ui/states';
import { DataTable } from '../../ui/table/data-table';
import type { Column } from '../../ui/table/row-table';

const COLUMNS: Column<ReadinessGap>[] = [
  { header: 'Gap', renderCell: ({ description }) => description },
  {
    header: 'Remedy',
    width: 190,
    renderCell: (gap) => (
      <Anchor component={Link} to={gap.remedy.path}>
        {gap.remedy.label}
      </Anchor>
    ),
  },
];

export function GapsPanel({ gaps }: { gaps: ReadinessGap[] }): ReactNode {
  return (
    <Panel title="Gaps in cover" description="Most serious first." isFlush>
      <DataTable
        label="Gaps"
        columns={COLUMNS}
        rows={gaps}
        getRowKey={({ kind, id }) => `${kind}/${id}`}
        pageSize={10}
        emptyState={
          <EmptyState icon={ShieldCheck} title="No gaps">
            Every team has a manager and a responder, and everyone who would be alerted can be reached.
          </EmptyState>
        }
      />
    </Panel>
  );
}

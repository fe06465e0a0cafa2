import { Anchor } from '@mantine/core';
import type { ReadinessGap } from '@safety/core/emergencies/endpoints';
import { GAP_DESCRIPTIONS } from '@safety/core/emergencies/messages';
import { ShieldCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { t } from '../../ui/format';
import { Panel } from '../../ui/panel';
import { EmptyState } from '../../ui/states';
import { DataTable } from '../../ui/table/data-table';
import type { Column } from '../../ui/table/row-table';

const getPersonPath = ({ id }: ReadinessGap): string => `/people/${id}`;
const getTeamPath = ({ name }: ReadinessGap): string => `/teams?q=${encodeURIComponent(name)}`;

const REMEDIES: Record<ReadinessGap['kind'], { label: string; getPath: (gap: ReadinessGap) => string }> = {
  no_responder: { label: 'Add a responder', getPath: () => '/people' },
  unreachable_person: { label: 'Check their devices', getPath: getPersonPath },
  team_without_responder: { label: 'Assign a responder', getPath: getTeamPath },
  team_without_manager: { label: 'Assign a manager', getPath: getTeamPath },
  no_emergency_number: { label: 'Set the number', getPath: () => '/organization' },
  person_without_team: { label: 'Assign a team', getPath: getPersonPath },
};

const COLUMNS: Column<ReadinessGap>[] = [
  { header: 'Gap', renderCell: ({ kind, name }) => t(GAP_DESCRIPTIONS[kind], { name }) },
  {
    header: 'Remedy',
    width: 190,
    renderCell: (gap) => (
      <Anchor component={Link} to={REMEDIES[gap.kind].getPath(gap)}>
        {REMEDIES[gap.kind].label}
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

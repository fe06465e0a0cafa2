import { formatWelfareFlag } from '@safety/core/emergencies/welfare-flags';
import type { MusterMember, MusterReport } from '@safety/core/history/reports';
import { GROUP_TONES } from '@safety/core/musters/board';
import { boardGroupLabels } from '@safety/core/musters/messages';
import type { Visitor } from '@safety/core/musters/records';
import { formatAnswer, getAssemblyPointName } from '@safety/core/musters/wording';
import type { ReactNode } from 'react';
import { Annunciator } from '../../ui/annunciator';
import { formatter, t } from '../../ui/format';
import { Panel } from '../../ui/panel';
import { RowTable, type Column } from '../../ui/table/row-table';
import { SecondaryLine } from '../../lists/cells';
import { formatExactDateTime, NO_VALUE } from '../../lists/format';
import { TruncatedTable } from '../truncated-table';
import { TimedLine } from './timed-line';

const INITIAL_MEMBER_COUNT = 100;
const LATE_NOTE = <SecondaryLine>Late: arrived after closing, and not counted</SecondaryLine>;

const POINT_COLUMNS: Column<MusterReport['pointCounts'][number]>[] = [
  { header: 'Assembly point', renderCell: ({ name }) => name },
  { header: 'People', width: '20%', renderCell: ({ memberCount }) => formatter.formatNumber(memberCount) },
  {
    header: 'Visitors',
    width: '20%',
    renderCell: ({ visitorCount }) => formatter.formatNumber(visitorCount),
  },
];

export function AssemblyPointsPanel({ pointCounts }: MusterReport): ReactNode {
  return (
    <Panel title="Assembly points" isFlush>
      <RowTable
        label="Assembly points"
        columns={POINT_COLUMNS}
        rows={pointCounts}
        getRowKey={({ id }) => id}
      />
    </Panel>
  );
}

export function MembersPanel({ request, members }: MusterReport): ReactNode {
  const { createdAt } = request;
  const columns: Column<MusterMember>[] = [
    { header: 'Person', renderCell: ({ name }) => <strong>{name}</strong> },
    {
      header: 'Status',
      renderCell: ({ group, alarm }) => (
        <>
          <Annunciator tone={GROUP_TONES[group]} label={t(boardGroupLabels[group])} />
          {alarm && <SecondaryLine>{formatWelfareFlag(alarm, t)}</SecondaryLine>}
        </>
      ),
    },
    {
      header: 'Asked',
      renderCell: ({ alertedAt, remindedAt }) => (
        <>
          {alertedAt ? formatExactDateTime(alertedAt, createdAt) : NO_VALUE}
          {remindedAt && <SecondaryLine>Reminded {formatExactDateTime(remindedAt, createdAt)}</SecondaryLine>}
        </>
      ),
    },
    {
      header: 'Answers',
      width: '42%',
      renderCell: ({ answers }) =>
        answers.length === 0
          ? NO_VALUE
          : answers.map((answer, index) => (
              <TimedLine key={index} at={answer.at} reference={createdAt}>
                {formatAnswer(request, answer, t)}
                {answer.late && LATE_NOTE}
              </TimedLine>
            )),
    },
  ];
  return (
    <Panel title="Who was asked" isFlush>
      <TruncatedTable
        label="Who was asked"
        columns={columns}
        rows={members}
        getRowKey={({ userId }) => userId}
        initialRowCount={INITIAL_MEMBER_COUNT}
      />
    </Panel>
  );
}

export function VisitorsPanel({ request, visitors }: MusterReport): ReactNode {
  const columns: Column<Visitor>[] = [
    { header: 'Visitor', renderCell: ({ name }) => <strong>{name}</strong> },
    {
      header: 'Assembly point',
      renderCell: ({ assemblyPointId }) => getAssemblyPointName(request, assemblyPointId) ?? NO_VALUE,
    },
    {
      header: 'Added',
      renderCell: ({ at, late }) => (
        <>
          {formatExactDateTime(at, request.createdAt)}
          {late && LATE_NOTE}
        </>
      ),
    },
  ];
  return (
    <Panel title="Visitors" isFlush>
      <RowTable label="Visitors" columns={columns} rows={visitors} getRowKey={({ id }) => id} />
    </Panel>
  );
}

import { Table } from '@mantine/core';
import type { BoardSummary, PeriodSummary } from '@safety/core/history/board-summary';
import type { ReactNode } from 'react';
import { formatExactDuration } from '../../lists/format';
import { formatter } from '../../ui/format';
import { Panel } from '../../ui/panel';
import classes from './board-table.module.css';
import { formatBoardPeriod } from './period-options';

const { formatNumber } = formatter;

const FORMATTERS_BY_LABEL: Record<string, (summary: PeriodSummary) => string> = {
  'Incidents that affected us': ({ incidents }) => formatNumber(incidents.total.affectedCount),
  'Our people injured': ({ incidents }) => formatNumber(incidents.total.injuredCount),
  'Near misses': ({ incidents }) => formatNumber(incidents.total.nearMissCount),
  'Reports that do not say whether they affected us': ({ incidents }) =>
    formatNumber(incidents.total.unstatedCount),
  'All verified incidents, imported ones included': ({ incidents }) =>
    formatNumber(incidents.total.incidentCount),
  Emergencies: ({ emergencies }) => formatNumber(emergencies.count),
  'Emergencies not acknowledged': ({ emergencies }) =>
    formatNumber(emergencies.count - emergencies.timedCount),
  'Time to acknowledge, median': ({ emergencies }) => formatExactDuration(emergencies.medianMs),
  'Time to acknowledge, 90% within': ({ emergencies }) => formatExactDuration(emergencies.percentile90Ms),
  'Alarm drills': ({ emergencyDrills }) => formatNumber(emergencyDrills.count),
  'Muster drills': ({ musterDrills }) => formatNumber(musterDrills.count),
  'Actions overdue at the end': ({ overdueActionCount }) => formatNumber(overdueActionCount),
};

export function TotalsTable({ summary: { current, previous } }: { summary: BoardSummary }): ReactNode {
  return (
    <Panel isFlush>
      <Table aria-label="Totals" className={classes.table}>
        <Table.Thead>
          <Table.Tr>
            <Table.Th>Totals</Table.Th>
            <Table.Th>{formatBoardPeriod(current.period)}</Table.Th>
            <Table.Th>{formatBoardPeriod(previous.period)}</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {Object.entries(FORMATTERS_BY_LABEL).map(([label, formatValue]) => (
            <Table.Tr key={label}>
              <Table.Td>{label}</Table.Td>
              <Table.Td fw={700}>{formatValue(current)}</Table.Td>
              <Table.Td c="dimmed">{formatValue(previous)}</Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Panel>
  );
}

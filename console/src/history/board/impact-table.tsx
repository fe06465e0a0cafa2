import { Table, Text } from '@mantine/core';
import type { BoardSummary, ImpactCounts, PeriodSummary } from '@safety/core/history/board-summary';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { Option } from '../../lists/filters/options';
import { formatter } from '../../ui/format';
import { Panel } from '../../ui/panel';
import classes from './board-table.module.css';

const COLUMNS: { header: string; field: keyof ImpactCounts }[] = [
  { header: 'Affected us', field: 'affectedCount' },
  { header: 'Injured', field: 'injuredCount' },
  { header: 'Near misses', field: 'nearMissCount' },
];

type Dimension = 'byCountry' | 'bySeverity';

function getCount(
  summary: PeriodSummary,
  dimension: Dimension,
  value: string,
  field: keyof ImpactCounts,
): number {
  return summary.incidents[dimension][value]?.[field] ?? 0;
}

/** The countries with a figure in either period, worst affected first. Imports alone can span a hundred others. */
export function listAffectedCountries({ current, previous }: BoardSummary): string[] {
  const countries = [current, previous].flatMap(({ incidents }) =>
    Object.entries(incidents.byCountry)
      .filter(([, counts]) => counts.affectedCount + counts.nearMissCount > 0)
      .sort(([, first], [, second]) => second.affectedCount - first.affectedCount)
      .map(([country]) => country),
  );
  return uniq(countries);
}

interface ImpactTableProps {
  title: string;
  summary: BoardSummary;
  dimension: Dimension;
  rows: Option[];
}

export function ImpactTable({ title, summary, dimension, rows }: ImpactTableProps): ReactNode {
  const formatCount = (period: PeriodSummary, value: string, field: keyof ImpactCounts): string =>
    formatter.formatNumber(getCount(period, dimension, value, field));
  if (rows.length === 0) return null;
  return (
    <Panel isFlush>
      <Table aria-label={title} className={classes.table}>
        <Table.Thead>
          <Table.Tr>
            <Table.Th>{title}</Table.Th>
            {COLUMNS.map(({ header }) => (
              <Table.Th key={header}>{header}</Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map(({ value, label }) => (
            <Table.Tr key={value}>
              <Table.Td>{label}</Table.Td>
              {COLUMNS.map(({ field }) => (
                <Table.Td key={field}>
                  <b>{formatCount(summary.current, value, field)}</b>{' '}
                  <Text span inherit c="dimmed">
                    ({formatCount(summary.previous, value, field)})
                  </Text>
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Panel>
  );
}

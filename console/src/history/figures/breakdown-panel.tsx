import { Box, Text } from '@mantine/core';
import type { Breakdown } from '@safety/core/history/figures';
import type { ReactNode } from 'react';
import { formatter } from '../../ui/format';
import { Panel } from '../../ui/panel';
import type { Column } from '../../ui/table/row-table';
import { TruncatedTable } from '../truncated-table';

const INITIAL_ROW_COUNT = 7;

interface BreakdownPanelProps {
  /** "Country". */
  dimension: string;
  breakdown: Breakdown;
  renderValue: (value: string) => ReactNode;
}

/** A horizontal bar chart that is its own table. */
export function BreakdownPanel({ dimension, breakdown, renderValue }: BreakdownPanelProps): ReactNode {
  const title = `By ${dimension.toLowerCase()}`;
  const maxCount = breakdown[0]?.count;
  if (!maxCount) return <Panel title={title} description="None stated." />;
  const columns: Column<Breakdown[number]>[] = [
    {
      header: dimension,
      width: '100%',
      renderCell: ({ value, count }) => (
        <>
          {renderValue(value)}
          <Box mt="xxs" w={`${(100 * count) / maxCount}%`} bd="2px solid var(--color-accent)" />
        </>
      ),
    },
    { header: 'Count', renderCell: ({ count }) => <Text ta="end">{formatter.formatNumber(count)}</Text> },
  ];
  return (
    <Panel title={title} isFlush>
      <TruncatedTable
        label={title}
        columns={columns}
        rows={breakdown}
        getRowKey={({ value }) => value}
        initialRowCount={INITIAL_ROW_COUNT}
      />
    </Panel>
  );
}

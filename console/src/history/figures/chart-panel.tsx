import { Box, Button, Text } from '@mantine/core';
import { useDisclosure, useInViewport, useTimeout } from '@mantine/hooks';
import { chooseInterval, listPeriods } from '@safety/core/history/periods';
import type { ReactNode } from 'react';
import { Panel } from '../../ui/panel';
import { LoadingState } from '../../ui/states';
import { RowTable, type Column } from '../../ui/table/row-table';
import { NO_VALUE } from '../format';
import { PeriodChart } from './period-chart';
import { formatPeriod, type FiguresSpan } from './time-span';

const OFFSCREEN_DELAY_MS = 1000;

export interface ChartSeries {
  name: string;
  color: string;
  /** By period. */
  values: Map<string, number>;
}

interface ChartPanelProps {
  title: string;
  description: string;
  span: FiguresSpan;
  series: ChartSeries[];
  formatValue: (value: number) => string;
  /** The value axis's ticks, if round decimal numbers do not suit it. */
  listTicks?: (maxValue: number) => number[];
}

/** Mounting a chart is slow, so one that is off screen waits. It still mounts unscrolled, for print. */
function ChartFrame({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { ref, inViewport } = useInViewport<HTMLDivElement>();
  const [hasDelayElapsed, { open: endDelay }] = useDisclosure();
  useTimeout(endDelay, OFFSCREEN_DELAY_MS, { autoInvoke: true });
  return (
    <Box
      ref={ref}
      role="img"
      aria-label={`Bar chart: ${title}. “Show table” lists its values.`}
      h={240}
      style={{ breakInside: 'avoid' }}
    >
      {inViewport || hasDelayElapsed ? children : <LoadingState />}
    </Box>
  );
}

/** Values over time, as a bar chart or as a table. */
export function ChartPanel({
  title,
  description,
  span,
  series,
  formatValue,
  listTicks,
}: ChartPanelProps): ReactNode {
  const [isTable, view] = useDisclosure();
  const interval = chooseInterval(span);
  const periods = [...new Set(series.flatMap(({ values }) => [...values.keys()]))].sort();
  if (!periods[0]) {
    return (
      <Panel title={title} description={description}>
        <Text c="dimmed">Nothing to show for this period.</Text>
      </Panel>
    );
  }

  const columns: Column<string>[] = [
    { header: 'Period', renderCell: (period) => formatPeriod(period, interval) },
    ...series.map(({ name, values }) => ({
      header: name,
      renderCell(period: string) {
        const value = values.get(period);
        return value === undefined ? NO_VALUE : formatValue(value);
      },
    })),
  ];
  const data = listPeriods({ since: span.since ?? periods[0], until: span.until }, interval).map(
    (period) => ({
      periodLabel: formatPeriod(period, interval),
      ...Object.fromEntries(series.map(({ name, values }) => [name, values.get(period)])),
    }),
  );
  const toggleButton = (
    <Button variant="subtle" onClick={view.toggle}>
      {isTable ? 'Show chart' : 'Show table'}
    </Button>
  );

  return (
    <Panel title={title} description={description} actions={toggleButton} isFlush={isTable}>
      {isTable ? (
        <RowTable label={title} columns={columns} rows={periods} getRowKey={(period) => period} />
      ) : (
        <ChartFrame title={title}>
          <PeriodChart
            data={data}
            series={series}
            valueFormatter={formatValue}
            ticks={listTicks?.(Math.max(...series.flatMap(({ values }) => [...values.values()])))}
          />
        </ChartFrame>
      )}
    </Panel>
  );
}

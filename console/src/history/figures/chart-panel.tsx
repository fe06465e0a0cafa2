import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { chooseInterval, listPeriods } from '@safety/core/history/periods';
import type { ReactNode } from 'react';
import { Panel } from '../../ui/panel';
import { RowTable, type Column } from '../../ui/table/row-table';
import { NO_VALUE } from '../../lists/format';
import { PeriodChart, type PeriodChartProps } from './period-chart';
import { formatPeriod, type FiguresSpan } from './time-span';

interface ChartPanelProps extends Omit<PeriodChartProps, 'periods' | 'formatPeriod'> {
  description: string;
  span: FiguresSpan;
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
        <PeriodChart
          title={title}
          periods={listPeriods({ since: span.since ?? periods[0], until: span.until }, interval)}
          series={series}
          formatPeriod={(period) => formatPeriod(period, interval)}
          formatValue={formatValue}
          listTicks={listTicks}
        />
      )}
    </Panel>
  );
}

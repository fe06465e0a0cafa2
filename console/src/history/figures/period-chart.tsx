import '@mantine/charts/styles.layer.css';
import { BarChart, type BarChartProps } from '@mantine/charts';
import type { ReactNode } from 'react';

type PeriodChartProps = Pick<BarChartProps, 'data' | 'series' | 'valueFormatter'> & { ticks?: number[] };

export function PeriodChart({ ticks, ...chartProps }: PeriodChartProps): ReactNode {
  const hasSeveralSeries = chartProps.series.length > 1;
  return (
    <BarChart
      {...chartProps}
      h="100%"
      dataKey="periodLabel"
      withLegend={hasSeveralSeries}
      maxBarWidth={40}
      tickLine="none"
      strokeDasharray="0"
      gridColor="var(--color-divider)"
      textColor="var(--color-secondary-text)"
      xAxisProps={{ minTickGap: 24, interval: 'equidistantPreserveStart' }}
      yAxisProps={{ allowDecimals: false, width: 72, ticks, domain: [0, ticks?.at(-1) ?? 'auto'] }}
      barProps={{
        isAnimationActive: false,
        stroke: 'var(--color-outline)',
        strokeOpacity: hasSeveralSeries ? 1 : 0,
      }}
      barChartProps={{ accessibilityLayer: false, barGap: 1 }}
    />
  );
}

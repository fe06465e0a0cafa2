import '@mantine/charts/styles.layer.css';
import { BarChart, type BarChartProps } from '@mantine/charts';
import type { ReactNode } from 'react';

type PeriodChartProps = Pick<BarChartProps, 'data' | 'series' | 'valueFormatter'> & { ticks?: number[] };

export function PeriodChart({ ticks, ...chartProps }: PeriodChartProps): ReactNode {
  return (
    <BarChart
      {...chartProps}
      h="100%"
      dataKey="periodLabel"
      withLegend={chartProps.series.length > 1}
      maxBarWidth={40}
      tickLine="none"
      strokeDasharray="0"
      gridColor="var(--color-divider)"
      textColor="var(--color-secondary-text)"
      xAxisProps={{ minTickGap: 24, interval: 'equidistantPreserveStart' }}
      yAxisProps={{ allowDecimals: false, width: 72, ticks, domain: [0, ticks?.at(-1) ?? 'auto'] }}
      // A neutral series is drawn hollow, so that series differ by more than hue.
      barProps={({ color = 'accent' }) => ({
        isAnimationActive: false,
        stroke: `var(--color-${color})`,
        strokeOpacity: 1,
        fillOpacity: color === 'neutral' ? 0.15 : 1,
      })}
      barChartProps={{ accessibilityLayer: false, barGap: 1 }}
    />
  );
}

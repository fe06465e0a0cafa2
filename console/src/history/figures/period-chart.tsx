import { ColorSwatch, Group, Text, Tooltip } from '@mantine/core';
import { useElementSize } from '@mantine/hooks';
import { AxisBottom, AxisLeft } from '@visx/axis';
import { GridRows } from '@visx/grid';
import { scaleBand, scaleLinear } from '@visx/scale';
import { useState, type ReactNode } from 'react';
import { LoadingState } from '../../ui/states';
import { NO_VALUE } from '../../lists/format';

const HEIGHT = 240;
const MARGIN = { top: 12, right: 24, bottom: 28, left: 72 };
const MAX_BAR_WIDTH = 40;
const MIN_PERIOD_LABEL_WIDTH = 104;
const VALUE_TICK_COUNT = 4;

const AXIS_PROPS = {
  hideAxisLine: true,
  hideTicks: true,
  tickLabelProps: { fill: 'var(--color-secondary-text)', fontFamily: 'inherit', fontSize: 12 },
};

export interface ChartSeries {
  name: string;
  /** A CSS color. */
  color: string;
  /** By period. */
  values: Map<string, number>;
}

export interface PeriodChartProps {
  title: string;
  periods: string[];
  series: ChartSeries[];
  formatPeriod: (period: string) => string;
  formatValue: (value: number) => string;
  /** The value axis's ticks, if round decimal numbers do not suit it. */
  listTicks?: (maxValue: number) => number[];
}

function listIntegerTicks(maxValue: number): number[] {
  return scaleLinear({ domain: [0, Math.max(maxValue, VALUE_TICK_COUNT)] })
    .nice(VALUE_TICK_COUNT)
    .ticks(VALUE_TICK_COUNT);
}

function Legend({ series }: Pick<PeriodChartProps, 'series'>): ReactNode {
  return (
    <Group justify="flex-end">
      {series.map(({ name, color }) => (
        <Group key={name} gap="xs">
          <ColorSwatch color={color} size={12} radius={0} bd="1px solid var(--color-outline)" />
          <Text size="sm">{name}</Text>
        </Group>
      ))}
    </Group>
  );
}

interface PlotProps extends Omit<PeriodChartProps, 'title'> {
  width: number;
  onHoverChange: (period: string | null) => void;
}

function Plot(props: PlotProps): ReactNode {
  const { periods, series, width, onHoverChange, listTicks = listIntegerTicks } = props;
  const plotWidth = width - MARGIN.left - MARGIN.right;
  const baseline = HEIGHT - MARGIN.bottom;
  const valueTicks = listTicks(Math.max(...series.flatMap(({ values }) => [...values.values()])));
  const valueScale = scaleLinear({ domain: [0, Math.max(...valueTicks)], range: [baseline, MARGIN.top] });
  const periodScale = scaleBand({ domain: periods, range: [MARGIN.left, MARGIN.left + plotWidth] });
  const periodWidth = periodScale.bandwidth();
  const barWidth = Math.min(MAX_BAR_WIDTH, (0.8 * periodWidth) / series.length);
  const firstBarX = (periodWidth - barWidth * series.length) / 2;
  const periodsPerLabel = Math.ceil(MIN_PERIOD_LABEL_WIDTH / periodWidth);

  function renderBars(period: string): ReactNode {
    return series.map(({ name, color, values }, index) => {
      const top = valueScale(values.get(period) ?? 0);
      const x = firstBarX + index * barWidth;
      return <rect key={name} x={x} y={top} width={barWidth} height={baseline - top} fill={color} />;
    });
  }

  return (
    // The view box lets print scale the chart to the paper.
    <svg viewBox={`0 0 ${width} ${HEIGHT}`} display="block" onPointerLeave={() => onHoverChange(null)}>
      <GridRows
        scale={valueScale}
        tickValues={valueTicks}
        left={MARGIN.left}
        width={plotWidth}
        stroke="var(--color-divider)"
      />
      <AxisLeft
        {...AXIS_PROPS}
        scale={valueScale}
        left={MARGIN.left}
        tickValues={valueTicks}
        tickFormat={(value) => props.formatValue(Number(value))}
      />
      <AxisBottom
        {...AXIS_PROPS}
        scale={periodScale}
        top={baseline}
        tickValues={periods.filter((_period, index) => index % periodsPerLabel === 0)}
        tickFormat={props.formatPeriod}
      />
      {periods.map((period) => (
        <g
          key={period}
          transform={`translate(${periodScale(period) ?? 0})`}
          stroke={series.length > 1 ? 'var(--color-outline)' : undefined}
          onPointerEnter={() => onHoverChange(period)}
        >
          <rect width={periodWidth} height={baseline} fill="transparent" stroke="none" />
          {renderBars(period)}
        </g>
      ))}
    </svg>
  );
}

export function PeriodChart({ title, ...plotProps }: PeriodChartProps): ReactNode {
  const { series, formatPeriod, formatValue } = plotProps;
  const { ref, width } = useElementSize();
  const [hoveredPeriod, setHoveredPeriod] = useState<string | null>(null);
  const tooltipLabel = hoveredPeriod && (
    <>
      <b>{formatPeriod(hoveredPeriod)}</b>
      {series.map(({ name, values }) => {
        const value = values.get(hoveredPeriod);
        return <div key={name}>{`${name}: ${value === undefined ? NO_VALUE : formatValue(value)}`}</div>;
      })}
    </>
  );
  return (
    <div
      ref={ref}
      role="img"
      aria-label={`Bar chart: ${title}. “Show table” lists its values.`}
      style={{ breakInside: 'avoid' }}
    >
      {series.length > 1 && <Legend series={series} />}
      <Tooltip.Floating label={tooltipLabel} disabled={!hoveredPeriod}>
        <div style={{ height: width > 0 ? undefined : HEIGHT }}>
          {width > 0 ? (
            <Plot {...plotProps} width={width} onHoverChange={setHoveredPeriod} />
          ) : (
            <LoadingState />
          )}
        </div>
      </Tooltip.Floating>
    </div>
  );
}

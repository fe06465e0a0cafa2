import { SimpleGrid } from '@mantine/core';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import { historyEndpoints } from '@safety/core/history/endpoints';
import type { DurationStatistics, ResponseFigures } from '@safety/core/history/figures';
import { HOUR_MS, SECOND_MS } from '@safety/core/time';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { formatExactDuration, formatPercentage, formatShortDuration, NO_VALUE } from '../../lists/format';
import { formatCount, formatter } from '../../ui/format';
import { Readout, ReadoutRow } from '../../ui/readout';
import { QueryResult } from '../../ui/states';
import { ChartPanel } from './chart-panel';
import type { ChartSeries } from './period-chart';
import type { FiguresSpan } from './time-span';

const TICK_STEP_COUNT = 4;
const TICK_STEPS_MS = [5, 15, 60, 120, 300, 900, 1800].map((seconds) => seconds * SECOND_MS);

function listDurationTicks(maxMs: number): number[] {
  const minStepMs = maxMs / TICK_STEP_COUNT;
  const stepMs = TICK_STEPS_MS.find((step) => step >= minStepMs) ?? Math.ceil(minStepMs / HOUR_MS) * HOUR_MS;
  return range(TICK_STEP_COUNT + 1).map((index) => index * stepMs);
}

function buildSeries<Statistics>(
  { real, drills }: ResponseFigures<Statistics>,
  getValue: (statistics: Statistics) => number | null,
): ChartSeries[] {
  const getValues = ({ periods }: typeof real): ChartSeries['values'] =>
    new Map(
      periods.flatMap(({ period, statistics }) => {
        const value = getValue(statistics);
        return value === null ? [] : [[period, value]];
      }),
    );
  return [
    { name: 'Real', color: 'var(--color-accent)', values: getValues(real) },
    { name: 'Drills', color: 'var(--color-divider)', values: getValues(drills) },
  ];
}

interface DurationProps {
  title: string;
  figures: ResponseFigures<DurationStatistics>;
}

function CountReadout({ title, figures: { real, drills } }: DurationProps): ReactNode {
  const detail = `and ${formatCount(drills.total.count, 'drill')}, counted apart`;
  return <Readout caption={title} value={formatter.formatNumber(real.total.count)} detail={detail} />;
}

function DurationReadout({ title, figures }: DurationProps): ReactNode {
  const { medianMs, percentile90Ms } = figures.real.total;
  if (medianMs === null) return <Readout caption={title} value={NO_VALUE} />;
  const detail = `Median; 90% within ${formatExactDuration(percentile90Ms)}`;
  return <Readout caption={title} value={formatShortDuration(medianMs)} detail={detail} />;
}

function ShareReadout({
  title,
  count,
  totalCount,
}: {
  title: string;
  count: number;
  totalCount: number;
}): ReactNode {
  const detail = `${formatter.formatNumber(count)} of ${formatter.formatNumber(totalCount)}`;
  return <Readout caption={title} value={formatPercentage(count, totalCount)} detail={detail} />;
}

function DurationChart({
  figures,
  ...panelProps
}: DurationProps & { description: string; span: FiguresSpan }): ReactNode {
  return (
    <ChartPanel
      {...panelProps}
      series={buildSeries(figures, ({ medianMs }) => medianMs)}
      formatValue={formatExactDuration}
      listTicks={listDurationTicks}
    />
  );
}

export function EmergencyFigures({ span }: { span: FiguresSpan }): ReactNode {
  const query = useEndpoint(historyEndpoints.getEmergencyFigures, { query: span });
  return (
    <QueryResult query={query}>
      {(figures) => {
        const { count, timedCount, outcomeCount, falseAlarmCount } = figures.real.total;
        return (
          <>
            <ReadoutRow>
              <CountReadout title="Emergencies" figures={figures} />
              <ShareReadout title="Acknowledged" count={timedCount} totalCount={count} />
              <DurationReadout title="Time to acknowledge" figures={figures} />
              <ShareReadout title="False alarms" count={falseAlarmCount} totalCount={outcomeCount} />
            </ReadoutRow>
            <SimpleGrid cols={{ base: 1, lg: 2 }}>
              <DurationChart
                title="Time to acknowledge"
                description="Median, to the first acknowledgement"
                span={span}
                figures={figures}
              />
              <ChartPanel
                title="False-alarm rate"
                description="Of the emergencies closed with an outcome"
                span={span}
                series={buildSeries(figures, (row) =>
                  row.outcomeCount > 0 ? (100 * row.falseAlarmCount) / row.outcomeCount : null,
                )}
                formatValue={(percentage) => formatPercentage(percentage, 100)}
              />
            </SimpleGrid>
          </>
        );
      }}
    </QueryResult>
  );
}

export function MusterFigures({ span }: { span: FiguresSpan }): ReactNode {
  const query = useEndpoint(historyEndpoints.getMusterFigures, { query: span });
  return (
    <QueryResult query={query}>
      {(figures) => (
        <>
          <ReadoutRow>
            <CountReadout title="Musters" figures={figures} />
            <ShareReadout
              title="Everyone accounted for"
              count={figures.real.total.timedCount}
              totalCount={figures.real.total.count}
            />
            <DurationReadout title="Time to account for everyone" figures={figures} />
          </ReadoutRow>
          <DurationChart
            title="Time to account for everyone"
            description="Median, of the musters in which everyone was safe before closing"
            span={span}
            figures={figures}
          />
        </>
      )}
    </QueryResult>
  );
}

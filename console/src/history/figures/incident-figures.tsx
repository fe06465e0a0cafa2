import { SimpleGrid } from '@mantine/core';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import { historyEndpoints } from '@safety/core/history/endpoints';
import type { ReactNode } from 'react';
import { CategoryName, formatCountryValue } from '../../incidents/incident-labels';
import { PARTY_OPTIONS } from '../../incidents/incident-options';
import { formatCount, formatter } from '../../ui/format';
import { QueryResult } from '../../ui/states';
import { useSearchParam } from '../../ui/use-search-param';
import { BreakdownPanel } from './breakdown-panel';
import { ChartPanel } from './chart-panel';
import type { FiguresSpan } from './time-span';

export function IncidentFigures({ span }: { span: FiguresSpan }): ReactNode {
  const [country] = useSearchParam('country');
  const [category] = useSearchParam('category');
  const query = useEndpoint(historyEndpoints.getIncidentFigures, { query: { ...span, country, category } });
  const filterNote = country || category ? ' in the selected countries and categories' : '';
  return (
    <QueryResult query={query}>
      {({ count, periods, countries, categories, parties }) => (
        <>
          <ChartPanel
            title="Incidents over time"
            description={formatCount(count, 'verified incident') + filterNote}
            span={span}
            series={[
              {
                name: 'Incidents',
                color: 'var(--color-accent)',
                values: new Map(periods.map((row) => [row.period, row.count])),
              },
            ]}
            formatValue={formatter.formatNumber}
          />
          {count > 0 && (
            <SimpleGrid cols={{ base: 1, md: 3 }}>
              <BreakdownPanel dimension="Country" breakdown={countries} renderValue={formatCountryValue} />
              <BreakdownPanel
                dimension="Category"
                breakdown={categories}
                renderValue={(id) => <CategoryName id={id} />}
              />
              <BreakdownPanel
                dimension="Party"
                breakdown={parties}
                renderValue={(party) => PARTY_OPTIONS.find(({ value }) => value === party)?.label}
              />
            </SimpleGrid>
          )}
        </>
      )}
    </QueryResult>
  );
}

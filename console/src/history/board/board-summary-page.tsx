import { NativeSelect, Stack, Title } from '@mantine/core';
import { useOrg, useUser } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import { getBoardPeriod, getBoardPeriodSpan, type BoardSummary } from '@safety/core/history/board-summary';
import { historyEndpoints } from '@safety/core/history/endpoints';
import { toTimestamp } from '@safety/core/time';
import type { ReactNode } from 'react';
import { formatCountryValue } from '../../incidents/incident-labels';
import { SEVERITY_OPTIONS } from '../../incidents/incident-options';
import { SecondaryLine } from '../../lists/cells';
import { formatDateTime } from '../../ui/format';
import { QueryResult } from '../../ui/states';
import { useSearchParam } from '../../ui/use-search-param';
import { formatSpan } from '../figures/time-span';
import { PrintButton } from '../print-button';
import { ReportsLayout } from '../reports-layout';
import { ImpactTable, listAffectedCountries } from './impact-table';
import { formatBoardPeriod, listPeriodOptions } from './period-options';
import { TotalsTable } from './totals-table';

function SummarySheet({ summary }: { summary: BoardSummary }): ReactNode {
  const { current, previous, readAt } = summary;
  const org = useOrg();
  const { role, displayName } = useUser();
  const span = getBoardPeriodSpan(current.period);
  const countryRows = listAffectedCountries(summary).map((value) => ({
    value,
    label: formatCountryValue(value),
  }));
  const scopeNote =
    role === 'admin'
      ? 'It covers the whole organization, except their own emergencies.'
      : 'Emergencies and drills cover only the teams that they manage and the emergencies that alerted them.';
  return (
    <Stack maw={800}>
      <div>
        <Title order={2}>
          {org.name}: safety in {formatBoardPeriod(current.period)}
          {readAt < span.until && ', so far'}
        </Title>
        <SecondaryLine>
          {formatSpan(span)}, in UTC. Each figure stands beside that of {formatBoardPeriod(previous.period)},
          which is in brackets where it has no column.
        </SecondaryLine>
      </div>
      <TotalsTable summary={summary} />
      <ImpactTable
        title="By severity"
        summary={summary}
        dimension="bySeverity"
        rows={SEVERITY_OPTIONS.toReversed()}
      />
      <ImpactTable title="By country" summary={summary} dimension="byCountry" rows={countryRows} />
      <SecondaryLine>
        As {displayName} saw it on {formatDateTime(readAt)}. {scopeNote} Only verified incidents are counted.
      </SecondaryLine>
    </Stack>
  );
}

export function BoardSummaryPage(): ReactNode {
  const now = toTimestamp(useSession().getServerTime());
  const [period, setPeriod] = useSearchParam('period', getBoardPeriod(now, 'quarter'));
  const query = useEndpoint(historyEndpoints.getBoardSummary, { query: { period } });
  return (
    <ReportsLayout actions={<PrintButton />}>
      <NativeSelect
        label="Period"
        className="screen-only"
        w={200}
        data={[
          { group: 'Quarters', items: listPeriodOptions(now, 'quarter') },
          { group: 'Months', items: listPeriodOptions(now, 'month') },
        ]}
        value={period}
        onChange={({ currentTarget }) => setPeriod(currentTarget.value)}
      />
      <QueryResult query={query}>{(summary) => <SummarySheet summary={summary} />}</QueryResult>
    </ReportsLayout>
  );
}

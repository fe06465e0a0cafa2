import { useManagedTeams } from '@safety/client/team/hooks';
import { historyEndpoints } from '@safety/core/history/endpoints';
import type { MusterSummary } from '@safety/core/history/reports';
import { requestKindLabels } from '@safety/core/musters/messages';
import { ROLL_CALL_KINDS } from '@safety/core/musters/records';
import { pick } from 'es-toolkit';
import { ClipboardList } from 'lucide-react';
import type { ReactNode } from 'react';
import { ExportMenu } from '../../exports/export-menu';
import { LinkCell, SecondaryLine, TimeCell } from '../../lists/cells';
import { DateRangeFilter, FilterBar, SearchFilter, SelectFilter } from '../../lists/filters/filter-controls';
import { DRILL_OPTIONS, listMessageOptions } from '../../lists/filters/options';
import { useFilters } from '../../lists/filters/use-filters';
import { formatExactDuration } from '../../lists/format';
import { PagedTable } from '../../lists/paging/paged-table';
import { usePagedEndpoint } from '../../lists/paging/use-paged-endpoint';
import { summarizeNames } from '../../ui/format';
import { listOptions } from '../../ui/picker-props';
import { EmptyState } from '../../ui/states';
import type { Column } from '../../ui/table/row-table';
import { ReportsLayout } from '../reports-layout';
import { formatAccountedCount, formatMusterKind, MusterAnnunciator } from './muster-labels';

const COLUMNS: Column<MusterSummary>[] = [
  { header: 'Sent', width: 130, renderCell: ({ createdAt }) => <TimeCell at={createdAt} /> },
  {
    header: 'Request',
    width: '36%',
    renderCell: (summary) => (
      <LinkCell
        path={`/reports/musters/${summary.id}`}
        title={formatMusterKind(summary)}
        detail={summary.message}
      />
    ),
  },
  { header: 'Team', renderCell: ({ teamNames }) => summarizeNames(teamNames) },
  {
    header: 'Accounted for',
    renderCell: (summary) => (
      <>
        {formatAccountedCount(summary)}
        {summary.timeToAccountMs !== null && (
          <SecondaryLine>in {formatExactDuration(summary.timeToAccountMs)}</SecondaryLine>
        )}
      </>
    ),
  },
  { header: 'Outcome', renderCell: (summary) => <MusterAnnunciator summary={summary} /> },
];

export function MustersPage(): ReactNode {
  const managedTeams = useManagedTeams();
  const filters = useFilters(['text', 'kind', 'teamId', 'drill']);
  const query = usePagedEndpoint(historyEndpoints.listMusters, [filters]);
  const actions = (
    <>
      <ExportMenu
        kind="check-ins"
        label="Export timer log"
        query={pick(filters, ['since', 'until', 'teamId'])}
      />
      <ExportMenu kind="musters" query={filters} />
    </>
  );
  return (
    <ReportsLayout actions={actions}>
      <FilterBar>
        <SearchFilter placeholder="The message" />
        <DateRangeFilter />
        <SelectFilter name="teamId" label="Team" options={listOptions(managedTeams, ({ name }) => name)} />
        <SelectFilter
          name="kind"
          label="Kind"
          options={listMessageOptions(pick(requestKindLabels, ROLL_CALL_KINDS))}
        />
        <SelectFilter name="drill" label="Real or drill" options={DRILL_OPTIONS} />
      </FilterBar>
      <PagedTable
        label="Musters or check-ins"
        columns={COLUMNS}
        query={query}
        emptyState={
          <EmptyState icon={ClipboardList} title="No musters or check-ins to show">
            Those sent to the teams that you manage are listed here.
          </EmptyState>
        }
      />
    </ReportsLayout>
  );
}

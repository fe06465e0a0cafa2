import { KIND_NAMES, OUTCOME_NAMES } from '@safety/core/emergencies/messages';
import { formatEmergencyKind } from '@safety/core/emergencies/wording';
import { historyEndpoints } from '@safety/core/history/endpoints';
import type { EmergencySummary } from '@safety/core/history/reports';
import { Siren } from 'lucide-react';
import type { ReactNode } from 'react';
import { ExportMenu } from '../../exports/export-menu';
import { t } from '../../ui/format';
import { EmptyState } from '../../ui/states';
import type { Column } from '../../ui/table/row-table';
import { LinkCell, SecondaryLine, TimeCell } from '../../lists/cells';
import { DateRangeFilter, FilterBar, SearchFilter, SelectFilter } from '../../lists/filters/filter-controls';
import { DRILL_OPTIONS, listMessageOptions } from '../../lists/filters/options';
import { useFilters } from '../../lists/filters/use-filters';
import { formatExactDuration } from '../../lists/format';
import { PagedTable } from '../../lists/paging/paged-table';
import { usePagedEndpoint } from '../../lists/paging/use-paged-endpoint';
import { ReportsLayout } from '../reports-layout';
import { OutcomeAnnunciator } from './outcome-annunciator';

const COLUMNS: Column<EmergencySummary>[] = [
  { header: 'Began', width: 130, renderCell: ({ openedAt }) => <TimeCell at={openedAt} /> },
  {
    header: 'Emergency',
    renderCell: (summary) => (
      <LinkCell
        path={`/reports/emergencies/${summary.id}`}
        title={summary.subjectName}
        detail={formatEmergencyKind(summary, t)}
      />
    ),
  },
  {
    header: 'Acknowledged after',
    renderCell: ({ timeToAcknowledgeMs, acknowledgedByName }) => (
      <>
        {formatExactDuration(timeToAcknowledgeMs)}
        <SecondaryLine>{acknowledgedByName ?? 'Not acknowledged'}</SecondaryLine>
      </>
    ),
  },
  { header: 'Outcome', renderCell: (summary) => <OutcomeAnnunciator summary={summary} /> },
];

export function EmergenciesPage(): ReactNode {
  const filters = useFilters(['text', 'kind', 'outcome', 'drill']);
  const query = usePagedEndpoint(historyEndpoints.listEmergencies, [filters]);
  return (
    <ReportsLayout actions={<ExportMenu kind="emergencies" query={filters} />}>
      <FilterBar>
        <SearchFilter placeholder="A person’s name" />
        <DateRangeFilter />
        <SelectFilter name="kind" label="Kind" options={listMessageOptions(KIND_NAMES)} />
        <SelectFilter name="outcome" label="Outcome" options={listMessageOptions(OUTCOME_NAMES)} />
        <SelectFilter name="drill" label="Real or drill" options={DRILL_OPTIONS} />
      </FilterBar>
      <PagedTable
        label="Emergencies"
        columns={COLUMNS}
        query={query}
        emptyState={
          <EmptyState icon={Siren} title="No emergencies to show">
            An emergency is listed here if you were alerted, or if you manage the person’s team.
          </EmptyState>
        }
      />
    </ReportsLayout>
  );
}

import { useSession } from '@safety/client/react/session-hooks';
import { getCountryName } from '@safety/core/geography/countries';
import { formatLocality } from '@safety/core/geography/locality';
import { splitForSearch } from '@safety/core/history/periods';
import { incidentEndpoints } from '@safety/core/incidents/endpoints';
import type { Incident } from '@safety/core/incidents/records';
import { isUnplaced } from '@safety/core/incidents/unplaced';
import { Inbox } from 'lucide-react';
import type { ReactNode } from 'react';
import { ExportMenu } from '../exports/export-menu';
import { LinkCell, SecondaryLine, TimeCell } from '../lists/cells';
import { DateRangeFilter, FilterBar, ListFilter, SearchFilter } from '../lists/filters/filter-controls';
import { useFilters } from '../lists/filters/use-filters';
import { PagedTable } from '../lists/paging/paged-table';
import { usePagedEndpoint } from '../lists/paging/use-paged-endpoint';
import { getIncidentPath } from '../shell/paths';
import { AddButton } from '../ui/buttons';
import { Page } from '../ui/page';
import { EmptyState } from '../ui/states';
import type { Column } from '../ui/table/row-table';
import { useEditor } from '../ui/use-editor';
import { CategoryFilter } from './category-filter';
import { EntryDialog } from './entry-dialog';
import { CategoryName, SeverityBadge, StatusAnnunciator } from './incident-labels';
import { COUNTRY_OPTIONS, PARTY_OPTIONS, SEVERITY_OPTIONS, STATUS_OPTIONS } from './incident-options';

/** With one of these, the server may scan the whole time span before it has a page of matches. */
const UNINDEXED_FILTERS = ['text', 'status', 'severity', 'category', 'party'];

const COLUMNS: Column<Incident>[] = [
  { header: 'Occurred', width: 130, renderCell: ({ occurredAt }) => <TimeCell at={occurredAt} /> },
  {
    header: 'Incident',
    renderCell: ({ id, title, categoryId }) => (
      <LinkCell path={getIncidentPath(id)} title={title} detail={<CategoryName id={categoryId} />} />
    ),
  },
  {
    header: 'Location',
    width: '24%',
    renderCell: ({ countryCode, locality, ...incident }) => (
      <>
        {isUnplaced(incident) ? 'No position yet' : getCountryName(countryCode, 'en')}
        {locality && <SecondaryLine>{formatLocality(locality, 'en')}</SecondaryLine>}
      </>
    ),
  },
  { header: 'Severity', width: 140, renderCell: ({ severity }) => <SeverityBadge severity={severity} /> },
  { header: 'Status', width: 140, renderCell: ({ status }) => <StatusAnnunciator status={status} /> },
];

export function IncidentsPage(): ReactNode {
  const session = useSession();
  const editor = useEditor();
  const filters = useFilters(['country', ...UNINDEXED_FILTERS]);
  const query = usePagedEndpoint(
    incidentEndpoints.listIncidents,
    UNINDEXED_FILTERS.some((name) => filters[name])
      ? splitForSearch(filters, session.getServerTime()).map((span) => ({ ...filters, ...span }))
      : [filters],
  );

  return (
    <Page
      title="Incidents"
      description="Every incident on record, newest first."
      actions={
        <>
          <ExportMenu kind="incidents" query={filters} />
          <AddButton onClick={editor.openNew}>Enter incident</AddButton>
        </>
      }
    >
      <FilterBar>
        <SearchFilter placeholder="Text, place or category" />
        <DateRangeFilter />
        <ListFilter name="country" label="Country" options={COUNTRY_OPTIONS} />
        <CategoryFilter label="Category" />
        <ListFilter name="severity" label="Severity" options={SEVERITY_OPTIONS} />
        <ListFilter name="party" label="Involved party" options={PARTY_OPTIONS} />
        <ListFilter name="status" label="Status" options={STATUS_OPTIONS} />
      </FilterBar>
      <PagedTable
        label="Incidents"
        columns={COLUMNS}
        query={query}
        emptyState={
          <EmptyState icon={Inbox} title="No incidents yet">
            Reports from the phone app and imported incidents appear here.
          </EmptyState>
        }
      />
      {editor.props && <EntryDialog {...editor.props} />}
    </Page>
  );
}

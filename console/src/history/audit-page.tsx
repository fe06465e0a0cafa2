import { Anchor } from '@mantine/core';
import { useRecord, useRecords } from '@safety/client/react/record-hooks';
import { COMMAND_LABELS, formatAuditAction } from '@safety/core/audit-labels';
import { idSchema } from '@safety/core/fields';
import { historyEndpoints } from '@safety/core/history/endpoints';
import type { AuditEntry } from '@safety/core/history/reports';
import { capitalize, lowerCase } from 'es-toolkit';
import { ScrollText } from 'lucide-react';
import { useMemo, useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import { ExportMenu } from '../exports/export-menu';
import { SecondaryLine, TimeCell } from '../lists/cells';
import {
  DateRangeFilter,
  FilterBar,
  PickerFilter,
  SelectFilter,
  TextFilter,
} from '../lists/filters/filter-controls';
import { useFilters } from '../lists/filters/use-filters';
import { formatLateArrival } from '../lists/format';
import { PagedTable } from '../lists/paging/paged-table';
import { usePagedEndpoint } from '../lists/paging/use-paged-endpoint';
import { Annunciator } from '../ui/annunciator';
import { Page } from '../ui/page';
import { getPickerProps } from '../ui/picker-props';
import { EmptyState } from '../ui/states';
import type { Column } from '../ui/table/row-table';

const SHORT_ID_LENGTH = 8;

/** Where a record type's name is not its label. */
const RECORD_TYPE_LABELS: Record<string, string> = {
  org: 'Organization',
  pinSet: 'PINs',
  poi: 'Point of interest',
  request: 'Muster or check-in',
  response: 'Answer',
  sos: 'SOS',
  user: 'Person',
};

const COMMAND_PICKER_PROPS = getPickerProps(
  Object.entries(COMMAND_LABELS).map(([id, label]) => ({ id, label })),
  ({ label }) => label,
);

const OUTCOME_OPTIONS = [
  { value: 'accepted', label: 'Accepted' },
  { value: 'refused', label: 'Refused' },
];

/** Links to every entry on the same record. */
function RecordCell({ recordType, recordId }: AuditEntry): ReactNode {
  const user = useRecord('user', recordId);
  const team = useRecord('team', recordId);
  const category = useRecord('category', recordId);
  const poi = useRecord('poi', recordId);
  const assemblyPoint = useRecord('assemblyPoint', recordId);
  const geofence = useRecord('geofence', recordId);
  const name = user?.displayName ?? (team ?? category ?? poi ?? assemblyPoint ?? geofence)?.name;
  return (
    <>
      <Anchor component={Link} to={`?recordId=${recordId}`} underline="hover">
        {name ?? recordId.slice(0, SHORT_ID_LENGTH)}
      </Anchor>
      <SecondaryLine>{RECORD_TYPE_LABELS[recordType] ?? capitalize(lowerCase(recordType))}</SecondaryLine>
    </>
  );
}

const COLUMNS: Column<AuditEntry>[] = [
  { header: 'Received', width: 130, renderCell: ({ receivedAt }) => <TimeCell at={receivedAt} hasSeconds /> },
  { header: 'Person', renderCell: ({ userName }) => userName ?? 'The server’s operator' },
  {
    header: 'Action',
    renderCell: (entry) => (
      <>
        {formatAuditAction(entry)}
        <SecondaryLine>{formatLateArrival(entry.issuedAt, entry.receivedAt)}</SecondaryLine>
      </>
    ),
  },
  { header: 'Record', renderCell: (entry) => <RecordCell {...entry} /> },
  {
    header: 'Outcome',
    width: 140,
    renderCell: ({ outcome }) =>
      outcome === 'accepted' ? (
        'Accepted'
      ) : (
        <>
          <Annunciator tone="caution" label="Refused" />
          <SecondaryLine>{capitalize(lowerCase(outcome))}</SecondaryLine>
        </>
      ),
  },
];

/** Until it has focus it lists only the selection, instead of sorting everyone after each page of a sync. */
function PersonFilter({ selectedId }: { selectedId?: string }): ReactNode {
  const users = useRecords('user');
  const [wasFocused, setWasFocused] = useState(false);
  const pickerProps = useMemo(() => {
    const listedUsers = wasFocused ? users : users.filter(({ id }) => id === selectedId);
    return getPickerProps(listedUsers, ({ displayName }) => displayName);
  }, [users, wasFocused, selectedId]);
  return <PickerFilter name="userId" label="Person" {...pickerProps} onFocus={() => setWasFocused(true)} />;
}

export function AuditPage(): ReactNode {
  const filters = useFilters(['userId', 'command', 'recordId', 'outcome']);
  const query = usePagedEndpoint(historyEndpoints.listAuditEntries, [filters]);
  const isRecordIdValid = idSchema.optional().safeParse(filters.recordId).success;
  return (
    <Page
      title="Audit log"
      description="Who did what, and when. Nothing in the product can change or delete an entry."
      actions={<ExportMenu kind="audit-log" query={filters} />}
    >
      <FilterBar>
        <PersonFilter selectedId={filters.userId} />
        <PickerFilter name="command" label="Action" {...COMMAND_PICKER_PROPS} limit={Infinity} />
        <SelectFilter name="outcome" label="Outcome" options={OUTCOME_OPTIONS} />
        <DateRangeFilter />
        <TextFilter name="recordId" label="Record ID" error={!isRecordIdValid && 'Enter all 36 characters'} />
      </FilterBar>
      <PagedTable
        label="Entries"
        columns={COLUMNS}
        query={query}
        emptyState={<EmptyState icon={ScrollText} title="No entries yet" />}
      />
    </Page>
  );
}

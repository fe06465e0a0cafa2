import { List, Stack, Text } from '@mantine/core';
import {
  formatNoteRows,
  type ImportNote,
  type ImportOutcome,
  type ImportReport,
  type RejectedRow,
} from '@safety/core/imports/report';
import type { ReactNode } from 'react';
import { formatter } from '../ui/format';
import { Panel } from '../ui/panel';
import { Readout, ReadoutRow } from '../ui/readout';
import { SectionCaption } from '../ui/section-caption';
import { DataTable } from '../ui/table/data-table';
import { RowTable, type Column } from '../ui/table/row-table';

const OUTCOME_LABELS: Record<ImportOutcome, string> = {
  created: 'New',
  updated: 'Changed',
  unchanged: 'Unchanged',
};

const ROW_COLUMN: Column<{ row: number }> = {
  header: 'Row',
  width: 80,
  renderCell: ({ row }) => formatter.formatNumber(row),
};

/** Row numbers repeat for the parts of one feature, so they cannot be keys. */
function addKeys<Row extends object>(rows: Row[]): (Row & { key: string })[] {
  return rows.map((row, index) => ({ ...row, key: String(index) }));
}

function NoteList({ notes }: { notes: ImportNote[] }): ReactNode {
  return (
    <>
      <SectionCaption>Defaults and omissions</SectionCaption>
      <List size="sm" spacing="xxs">
        {notes.map((note) => (
          <List.Item key={note.text}>
            {note.text}{' '}
            <Text span inherit c="dimmed">
              {formatNoteRows(note)}
            </Text>
          </List.Item>
        ))}
      </List>
    </>
  );
}

export function ReportSummary({
  report,
  isPreview,
}: {
  report: ImportReport;
  isPreview: boolean;
}): ReactNode {
  const { created, updated, unchanged, rejected, notes } = report;
  return (
    <Stack>
      <ReadoutRow>
        <Readout caption={isPreview ? 'To create' : 'Created'} value={formatter.formatNumber(created)} />
        <Readout caption={isPreview ? 'To update' : 'Updated'} value={formatter.formatNumber(updated)} />
        <Readout caption="Unchanged" value={formatter.formatNumber(unchanged)} />
        <Readout
          caption="Rejected"
          value={formatter.formatNumber(rejected.length)}
          tone={rejected.length > 0 ? 'caution' : undefined}
        />
      </ReadoutRow>
      {notes.length > 0 && <NoteList notes={notes} />}
    </Stack>
  );
}

export function SamplesPanel({ samples }: Pick<ImportReport, 'samples'>): ReactNode {
  const [firstSample] = samples;
  if (!firstSample) return null;
  const columns: Column<typeof firstSample>[] = [
    ROW_COLUMN,
    ...Object.keys(firstSample.values).map((header): Column<typeof firstSample> => ({
      header,
      renderCell: ({ values }) => values[header],
    })),
    { header: 'Result', renderCell: ({ outcome }) => OUTCOME_LABELS[outcome] },
  ];
  return (
    <Panel title="First rows" description="As they will be saved." isFlush>
      <RowTable label="First rows" rows={addKeys(samples)} columns={columns} getRowKey={({ key }) => key} />
    </Panel>
  );
}

export function ChangesPanel({ report, isPreview }: { report: ImportReport; isPreview: boolean }): ReactNode {
  const { changes, updated } = report;
  const rows = changes.flatMap(({ row, name, fields }) => fields.map((field) => ({ row, name, ...field })));
  if (rows.length === 0) return null;
  const columns: Column<(typeof rows)[number]>[] = [
    ROW_COLUMN,
    { header: 'Stored as', renderCell: ({ name }) => name },
    { header: 'Field', renderCell: ({ label }) => label },
    { header: 'Before', renderCell: ({ before }) => before },
    { header: 'After', renderCell: ({ after }) => after },
  ];
  const title = isPreview ? 'What would change' : 'What changed';
  return (
    <Panel
      title={title}
      description={
        updated > changes.length && `The first ${changes.length} of ${formatter.formatNumber(updated)} rows.`
      }
      isFlush
    >
      <DataTable
        label={title}
        rows={addKeys(rows)}
        columns={columns}
        getRowKey={({ key }) => key}
        pageSize={10}
        emptyState={null}
      />
    </Panel>
  );
}

export function RejectedPanel({ rejected }: Pick<ImportReport, 'rejected'>): ReactNode {
  if (rejected.length === 0) return null;
  const columns: Column<RejectedRow>[] = [
    ROW_COLUMN,
    { header: 'Reason', renderCell: ({ reason }) => reason },
  ];
  return (
    <Panel
      title="Rejected rows"
      description="Correct them in the file and import it again. Rows that were already saved are not repeated."
      isFlush
    >
      <DataTable
        label="Rejected rows"
        rows={addKeys(rejected)}
        columns={columns}
        getRowKey={({ key }) => key}
        pageSize={10}
        emptyState={null}
      />
    </Panel>
  );
}

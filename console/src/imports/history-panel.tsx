import { Button } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import { importEndpoints, type PastImport } from '@safety/core/imports/endpoints';
import { MINUTE_MS } from '@safety/core/time';
import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { confirmAction } from '../ui/confirm';
import { notifySuccess } from '../ui/feedback';
import { formatCount, formatDateTime, formatter } from '../ui/format';
import { Panel } from '../ui/panel';
import { QueryResult } from '../ui/states';
import { DataTable } from '../ui/table/data-table';
import type { Column } from '../ui/table/row-table';

/** Undoing takes about as long as importing did. */
const UNDO_TIMEOUT_MS = 30 * MINUTE_MS;

function describeResult({ createdCount, updatedCount, removedCount, undoneAt }: PastImport): string {
  return undoneAt
    ? `Undone: ${formatter.formatNumber(removedCount)} removed, ${formatter.formatNumber(createdCount - removedCount)} kept`
    : `${formatter.formatNumber(createdCount)} created, ${formatter.formatNumber(updatedCount)} updated`;
}

function UndoButton({ pastImport, onUndone }: { pastImport: PastImport; onUndone: () => void }): ReactNode {
  const { api } = useSession();
  const { id, kind, fileName, createdCount, undoneAt } = pastImport;
  if (kind === 'people' || createdCount === 0 || undoneAt) return null;
  const noun = kind === 'places' ? 'place' : 'incident';

  function confirmUndo(): void {
    confirmAction({
      title: `Undo the import of ${fileName}?`,
      message: `This removes the ${formatCount(createdCount, noun)} that it created, except any that someone has since changed or linked. What it updated stays as it is.`,
      confirmLabel: 'Undo import',
      async onConfirm() {
        const input = { params: { id }, timeoutMs: UNDO_TIMEOUT_MS };
        const { removedCount } = await api.callEndpoint(importEndpoints.undoImport, input);
        notifySuccess(`${formatCount(removedCount, noun)} removed`);
        onUndone();
      },
    });
  }

  return (
    <Button variant="default" aria-label={`Undo ${fileName}`} onClick={confirmUndo}>
      Undo
    </Button>
  );
}

export function HistoryPanel({ onUndone }: { onUndone: () => void }): ReactNode {
  const imports = useEndpoint(importEndpoints.listImports);
  const columns: Column<PastImport>[] = [
    { header: 'When', renderCell: ({ startedAt }) => formatDateTime(startedAt) },
    { header: 'File', renderCell: ({ fileName }) => fileName },
    { header: 'Holds', renderCell: ({ kind }) => capitalize(kind) },
    { header: 'By', renderCell: ({ userName }) => userName ?? 'Command line' },
    { header: 'Result', renderCell: describeResult },
    {
      header: 'Actions',
      isActions: true,
      renderCell: (pastImport) => <UndoButton pastImport={pastImport} onUndone={onUndone} />,
    },
  ];
  return (
    <QueryResult query={imports}>
      {({ items }) =>
        items.length > 0 && (
          <Panel title="Earlier imports" isFlush>
            <DataTable
              label="Earlier imports"
              rows={items}
              columns={columns}
              getRowKey={({ id }) => id}
              pageSize={10}
              emptyState={null}
            />
          </Panel>
        )
      }
    </QueryResult>
  );
}

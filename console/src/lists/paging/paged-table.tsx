import { Box, Button, Text } from '@mantine/core';
import { SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { useSearchParams } from 'react-router';
import { formatCount, formatter } from '../../ui/format';
import { ErrorNotice } from '../../ui/notice';
import { Panel } from '../../ui/panel';
import { EmptyState, QueryResult } from '../../ui/states';
import { RowTable, type Column } from '../../ui/table/row-table';
import classes from '../../ui/table/table.module.css';
import type { PagedQuery } from './use-paged-endpoint';

interface PagedTableProps<Item> {
  label: string;
  columns: readonly Column<Item>[];
  query: PagedQuery<Item>;
  /** Shown if there are no rows and no filters. */
  emptyState: ReactNode;
}

function formatProgress(rowCount: number, { data, hasNextPage, isError }: PagedQuery<unknown>): string {
  if (!hasNextPage) return formatCount(rowCount, 'result');
  const count = formatter.formatNumber(rowCount);
  const isSearching = data?.cursor === null && !isError;
  return isSearching ? `${count} so far. Searching further back…` : `The newest ${count}`;
}

export function PagedTable<Item extends { id: string }>({
  label,
  columns,
  query,
  emptyState,
}: PagedTableProps<Item>): ReactNode {
  const [searchParams] = useSearchParams();

  function renderRows(rows: Item[]): ReactNode {
    if (rows.length === 0 && !query.hasNextPage) {
      if (searchParams.size === 0) return emptyState;
      return (
        <EmptyState icon={SearchX} title={`No ${label.toLowerCase()} match these filters.`}>
          Remove a filter, or widen the dates.
        </EmptyState>
      );
    }
    return (
      <>
        <RowTable label={label} columns={columns} rows={rows} getRowKey={({ id }) => id} />
        {query.isFetchNextPageError && (
          <Box p="md">
            <ErrorNotice error={query.error} />
          </Box>
        )}
        <div className={classes.footer}>
          <Text role="status" size="sm" c="dimmed">
            {formatProgress(rows.length, query)}
          </Text>
          {query.hasNextPage && (
            <Button
              variant="default"
              className="screen-only"
              loading={query.isFetchingNextPage}
              onClick={() => void query.fetchNextPage()}
            >
              Show older
            </Button>
          )}
        </div>
      </>
    );
  }

  return (
    <Panel isFlush>
      <QueryResult query={query}>{({ items }) => renderRows(items)}</QueryResult>
    </Panel>
  );
}

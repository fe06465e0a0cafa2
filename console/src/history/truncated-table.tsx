import { Button, Text } from '@mantine/core';
import { useDisclosure, useWindowEvent } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { formatter } from '../ui/format';
import { RowTable, type RowTableProps } from '../ui/table/row-table';
import classes from '../ui/table/table.module.css';

/** Draws the first `initialRowCount` rows, and all of them on request or for print. */
export function TruncatedTable<Row>({
  rows,
  initialRowCount,
  ...tableProps
}: RowTableProps<Row> & { initialRowCount: number }): ReactNode {
  const [isExpanded, expansion] = useDisclosure();
  // The browser lays out the pages as soon as this handler returns.
  useWindowEvent('beforeprint', () => flushSync(expansion.open));
  const visibleRows = isExpanded ? rows : rows.slice(0, initialRowCount);
  return (
    <>
      <RowTable {...tableProps} rows={visibleRows} />
      {rows.length > initialRowCount && (
        <div className={classes.footer}>
          <Text size="sm" c="dimmed">
            {formatter.formatNumber(visibleRows.length)} of {formatter.formatNumber(rows.length)}
          </Text>
          <Button variant="default" className="screen-only" onClick={expansion.toggle}>
            {isExpanded ? 'Show fewer' : 'Show all'}
          </Button>
        </div>
      )}
    </>
  );
}

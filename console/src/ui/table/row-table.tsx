import { Table, UnstyledButton, VisuallyHidden } from '@mantine/core';
import { ArrowDown, ArrowUp, ChevronsUpDown } from 'lucide-react';
import type { ReactNode } from 'react';
import classes from './table.module.css';

export interface Column<Row> {
  header: string;
  renderCell: (row: Row) => ReactNode;
  /** Makes the column sortable. */
  getSortKey?: (row: Row) => string | number;
  width?: number | string;
  /** A column of buttons: narrow, with no visible header, and left out of print. */
  isActions?: boolean;
}

export interface Sort {
  header: string;
  direction: 'ascending' | 'descending';
}

export interface RowTableProps<Row> {
  /** The table's accessible name. */
  label: string;
  columns: readonly Column<Row>[];
  rows: readonly Row[];
  getRowKey: (row: Row) => string;
  sort?: Sort;
  onSortChange?: (sort: Sort) => void;
}

const SORT_ICONS = { ascending: ArrowUp, descending: ArrowDown, none: ChevronsUpDown };

function HeaderCell<Row>({
  column: { header, getSortKey, width, isActions },
  sort,
  onSortChange,
}: { column: Column<Row> } & Pick<RowTableProps<Row>, 'sort' | 'onSortChange'>): ReactNode {
  if (isActions) {
    return (
      <Table.Th className={classes.actions}>
        <VisuallyHidden>{header}</VisuallyHidden>
      </Table.Th>
    );
  }
  if (!getSortKey || !onSortChange) return <Table.Th w={width}>{header}</Table.Th>;
  const direction = sort?.header === header ? sort.direction : 'none';
  const Icon = SORT_ICONS[direction];
  return (
    <Table.Th w={width} aria-sort={direction} py={0}>
      <UnstyledButton
        className={classes.sortButton}
        onClick={() =>
          onSortChange({ header, direction: direction === 'ascending' ? 'descending' : 'ascending' })
        }
      >
        {header}
        <Icon size={13} aria-hidden />
      </UnstyledButton>
    </Table.Th>
  );
}

/** Draws every row that it is given. For a short list, or one that the server searches and pages. */
export function RowTable<Row>({
  label,
  columns,
  rows,
  getRowKey,
  ...sorting
}: RowTableProps<Row>): ReactNode {
  return (
    // Focusable, so that a keyboard can scroll a table that is wider than the screen.
    <div role="group" aria-label={label} tabIndex={0} className={classes.scroller}>
      <Table aria-label={label}>
        <Table.Thead>
          <Table.Tr>
            {columns.map((column) => (
              <HeaderCell key={column.header} column={column} {...sorting} />
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row) => (
            <Table.Tr key={getRowKey(row)}>
              {columns.map(({ header, renderCell, isActions }) => (
                <Table.Td key={header} className={isActions ? classes.actions : undefined}>
                  {renderCell(row)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </div>
  );
}

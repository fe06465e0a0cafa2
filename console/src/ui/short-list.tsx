import { Button } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { Checklist } from './checklist';
import { formatter } from './format';

const INITIAL_ROW_COUNT = 6;
const ROW_COUNT_INCREMENT = 25;

interface ShortListProps<Item> {
  items: readonly Item[];
  /** Returns a list item with a key. */
  renderItem: (item: Item) => ReactNode;
}

/** A `Checklist` of the first few items, which grows on request. */
export function ShortList<Item>({ items, renderItem }: ShortListProps<Item>): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <>
      <Checklist>{items.slice(0, rowCount).map(renderItem)}</Checklist>
      {items.length > rowCount && (
        <Button
          variant="light"
          radius={0}
          fullWidth
          onClick={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        >
          Show more ({formatter.formatNumber(items.length - rowCount)})
        </Button>
      )}
    </>
  );
}

import { Text } from '@mantine/core';
import { useHasSynced } from '@safety/client/react/session-hooks';
import type { SyncStage } from '@safety/core/topics';
import type { ReactNode } from 'react';
import { Panel } from './panel';
import { ShortList } from './short-list';

interface ListPanelProps<Item> {
  title: string;
  status?: ReactNode;
  actions?: ReactNode;
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  emptyText: string;
  /** The stage after which `items` is complete. */
  syncStage: SyncStage;
}

/** A list of synced records that takes one line while it is empty. */
export function ListPanel<Item>({
  items,
  renderItem,
  emptyText,
  syncStage,
  ...panelProps
}: ListPanelProps<Item>): ReactNode {
  const hasSynced = useHasSynced(syncStage);
  return (
    <Panel {...panelProps} isFlush>
      {items.length > 0 ? (
        <ShortList items={items} renderItem={renderItem} />
      ) : (
        <Text c="dimmed" px="md" py="sm">
          {hasSynced ? emptyText : 'Loading…'}
        </Text>
      )}
    </Panel>
  );
}

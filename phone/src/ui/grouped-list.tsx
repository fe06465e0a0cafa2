import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from './locale';
import { SectionHeader } from './section';
import { Stack } from './stack';
import { Text } from './text';
import { createStyles, SPACING, type ContentColor } from './theme';

/** A shorter list needs no search field. */
export const MIN_SEARCHABLE_COUNT = 8;

/** About two rows beyond each edge. A burst of answers replaces every mounted row in one render. */
const DRAW_DISTANCE = 150;

export interface ListGroup<Item> {
  title: string;
  color?: ContentColor;
  items: readonly Item[];
}

type ListRow<Item> =
  { type: 'header'; group: ListGroup<Item> } | { type: 'item'; group: ListGroup<Item>; item: Item };

interface GroupedListProps<Item> {
  /** Empty groups are omitted. */
  groups: ListGroup<Item>[];
  /** Unique within a group. */
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  /** Scrolls with the list, above its first group. */
  children: ReactNode;
}

function listRows<Item>(group: ListGroup<Item>): ListRow<Item>[] {
  if (group.items.length === 0) return [];
  return [{ type: 'header', group }, ...group.items.map((item) => ({ type: 'item' as const, group, item }))];
}

/** A virtualized list of items under counted captions. */
export function GroupedList<Item>({
  groups,
  getKey,
  renderItem,
  emptyState,
  children,
}: GroupedListProps<Item>): ReactNode {
  const styles = useStyles();
  const rows = useMemo(() => groups.flatMap(listRows), [groups]);
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.group.title + (row.type === 'item' ? getKey(row.item) : '')}
      drawDistance={DRAW_DISTANCE}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) =>
        row.type === 'item' ? renderItem(row.item) : <GroupHeader {...row.group} />
      }
      ListHeaderComponent={
        <Stack gap="lg" style={styles.listHeader}>
          {children}
        </Stack>
      }
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      // Otherwise the list scrolls after the top row whenever that person moves to another group.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

function GroupHeader({ title, color = 'secondary', items }: ListGroup<unknown>): ReactNode {
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const count = (
    <Text variant="caption" color={color}>
      {formatNumber(items.length)}
    </Text>
  );
  return (
    <View style={styles.groupHeader}>
      <SectionHeader title={title} color={color} trailing={count} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { paddingBottom: SPACING.xl },
  listHeader: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  groupHeader: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));

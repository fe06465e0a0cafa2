import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { formatExactDateTime } from '../../lists/format';

/** One of several events in a table cell. The date is left out if `reference` is on the same day. */
export function TimedLine({
  at,
  reference,
  children,
}: {
  at: string;
  reference: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Group gap="sm" align="baseline" wrap="nowrap">
      <Text c="dimmed" flex="none">
        {formatExactDateTime(at, reference)}
      </Text>
      <div>{children}</div>
    </Group>
  );
}

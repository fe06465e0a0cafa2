import { SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';

/** Values by caption. A null, undefined or empty one is left out. */
export function FactList({ facts }: { facts: Record<string, ReactNode> }): ReactNode {
  return (
    <SimpleGrid component="dl" minColWidth={200} m={0}>
      {Object.entries(facts)
        .filter(([, value]) => Boolean(value))
        .map(([caption, value]) => (
          <div key={caption}>
            <Text component="dt" c="dimmed" className="caption">
              {caption}
            </Text>
            <Text component="dd">{value}</Text>
          </div>
        ))}
    </SimpleGrid>
  );
}

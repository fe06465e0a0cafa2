import { Box, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import logoUrl from './logo.svg';

export function Brand({ subtitle }: { subtitle: string }): ReactNode {
  return (
    <Group gap="sm" wrap="nowrap" miw={0}>
      <img src={logoUrl} alt="" width={36} height={36} />
      <Box miw={0}>
        <Text fw={700}>Workforce Safety</Text>
        <Text size="sm" c="dimmed" truncate>
          {subtitle}
        </Text>
      </Box>
    </Group>
  );
}

import { Text, type TextProps } from '@mantine/core';
import { useServerTime } from '@safety/client/react/use-server-time';
import { formatCountdown } from '@safety/core/formatting';
import { SECOND_MS } from '@safety/core/time';
import type { ReactNode } from 'react';

/** The time since or until `timestamp`. It ticks on its own, so its parent need not render every second. */
export function RunningTime({ timestamp, ...textProps }: { timestamp: string } & TextProps): ReactNode {
  const now = useServerTime(SECOND_MS);
  return (
    <Text span role="timer" fw={700} {...textProps}>
      {formatCountdown(Math.abs(now - Date.parse(timestamp)))}
    </Text>
  );
}

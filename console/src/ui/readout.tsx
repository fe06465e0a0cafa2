import { Text } from '@mantine/core';
import type { Tone } from '@safety/core/palette';
import type { ReactNode } from 'react';
import { getToneStyle } from './colors';
import classes from './readout.module.css';

interface ReadoutProps {
  caption: string;
  value: string;
  /** One line below the figure. */
  detail?: string;
  /** Leave it out while all is well. */
  tone?: Tone;
}

export function Readout({ caption, value, detail, tone }: ReadoutProps): ReactNode {
  return (
    <div role="group" aria-label={caption} className={classes.readout} style={tone && getToneStyle(tone)}>
      <div className={classes.caption}>{caption}</div>
      <div className={classes.value}>{value}</div>
      {detail && (
        <Text size="sm" c="dimmed">
          {detail}
        </Text>
      )}
    </div>
  );
}

export function ReadoutRow({ children }: { children: ReactNode }): ReactNode {
  return <div className={classes.row}>{children}</div>;
}

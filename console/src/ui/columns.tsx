import { Box } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './columns.module.css';

/** As many equal columns of at least `minWidth` pixels as fit. */
export function Columns({ minWidth = 440, children }: { minWidth?: number; children: ReactNode }): ReactNode {
  return (
    <Box className={classes.columns} style={{ '--min-column-width': `${minWidth}px` }}>
      {children}
    </Box>
  );
}

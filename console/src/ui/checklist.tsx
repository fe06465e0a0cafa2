import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './checklist.module.css';

/** Rows with a hairline between them. Put it in a flush `Panel`. */
export function Checklist({ children }: { children: ReactNode }): ReactNode {
  return <ul className={classes.list}>{children}</ul>;
}

interface ChecklistRowProps {
  label: ReactNode;
  description?: ReactNode;
  /** Before the label: an icon or a step number. */
  marker?: ReactNode;
  /** At the end of the row: a value, an annunciator or a button. */
  children?: ReactNode;
}

export function ChecklistRow({ label, description, marker, children }: ChecklistRowProps): ReactNode {
  return (
    <li className={classes.row}>
      {marker}
      <div className={classes.label}>
        <Text component="div" fw={700}>
          {label}
        </Text>
        {description && (
          <Text component="div" size="sm" c="dimmed">
            {description}
          </Text>
        )}
      </div>
      {children && <div className={classes.value}>{children}</div>}
    </li>
  );
}

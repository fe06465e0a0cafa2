import type { ReactNode } from 'react';
import classes from './link-tabs.module.css';

/** `children` are `NavLink`s to sibling pages. */
export function LinkTabs({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <nav aria-label={label} className={classes.tabs}>
      {children}
    </nav>
  );
}

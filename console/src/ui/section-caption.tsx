import type { ReactNode } from 'react';
import classes from './section-caption.module.css';

/** Spaced capitals, with a rule that runs out to the edge. */
export function SectionCaption({ children }: { children: string }): ReactNode {
  return <div className={classes.caption}>{children}</div>;
}

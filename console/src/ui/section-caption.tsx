import { Divider } from '@mantine/core';
import type { ReactNode } from 'react';

/** Spaced capitals, with a rule that runs out to the edge. */
export function SectionCaption({ children }: { children: string }): ReactNode {
  return (
    <Divider role="presentation" labelPosition="left" label={<span className="caption">{children}</span>} />
  );
}

import { Anchor, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { formatter } from '../ui/format';
import { formatExactTime } from './format';

export function SecondaryLine({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text size="sm" c="dimmed">
      {children}
    </Text>
  );
}

/** Text that a person typed, with its line breaks. */
export function TypedText({ children }: { children: string }): ReactNode {
  return (
    <Text style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere', unicodeBidi: 'plaintext' }}>
      {children}
    </Text>
  );
}

export function LinkCell({
  path,
  title,
  detail,
}: {
  path: string;
  title: string;
  detail: ReactNode;
}): ReactNode {
  return (
    <>
      <Anchor component={Link} to={path} fw={700} underline="hover" style={{ overflowWrap: 'anywhere' }}>
        {title}
      </Anchor>
      <SecondaryLine>{detail}</SecondaryLine>
    </>
  );
}

export function TimeCell({ at, hasSeconds = false }: { at: string; hasSeconds?: boolean }): ReactNode {
  return (
    <div style={{ whiteSpace: 'nowrap' }}>
      {hasSeconds ? formatExactTime(at) : formatter.formatDate(at)}
      <SecondaryLine>{hasSeconds ? formatter.formatDate(at) : formatter.formatTime(at)}</SecondaryLine>
    </div>
  );
}

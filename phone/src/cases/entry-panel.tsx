import type { PropsWithChildren, ReactNode } from 'react';
import { Panel } from '../ui/panel';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';

interface EntryPanelProps {
  /** Who and when. */
  byline: string;
  summary?: string;
  text?: string;
  warnings?: string[];
}

export function EntryPanel({
  byline,
  summary,
  text,
  warnings = [],
  children,
}: PropsWithChildren<EntryPanelProps>): ReactNode {
  return (
    <Panel>
      <Stack gap="xs">
        <Text variant="small" color="secondary">
          {byline}
        </Text>
        {summary ? <Text variant="smallStrong">{summary}</Text> : null}
        {text ? <Text selectable>{text}</Text> : null}
        {warnings.map((warning) => (
          <Text key={warning} variant="small" color="caution">
            {warning}
          </Text>
        ))}
      </Stack>
      {children}
    </Panel>
  );
}

import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Panel } from '../ui/panel';
import { ChannelAnnunciator, describeLastAttempt, type ChannelState } from './channel-state';

interface ChannelPanelProps {
  title: string;
  description: string;
  state: ChannelState;
  /** Shown until the channel is configured. */
  setupHelp: ReactNode;
  actions: ReactNode;
  children?: ReactNode;
}

export function ChannelPanel({ state, setupHelp, children, ...panelProps }: ChannelPanelProps): ReactNode {
  return (
    <Panel {...panelProps} status={<ChannelAnnunciator {...state} />}>
      <Text size="sm">{state.isConfigured ? describeLastAttempt(state) : setupHelp}</Text>
      {children}
    </Panel>
  );
}

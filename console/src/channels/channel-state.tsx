import { useEndpoint } from '@safety/client/react/use-endpoint';
import { channelEndpoints, type ChannelStatus } from '@safety/core/channels/endpoints';
import { SECOND_MS } from '@safety/core/time';
import type { UseQueryResult } from '@tanstack/react-query';
import { CircleHelp } from 'lucide-react';
import type { ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import { formatDateTime } from '../ui/format';

export type ChannelState = ChannelStatus['push'];

export function useChannelStatus(): UseQueryResult<ChannelStatus> {
  return useEndpoint(channelEndpoints.readStatus, {}, { refetchInterval: 30 * SECOND_MS });
}

/** A channel counts as working only once it has delivered something. */
export function ChannelAnnunciator({ isConfigured, lastAttempt }: ChannelState): ReactNode {
  if (!isConfigured) return <Annunciator tone="neutral" label="Not set up" />;
  if (!lastAttempt) return <Annunciator tone="caution" icon={CircleHelp} label="Untested" />;
  if (lastAttempt.error !== null) return <Annunciator tone="caution" label="Failing" isSolid />;
  return <Annunciator tone="safe" label="Working" />;
}

export function describeLastAttempt({ lastAttempt }: Pick<ChannelState, 'lastAttempt'>): string {
  if (!lastAttempt) return 'Nothing has been sent yet.';
  const time = formatDateTime(lastAttempt.at);
  return lastAttempt.error === null ? `Last sent ${time}.` : `Failed ${time}: ${lastAttempt.error}`;
}

import { useEndpoint } from '@safety/client/react/use-endpoint';
import { SECOND_MS } from '@safety/core/time';
import { voiceEndpoints, type VoiceStatus } from '@safety/core/voice/endpoints';
import type { UseQueryResult } from '@tanstack/react-query';

export function useVoiceStatus(): UseQueryResult<VoiceStatus> {
  return useEndpoint(voiceEndpoints.readStatus, {}, { refetchInterval: 30 * SECOND_MS });
}

export function describeCallUsage({
  callCount,
  dailyCallLimit,
}: NonNullable<VoiceStatus['service']>): string {
  return `${callCount} of ${dailyCallLimit} calls used in the last 24 hours.`;
}

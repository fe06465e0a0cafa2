import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Api } from '../api';
import { useSession, useSessionState } from './session-hooks';
import { useServerTime } from './use-server-time';

interface PolledRead<Data> {
  /** A change to any of these reads again at once. */
  key: unknown[];
  intervalMs: number;
  isPolling: boolean;
  read: (api: Api, signal: AbortSignal) => Promise<Data>;
}

/** Reads again on the server's clock and on reconnecting. The last answer outlives a failed read. */
export function usePolledRead<Data>({
  key,
  intervalMs,
  isPolling,
  read,
}: PolledRead<Data>): Data | undefined {
  const { api } = useSession();
  const pollNumber = Math.floor(useServerTime(intervalMs) / intervalMs);
  const connection = useSessionState((state) => state.connection);
  const [lastData, setLastData] = useState<Data>();
  const { data } = useQuery({
    queryKey: [...key, connection, isPolling && pollNumber],
    queryFn: ({ signal }) => read(api, signal),
    gcTime: 0,
  });
  if (data !== undefined && data !== lastData) setLastData(data);
  return lastData;
}

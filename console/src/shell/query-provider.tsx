import { Problem } from '@safety/core/problem';
import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    mutationCache: new MutationCache({ onSettled: () => void queryClient.invalidateQueries() }),
    // The default network mode pauses offline: a save would look busy and then go out unattended.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) => !(error instanceof Problem) && failureCount < 1,
      },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}

/** Owns a query cache that ends when it unmounts, so no response outlives its session. */
export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

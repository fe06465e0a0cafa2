import { SessionContext } from '@safety/client/react/contexts';
import type { Session } from '@safety/client/session';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { cancelConfirmation } from '../ui/confirmation';

/** Mount it with the user's id as its key, so that no query result or dialog passes to another user. */
export function SessionProvider({ session, children }: PropsWithChildren<{ session: Session }>): ReactNode {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false } } }),
  );

  useEffect(
    () =>
      session.state.subscribe(({ connection }, previous) => {
        if (connection === 'online' && previous.connection !== 'online') void queryClient.invalidateQueries();
      }),
    [session, queryClient],
  );
  useEffect(() => cancelConfirmation, []);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

import { SessionContext } from '@safety/client/react/contexts';
import { useSession, useSessionState } from '@safety/client/react/session-hooks';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SignInPage } from '../accounts/sign-in-page';
import { useClient } from '../shell/client-context';
import { QueryProvider } from '../shell/query-provider';
import { LoadingState } from '../ui/states';
import { Layout } from './layout';

function SessionContent(): ReactNode {
  const session = useSession();
  const isExpired = useSessionState((state) => state.isExpired);
  if (!isExpired) return <Layout />;
  return (
    <SignInPage
      email={session.getUser().email ?? ''}
      notice="Your session has expired, so no alerts appear here. Sign in again."
    />
  );
}

/** Shows sign-in in place of the requested page, which therefore opens afterwards. */
export function SessionGate(): ReactNode {
  const state = useStore(useClient().state);
  switch (state.status) {
    case 'starting':
      return <LoadingState />;
    case 'locked':
      return <SignInPage notice="Your browser blocks this site’s storage. Allow site data, then reload." />;
    case 'signedOut':
      return <SignInPage notice={state.wasRevoked ? 'This device has been signed out.' : undefined} />;
    case 'signedIn':
      return (
        <SessionContext value={state.session}>
          <QueryProvider key={state.session.getUser().id}>
            <SessionContent />
          </QueryProvider>
        </SessionContext>
      );
  }
}

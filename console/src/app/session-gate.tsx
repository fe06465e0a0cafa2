import { SessionContext } from '@safety/client/react/contexts';
import { useSession, useSessionState } from '@safety/client/react/session-hooks';
import { MINUTE_MS } from '@safety/core/time';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { IDLE_LIMIT_MS, readIdleState, writeIdleState } from '../accounts/idle-limit/idle-state';
import { SignInPage } from '../accounts/sign-in-page';
import { useClient } from '../shell/client-context';
import { QueryProvider } from '../shell/query-provider';
import { LoadingState } from '../ui/states';
import { Layout } from './layout';

const IDLE_NOTICE = `You were signed out after ${IDLE_LIMIT_MS / MINUTE_MS} minutes without use, so no alerts appear here. The Operations page stays signed in while it is open.`;

/** Resets the idle time, which would otherwise count against the next session. */
function SignedOutPage({ email, notice }: ComponentProps<typeof SignInPage>): ReactNode {
  const [wasIdle] = useState(() => readIdleState() === 'signedOut');
  useEffect(() => writeIdleState(null), []);
  return <SignInPage email={email} notice={wasIdle ? IDLE_NOTICE : notice} />;
}

function SessionContent(): ReactNode {
  const session = useSession();
  const isExpired = useSessionState((state) => state.isExpired);
  if (!isExpired) return <Layout />;
  return (
    <SignedOutPage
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
      return <SignedOutPage notice={state.wasRevoked ? 'This device has been signed out.' : undefined} />;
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

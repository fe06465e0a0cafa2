import { Button } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Link, Navigate } from 'react-router';
import { useClient } from '../shell/client-context';
import { readStartPath, returnFromProvider } from '../sso/sign-in-flow';
import { ErrorNotice } from '../ui/notice';
import { LoadingState } from '../ui/states';
import { getDeviceName } from './device-name';
import { PublicPage } from './public-page';

function SignInResult(): ReactNode {
  const client = useClient();
  // A query, because it runs once however often the page mounts, and the provider's code works only once.
  const { data: path, error } = useQuery({
    queryKey: ['returnFromProvider'],
    queryFn: () => returnFromProvider(client, getDeviceName()),
    retry: false,
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });
  if (path) return <Navigate to={path} replace />;
  if (!error) return <LoadingState />;
  return (
    <>
      <ErrorNotice error={error} />
      <Button component={Link} to={readStartPath()} replace>
        Go back
      </Button>
    </>
  );
}

export function SsoReturnPage(): ReactNode {
  return (
    <PublicPage title="Company sign-in">
      <SignInResult />
    </PublicPage>
  );
}

import { Button } from '@mantine/core';
import { emailSchema } from '@safety/core/accounts/commands';
import { ssoEndpoints } from '@safety/core/sso/endpoints';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useLocation } from 'react-router';
import { publicApi } from '../shell/browser-client';
import { ErrorNotice } from '../ui/notice';
import { leaveForProvider } from './sign-in-flow';

interface SsoButtonProps {
  email: string;
  onInvalidEmail: (message: string) => void;
}

/** Shows nothing on a server where no organization has company sign-in. */
export function SsoButton({ email, onInvalidEmail }: SsoButtonProps): ReactNode {
  const { pathname, search } = useLocation();
  const availability = useQuery({
    queryKey: [ssoEndpoints.getAvailability.path],
    queryFn: () => publicApi.callEndpoint(ssoEndpoints.getAvailability),
  });
  const departure = useMutation({ mutationFn: () => leaveForProvider(email, pathname + search) });
  if (!availability.data?.isAvailable) return null;

  function startSignIn(): void {
    if (emailSchema.safeParse(email).success) departure.mutate();
    else onInvalidEmail('Enter your email address first');
  }

  return (
    <>
      <Button variant="outline" loading={departure.isPending} onClick={startSignIn}>
        Use company sign-in
      </Button>
      <ErrorNotice error={departure.error} />
    </>
  );
}

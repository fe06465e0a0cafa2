import { Text } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import type { User } from '@safety/core/accounts/records';
import { administrationEndpoints, type PasswordLink } from '@safety/core/administration/endpoints';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Dialog } from '../../ui/dialog';
import { formatDateTime } from '../../ui/format';
import { SecretDialog } from '../../ui/secret-dialog';
import { ErrorState } from '../../ui/states';

type PasswordLinkRequest = UseMutationResult<PasswordLink, Error, User>;

export function usePasswordLink(): PasswordLinkRequest {
  const { api } = useSession();
  return useMutation({
    mutationFn: ({ id }: User) =>
      api.callEndpoint(administrationEndpoints.createPasswordLink, { params: { id } }),
  });
}

export function PasswordLinkDialog({ request }: { request: PasswordLinkRequest }): ReactNode {
  if (request.isIdle || request.isPending) return null;
  const user = request.variables;
  const title = `Password link for ${user.displayName}`;
  if (request.isError) {
    return (
      <Dialog title={title} onClose={request.reset}>
        <ErrorState error={request.error} onRetry={() => request.mutate(user)} />
      </Dialog>
    );
  }
  const { url, expiresAt } = request.data;
  const validity = `It sets their password once, until ${formatDateTime(expiresAt)}.`;
  if (url === null) {
    return (
      <Dialog title={title} onClose={request.reset}>
        <Text>
          An email with the link is queued for {user.email}. {validity} If that email fails, create another
          link and you will see it.
        </Text>
      </Dialog>
    );
  }
  return (
    <SecretDialog title={title} label="One-time link" secret={url} onClose={request.reset}>
      Email does not reach them, so pass this link on yourself. {validity} Anyone whose position this account
      can read is told that you saw it.
    </SecretDialog>
  );
}

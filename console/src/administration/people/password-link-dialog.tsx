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
  const { url, expiresAt, isEmailQueued } = request.data;
  return (
    <SecretDialog title={title} label="One-time link" secret={url} onClose={request.reset}>
      {isEmailQueued && user.email
        ? `An email with this link is queued for ${user.email}. You can also pass it on yourself.`
        : 'This server sends no email, so pass this link on yourself.'}{' '}
      It sets their password once, until {formatDateTime(expiresAt)}.
    </SecretDialog>
  );
}

import { Button, Stack, Text } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { scimEndpoints } from '@safety/core/scim/endpoints';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { TimeCell } from '../lists/cells';
import { FactList } from '../lists/fact-list';
import { Annunciator } from '../ui/annunciator';
import { confirmAction } from '../ui/confirm';
import { CopyField } from '../ui/copy-field';
import { notifyError } from '../ui/feedback';
import { Panel } from '../ui/panel';
import { SecretDialog } from '../ui/secret-dialog';

export function DirectoryPanel({
  baseUrl,
  createdAt,
}: {
  baseUrl: string;
  createdAt: string | null;
}): ReactNode {
  const { api } = useSession();
  const [token, setToken] = useState<string | null>(null);
  const createToken = async (): Promise<void> =>
    setToken((await api.callEndpoint(scimEndpoints.createToken)).token);
  const firstToken = useMutation({ mutationFn: createToken, onError: notifyError });

  const confirmReplacement = (): void =>
    confirmAction({
      title: 'Replace the token?',
      message:
        'The old one stops working at once. Leavers keep their access until the provider has the new one.',
      confirmLabel: 'Replace token',
      onConfirm: createToken,
    });
  const confirmRevocation = (): void =>
    confirmAction({
      title: 'Revoke the token?',
      message: 'People and teams stay as they are, and you must deactivate leavers by hand.',
      confirmLabel: 'Revoke token',
      successMessage: 'Token revoked',
      onConfirm: () => api.callEndpoint(scimEndpoints.revokeToken),
    });

  const actions = createdAt ? (
    <>
      <Button variant="default" onClick={confirmReplacement}>
        Replace token
      </Button>
      <Button variant="outline" color="danger" onClick={confirmRevocation}>
        Revoke token
      </Button>
    </>
  ) : (
    <Button loading={firstToken.isPending} onClick={() => firstToken.mutate()}>
      Create token
    </Button>
  );
  return (
    <Panel
      title="Directory"
      description="By SCIM 2.0, the provider adds people, deactivates leavers, and keeps its groups as teams."
      status={
        createdAt ? (
          <Annunciator tone="accent" label="Token issued" />
        ) : (
          <Annunciator tone="neutral" label="Not set up" />
        )
      }
      actions={actions}
    >
      <Stack>
        <CopyField label="SCIM address" value={baseUrl} />
        <FactList facts={{ 'Token created': createdAt && <TimeCell at={createdAt} /> }} />
        <Text size="sm" c="dimmed">
          New people are workers. Roles, and each team’s managers and responders, stay yours to set.
        </Text>
      </Stack>
      {token && (
        <SecretDialog
          title="Token created"
          label="Secret token"
          secret={token}
          onClose={() => setToken(null)}
        >
          Enter it in the provider, with the address {baseUrl}. Whoever holds it can change anyone’s email
          address and deactivate them.
        </SecretDialog>
      )}
    </Panel>
  );
}

import { Button, Group, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useRecords, useUser } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { isInDomains } from '@safety/core/sso/email-domains';
import { ssoEndpoints, type SsoStatus } from '@safety/core/sso/endpoints';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useLocation } from 'react-router';
import { FactList } from '../lists/fact-list';
import { Annunciator, type AnnunciatorProps } from '../ui/annunciator';
import { confirmAction } from '../ui/confirm';
import { notifyError } from '../ui/feedback';
import { Panel } from '../ui/panel';
import { ProviderDialog } from './provider-dialog';
import { leaveForProvider } from './sign-in-flow';
import { UnlinkDialog } from './unlink-dialog';

interface SsoDetailsProps {
  linkedUserIds: string[];
  settings: NonNullable<SsoStatus['settings']>;
}

function getStatus(settings: SsoStatus['settings']): AnnunciatorProps {
  if (!settings) return { tone: 'neutral', label: 'Not set up' };
  return { tone: 'accent', label: settings.required ? 'Required' : 'Optional' };
}

function SsoDetails({ settings, linkedUserIds }: SsoDetailsProps): ReactNode {
  const { api } = useSession();
  const admin = useUser();
  const { pathname } = useLocation();
  const [isUnlinking, unlinkDialog] = useDisclosure();
  const trial = useMutation({
    mutationFn: () => leaveForProvider(admin.email ?? '', pathname),
    onError: notifyError,
  });
  const linkedIds = new Set(linkedUserIds);
  const activeUsers = useRecords('user').filter(({ active, email }) => active && email !== null);
  const coveredUsers = activeUsers.filter(({ email }) => isInDomains(email, settings.emailDomains));
  const linkedUsers = coveredUsers.filter(({ id }) => linkedIds.has(id));
  const canSwitch = settings.required || linkedUsers.some(({ id }) => id === admin.id);

  const confirmSwitch = (): void =>
    confirmAction({
      title: settings.required ? 'Allow passwords?' : 'Require company sign-in?',
      message: settings.required
        ? 'Anyone who has a password can sign in with it again.'
        : `Passwords stop working for addresses at ${settings.emailDomains.join(', ')}. Nobody is signed out. If the provider locks everyone out, the server’s operator can allow passwords again.`,
      confirmLabel: settings.required ? 'Allow passwords' : 'Require it',
      tone: 'accent',
      onConfirm: () =>
        api.callEndpoint(ssoEndpoints.saveSettings, { body: { ...settings, required: !settings.required } }),
    });
  const confirmRemoval = (): void =>
    confirmAction({
      title: 'Turn off company sign-in?',
      message:
        'Nobody is signed out. Anyone without a password, you included, will need a password link to sign in again.',
      confirmLabel: 'Turn off',
      successMessage: 'Company sign-in turned off',
      onConfirm: () => api.callEndpoint(ssoEndpoints.deleteSettings),
    });

  return (
    <Stack>
      <FactList
        facts={{
          Issuer: settings.issuer,
          'Email domains': settings.emailDomains.join(', '),
          'Have used it': `${linkedUsers.length} of ${coveredUsers.length}`,
          'At other domains, with passwords': activeUsers.length - coveredUsers.length,
        }}
      />
      {!canSwitch && <Text size="sm">You can require it once you have signed in with it yourself.</Text>}
      <Group gap="xs">
        <Button
          variant={canSwitch ? 'default' : 'filled'}
          loading={trial.isPending}
          onClick={() => trial.mutate()}
        >
          Sign in with it now
        </Button>
        <Button variant="default" disabled={!canSwitch} onClick={confirmSwitch}>
          {settings.required ? 'Allow passwords' : 'Require it'}
        </Button>
        {linkedUsers.length > 0 && (
          <Button variant="default" onClick={unlinkDialog.open}>
            Unlink a person
          </Button>
        )}
        <Button variant="outline" color="danger" onClick={confirmRemoval}>
          Turn off
        </Button>
      </Group>
      {isUnlinking && <UnlinkDialog users={linkedUsers} onClose={unlinkDialog.close} />}
    </Stack>
  );
}

export function SsoPanel(status: SsoStatus): ReactNode {
  const { settings } = status;
  const [isEditing, providerDialog] = useDisclosure();
  return (
    <>
      <Panel
        title="Company sign-in"
        description="By OpenID Connect, on the phone and here. It opens existing accounts only."
        status={<Annunciator {...getStatus(settings)} />}
        actions={
          <Button variant={settings ? 'default' : 'filled'} onClick={providerDialog.open}>
            {settings ? 'Edit' : 'Set up'}
          </Button>
        }
      >
        {settings && <SsoDetails linkedUserIds={status.linkedUserIds} settings={settings} />}
      </Panel>
      {isEditing && <ProviderDialog {...status} onClose={providerDialog.close} />}
    </>
  );
}

import { Button, Group } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import type { User } from '@safety/core/accounts/records';
import { secondFactorEndpoints, type SecondFactorStatus } from '@safety/core/accounts/second-factor';
import { useState, type ReactNode } from 'react';
import { Annunciator } from '../../ui/annunciator';
import { confirmAction } from '../../ui/confirm';
import { formatCount } from '../../ui/format';
import { Panel } from '../../ui/panel';
import { QueryResult } from '../../ui/states';
import { DisableDialog, SetupDialog } from './dialogs';

interface ControlProps {
  user: User;
  status: SecondFactorStatus;
  onChanged: () => void;
}

function OwnControls({ status: { isEnabled, isRequired }, onChanged }: ControlProps): ReactNode {
  const [dialog, setDialog] = useState<'setup' | 'disable' | null>(null);

  function closeDialog(): void {
    setDialog(null);
    onChanged();
  }

  return (
    <>
      {isEnabled && !isRequired && (
        <Button variant="default" onClick={() => setDialog('disable')}>
          Turn off
        </Button>
      )}
      <Button variant="outline" onClick={() => setDialog('setup')}>
        {isEnabled ? 'Replace app and codes' : 'Set up'}
      </Button>
      {dialog === 'setup' && <SetupDialog isReplacing={isEnabled} onClose={closeDialog} />}
      {dialog === 'disable' && <DisableDialog onClose={closeDialog} />}
    </>
  );
}

function ResetButton({ user: { id, displayName }, status, onChanged }: ControlProps): ReactNode {
  const { api } = useSession();
  if (!status.isEnabled) return null;
  const confirmReset = (): void =>
    confirmAction({
      title: `Reset ${displayName}’s two-step sign-in?`,
      message: `First make sure, in person or by calling them, that ${displayName} is the one asking. Their password alone will then sign in. They are told, and their devices stay signed in.`,
      confirmLabel: 'Reset',
      successMessage: 'Two-step sign-in reset.',
      onConfirm: () => api.callEndpoint(secondFactorEndpoints.reset, { params: { id } }).then(onChanged),
    });
  return (
    <Button variant="outline" color="danger" onClick={confirmReset}>
      Reset two-step sign-in
    </Button>
  );
}

function StatusAnnunciator({ isEnabled, isRequired, recoveryCodeCount }: SecondFactorStatus): ReactNode {
  if (isEnabled)
    return <Annunciator tone="safe" label={`On · ${formatCount(recoveryCodeCount, 'recovery code')} left`} />;
  return isRequired ? (
    <Annunciator tone="caution" label="Required, not set up" />
  ) : (
    <Annunciator tone="neutral" label="Off" />
  );
}

/** Lets people manage their own second factor, and an admin reset anyone else's. */
export function SecondFactorPanel({ user }: { user: User }): ReactNode {
  const Controls = useSession().getUser().id === user.id ? OwnControls : ResetButton;
  const query = useEndpoint(secondFactorEndpoints.readStatus, { params: { id: user.id } });
  return (
    <Panel title="Two-step sign-in" description="A code from an authenticator app, after the password.">
      <QueryResult query={query}>
        {(status) => (
          <Group justify="space-between">
            <StatusAnnunciator {...status} />
            <Group gap="xs">
              <Controls user={user} status={status} onChanged={() => void query.refetch()} />
            </Group>
          </Group>
        )}
      </QueryResult>
    </Panel>
  );
}

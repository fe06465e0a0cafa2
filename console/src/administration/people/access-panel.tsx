import { Button } from '@mantine/core';
import { useRecord } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import { accountCommands } from '@safety/core/accounts/commands';
import type { User } from '@safety/core/accounts/records';
import { administrationCommands } from '@safety/core/administration/commands';
import { administrationEndpoints } from '@safety/core/administration/endpoints';
import { HANDLER_REMOVAL_WARNING } from '@safety/core/cases/wording';
import { pinCommands } from '@safety/core/emergencies/pins/commands';
import { rotaEndpoints } from '@safety/core/rotas/endpoints';
import { MINUTE_MS } from '@safety/core/time';
import type { ReactNode } from 'react';
import { Checklist, ChecklistRow } from '../../ui/checklist';
import { confirmAction, type Confirmation } from '../../ui/confirm';
import { Panel } from '../../ui/panel';
import { getPersonStatus, type PersonStatus } from './person-status';

const ERASURE_TIMEOUT_MS = 5 * MINUTE_MS;

interface AccessChange extends Omit<Confirmation, 'title'> {
  label: string;
  /** The statuses in which it is offered. */
  statuses: PersonStatus[];
}

export function AccessPanel({ user }: { user: User }): ReactNode {
  const session = useSession();
  const { displayName } = user;
  const params = { id: user.id };
  const handlerWarning = useRecord('reportHandler', user.id) ? ` ${HANDLER_REMOVAL_WARNING}` : '';
  const warningsQuery = useEndpoint(rotaEndpoints.listRemovalWarnings, { params }, { enabled: user.active });
  const coverWarning = user.active ? (warningsQuery.data?.items.join(' ') ?? '') : '';

  const changes: AccessChange[] = [
    {
      label: 'Reset forgotten PINs',
      statuses: ['active'],
      message:
        'Deletes their safe PIN and duress PIN, if they have them. First make sure that nobody is forcing them to ask.',
      confirmLabel: 'Reset PINs',
      successMessage: 'PINs reset.',
      onConfirm: () => session.executeCommand(pinCommands.resetPins, { params, body: undefined }),
    },
    {
      label: 'Deactivate the account',
      statuses: ['active'],
      message: `Signs them out everywhere until you reactivate them. Emergencies that they hold go to the next responder. A running timer of theirs still raises the alarm.${handlerWarning}`,
      warning: coverWarning,
      confirmLabel: 'Deactivate',
      successMessage: `${displayName} is deactivated.`,
      onConfirm: () =>
        session.executeCommand(accountCommands.updateUser, { params, body: { active: false } }),
    },
    {
      label: 'Reactivate the account',
      statuses: ['deactivated'],
      message: 'They can sign in again with their password, and have the same role and teams as before.',
      confirmLabel: 'Reactivate',
      tone: 'accent',
      successMessage: `${displayName} is active again.`,
      onConfirm: () => session.executeCommand(accountCommands.updateUser, { params, body: { active: true } }),
    },
    {
      label: 'Remove from the organization',
      statuses: ['active', 'deactivated'],
      message: `For someone who has left. Ends their access, teams and duties for good, and frees their email address. Their name stays on past records.${handlerWarning}`,
      warning: coverWarning,
      confirmLabel: 'Remove',
      successMessage: `${displayName} is removed.`,
      onConfirm: () => session.executeCommand(administrationCommands.removeUser, { params, body: undefined }),
    },
    {
      label: 'Erase personal data',
      statuses: ['active', 'deactivated', 'removed'],
      message: `Removes them, and deletes their name, email, phone number, texts and positions from every record. Their reports stay, without a name. This cannot be undone.${handlerWarning}`,
      warning: coverWarning,
      confirmLabel: 'Erase',
      requiredText: displayName,
      successMessage: 'Personal data erased.',
      onConfirm: () =>
        session.api.callEndpoint(administrationEndpoints.eraseUser, {
          params,
          timeoutMs: ERASURE_TIMEOUT_MS,
        }),
    },
  ];

  return (
    <Panel title="Access and personal data" description={coverWarning} isFlush>
      <Checklist>
        {changes
          .filter(({ statuses }) => statuses.includes(getPersonStatus(user)))
          .map((change) => (
            <ChecklistRow key={change.label} label={change.label} description={change.message}>
              <Button
                variant="default"
                miw={128}
                onClick={() => confirmAction({ ...change, title: `${change.label}: ${displayName}` })}
              >
                {change.confirmLabel}
              </Button>
            </ChecklistRow>
          ))}
      </Checklist>
    </Panel>
  );
}

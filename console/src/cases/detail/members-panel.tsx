import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { caseCommands } from '@safety/core/cases/commands';
import type { CaseDetails } from '@safety/core/cases/views';
import type { Person } from '@safety/core/emergencies/causes';
import { differenceBy } from 'es-toolkit';
import { X } from 'lucide-react';
import type { ReactNode } from 'react';
import { Annunciator } from '../../ui/annunciator';
import { IconButton } from '../../ui/buttons';
import { Checklist, ChecklistRow } from '../../ui/checklist';
import { confirmAction } from '../../ui/confirm';
import { formatDateTime, formatNames } from '../../ui/format';
import { Panel } from '../../ui/panel';
import { InviteDialog } from './invite-dialog';
import type { CaseProps } from './props';

function describeAccess({ kind, members, excluded }: CaseDetails): string {
  if (excluded.length > 0)
    return `The reporter has excluded ${formatNames(excluded.map(({ name }) => name))}.`;
  if (kind !== 'confidential' && members.length === 1)
    return 'Invite a second member. Without you, nobody could open this case.';
  return 'Nobody else can open this case, not even an admin.';
}

function describeReading({ readers }: CaseDetails, userId: string): string {
  const reader = readers.find((person) => person.userId === userId);
  return reader ? `Last read ${formatDateTime(reader.readAt)}` : 'Has not read it';
}

function RemoveMemberButton({
  details: { id, kind, members },
  member,
}: CaseProps & { member: Person }): ReactNode {
  const session = useSession();
  const isLastMember = members.length === 1;

  function confirmRemoval(): void {
    confirmAction({
      title: `Remove ${member.name} from the case`,
      message: 'They lose access at once, and their open actions lose their owner. What they wrote stays.',
      confirmLabel: 'Remove',
      onConfirm: () =>
        session.executeCommand(caseCommands.removeMember, {
          params: { id, memberId: member.userId },
          body: undefined,
        }),
    });
  }

  function confirmHandingBack(): void {
    confirmAction({
      title: 'You are the last handler of this report',
      message:
        'If you leave, nobody can read it until its reporter addresses it to another handler, who then gets the whole log. To hand it over yourself, invite another handler first.',
      confirmLabel: 'Hand it back',
      onConfirm: () =>
        session.executeCommand(caseCommands.updateCase, { params: { id }, body: { action: 'hand_back' } }),
    });
  }

  if (isLastMember && kind !== 'confidential') return null;
  return (
    <span className="screen-only">
      <IconButton
        icon={X}
        label={`Remove ${member.name} from the case`}
        onClick={isLastMember ? confirmHandingBack : confirmRemoval}
      />
    </span>
  );
}

export function MembersPanel({ details }: CaseProps): ReactNode {
  const [isInviting, inviteDialog] = useDisclosure();
  const formerReaders = differenceBy(details.readers, details.members, ({ userId }) => userId);
  const inviteButton = (
    <Button variant="default" onClick={inviteDialog.open}>
      Invite
    </Button>
  );
  return (
    <Panel title="Members" description={describeAccess(details)} actions={inviteButton} isFlush>
      <Checklist>
        {details.members.map((member) => (
          <ChecklistRow
            key={member.userId}
            label={member.name}
            description={describeReading(details, member.userId)}
          >
            <RemoveMemberButton details={details} member={member} />
          </ChecklistRow>
        ))}
        {formerReaders.map(({ userId, name }) => (
          <ChecklistRow key={userId} label={name} description={describeReading(details, userId)}>
            <Annunciator tone="neutral" label="Former member" />
          </ChecklistRow>
        ))}
      </Checklist>
      {isInviting && <InviteDialog details={details} onClose={inviteDialog.close} />}
    </Panel>
  );
}

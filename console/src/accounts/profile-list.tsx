import { useRecords } from '@safety/client/react/record-hooks';
import type { User } from '@safety/core/accounts/records';
import type { ReactNode } from 'react';
import { PhoneNumberText } from '../emergencies/call-link';
import { Checklist, ChecklistRow } from '../ui/checklist';
import { compareText } from '../ui/format';
import { ROLE_LABELS } from './roles';

export function ProfileList({ user }: { user: User }): ReactNode {
  const teamNames = useRecords('team')
    .filter(({ id }) => user.teamIds.includes(id))
    .map(({ name }) => name)
    .sort(compareText);
  return (
    <Checklist>
      <ChecklistRow label="Name">{user.displayName}</ChecklistRow>
      <ChecklistRow label="Email">{user.email ?? 'None: they use texts only'}</ChecklistRow>
      <ChecklistRow label="Phone">
        <PhoneNumberText user={user} />
      </ChecklistRow>
      <ChecklistRow label="Role">{ROLE_LABELS[user.role]}</ChecklistRow>
      <ChecklistRow label="Teams">{teamNames.join(', ') || 'None'}</ChecklistRow>
    </Checklist>
  );
}

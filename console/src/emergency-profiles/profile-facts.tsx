import { Text } from '@mantine/core';
import { profileMessages as messages } from '@safety/core/emergency-profiles/messages';
import type { SubjectProfile } from '@safety/core/emergency-profiles/profile';
import { joinParts } from '@safety/core/formatting';
import type { ReactNode } from 'react';
import { Checklist, ChecklistRow } from '../ui/checklist';
import { t } from '../ui/format';

interface ProfileFactsProps {
  profile: SubjectProfile;
  renderNumber?: (phone: string) => ReactNode;
}

export function ProfileFacts({ profile, renderNumber = String }: ProfileFactsProps): ReactNode {
  const { otherNumbers, callSign, bloodGroup, medicalNotes, contacts } = profile;
  return (
    <Checklist>
      {otherNumbers.map((phone, index) => (
        <ChecklistRow key={index} label={t(messages.otherNumber, { number: index + 1 })}>
          {renderNumber(phone)}
        </ChecklistRow>
      ))}
      {callSign && <ChecklistRow label={t(messages.callSign)}>{callSign}</ChecklistRow>}
      {bloodGroup && <ChecklistRow label={t(messages.bloodGroup)}>{bloodGroup}</ChecklistRow>}
      {medicalNotes && (
        <ChecklistRow
          label={t(messages.medicalNotes)}
          description={
            <Text c="var(--mantine-color-text)" style={{ whiteSpace: 'pre-wrap' }}>
              {medicalNotes}
            </Text>
          }
        />
      )}
      {contacts.map(({ name, relation, phone }, index) => (
        <ChecklistRow key={index} label={name} description={joinParts([t(messages.contacts), relation])}>
          {phone && renderNumber(phone)}
        </ChecklistRow>
      ))}
    </Checklist>
  );
}

import { useIsUnderDuress } from '@safety/client/emergencies/hooks';
import { useProfileKey, useSubjectProfileRead } from '@safety/client/emergency-profiles/hooks';
import type { Emergency } from '@safety/core/emergencies/records';
import type { SubjectProfile } from '@safety/core/emergency-profiles/profile';
import { joinParts } from '@safety/core/formatting';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { CallNumberButton } from '../people/call-number-button';
import { describeError } from '../shell/requests';
import { Banner } from '../ui/banner';
import { isolateLeftToRight } from '../ui/bidi';
import { Button } from '../ui/button';
import { FactRow } from '../ui/fact-row';
import { useFormatter, useTranslate } from '../ui/locale';
import { PhoneNumber } from '../ui/phone-number';
import { Row, RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { messages } from './messages';

export function SubjectProfileSection({ emergency }: { emergency: Emergency }): ReactNode {
  const key = useProfileKey();
  if (emergency.state === 'closed' || emergency.subjectType !== 'user') return null;
  return <ProfileReader key={key} emergency={emergency} />;
}

function ProfileReader({ emergency }: { emergency: Emergency }): ReactNode {
  const t = useTranslate();
  const { formatDate } = useFormatter();
  const isUnderDuress = useIsUnderDuress(emergency);
  const { data: profile, error, isPending, mutate: readProfile } = useSubjectProfileRead(emergency.id);
  if (!profile)
    return (
      <Section title={t(messages.profile)} footnote={t(messages.showHint)}>
        {error && <Banner tone="caution" title={describeError(error, t)} />}
        <Button
          label={t(messages.show)}
          icon={HeartPulse}
          variant="outline"
          isBusy={isPending}
          onPress={() => readProfile()}
        />
      </Section>
    );
  if (!profile.updatedAt)
    return (
      <Section title={t(messages.profile)}>
        <Text color="secondary">{t(messages.empty)}</Text>
      </Section>
    );
  return (
    <Section
      title={t(messages.profile)}
      footnote={t(messages.updated, { time: formatDate(profile.updatedAt) })}
    >
      {isUnderDuress && <Banner tone="caution" title={t(messages.duressHint)} />}
      <ProfileRows profile={profile} />
    </Section>
  );
}

function ProfileRows({ profile }: { profile: SubjectProfile }): ReactNode {
  const t = useTranslate();
  const { otherNumbers, callSign, bloodGroup, medicalNotes, contacts } = profile;
  return (
    <RowGroup>
      {otherNumbers.map((phone, index) => (
        <Row
          key={index}
          title={isolateLeftToRight(phone)}
          subtitle={t(messages.otherNumber, { number: index + 1 })}
          trailing={<CallNumberButton name={phone} phone={phone} />}
        />
      ))}
      {callSign !== '' && <FactRow label={t(messages.callSign)} value={callSign} />}
      {bloodGroup !== '' && <FactRow label={t(messages.bloodGroup)} value={isolateLeftToRight(bloodGroup)} />}
      {medicalNotes !== '' && <FactRow label={t(messages.medicalNotes)} value={medicalNotes} />}
      {contacts.map(({ name, relation, phone }, index) => (
        <Row
          key={index}
          title={name}
          subtitle={joinParts([t(messages.contacts), relation])}
          trailing={phone !== null && <CallNumberButton name={name} phone={phone} />}
        >
          {phone !== null && <PhoneNumber value={phone} />}
        </Row>
      ))}
    </RowGroup>
  );
}

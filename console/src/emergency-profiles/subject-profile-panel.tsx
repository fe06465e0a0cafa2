import { Button } from '@mantine/core';
import { useIsUnderDuress } from '@safety/client/emergencies/hooks';
import { useProfileKey, useSubjectProfileRead } from '@safety/client/emergency-profiles/hooks';
import type { Emergency } from '@safety/core/emergencies/records';
import { profileMessages as messages } from '@safety/core/emergency-profiles/messages';
import type { ReactNode } from 'react';
import { CallButton } from '../emergencies/call-link';
import { formatter, t } from '../ui/format';
import { ErrorNotice, Notice } from '../ui/notice';
import { Panel } from '../ui/panel';
import { ProfileFacts } from './profile-facts';

function ProfileReader({ emergency }: { emergency: Emergency }): ReactNode {
  const isUnderDuress = useIsUnderDuress(emergency);
  const { data: profile, error, isPending, mutate: readProfile } = useSubjectProfileRead(emergency.id);
  const title = t(messages.profile);
  if (!profile) {
    const showButton = (
      <Button variant="default" loading={isPending} onClick={() => readProfile()}>
        {t(messages.show)}
      </Button>
    );
    return (
      <Panel title={title} description={t(messages.showHint)} actions={showButton}>
        {error && <ErrorNotice error={error} />}
      </Panel>
    );
  }
  if (!profile.updatedAt) return <Panel title={title} description={t(messages.empty)} />;
  return (
    <Panel
      title={title}
      description={t(messages.updated, { time: formatter.formatDate(profile.updatedAt) })}
      isFlush
    >
      {isUnderDuress && <Notice tone="caution">{t(messages.duressHint)}</Notice>}
      <ProfileFacts profile={profile} renderNumber={(phone) => <CallButton phoneNumber={phone} />} />
    </Panel>
  );
}

export function SubjectProfilePanel({ emergency }: { emergency: Emergency }): ReactNode {
  const key = useProfileKey();
  if (emergency.state === 'closed' || emergency.subjectType !== 'user') return null;
  return <ProfileReader key={key} emergency={emergency} />;
}

import type { Emergency } from '@safety/core/emergencies/records';
import { canMarkPhoneFrom, isFromLostPhone } from '@safety/core/lost-phones/emergencies';
import { lostPhoneMessages } from '@safety/core/lost-phones/messages';
import type { ReactNode } from 'react';
import { t } from '../ui/format';
import { Notice } from '../ui/notice';
import { LostPhonePanel } from './lost-phone-controls';

export function EmergencyLostPhonePanel({ emergency }: { emergency: Emergency }): ReactNode {
  const { subjectId, subjectName, isSubjectPhoneLost } = emergency;
  return (
    <>
      {isFromLostPhone(emergency) && <Notice tone="caution">{t(lostPhoneMessages.fromLostPhone)}.</Notice>}
      {canMarkPhoneFrom(emergency) && (
        <LostPhonePanel userId={subjectId} name={subjectName} isLost={isSubjectPhoneLost} />
      )}
    </>
  );
}

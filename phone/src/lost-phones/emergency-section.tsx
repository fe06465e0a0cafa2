import type { Emergency } from '@safety/core/emergencies/records';
import { canMarkPhoneFrom, isFromLostPhone } from '@safety/core/lost-phones/emergencies';
import { lostPhoneMessages } from '@safety/core/lost-phones/messages';
import type { ReactNode } from 'react';
import { Banner } from '../ui/banner';
import { useTranslate } from '../ui/locale';
import { LostPhoneControls } from './lost-phone-controls';

export function LostPhoneSection({ emergency }: { emergency: Emergency }): ReactNode {
  const t = useTranslate();
  const { subjectId, subjectName, isSubjectPhoneLost } = emergency;
  return (
    <>
      {isFromLostPhone(emergency) && <Banner tone="caution" title={t(lostPhoneMessages.fromLostPhone)} />}
      {canMarkPhoneFrom(emergency) && (
        <LostPhoneControls userId={subjectId} name={subjectName} isLost={isSubjectPhoneLost} />
      )}
    </>
  );
}

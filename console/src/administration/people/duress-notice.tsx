import { useDuressWarning } from '@safety/client/emergencies/hooks';
import { emergencyAlertMessages } from '@safety/core/emergencies/alert-messages';
import { KIND_NAMES } from '@safety/core/emergencies/messages';
import type { ReactNode } from 'react';
import { t } from '../../ui/format';
import { Notice } from '../../ui/notice';

/** Draws nothing unless the person is under duress. */
export function DuressNotice({ userId }: { userId: string }): ReactNode {
  return (
    useDuressWarning(userId) && (
      <Notice tone="danger">
        <b>{t(KIND_NAMES.duress)}.</b> {t(emergencyAlertMessages.duressText)}
      </Notice>
    )
  );
}

import { useUser } from '@safety/client/react/record-hooks';
import { isOfferedTo } from '@safety/core/emergencies/acknowledgement';
import type { Emergency } from '@safety/core/emergencies/records';
import type { ReactNode } from 'react';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { useEmergencyUpdates } from './hooks';
import { messages } from './messages';

/** Renders nothing unless the user has been asked to take over. `AcknowledgeButton` accepts. */
export function HandoverRequest({ emergency }: { emergency: Emergency }): ReactNode {
  const t = useTranslate();
  const { id: userId } = useUser();
  const { isUnsent, sendUpdate } = useEmergencyUpdates(emergency.id);
  if (!emergency.acknowledgement || !isOfferedTo(emergency, userId)) return null;
  return (
    <Banner tone="danger" title={t(messages.offered, { name: emergency.acknowledgement.name })}>
      <Button
        label={t(messages.decline)}
        variant="outline"
        tone="danger"
        isBusy={isUnsent('withdraw_handover')}
        onPress={() => void sendUpdate({ action: 'withdraw_handover' })}
      />
    </Banner>
  );
}

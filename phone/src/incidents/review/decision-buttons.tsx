import { incidentCommands } from '@safety/core/incidents/commands';
import { MAX_REASON_LENGTH, type Decision } from '@safety/core/incidents/review';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useSend } from '../../shell/requests';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { useTranslate } from '../../ui/locale';
import { TextPrompt } from '../../ui/text-prompt';
import { reviewMessages } from './messages';

export function DecisionButtons({ incidentId }: { incidentId: string }): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const [isRejecting, setIsRejecting] = useState(false);
  const sendDecision = (body: Decision): Promise<boolean> =>
    send(incidentCommands.reviewIncident, { params: { id: incidentId }, body });
  return (
    <>
      <ButtonRow>
        <Button
          variant="outline"
          tone="danger"
          icon={X}
          label={t(reviewMessages.reject)}

          onPress={() => setIsRejecting(true)}
        />
        <Button
          icon={Check}
          label={t(reviewMessages.verify)}

          onPress={() => void sendDecision({ status: 'verified' })}
        />
      </ButtonRow>
      {isRejecting && (
        <TextPrompt
          action={t(reviewMessages.rejectReport)}
          tone="danger"
          label={t(reviewMessages.reason)}
          hint={t(reviewMessages.rejectHint)}
          maxLength={MAX_REASON_LENGTH}
          onSubmit={(reason) => sendDecision({ status: 'rejected', reason })}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}

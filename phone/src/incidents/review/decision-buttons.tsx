import { incidentCommands } from '@safety/core/incidents/commands';
import type { Incident } from '@safety/core/incidents/records';
import { MAX_REASON_LENGTH } from '@safety/core/incidents/review';
import { isUnplaced } from '@safety/core/incidents/unplaced';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useSend } from '../../shell/requests';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { useTranslate } from '../../ui/locale';
import { TextPrompt } from '../../ui/text-prompt';
import { reviewMessages } from './messages';

export function DecisionButtons({
  incident,
  onReject,
}: {
  incident: Incident;
  onReject: () => void;
}): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const verifyReport = (): Promise<boolean> =>
    send(incidentCommands.reviewIncident, { params: { id: incident.id }, body: { status: 'verified' } });
  return (
    <ButtonRow>
      <Button variant="outline" tone="danger" icon={X} label={t(reviewMessages.reject)} onPress={onReject} />
      <Button
        icon={Check}
        label={t(reviewMessages.verify)}
        isDisabled={isUnplaced(incident)}
        onPress={() => void verifyReport()}
      />
    </ButtonRow>
  );
}

export function RejectionPrompt({
  incidentId: id,
  onClose,
}: {
  incidentId: string;
  onClose: () => void;
}): ReactNode {
  const t = useTranslate();
  const send = useSend();
  return (
    <TextPrompt
      action={t(reviewMessages.rejectReport)}
      tone="danger"
      label={t(reviewMessages.reason)}
      hint={t(reviewMessages.rejectHint)}
      maxLength={MAX_REASON_LENGTH}
      onSubmit={(reason) =>
        send(incidentCommands.reviewIncident, { params: { id }, body: { status: 'rejected', reason } })
      }
      onClose={onClose}
    />
  );
}

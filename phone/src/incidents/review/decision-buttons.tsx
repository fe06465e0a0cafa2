import { incidentCommands } from '@safety/core/incidents/commands';
import { MAX_REASON_LENGTH, type Decision } from '@safety/core/incidents/review';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSend } from '../../app/requests';
import { Button } from '../../ui/button';
import { useTranslate } from '../../ui/locale';
import { Inline } from '../../ui/stack';
import { reviewMessages } from './messages';
import { TextPrompt } from './text-prompt';

export function DecisionButtons({ incidentId }: { incidentId: string }): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const [isRejecting, setIsRejecting] = useState(false);
  const sendDecision = (body: Decision): Promise<boolean> =>
    send(incidentCommands.reviewIncident, { params: { id: incidentId }, body });
  return (
    <Inline>
      <Button
        variant="outline"
        tone="danger"
        icon={X}
        label={t(reviewMessages.reject)}
        style={styles.button}
        onPress={() => setIsRejecting(true)}
      />
      <Button
        icon={Check}
        label={t(reviewMessages.verify)}
        style={styles.button}
        onPress={() => void sendDecision({ status: 'verified' })}
      />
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
    </Inline>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });

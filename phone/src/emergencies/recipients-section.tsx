import { GROUP_NAMES } from '@safety/core/emergencies/messages';
import type { EmergencyDetails } from '@safety/core/emergencies/records';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import { Button } from '../ui/button';
import { useFormatter, useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { useEmergencyUpdates } from './hooks';
import { messages } from './messages';

export function RecipientsSection({
  emergency,
  now,
}: {
  emergency: EmergencyDetails;
  now: number;
}): ReactNode {
  const t = useTranslate();
  const { formatRecentTime } = useFormatter();
  const { isUnsent, sendUpdate } = useEmergencyUpdates(emergency.id);
  const isOpen = emergency.state !== 'closed';
  const recipients = emergency.recipients.filter(({ removedAt }) => !removedAt);
  return (
    <Section
      title={t(messages.alerted)}
      footnote={isOpen ? t(emergency.canEscalate ? messages.escalateHint : messages.nobodyLeft) : undefined}
    >
      {recipients.length > 0 && (
        <RowGroup>
          {recipients.map(({ userId, name, group, alertedAt, reachedAt }) => (
            <Row
              key={userId}
              title={name}
              subtitle={`${formatRecentTime(alertedAt, now)} · ${t(GROUP_NAMES[group])}`}
            >
              <RecipientStatus
                hasAcknowledged={emergency.acknowledgement?.userId === userId}
                isReached={reachedAt !== null}
              />
            </Row>
          ))}
        </RowGroup>
      )}
      {isOpen && emergency.canEscalate && (
        <Button
          label={t(messages.escalate)}
          icon={ChevronsUp}
          variant="outline"
          tone="danger"
          isBusy={isUnsent('escalate')}
          onPress={() => void sendUpdate({ action: 'escalate' })}
        />
      )}
    </Section>
  );
}

function RecipientStatus({
  hasAcknowledged,
  isReached,
}: {
  hasAcknowledged: boolean;
  isReached: boolean;
}): ReactNode {
  const t = useTranslate();
  if (hasAcknowledged) return <Annunciator tone="accent" icon={Hand} label={t(messages.recipientHandling)} />;
  if (isReached) return <Annunciator tone="safe" label={t(messages.recipientReached)} />;
  return <Annunciator tone="caution" label={t(messages.recipientUnconfirmed)} />;
}

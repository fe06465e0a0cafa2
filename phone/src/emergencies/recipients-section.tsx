import { GROUP_NAMES } from '@safety/core/emergencies/messages';
import type { EmergencyDetails } from '@safety/core/emergencies/records';
import { joinParts } from '@safety/core/formatting';
import { listUnalertedManagers } from '@safety/core/procedures/colleagues';
import type { Colleague } from '@safety/core/procedures/endpoints';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import { CallNumberButton } from '../people/call-number-button';
import { Annunciator } from '../ui/annunciator';
import { Button } from '../ui/button';
import { useFormatter, useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { useEmergencyUpdates } from './hooks';
import { messages } from './messages';

export function RecipientsSection({
  emergency,
  colleagues,
  now,
}: {
  emergency: EmergencyDetails;
  colleagues: Colleague[];
  now: number;
}): ReactNode {
  const t = useTranslate();
  const { formatRecentTime } = useFormatter();
  const { isUnsent, sendUpdate } = useEmergencyUpdates(emergency.id);
  const isOpen = emergency.state !== 'closed';
  const recipients = emergency.recipients.filter(({ removedAt }) => !removedAt);
  const otherManagers = listUnalertedManagers(colleagues, recipients);

  function renderCallButton(userId: string): ReactNode {
    const { name, phone } = colleagues.find((colleague) => colleague.userId === userId) ?? {};
    return name && phone ? <CallNumberButton name={name} phone={phone} /> : null;
  }

  return (
    <>
      <Section
        title={t(messages.alerted)}
        footnote={isOpen ? t(emergency.canEscalate ? messages.escalateHint : messages.nobodyLeft) : undefined}
      >
        {recipients.length > 0 && (
          <RowGroup>
            {recipients.map(({ userId, name, group, assignment, stepIndex, alertedAt, reachedAt }) => (
              <Row
                key={userId}
                title={name}
                subtitle={joinParts([
                  formatRecentTime(alertedAt, now),
                  stepIndex !== null && t(GROUP_NAMES[assignment ?? group]),
                ])}
                trailing={renderCallButton(userId)}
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
      {otherManagers.length > 0 && (
        <Section title={t(messages.otherManagers)}>
          <RowGroup>
            {otherManagers.map(({ userId, name }) => (
              <Row key={userId} title={name} trailing={renderCallButton(userId)} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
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

import { listCurrentRecipients, type EmergencyDetails } from '@safety/core/emergencies/records';
import { describeRecipient } from '@safety/core/emergencies/status';
import { formatAlerting } from '@safety/core/emergencies/wording';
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
  const formatter = useFormatter();
  const { isUnsent, sendUpdate } = useEmergencyUpdates(emergency.id);
  const isOpen = emergency.state !== 'closed';
  const recipients = listCurrentRecipients(emergency);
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
            {recipients.map((recipient) => (
              <Row
                key={recipient.userId}
                title={recipient.name}
                subtitle={formatAlerting(recipient, now, { t, formatter })}
                trailing={renderCallButton(recipient.userId)}
              >
                <Annunciator
                  {...describeRecipient(emergency, recipient, t)}
                  icon={recipient.userId === emergency.acknowledgement?.userId ? Hand : undefined}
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

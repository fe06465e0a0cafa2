import { Button } from '@mantine/core';
import { useServerTime } from '@safety/client/react/use-server-time';
import { handlingMessages } from '@safety/core/emergencies/handling-messages';
import {
  listCurrentRecipients,
  type EmergencyDetails,
  type Recipient,
} from '@safety/core/emergencies/records';
import { describeRecipient } from '@safety/core/emergencies/status';
import { formatAlerting } from '@safety/core/emergencies/wording';
import { listUnalertedManagers } from '@safety/core/procedures/colleagues';
import type { Colleague } from '@safety/core/procedures/endpoints';
import { sortBy } from 'es-toolkit';
import { ChevronsUp, Hand } from 'lucide-react';
import type { ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import { ChecklistRow } from '../ui/checklist';
import { confirmAction } from '../ui/confirm';
import { formatter, t } from '../ui/format';
import { Panel } from '../ui/panel';
import { ShortList } from '../ui/short-list';
import { CallButton } from './call-link';
import { useSendUpdate } from './use-send-update';

interface RecipientsPanelProps {
  emergency: EmergencyDetails;
  colleagues: Colleague[];
}

export function RecipientsPanel({ emergency, colleagues }: RecipientsPanelProps): ReactNode {
  const now = useServerTime();
  const sendUpdate = useSendUpdate(emergency.id);
  const hasAcknowledged = ({ userId }: Recipient): boolean => userId === emergency.acknowledgement?.userId;

  function confirmEscalation(): void {
    confirmAction({
      title: `Escalate the emergency of ${emergency.subjectName}?`,
      message: t(handlingMessages.escalateHint),
      confirmLabel: t(handlingMessages.escalate),
      onConfirm: () => sendUpdate({ action: 'escalate' }),
    });
  }

  function renderCallButton(userId: string): ReactNode {
    const { name, phone } = colleagues.find((colleague) => colleague.userId === userId) ?? {};
    return phone && <CallButton phoneNumber={phone} name={name} />;
  }

  const recipients = listCurrentRecipients(emergency);
  const otherManagers = listUnalertedManagers(colleagues, recipients);
  const isOpen = emergency.state !== 'closed';
  const escalateButton = isOpen && emergency.canEscalate && (
    <Button
      variant="outline"
      color="danger"
      leftSection={<ChevronsUp size={18} aria-hidden />}
      onClick={confirmEscalation}
    >
      {t(handlingMessages.escalate)}
    </Button>
  );
  return (
    <>
      <Panel
        title={t(handlingMessages.alerted)}
        description={isOpen && !emergency.canEscalate && t(handlingMessages.nobodyLeft)}
        actions={escalateButton}
        isFlush
      >
        <ShortList
          items={sortBy(recipients, [(recipient) => Number(!hasAcknowledged(recipient))])}
          renderItem={(recipient) => (
            <ChecklistRow
              key={recipient.userId}
              label={recipient.name}
              description={formatAlerting(recipient, now, { t, formatter })}
            >
              <Annunciator
                {...describeRecipient(emergency, recipient, t)}
                icon={hasAcknowledged(recipient) ? Hand : undefined}
              />
              {renderCallButton(recipient.userId)}
            </ChecklistRow>
          )}
        />
      </Panel>
      {otherManagers.length > 0 && (
        <Panel title={t(handlingMessages.otherManagers)} isFlush>
          <ShortList
            items={otherManagers}
            renderItem={({ userId, name }) => (
              <ChecklistRow key={userId} label={name}>
                {renderCallButton(userId)}
              </ChecklistRow>
            )}
          />
        </Panel>
      )}
    </>
  );
}

import { usePendingWrites } from '@safety/client/react/session-hooks';
import { lostPhoneCommands } from '@safety/core/lost-phones/commands';
import { lostPhoneMessages as messages } from '@safety/core/lost-phones/messages';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactNode } from 'react';
import { UnsentAnnunciator } from '../outbox/unsent-annunciator';
import { useSend } from '../shell/requests';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { requestConfirmation } from '../ui/confirmation';
import { useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';

interface LostPhoneControlsProps {
  userId: string;
  name: string;
  isLost: boolean;
}

/** The action that marks a person's phone as lost or, once the server has done so, the mark itself. */
export function LostPhoneControls({ userId, name, isLost }: LostPhoneControlsProps): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const command = isLost ? lostPhoneCommands.clearMark : lostPhoneCommands.markLost;
  const isUnsent = usePendingWrites(userId).some((entry) => entry.command === command.name);

  async function confirmChange(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: isLost ? t(messages.clearMark) : t(messages.markTitle, { name }),
      message: isLost ? t(messages.clearConsequences, { name }) : t(messages.markConsequences),
      confirmLabel: t(isLost ? messages.clearMark : messages.confirmMark),
      tone: 'danger',
    });
    if (isConfirmed) await send(command, { params: { id: userId }, body: undefined });
  }

  if (isLost) {
    return (
      <Banner tone="danger" icon={PhoneOff} title={t(messages.marked)} message={t(messages.markedHint)}>
        {isUnsent ? (
          <UnsentAnnunciator />
        ) : (
          <Button variant="outline" label={t(messages.clearMark)} onPress={() => void confirmChange()} />
        )}
      </Banner>
    );
  }
  return (
    <RowGroup>
      <Row
        icon={PhoneOff}
        title={t(messages.markLost)}
        onPress={isUnsent ? undefined : () => void confirmChange()}
      >
        {isUnsent && <UnsentAnnunciator />}
      </Row>
    </RowGroup>
  );
}

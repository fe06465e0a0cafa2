import { useState, type ReactNode } from 'react';
import { Annunciator } from '../../ui/annunciator';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { useTranslate } from '../../ui/locale';
import { Panel } from '../../ui/panel';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { messages } from './messages';
import { PinSheet } from './pin-sheet';
import { PinsForm } from './pins-form';
import { useOwnPinSet } from './use-pin-prompt';
import { usePinProofs, type ReportedPin } from './use-pin-proof';
import { useSavePins } from './use-save-pins';

export function PinsScreen(): ReactNode {
  const t = useTranslate();
  const pinSet = useOwnPinSet();
  const { mutate: savePins, isPending } = useSavePins();
  const [action, setAction] = useState<'change' | 'remove' | null>(null);
  const [currentPin, setCurrentPin] = useState<ReportedPin>();
  const { reportEntry } = usePinProofs();
  if (pinSet?.isUnreadable) {
    return (
      <Screen>
        <Panel>
          <Annunciator tone="caution" label={t(messages.notWorking)} />
          <Text>{t(messages.unreadable)}</Text>
        </Panel>
      </Screen>
    );
  }
  if (!pinSet || currentPin) return <PinsForm currentPin={currentPin} />;

  const handlePin = async (pin: string | null): Promise<void> => {
    setAction(null);
    if (!pin) return;
    // Queued at once, because the change itself may be abandoned or find no connection.
    const reportedPin = await reportEntry(pinSet, pin);
    if (action === 'change') setCurrentPin(reportedPin);
    else savePins({ ...reportedPin, newPins: null });
  };

  return (
    <Screen>
      <Panel>
        <Annunciator tone="safe" label={t(messages.on)} />
        <Text>{t(messages.summary)}</Text>
        <ButtonRow>
          <Button label={t(messages.change)} variant="outline" onPress={() => setAction('change')} />
          <Button
            label={t(messages.turnOff)}
            variant="outline"
            tone="danger"
            isBusy={isPending}
            onPress={() => setAction('remove')}
          />
        </ButtonRow>
      </Panel>
      {action && <PinSheet pinSet={pinSet} onFinish={(pin) => void handlePin(pin)} />}
    </Screen>
  );
}

import { PIN_LENGTH } from '@safety/core/emergencies/pins/commands';
import { isPlausiblePin } from '@safety/core/emergencies/pins/cryptography';
import type { PublicPinSet } from '@safety/core/emergencies/pins/records';
import { useState, type ReactNode } from 'react';
import { useTranslate } from '../../ui/locale';
import { Sheet } from '../../ui/sheet';
import { messages } from './messages';
import { PinField } from './pin-field';
import { usePinProofs } from './use-pin-proof';

interface PinSheetProps {
  /** A fellow traveller's has no `isUnreadable`. The sheet takes a PIN regardless, since the key may be back. */
  pinSet: PublicPinSet & { isUnreadable?: boolean };
  /** Called with a PIN that may be one of the user's, or with null if they close the sheet. */
  onFinish: (pin: string | null) => void;
}

/** Never mentions duress, because whoever is coercing the user may be reading it. */
export function PinSheet({ pinSet, onFinish }: PinSheetProps): ReactNode {
  const t = useTranslate();
  const [input, setInput] = useState({ pin: '', isWrong: false });

  const { reportEntry } = usePinProofs();

  function handleChange(pin: string): void {
    if (pin.length < PIN_LENGTH) setInput({ pin, isWrong: false });
    else if (isPlausiblePin(pinSet, pin)) onFinish(pin);
    else rejectPin(pin);
  }

  function rejectPin(pin: string): void {
    setInput({ pin: '', isWrong: true });
    void reportEntry(pinSet, pin);
  }

  return (
    <Sheet isOpen title={t(messages.enterPin)} onClose={() => onFinish(null)}>
      <PinField
        autoFocus
        label={t(messages.pin)}
        hint={t(pinSet.isUnreadable ? messages.unreadable : messages.forgotten)}
        error={input.isWrong ? t(messages.wrongPin) : undefined}
        value={input.pin}
        onChange={handleChange}
      />
    </Sheet>
  );
}

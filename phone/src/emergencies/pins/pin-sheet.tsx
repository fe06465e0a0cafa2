import { PIN_LENGTH } from '@safety/core/emergencies/pins/commands';
import { isKnownPin } from '@safety/core/emergencies/pins/cryptography';
import type { PinSet } from '@safety/core/emergencies/pins/records';
import { useState, type ReactNode } from 'react';
import { useTranslate } from '../../ui/locale';
import { Sheet } from '../../ui/sheet';
import { messages } from './messages';
import { PinField } from './pin-field';

interface PinSheetProps {
  pinSet: PinSet;
  /** Called with either of the user's PINs, or with null if they close the sheet. */
  onFinish: (pin: string | null) => void;
}

/** Never mentions duress, because whoever is coercing the user may be reading it. */
export function PinSheet({ pinSet, onFinish }: PinSheetProps): ReactNode {
  const t = useTranslate();
  const [input, setInput] = useState({ pin: '', isWrong: false });

  function handleChange(pin: string): void {
    if (pin.length < PIN_LENGTH) setInput({ pin, isWrong: false });
    else if (isKnownPin(pinSet, pin)) onFinish(pin);
    else setInput({ pin: '', isWrong: true });
  }

  return (
    <Sheet isOpen title={t(messages.enterPin)} onClose={() => onFinish(null)}>
      <PinField
        autoFocus
        label={t(messages.pin)}
        hint={t(messages.forgotten)}
        error={input.isWrong ? t(messages.wrongPin) : undefined}
        value={input.pin}
        onChange={handleChange}
      />
    </Sheet>
  );
}

import { MINUTE_MS } from '@safety/core/time';
import type { DateTimePickerProps } from '@safety/phone/device/device';
import { useState, type ReactNode } from 'react';
import { SystemDialog } from '../system-ui/system-dialog';

function formatInputValue(date: Date): string {
  const localTime = date.getTime() - date.getTimezoneOffset() * MINUTE_MS;
  return new Date(localTime).toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

/** A dialog, as on Android. */
export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { value, maximumValue, accessibilityLabel, onChange, onClose } = props;
  const [inputValue, setInputValue] = useState(formatInputValue(value));

  function confirmValue(): void {
    if (inputValue) onChange(new Date(Math.min(Date.parse(inputValue), maximumValue.getTime())));
    onClose();
  }

  return (
    <SystemDialog title="Date and time" actions={{ Cancel: onClose, OK: confirmValue }}>
      <input
        type="datetime-local"
        aria-label={accessibilityLabel}
        value={inputValue}
        max={formatInputValue(maximumValue)}
        onChange={(event) => setInputValue(event.target.value)}
      />
    </SystemDialog>
  );
}

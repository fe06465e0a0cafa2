import { useSession } from '@safety/client/react/session-hooks';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import { useDevice } from '../../shell/hooks';
import { useFormatter, useTranslate } from '../../ui/locale';
import { PickerField } from '../../ui/picker-field';
import { messages } from '../messages';

interface TimeFieldProps {
  value: string;
  error?: string;
  onChange: (timestamp: string) => void;
}

export function TimeField({ value, error, onChange }: TimeFieldProps): ReactNode {
  const t = useTranslate();
  const { formatDate, formatTime } = useFormatter();
  const { DateTimePicker } = useDevice();
  const session = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(messages.occurredAt);
  return (
    <PickerField
      label={label}
      error={error}
      text={`${formatDate(value)} · ${formatTime(value)}`}
      icon={CalendarClock}
      onPress={() => setIsOpen(!isOpen)}
    >
      {isOpen && (
        <DateTimePicker
          value={new Date(value)}
          maximumValue={new Date(session.getServerTime())}
          accessibilityLabel={label}
          onChange={(date) => onChange(date.toISOString())}
          onClose={() => setIsOpen(false)}
        />
      )}
    </PickerField>
  );
}

import { useSession } from '@safety/client/react/session-hooks';
import { DAY_MS } from '@safety/core/time';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import { useFormatter } from '../ui/locale';
import { PickerField } from '../ui/picker-field';
import { useDevice } from './hooks';

const MAX_DAYS_AHEAD = 366;

interface FutureTimeFieldProps {
  label: string;
  value: string;
  error?: string;
  onChange: (timestamp: string) => void;
}

/** A date and time up to a year ahead, chosen in the system's picker. */
export function FutureTimeField({ label, value, error, onChange }: FutureTimeFieldProps): ReactNode {
  const { formatDateTime } = useFormatter();
  const { DateTimePicker } = useDevice();
  const session = useSession();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <PickerField
      label={label}
      text={formatDateTime(value)}
      icon={CalendarClock}
      error={error}
      onPress={() => setIsOpen(!isOpen)}
    >
      {isOpen && (
        <DateTimePicker
          value={new Date(value)}
          maximumValue={new Date(session.getServerTime() + MAX_DAYS_AHEAD * DAY_MS)}
          accessibilityLabel={label}
          onChange={(date) => onChange(date.toISOString())}
          onClose={() => setIsOpen(false)}
        />
      )}
    </PickerField>
  );
}

import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from './device';

function IosPicker({ value, maximumValue, accessibilityLabel, onChange }: DateTimePickerProps): ReactNode {
  return (
    <NativePicker
      mode="datetime"
      display="spinner"
      value={value}
      maximumDate={maximumValue}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Resolves to `value` with the picked part replaced, or to null if the dialog is dismissed. */
function openAndroidDialog(mode: 'date' | 'time', value: Date, maximumDate: Date): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no combined picker, so the date dialog is followed by the time dialog. */
function AndroidPicker({ value, maximumValue, onChange, onClose }: DateTimePickerProps): ReactNode {
  const pickDateTime = useEffectEvent(async () => {
    const date = await openAndroidDialog('date', value, maximumValue);
    const dateTime = date && (await openAndroidDialog('time', date, maximumValue));
    // The time dialog ignores `maximumDate`.
    if (dateTime) onChange(dateTime > maximumValue ? maximumValue : dateTime);
    onClose();
  });
  useEffect(() => {
    void pickDateTime();
  }, []);
  return null;
}

export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

import { PIN_LENGTH } from '@safety/core/emergencies/pins/commands';
import type { ReactNode } from 'react';
import { extractDigits } from '../../ui/digits';
import type { FieldProps } from '../../ui/field';
import { TextField } from '../../ui/text-field';

interface PinFieldProps extends FieldProps {
  value: string;
  onChange: (pin: string) => void;
  autoFocus?: boolean;
}

export function PinField({ onChange, ...props }: PinFieldProps): ReactNode {
  return (
    <TextField
      {...props}
      secureTextEntry
      inputMode="numeric"
      autoComplete="off"
      importantForAutofill="no"
      maxLength={PIN_LENGTH}
      onChangeText={(text) => onChange(extractDigits(text))}
    />
  );
}

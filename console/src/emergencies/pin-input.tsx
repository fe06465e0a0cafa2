import { PasswordInput, type PasswordInputProps } from '@mantine/core';
import { useRecord, useUser } from '@safety/client/react/record-hooks';
import { PIN_LENGTH } from '@safety/core/emergencies/pins/commands';
import type { ReactNode } from 'react';

export function useHasPins(): boolean {
  return useRecord('pinSet', useUser().id) !== undefined;
}

/** Renders nothing for a user without PINs. */
export function OwnPinInput(props: PasswordInputProps): ReactNode {
  return (
    useHasPins() && (
      <PasswordInput
        label="Your PIN"
        inputMode="numeric"
        autoComplete="off"
        maxLength={PIN_LENGTH}
        {...props}
      />
    )
  );
}

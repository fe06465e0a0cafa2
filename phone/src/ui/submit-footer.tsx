import type { ReactNode } from 'react';
import { Button } from './button';
import { Text } from './text';

interface SubmitFooterProps {
  label: string;
  /** Shown above the button, because the field with the error may be scrolled out of view. */
  error: string | undefined;
  isBusy: boolean;
  onPress: () => void;
}

export function SubmitFooter({ error, ...buttonProps }: SubmitFooterProps): ReactNode {
  return (
    <>
      {error !== undefined && (
        <Text variant="smallStrong" color="danger" isCentered>
          {error}
        </Text>
      )}
      <Button {...buttonProps} />
    </>
  );
}

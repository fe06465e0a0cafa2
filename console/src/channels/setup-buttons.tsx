import { Button } from '@mantine/core';
import type { ReactNode } from 'react';

interface SetupButtonsProps {
  isConfigured: boolean;
  onConfigure: () => void;
  onTurnOff: () => void;
}

export function SetupButtons({ isConfigured, onConfigure, onTurnOff }: SetupButtonsProps): ReactNode {
  return (
    <>
      {isConfigured && (
        <Button variant="default" onClick={onTurnOff}>
          Turn off
        </Button>
      )}
      <Button variant={isConfigured ? 'default' : 'outline'} onClick={onConfigure}>
        {isConfigured ? 'Replace' : 'Set up'}
      </Button>
    </>
  );
}

import type { ReactNode } from 'react';
import { isolateLeftToRight } from './bidi';
import { Text } from './text';

export function PhoneNumber({ value }: { value: string }): ReactNode {
  return (
    <Text selectable variant="small" color="secondary">
      {isolateLeftToRight(value)}
    </Text>
  );
}

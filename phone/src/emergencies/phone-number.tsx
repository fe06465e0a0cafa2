import type { ReactNode } from 'react';
import { Text } from '../ui/text';

/** Isolated as left-to-right text, because a right-to-left layout would reverse its groups of digits. */
export function PhoneNumber({ value }: { value: string }): ReactNode {
  return <Text selectable variant="small" color="secondary">{`\u2066${value}\u2069`}</Text>;
}

import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACING } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
}

export function Stack({ gap = 'md', style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[{ gap: SPACING[gap] }, style]} />;
}

/** Lays its children out in a line that wraps. */
export function Inline({ gap = 'sm', style, ...props }: StackProps): ReactNode {
  return (
    <Stack
      {...props}
      gap={gap}
      style={[{ flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' }, style]}
    />
  );
}

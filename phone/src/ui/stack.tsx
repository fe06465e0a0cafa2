import { mapValues } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
}

export function Stack({ gap = 'md', style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[styles[gap], style]} />;
}

/** Lays its children out in a line that wraps. */
export function Inline({ gap = 'sm', style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[styles[gap], styles.inline, style]} />;
}

const styles = StyleSheet.create({
  ...mapValues(SPACING, (gap) => ({ gap })),
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});

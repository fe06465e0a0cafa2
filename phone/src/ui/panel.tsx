import type { Tone } from '@safety/core/palette';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { CORNER_RADIUS, createStyles, SPACING, useTheme } from './theme';

interface PanelProps extends ViewProps {
  /** Colors the border. */
  tone?: Tone;
}

export function Panel({ tone, style, ...props }: PanelProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme().colors;
  return <View {...props} style={[styles.panel, tone && { borderColor: tones[tone].main }, style]} />;
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    gap: SPACING.md,
    padding: SPACING.lg,
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: CORNER_RADIUS,
  },
}));

import { isolateOppositeText } from '@safety/core/text-direction';
import { mapValues } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { createStyles, useTheme, type ContentColor } from './theme';
import type { TextVariant } from './typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ContentColor;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'primary',
  isCentered = false,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const styles = useStyles();
  const { typography } = useTheme();
  const direction = typography[variant].writingDirection === 'rtl' ? 'rtl' : 'ltr';
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'readout' ? 1.2 : 2}
      {...props}
      style={[styles[variant], styles[color], isCentered && styles.centered, style]}
    >
      {typeof children === 'string' ? isolateOppositeText(children, direction) : children}
    </NativeText>
  );
}

// A style that keeps its identity is skipped when a recycled list row is compared with its last render.
const useStyles = createStyles(({ colors, typography }) => ({
  ...typography,
  ...mapValues(colors.tones, ({ main }) => ({ color: main })),
  primary: { color: colors.text },
  secondary: { color: colors.secondaryText },
  centered: { textAlign: 'center' },
}));

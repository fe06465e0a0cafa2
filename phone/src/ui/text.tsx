import { isolateOppositeText } from '@safety/core/text-direction';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { resolveColor, useTheme, type ContentColor } from './theme';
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
  const { colors, typography } = useTheme();
  const direction = typography[variant].writingDirection === 'rtl' ? 'rtl' : 'ltr';
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'readout' ? 1.2 : 2}
      {...props}
      style={[
        typography[variant],
        { color: resolveColor(colors, color) },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    >
      {typeof children === 'string' ? isolateOppositeText(children, direction) : children}
    </NativeText>
  );
}

import type { Tone } from '@safety/core/palette';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { isolateLeftToRight } from './bidi';
import { Panel } from './panel';
import { Text } from './text';
import { SPACING, useTheme } from './theme';

interface ReadoutProps {
  caption: string;
  value: string;
  /** A line below the value, such as "Due at 14:05". */
  detail?: string;
  tone?: Tone;
  size?: 'large' | 'medium' | 'small';
  style?: StyleProp<ViewStyle>;
}

export function Readout({ caption, value, detail, tone, size = 'large', style }: ReadoutProps): ReactNode {
  const { direction } = useTheme();
  return (
    <Panel accessible tone={tone} style={[styles.box, style]}>
      <Text variant="caption" color="secondary" isCentered>
        {caption}
      </Text>
      <Text
        variant="readout"
        color={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={size !== 'large' && styles[size]}
      >
        {/* Android ignores the variant's `writingDirection`. */}
        {direction === 'rtl' ? isolateLeftToRight(value) : value}
      </Text>
      {detail !== undefined && (
        <Text variant="small" color="secondary" isCentered>
          {detail}
        </Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.md },
  medium: { fontSize: 28, lineHeight: 34 },
  small: { fontSize: 17, lineHeight: 24 },
});

import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './text';
import { CORNER_RADIUS, createStyles, PRESSED_STYLE, SPACING, TOUCH_TARGET } from './theme';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              index > 0 && styles.divided,
              isSelected && styles.selected,
              pressed && PRESSED_STYLE,
            ]}
          >
            <Text
              variant={isSelected ? 'strong' : 'body'}
              isCentered
              style={isSelected && styles.selectedLabel}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    overflow: 'hidden',
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: CORNER_RADIUS,
  },
  segment: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center', padding: SPACING.xs },
  divided: { borderStartWidth: 1, borderColor: colors.outline },
  selected: { backgroundColor: colors.tones.accent.main },
  selectedLabel: { color: colors.tones.accent.onMain },
}));

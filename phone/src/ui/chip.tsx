import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { Action } from './button';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { CORNER_RADIUS, createStyles, PRESSED_STYLE, SPACING, TOUCH_TARGET } from './theme';

interface ChipProps extends Action {
  icon?: IconComponent;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
}

export function Chip({ label, icon, onPress, role = 'button', isSelected = false }: ChipProps): ReactNode {
  const styles = useStyles();
  const isChecked = role === 'button' ? undefined : isSelected;
  const visibleIcon = isChecked ? Check : icon;
  const color = isSelected ? 'accent' : 'primary';
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.chip, isSelected && styles.selected, pressed && PRESSED_STYLE]}
    >
      {visibleIcon && <Icon icon={visibleIcon} size={16} color={color} />}
      <Text variant="smallStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: CORNER_RADIUS,
  },
  selected: { backgroundColor: colors.tones.accent.tint, borderColor: colors.tones.accent.main },
  label: { flexShrink: 1 },
}));

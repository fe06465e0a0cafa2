import type { Tone } from '@safety/core/palette';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import {
  CORNER_RADIUS,
  createStyles,
  DISABLED_STYLE,
  PRESSED_STYLE,
  SPACING,
  TOUCH_TARGET,
  useTheme,
  type ContentColor,
} from './theme';

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: 'solid' | 'outline' | 'plain';
  tone?: Tone;
  size?: 'regular' | 'large';
  icon?: IconComponent;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Distinguishes buttons that share a `label`. It must start with that label. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  tone = 'accent',
  size = 'regular',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { main, onMain } = colors.tones[tone];
  const contentColor = variant === 'solid' ? onMain : main;
  const variantStyles = {
    solid: { backgroundColor: main, borderColor: main },
    outline: { backgroundColor: colors.panel, borderColor: main },
    plain: styles.plain,
  };
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        size === 'large' && styles.large,
        variantStyles[variant],
        pressed && PRESSED_STYLE,
        isDisabled && DISABLED_STYLE,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={contentColor} />}
      {icon && !isBusy && <Icon icon={icon} size={size === 'large' ? 24 : 20} tintColor={contentColor} />}
      <Text
        variant={size === 'large' ? 'heading' : 'strong'}
        isCentered
        style={[styles.label, { color: contentColor }]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps extends Action {
  icon: IconComponent;
  color?: ContentColor;
  /** `outline` has its own background, for use over a map or photo. */
  variant?: 'plain' | 'outline';
  isDirectional?: boolean;
  isDisabled?: boolean;
}

/** `label` is only read by screen readers. */
export function IconButton({
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
  ...iconProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.iconButton,
        variant === 'outline' && styles.outlinedIconButton,
        pressed && PRESSED_STYLE,
        isDisabled && DISABLED_STYLE,
      ]}
    >
      <Icon size={22} {...iconProps} />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
  large: { minHeight: 64 },
  plain: { borderColor: 'transparent', paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
  },
  outlinedIconButton: { backgroundColor: colors.panel, borderWidth: 1, borderColor: colors.outline },
}));

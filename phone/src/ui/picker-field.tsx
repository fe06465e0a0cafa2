import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { PropsWithChildren, ReactNode } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { Field, type FieldProps } from './field';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { CORNER_RADIUS, createStyles, PRESSED_STYLE, SPACING, TOUCH_TARGET } from './theme';

interface PickerFieldProps extends FieldProps {
  text: string;
  isPlaceholder?: boolean;
  icon?: IconComponent;
  onPress: () => void;
}

/** A field whose value is chosen in a picker, which is passed as `children`. */
export function PickerField(props: PropsWithChildren<PickerFieldProps>): ReactNode {
  const { text, isPlaceholder = false, icon = ChevronDown, onPress, children, ...fieldProps } = props;
  const styles = useStyles();

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={openPicker}
        style={({ pressed }) => [
          styles.control,
          fieldProps.error !== undefined && styles.invalid,
          pressed && PRESSED_STYLE,
        ]}
      >
        <Text color={isPlaceholder ? 'secondary' : 'primary'} style={styles.text}>
          {text}
        </Text>
        <Icon icon={icon} color="secondary" />
      </Pressable>
      {children}
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  control: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: CORNER_RADIUS,
  },
  invalid: { borderColor: colors.tones.danger.main },
  text: { flex: 1 },
}));

import { detectDirection } from '@safety/core/text-direction';
import { pick } from 'es-toolkit';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from './button';
import { Field, type FieldProps } from './field';
import { Icon, type IconComponent } from './icon';
import { useTranslate } from './locale';
import { commonMessages } from './messages';
import { CORNER_RADIUS, createStyles, SPACING, TOUCH_TARGET, useTheme } from './theme';

const MAX_SEARCH_LENGTH = 120;

interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconComponent;
  /** A control inside the input's border, at its end. */
  trailing?: ReactNode;
  /** For coordinates and addresses, whose parts a right-to-left layout would reorder. */
  isLeftToRight?: boolean;
}

export function TextField({ label, hint, error, ...inputProps }: FieldProps & InputProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
    </Field>
  );
}

interface SearchFieldProps {
  /** Shown as the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const t = useTranslate();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            color="secondary"
            label={t(commonMessages.clearSearch)}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

function Input({
  icon,
  trailing,
  isInvalid = false,
  isLeftToRight = false,
  onFocus,
  onBlur,
  ...props
}: InputProps & { isInvalid?: boolean }): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const writingDirection = detectDirection(props.value ?? '');
  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} color="secondary" />
        </View>
      )}
      <TextInput
        placeholderTextColor={colors.secondaryText}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          writingDirection && { writingDirection },
          isLeftToRight && { direction: 'ltr', writingDirection: 'ltr' },
        ]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: CORNER_RADIUS,
  },
  focused: {
    borderColor: colors.tones.accent.main,
    outlineColor: colors.tones.accent.main,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.tones.danger.main, outlineColor: colors.tones.danger.main },
  icon: { paddingStart: SPACING.md },
  input: {
    // A lineHeight would push single-line text off center on iOS.
    ...pick(typography.body, ['fontFamily', 'writingDirection']),
    fontSize: 16,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: SPACING.md,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
}));

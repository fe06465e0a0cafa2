import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { Icon } from './icon';
import { PressableRow, Row, RowContent, type RowContentProps } from './row';
import { SPACING, useTheme } from './theme';

interface ToggleRowProps extends RowContentProps {
  isChecked: boolean;
  isDisabled?: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ isChecked, isDisabled, onChange, ...contentProps }: ToggleRowProps): ReactNode {
  return (
    <PressableRow
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
    >
      <RowContent {...contentProps} />
      <Icon icon={isChecked ? SquareCheck : Square} size={24} color={isChecked ? 'accent' : 'secondary'} />
    </PressableRow>
  );
}

interface RadioRowProps extends Omit<ToggleRowProps, 'onChange'> {
  onSelect: () => void;
}

/** Belongs in a `RowGroup` that has the `radiogroup` role and a label. */
export function RadioRow({ isChecked, isDisabled, onSelect, ...contentProps }: RadioRowProps): ReactNode {
  return (
    <PressableRow role="radio" aria-checked={isChecked} disabled={isDisabled} onPress={() => onSelect()}>
      <RowContent {...contentProps} />
      <Icon icon={isChecked ? CircleCheck : Circle} size={24} color={isChecked ? 'accent' : 'secondary'} />
    </PressableRow>
  );
}

export function SwitchRow({
  isChecked,
  isDisabled,
  onChange,
  ...contentProps
}: Omit<ToggleRowProps, 'trailing'>): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      {...contentProps}
      trailing={
        <Switch
          aria-label={contentProps.title}
          value={isChecked}
          disabled={isDisabled}
          onValueChange={onChange}
          hitSlop={SPACING.md}
          trackColor={{ false: colors.outline, true: colors.tones.accent.main }}
          ios_backgroundColor={colors.outline}
          thumbColor="white"
        />
      }
    />
  );
}

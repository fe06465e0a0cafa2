import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Chip } from './chip';
import { Inline } from './stack';

export interface ChipGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  selection: Value[];
  onChange: (selection: Value[]) => void;
}

export function ChipGroup<Value extends string | number>(props: ChipGroupProps<Value>): ReactNode {
  const { label, options, selection, onChange } = props;
  return (
    <Inline role="group" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="checkbox"
          label={option.label}
          isSelected={selection.includes(option.value)}
          onPress={() => onChange(xor(selection, [option.value]))}
        />
      ))}
    </Inline>
  );
}

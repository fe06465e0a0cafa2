import { Button, Group, Input, Stack } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { ArrowUp, Plus, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { IconButton } from './buttons';

interface ListFieldProps<Values, Name extends keyof Values & string> {
  fields: UseFormReturnType<Values>;
  name: Name;
  label: string;
  /** Numbered, it names a row: "Step 2". */
  itemLabel: string;
  addLabel: string;
  newItem: unknown;
  maxCount: number;
  isOrdered?: boolean;
  /** `path` is the item's path in the form. */
  renderInputs: (path: string, rowLabel: string) => ReactNode;
}

/** Rows of inputs that the user adds and removes. An error in any row is shown below them all. */
export function ListField<Name extends string, Values extends Record<Name, unknown[]>>(
  props: ListFieldProps<Values, Name>,
): ReactNode {
  const { name, label, itemLabel, addLabel, newItem, maxCount, isOrdered, renderInputs } = props;
  const fields = props.fields as UseFormReturnType<Record<string, unknown[]>>;
  const items = props.fields.values[name];
  return (
    <Input.Wrapper
      role="group"
      aria-label={label}
      label={label}
      labelElement="div"
      error={fields.errors[name]}
    >
      <Stack gap="xs" my="xs" align="stretch">
        {items.map((_item, index) => {
          const rowLabel = `${itemLabel} ${index + 1}`;
          return (
            <Group key={index} gap="xs">
              {renderInputs(`${name}.${index}`, rowLabel)}
              {isOrdered && (
                <IconButton
                  icon={ArrowUp}
                  label={`Move up: ${rowLabel}`}
                  onClick={() => fields.reorderListItem(name, { from: index, to: Math.max(0, index - 1) })}
                />
              )}
              <IconButton
                icon={X}
                label={`Remove: ${rowLabel}`}
                onClick={() => fields.removeListItem(name, index)}
              />
            </Group>
          );
        })}
        {items.length < maxCount && (
          <Button
            variant="default"
            me="auto"
            leftSection={<Plus size={18} aria-hidden />}
            onClick={() => fields.setValues({ [name]: [...items, newItem] })}
          >
            {addLabel}
          </Button>
        )}
      </Stack>
    </Input.Wrapper>
  );
}

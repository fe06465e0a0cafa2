import { useState, type ReactNode } from 'react';
import { RadioRow } from '../../ui/choice-rows';
import { useTranslate } from '../../ui/locale';
import { PickerField } from '../../ui/picker-field';
import { RowGroup } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { messages } from '../messages';
import { useCategories } from '../use-categories';
import { reportMessages } from './messages';

interface CategoryFieldProps {
  value: string | null;
  error?: string;
  onChange: (categoryId: string) => void;
}

export function CategoryField({ value, error, onChange }: CategoryFieldProps): ReactNode {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const categories = useCategories().filter(({ id, active }) => active || id === value);
  const selected = categories.find(({ id }) => id === value);

  function selectCategory(categoryId: string): void {
    onChange(categoryId);
    setIsOpen(false);
  }

  return (
    <PickerField
      label={t(messages.category)}
      text={selected?.name ?? t(reportMessages.categoryPlaceholder)}
      isPlaceholder={!selected}
      hint={selected?.definition}
      error={error}
      onPress={() => setIsOpen(true)}
    >
      <Sheet isOpen={isOpen} title={t(messages.category)} onClose={() => setIsOpen(false)}>
        {categories.length === 0 ? (
          <Text color="secondary">{t(reportMessages.noCategories)}</Text>
        ) : (
          <RowGroup role="radiogroup" aria-label={t(messages.category)}>
            {categories.map(({ id, name, definition }) => (
              <RadioRow
                key={id}
                title={name}
                subtitle={definition}
                isChecked={id === value}
                onSelect={() => selectCategory(id)}
              />
            ))}
          </RowGroup>
        )}
      </Sheet>
    </PickerField>
  );
}

import { compareNames, createNameMatcher, toSearchKey } from '@safety/core/names';
import { FlashList } from '@shopify/flash-list';
import { xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { CheckboxRow } from '../../ui/choice-rows';
import { useFormatter, useTranslate } from '../../ui/locale';
import { commonMessages } from '../../ui/messages';
import { PickerField } from '../../ui/picker-field';
import { Sheet } from '../../ui/sheet';
import { SearchField } from '../../ui/text-field';
import { SPACING } from '../../ui/theme';
import { messages } from './messages';

export interface ChoicesFieldProps {
  label: string;
  options: { id: string; name: string }[];
  maxCount: number;
  value: string[];
  error?: string;
  onChange: (ids: string[]) => void;
}

/** Several of a list that may be long, such as people or trackers. */
export function ChoicesField({
  label,
  options,
  maxCount,
  value,
  error,
  onChange,
}: ChoicesFieldProps): ReactNode {
  const t = useTranslate();
  const { formatList } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const names = options.filter(({ id }) => value.includes(id)).map(({ name }) => name);
  const isMatch = createNameMatcher(query);
  const close = (): void => setIsOpen(false);

  return (
    <PickerField
      label={label}
      error={error}
      text={names.length > 0 ? formatList(names) : t(messages.choose)}
      isPlaceholder={names.length === 0}
      onPress={() => setIsOpen(true)}
    >
      {isOpen && (
        <Sheet
          isOpen
          title={label}
          layout="fill"
          onClose={close}
          footer={<Button label={t(commonMessages.done)} onPress={close} />}
        >
          <View style={styles.search}>
            <SearchField label={t(messages.search)} value={query} onChangeText={setQuery} />
          </View>
          <FlashList
            data={options
              .filter(({ name }) => isMatch(toSearchKey(name)))
              .sort((first, second) => compareNames(first.name, second.name))}
            extraData={value}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            keyExtractor={({ id }) => id}
            renderItem={({ item: { id, name } }) => (
              <CheckboxRow
                title={name}
                isChecked={value.includes(id)}
                isDisabled={!value.includes(id) && value.length >= maxCount}
                onChange={() => onChange(xor(value, [id]))}
              />
            )}
          />
        </Sheet>
      )}
    </PickerField>
  );
}

const styles = StyleSheet.create({ search: { padding: SPACING.lg } });

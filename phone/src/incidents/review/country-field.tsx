import { COUNTRY_CODES, getCountryName } from '@safety/core/geography/countries';
import { normalizeSearchText } from '@safety/core/search';
import { FlashList } from '@shopify/flash-list';
import { sortBy } from 'es-toolkit';
import Globe from 'lucide-react-native/icons/globe';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { RadioRow } from '../../ui/choice-rows';
import { useLanguage, useTranslate } from '../../ui/locale';
import { PickerField } from '../../ui/picker-field';
import { Sheet } from '../../ui/sheet';
import { EmptyState } from '../../ui/states';
import { SearchField } from '../../ui/text-field';
import { SPACING } from '../../ui/theme';
import { messages } from '../messages';
import { reviewMessages } from './messages';

interface CountryFieldProps {
  /** Null means at sea. */
  value: string | null;
  onChange: (countryCode: string | null) => void;
}

export function CountryField({ value, onChange }: CountryFieldProps): ReactNode {
  const t = useTranslate();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);

  function selectCountry(countryCode: string | null): void {
    onChange(countryCode);
    setIsOpen(false);
  }

  return (
    <PickerField
      label={t(messages.country)}
      hint={t(reviewMessages.countryHint)}
      text={getCountryName(value, language)}
      onPress={() => setIsOpen(true)}
    >
      <Sheet isOpen={isOpen} layout="fill" title={t(messages.country)} onClose={() => setIsOpen(false)}>
        <CountryList value={value} onChange={selectCountry} />
      </Sheet>
    </PickerField>
  );
}

function CountryList({ value, onChange }: CountryFieldProps): ReactNode {
  const t = useTranslate();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const countries = useMemo(() => {
    const unsorted = [null, ...COUNTRY_CODES].map((code) => {
      const name = getCountryName(code, language);
      return { code, name, searchText: normalizeSearchText(name) };
    });
    return sortBy(unsorted, ['searchText']);
  }, [language]);
  const searchTerm = normalizeSearchText(query.trim());
  return (
    <>
      <View style={{ padding: SPACING.lg }}>
        <SearchField label={t(messages.search)} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        role="radiogroup"
        aria-label={t(messages.country)}
        data={countries.filter(({ searchText }) => searchText.includes(searchTerm))}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: { code, name } }) => (
          <RadioRow title={name} isChecked={code === value} onSelect={() => onChange(code)} />
        )}
        ListEmptyComponent={<EmptyState icon={Globe} title={t(reviewMessages.noCountryMatches)} />}
      />
    </>
  );
}

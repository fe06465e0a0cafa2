import { NativeSelect, type NativeSelectProps } from '@mantine/core';
import { COUNTRY_CODES, getCountryName } from '@safety/core/geography/countries';
import type { ReactNode } from 'react';
import { listOptions } from '../ui/picker-props';

const COUNTRY_OPTIONS = listOptions(
  COUNTRY_CODES.map((id) => ({ id })),
  ({ id }) => getCountryName(id, 'en'),
);

/** Its value is a country code, or the empty string for `emptyLabel`. */
export function PhoneCountrySelect({
  emptyLabel,
  ...props
}: { emptyLabel: string } & NativeSelectProps): ReactNode {
  return (
    <NativeSelect
      label="Default country"
      description="For phone numbers that are entered or imported without a country code."
      data={[{ value: '', label: emptyLabel }, ...COUNTRY_OPTIONS]}
      {...props}
    />
  );
}

import { useRecords } from '@safety/client/react/record-hooks';
import { COUNTRY_CODES } from '@safety/core/geography/countries';
import { AT_SEA } from '@safety/core/incidents/filters';
import { impactLabels, partyLabels, severityNames, statusLabels } from '@safety/core/incidents/messages';
import { omit } from 'es-toolkit';
import { listMessageOptions, type Option } from '../lists/filters/options';
import { listOptions } from '../ui/picker-props';
import { formatCountryValue } from './incident-labels';

export const COUNTRY_OPTIONS = listOptions(
  [AT_SEA, ...COUNTRY_CODES].map((id) => ({ id })),
  ({ id }) => formatCountryValue(id),
);
export const PARTY_OPTIONS = listMessageOptions(partyLabels);
export const IMPACT_OPTIONS = [{ value: '', label: 'Not stated' }, ...listMessageOptions(impactLabels)];
export const STATUS_OPTIONS = listMessageOptions(omit(statusLabels, ['pending_upload']));
export const SEVERITY_OPTIONS = listMessageOptions(severityNames).map(({ value, label }) => ({
  value,
  label: `${value} ${label}`,
}));

/** Includes retired categories, which older incidents still have. */
export function useCategoryOptions(): Option[] {
  return listOptions(useRecords('category'), ({ name, active }) => (active ? name : `${name} (retired)`));
}

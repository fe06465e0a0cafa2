import { getCountryName } from '@safety/core/geography/countries';
import { severityNames } from '@safety/core/incidents/messages';
import type { Severity } from '@safety/core/incidents/records';
import { t } from '../ui/format';

export function formatSeverity(severity: Severity): string {
  return `${severity} ${t(severityNames[severity])}`;
}

export function formatCountry(code: string): string {
  return getCountryName(code, 'en');
}

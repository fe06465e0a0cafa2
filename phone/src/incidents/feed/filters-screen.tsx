import { INCIDENT_FILTERS, listCountryOptions } from '@safety/client/incidents/selectors';
import { useRecords } from '@safety/client/react/record-hooks';
import { useLocalValue } from '@safety/client/react/session-hooks';
import { getCountryName } from '@safety/core/geography/countries';
import {
  AT_SEA,
  countActiveFilters,
  DEFAULT_FILTERS,
  TIME_RANGES,
  type IncidentFilters,
} from '@safety/core/incidents/filters';
import { partyLabels, severityNames, timeRangeLabels } from '@safety/core/incidents/messages';
import { INVOLVED_PARTIES, SEVERITIES } from '@safety/core/incidents/records';
import { union } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import type { ScreenProps } from '../../shell/routes';
import { Button } from '../../ui/button';
import { ChipGroup, type ChipGroupProps } from '../../ui/chip-group';
import { useLanguage, useTranslate } from '../../ui/locale';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';
import { SearchField } from '../../ui/text-field';
import { messages } from '../messages';
import { useCategories } from '../use-categories';
import { useFilteredIncidents } from '../use-filtered-incidents';
import { feedMessages } from './messages';

export function FiltersScreen({ navigation }: ScreenProps<'IncidentFilters'>): ReactNode {
  const t = useTranslate();
  const language = useLanguage();
  const [filters, setFilters] = useLocalValue(INCIDENT_FILTERS);
  const count = useFilteredIncidents().length;
  const categories = useCategories();
  const incidents = useRecords('incident');
  const cachedCountries = useMemo(() => listCountryOptions(incidents), [incidents]);
  const countryOptions = union(cachedCountries, filters.countries)
    .map((value) => ({ value, label: getCountryName(value === AT_SEA ? null : value, language) }))
    .sort((first, second) => first.label.localeCompare(second.label));
  const updateFilters = (changes: Partial<IncidentFilters>): void => setFilters({ ...filters, ...changes });

  const footer = (
    <>
      <Button label={t(feedMessages.showIncidents, { count })} onPress={() => navigation.goBack()} />
      {countActiveFilters(filters) > 0 && (
        <Button
          variant="plain"
          label={t(feedMessages.clearFilters)}
          onPress={() => setFilters(DEFAULT_FILTERS)}
        />
      )}
    </>
  );
  return (
    <Screen footer={footer}>
      <SearchField
        label={t(messages.search)}
        value={filters.text}
        onChangeText={(text) => updateFilters({ text })}
      />
      <Section title={t(feedMessages.timeRange)}>
        <SegmentedControl
          label={t(feedMessages.timeRange)}
          options={TIME_RANGES.map((value) => ({ value, label: t(timeRangeLabels[value]) }))}
          value={filters.timeRange}
          onChange={(timeRange) => updateFilters({ timeRange })}
        />
      </Section>
      <ChipSection
        label={t(messages.country)}
        options={countryOptions}
        selection={filters.countries}
        onChange={(countries) => updateFilters({ countries })}
      />
      <ChipSection
        label={t(messages.severity)}
        options={SEVERITIES.map((value) => ({ value, label: `${value} ${t(severityNames[value])}` }))}
        selection={filters.severities}
        onChange={(severities) => updateFilters({ severities })}
      />
      <ChipSection
        label={t(messages.category)}
        options={categories.map(({ id, name }) => ({ value: id, label: name }))}
        selection={filters.categoryIds}
        onChange={(categoryIds) => updateFilters({ categoryIds })}
      />
      <ChipSection
        label={t(messages.parties)}
        options={INVOLVED_PARTIES.map((value) => ({ value, label: t(partyLabels[value]) }))}
        selection={filters.parties}
        onChange={(parties) => updateFilters({ parties })}
      />
    </Screen>
  );
}

function ChipSection<Value extends string | number>(props: ChipGroupProps<Value>): ReactNode {
  if (props.options.length === 0) return null;
  return (
    <Section title={props.label}>
      <ChipGroup {...props} />
    </Section>
  );
}

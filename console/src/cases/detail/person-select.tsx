import { Select, type ComboboxItem, type SelectProps } from '@mantine/core';
import { useDebouncedState } from '@mantine/hooks';
import { useCandidates } from '@safety/client/cases/hooks';
import type { Person } from '@safety/core/emergencies/causes';
import { joinParts } from '@safety/core/formatting';
import { MAX_SEARCH_LENGTH } from '@safety/core/search';
import { compact, unionBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { describeError } from '../../ui/feedback';

const SEARCH_DELAY_MS = 200;

interface PersonSelectProps extends SelectProps {
  caseId: string;
  initialPerson?: Person | null;
}

const toOption = ({ userId, name }: Person): ComboboxItem => ({ value: userId, label: name });

/** Searches on the server, because most members do not hold the organization's accounts. */
export function PersonSelect({
  caseId,
  initialPerson,
  onChange,
  ...selectProps
}: PersonSelectProps): ReactNode {
  const [searchText, setSearchText] = useDebouncedState('', SEARCH_DELAY_MS);
  // `Select` shows its value only while that is among the options, whatever the latest search found.
  const [selectedOption, setSelectedOption] = useState(initialPerson && toOption(initialPerson));
  const { data, error } = useCandidates(caseId, searchText);
  const candidates = data?.items ?? [];
  const getTeamNames = (id: string): string[] =>
    candidates.find(({ userId }) => userId === id)?.teamNames ?? [];
  return (
    <Select
      searchable
      placeholder="Type to search"
      maxLength={MAX_SEARCH_LENGTH}
      nothingFoundMessage={error ? describeError(error) : 'No match'}
      data={unionBy(candidates.map(toOption), compact([selectedOption]), ({ value }) => value)}
      filter={({ options }) => options}
      renderOption={({ option }) => joinParts([option.label, ...getTeamNames(option.value)])}
      onSearchChange={setSearchText}
      onChange={(value, option) => {
        setSelectedOption(option);
        onChange?.(value, option);
      }}
      {...selectProps}
    />
  );
}

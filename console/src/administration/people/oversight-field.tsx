import { Checkbox, MultiSelect, Stack } from '@mantine/core';
import { useRecords } from '@safety/client/react/record-hooks';
import type { Oversight } from '@safety/core/accounts/oversight';
import type { ReactNode } from 'react';
import { getPickerProps } from '../../ui/picker-props';

interface OversightFieldProps {
  value: Oversight;
  error: ReactNode;
  onChange: (value: Oversight) => void;
}

export function OversightField({ value, error, onChange }: OversightFieldProps): ReactNode {
  const teams = useRecords('team');
  return (
    <Stack gap="xs">
      <MultiSelect
        label="Oversees"
        description="A manager’s view and powers in these teams, without the alerts. Their members are told."
        {...getPickerProps(teams, (team) => team.name)}
        disabled={value === 'all'}
        value={value === 'all' ? [] : value}
        error={error}
        onChange={onChange}
      />
      <Checkbox
        label="Oversees all teams, future ones too"
        checked={value === 'all'}
        onChange={(event) => onChange(event.currentTarget.checked ? 'all' : [])}
      />
    </Stack>
  );
}

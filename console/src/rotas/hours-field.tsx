import { Button, Checkbox, Fieldset, Group, Input, Stack, Text, TextInput } from '@mantine/core';
import { MAX_DUTY_HOURS_COUNT } from '@safety/core/rotas/commands';
import type { DutyHours } from '@safety/core/rotas/records';
import { Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { IconButton } from '../ui/buttons';
import { WEEKDAY_NAMES } from './wording';

const NIGHTS: DutyHours = { days: [1, 2, 3, 4, 5, 6, 7], from: '18:00', to: '08:00' };

interface HoursFieldProps {
  hours: DutyHours[];
  error: ReactNode;
  onChange: (hours: DutyHours[]) => void;
}

export function HoursField({ hours, error, onChange }: HoursFieldProps): ReactNode {
  return (
    <Stack gap="xs" align="stretch">
      {hours.map((period, index) => {
        const update = (fields: Partial<DutyHours>): void =>
          onChange(hours.with(index, { ...period, ...fields }));
        return (
          <Fieldset key={index} legend={`Hours ${index + 1}`}>
            <Checkbox.Group
              label="Starting on"
              value={period.days.map(String)}
              onChange={(days) => update({ days: days.map(Number) })}
            >
              <Group gap="sm" my="xs">
                {WEEKDAY_NAMES.map((name, dayIndex) => (
                  <Checkbox key={name} label={name} value={String(dayIndex + 1)} />
                ))}
              </Group>
            </Checkbox.Group>
            <Group align="flex-end" wrap="nowrap">
              <TextInput
                label="From"
                type="time"
                flex={1}
                value={period.from}
                onChange={(event) => update({ from: event.currentTarget.value })}
              />
              <TextInput
                label={period.to > period.from ? 'To' : 'To (next day)'}
                type="time"
                flex={1}
                value={period.to}
                onChange={(event) => update({ to: event.currentTarget.value })}
              />
              <IconButton
                icon={Trash2}
                label={`Remove hours ${index + 1}`}
                onClick={() => onChange(hours.toSpliced(index, 1))}
              />
            </Group>
          </Fieldset>
        );
      })}
      {error && <Input.Error>{error}</Input.Error>}
      <Group justify="space-between">
        <Text size="sm" c="dimmed">
          {hours.length === 0
            ? 'The rota runs at all hours.'
            : 'At other times nobody is on duty on this rota.'}
        </Text>
        <Button
          variant="default"
          disabled={hours.length >= MAX_DUTY_HOURS_COUNT}
          onClick={() => onChange([...hours, NIGHTS])}
        >
          {hours.length === 0 ? 'Limit the hours' : 'Add hours'}
        </Button>
      </Group>
    </Stack>
  );
}

import { Group, Input, Select, Stack, Text } from '@mantine/core';
import { ArrowUp, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useRecords } from '@safety/client/react/record-hooks';
import { IconButton } from '../ui/buttons';
import { useStaffPicker } from './use-staff-picker';
import { formatStaffName } from './wording';

interface TurnsFieldProps {
  userIds: string[];
  error: ReactNode;
  onChange: (userIds: string[]) => void;
}

export function TurnsField({ userIds, error, onChange }: TurnsFieldProps): ReactNode {
  const users = useRecords('user');
  const pickerProps = useStaffPicker();
  const moveUp = (userId: string, index: number): void =>
    onChange(userIds.toSpliced(index, 1).toSpliced(index - 1, 0, userId));
  return (
    <Stack gap="xs">
      <Select
        label="Add a person"
        description="Responders, managers or admins. They take turns in the order below."
        {...pickerProps}
        value={null}
        onChange={(userId) => userId && onChange([...userIds, userId])}
      />
      <Stack component="ol" aria-label="Turns" gap={0} m={0} p={0}>
        {userIds.map((userId, index) => {
          const user = users.find(({ id }) => id === userId);
          const name = user ? formatStaffName(user) : '…';
          return (
            <Group component="li" key={index} gap="xs" wrap="nowrap">
              <Text flex={1}>
                {index + 1}. {name}
              </Text>
              {index > 0 && (
                <IconButton icon={ArrowUp} label={`Move ${name} up`} onClick={() => moveUp(userId, index)} />
              )}
              <IconButton
                icon={Trash2}
                label={`Take ${name} off`}
                onClick={() => onChange(userIds.toSpliced(index, 1))}
              />
            </Group>
          );
        })}
      </Stack>
      {error && <Input.Error>{error}</Input.Error>}
    </Stack>
  );
}

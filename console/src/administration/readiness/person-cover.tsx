import { Select, SimpleGrid, Stack } from '@mantine/core';
import { useRecords } from '@safety/client/react/record-hooks';
import { useHasSynced } from '@safety/client/react/session-hooks';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import { emergencyEndpoints, MAX_PEOPLE_PER_COVER_STEP } from '@safety/core/emergencies/endpoints';
import { KIND_NAMES } from '@safety/core/emergencies/messages';
import { useMemo, useState, type ReactNode } from 'react';
import { t } from '../../ui/format';
import { Panel } from '../../ui/panel';
import { getPickerProps } from '../../ui/picker-props';
import { SectionCaption } from '../../ui/section-caption';
import { QueryResult } from '../../ui/states';
import { COVER_KINDS, LadderList } from './ladder-list';

/** `at` is the timestamp whose shifts apply. The default is now. */
export function PersonCover({ userId, at }: { userId: string; at?: string }): ReactNode {
  const cover = useEndpoint(emergencyEndpoints.getUserCover, { params: { id: userId }, query: { at } });
  return (
    <QueryResult query={cover}>
      {(ladders) => (
        <SimpleGrid cols={{ base: 1, sm: 3 }} spacing="lg">
          {COVER_KINDS.map((kind) => (
            <Stack key={kind} role="group" aria-label={t(KIND_NAMES[kind])} gap="xs">
              <SectionCaption>{t(KIND_NAMES[kind])}</SectionCaption>
              <LadderList steps={ladders[kind]} maxNameCount={MAX_PEOPLE_PER_COVER_STEP} />
            </Stack>
          ))}
        </SimpleGrid>
      )}
    </QueryResult>
  );
}

export function PersonCoverLookup({ at }: { at?: string }): ReactNode {
  const users = useRecords('user');
  const hasSynced = useHasSynced('people');
  const [userId, setUserId] = useState<string | null>(null);
  const pickerProps = useMemo(
    () => getPickerProps(hasSynced ? users.filter((user) => user.active) : [], (user) => user.displayName),
    [hasSynced, users],
  );
  return (
    <Panel
      title="Who would be woken for one person"
      description="It differs from their team’s if they are in several teams, in none, or would be alerted themselves."
      actions={
        <Select
          aria-label="Person"
          w={260}
          {...pickerProps}
          disabled={!hasSynced}
          value={userId}
          onChange={setUserId}
        />
      }
    >
      {userId && <PersonCover userId={userId} at={at} />}
    </Panel>
  );
}

import { Checkbox, Input, ScrollArea, Stack, Text, TextInput } from '@mantine/core';
import { useInputState } from '@mantine/hooks';
import { useManagedTeams } from '@safety/client/team/hooks';
import type { User } from '@safety/core/accounts/records';
import { joinParts } from '@safety/core/formatting';
import { createNameMatcher, toSearchKey } from '@safety/core/names';
import { editorMessages } from '@safety/core/places/messages';
import { difference, union } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { formatter, t } from '../ui/format';
import { Notice } from '../ui/notice';

const MAX_VISIBLE_MEMBERS = 50;

interface WatchedMembersFieldProps {
  /** The people whom the user may add or remove. */
  members: User[];
  otherTeamsWatchedCount: number;
  value: string[];
  error: ReactNode;
  onChange: (userIds: string[]) => void;
}

/** The search covers the names of a member's teams too. */
function useMatchingMembers(members: User[], searchText: string): User[] {
  const teams = useManagedTeams();
  const entries = useMemo(() => {
    const teamNames = new Map(teams.map(({ id, name }) => [id, name]));
    return members.map((member) => {
      const names = [member.displayName, ...member.teamIds.map((id) => teamNames.get(id))];
      return { member, searchKey: toSearchKey(names.join(' ')) };
    });
  }, [members, teams]);
  const isMatch = createNameMatcher(searchText);
  return entries.filter(({ searchKey }) => isMatch(searchKey)).map(({ member }) => member);
}

export function WatchedMembersField({
  members,
  otherTeamsWatchedCount,
  value,
  error,
  onChange,
}: WatchedMembersFieldProps): ReactNode {
  const [searchText, setSearchText] = useInputState('');
  const matches = useMatchingMembers(members, searchText);
  if (members.length === 0)
    return (
      <Notice tone="accent">Each team’s managers choose which of its members a geofence watches.</Notice>
    );

  const watchedIds = new Set(value);
  const matchIds = matches.map(({ id }) => id);
  const renderCheckbox = (key: string, label: ReactNode, userIds: string[]): ReactNode => (
    <Checkbox
      key={key}
      label={label}
      checked={userIds.every((id) => watchedIds.has(id))}
      onChange={({ currentTarget }) =>
        onChange(currentTarget.checked ? union(value, userIds) : difference(value, userIds))
      }
    />
  );
  return (
    <Input.Wrapper
      role="group"
      aria-label={t(editorMessages.watchedMembers)}
      label={t(editorMessages.watchedMembers)}
      labelElement="div"
      description={t(editorMessages.watchedMembersHint)}
      error={error}
    >
      <TextInput
        type="search"
        aria-label="Search by name or team"
        placeholder="Search by name or team"
        my="xs"
        value={searchText}
        onChange={setSearchText}
      />
      <ScrollArea.Autosize mah={190} type="auto">
        <Stack gap="sm" p="xxs">
          {matches.length > 1 &&
            renderCheckbox('all', <b>All {formatter.formatNumber(matches.length)}</b>, matchIds)}
          {matches
            .slice(0, MAX_VISIBLE_MEMBERS)
            .map(({ id, displayName }) => renderCheckbox(id, displayName, [id]))}
        </Stack>
      </ScrollArea.Autosize>
      <Text role="status" size="sm" c="dimmed" mt="xs">
        {joinParts([
          `${formatter.formatNumber(value.length)} chosen`,
          otherTeamsWatchedCount > 0 &&
            t(editorMessages.otherTeamsWatched, { count: otherTeamsWatchedCount }),
          matches.length === 0 && 'Nobody matches this search',
          matches.length > MAX_VISIBLE_MEMBERS && `Search to see beyond the first ${MAX_VISIBLE_MEMBERS}`,
        ])}
      </Text>
    </Input.Wrapper>
  );
}
